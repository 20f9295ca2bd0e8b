import { clampNumber } from '../../utils/clamp';
import { sampleElement, sampleInteger, type RandomSource } from '../random';
import { capitalizeText } from './wording';

export interface Threshold {
  limit: number;
  isLowerBound: boolean;
  isInclusive: boolean;
}

export function sampleThreshold(randomSource: RandomSource, min: number, max: number): Threshold {
  return {
    limit: sampleInteger(randomSource, min, max),
    isLowerBound: sampleElement(randomSource, [true, false]),
    isInclusive: sampleElement(randomSource, [true, false]),
  };
}

export function meetsThreshold(
  value: number,
  { limit, isLowerBound, isInclusive }: Threshold,
): boolean {
  if (value === limit) return isInclusive;
  return isLowerBound ? value > limit : value < limit;
}

/** Counts the integers from `min` to `max` that meet the threshold. */
export function countInThreshold(
  min: number,
  max: number,
  { limit, isLowerBound, isInclusive }: Threshold,
): number {
  const count = (isLowerBound ? max - limit : limit - min) + Number(isInclusive);
  return clampNumber(count, 0, max - min + 1);
}

export function formatThreshold({ limit, isLowerBound, isInclusive }: Threshold): string {
  if (isInclusive) return `${isLowerBound ? 'at least' : 'at most'} ${limit}`;
  return `${isLowerBound ? 'over' : 'under'} ${limit}`;
}

/** Gives `“Over 4” does not include 4 itself.` */
export function describeBoundary(threshold: Threshold): string {
  const verb = threshold.isInclusive ? 'includes' : 'does not include';
  return `“${capitalizeText(formatThreshold(threshold))}” ${verb} ${threshold.limit} itself.`;
}
