import { sampleElement, sampleIndex, type RandomSource } from '../../random';

const NEAREST_CANDIDATE_COUNT = 3;

/** The sign of the first strategy's value minus the second's. */
export type Comparison = -1 | 0 | 1;

export type StrategyParameters<Numbers> = Numbers & {
  /** `isSwapped` shows the first strategy as B. */
  presentation: { settingIndex: number; isSwapped: boolean };
};

/** Draws the comparison first, so that A, B and Equal are each correct a third of the time. */
export function sampleStrategyParameters<Numbers>(
  randomSource: RandomSource,
  settings: readonly unknown[],
  sampleNumbers: (comparison: Comparison) => Numbers,
): StrategyParameters<Numbers> {
  return {
    ...sampleNumbers(sampleElement<Comparison>(randomSource, [-1, 0, 1])),
    presentation: {
      settingIndex: sampleIndex(randomSource, settings),
      isSwapped: sampleElement(randomSource, [true, false]),
    },
  };
}

interface SecondValueOptions {
  firstValue: number;
  /** What the classic mistake makes of `firstValue`. */
  mistakenValue: number;
  /** Values of the same form as `firstValue`, so that the form does not reveal Equal. */
  candidates: readonly number[];
}

/**
 * Draws a value near `firstValue` that gives `comparison`. On the side of `mistakenValue` it never
 * passes that value, so the mistake is right for only one comparison of the three.
 */
export function sampleSecondValue(
  randomSource: RandomSource,
  comparison: Comparison,
  { firstValue, mistakenValue, candidates }: SecondValueOptions,
): number {
  if (comparison === 0) return firstValue;
  const computeDistance = (value: number) => comparison * (firstValue - value);
  const mistakeDistance = computeDistance(mistakenValue);
  const maxDistance = mistakeDistance > 0 ? mistakeDistance : Infinity;
  const values = candidates
    .filter((value) => computeDistance(value) > 0 && computeDistance(value) <= maxDistance)
    .sort((first, second) => computeDistance(first) - computeDistance(second));
  return sampleElement(randomSource, values.slice(0, NEAREST_CANDIDATE_COUNT));
}
