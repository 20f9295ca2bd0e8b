import Fraction from 'fraction.js';

import { createRange, getElement } from '../../utils/arrays';
import { sampleElement, sampleInteger, sampleUntil, type RandomSource } from '../random';

/** Draws two values that differ by `!==`. */
export function sampleDistinctPair<T>(sampleValue: () => T): [T, T] {
  const firstValue = sampleValue();
  return [firstValue, sampleUntil(sampleValue, (value) => value !== firstValue)];
}

/** An unreduced fraction. */
export interface Proportion {
  count: number;
  totalCount: number;
}

/** Ascending, so that neighbours are close. Each has a percentage that is easy to recall. */
export const SIMPLE_PROPORTIONS: readonly Proportion[] = [
  { count: 1, totalCount: 5 },
  { count: 1, totalCount: 4 },
  { count: 3, totalCount: 10 },
  { count: 1, totalCount: 3 },
  { count: 2, totalCount: 5 },
  { count: 1, totalCount: 2 },
  { count: 3, totalCount: 5 },
  { count: 2, totalCount: 3 },
  { count: 3, totalCount: 4 },
  { count: 4, totalCount: 5 },
];

/** Multiplies both terms by `factor`: 2 of 3 and a factor of 2 give 4 of 6. */
export function scaleProportion({ count, totalCount }: Proportion, factor: number): Proportion {
  return { count: count * factor, totalCount: totalCount * factor };
}

/** Draws uniformly from the reduced proper fractions that have one of `denominators`. */
export function sampleReducedProportion(
  randomSource: RandomSource,
  denominators: readonly number[],
): Proportion {
  const maxCount = Math.max(...denominators) - 1;
  return sampleUntil(
    () => ({
      count: sampleInteger(randomSource, 1, maxCount),
      totalCount: sampleElement(randomSource, denominators),
    }),
    ({ count, totalCount }) =>
      count < totalCount && Number(new Fraction(count, totalCount).d) === totalCount,
  );
}

/** Draws `partCount` positive integers that sum to `total`, each at least a third of the mean. */
export function samplePartition(
  randomSource: RandomSource,
  total: number,
  partCount: number,
): number[] {
  const minPart = Math.ceil(total / partCount / 3);
  const surplus = total - minPart * partCount;
  const cuts = createRange(2, partCount).map(() => sampleInteger(randomSource, 0, surplus));
  const bounds = [0, ...cuts.sort((first, second) => first - second), surplus];
  return bounds.slice(1).map((bound, index) => minPart + bound - getElement(bounds, index));
}
