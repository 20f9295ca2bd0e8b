import type { Item } from '../item';
import type { GameOptions } from '../types';

export const DEFAULT_START_LENGTH = 3;
export const MAX_MISSES_PER_LENGTH = 3;
const CONSECUTIVE_MISSES_PER_DROP = 2;
const MIN_LENGTH = 2;

export interface SpanProgression {
  /** The length of the next sequence, or of the last one if `isOver`. */
  length: number;
  /** Misses at `length` over the whole session. */
  missCount: number;
  longestSpan: number;
  /** True once `missCount` reaches `MAX_MISSES_PER_LENGTH`. */
  isOver: boolean;
}

export function getStartLength({ startLength = DEFAULT_START_LENGTH }: GameOptions): number {
  return startLength;
}

/** Replays the answers so far. */
export function computeProgression(
  startLength: number,
  items: readonly Pick<Item, 'isCorrect'>[],
): SpanProgression {
  const missCountByLength = new Map<number, number>();
  let length = startLength;
  let longestSpan = 0;
  let consecutiveMissCount = 0;

  for (const { isCorrect } of items) {
    if (isCorrect) {
      longestSpan = Math.max(longestSpan, length);
      length += 1;
      consecutiveMissCount = 0;
      continue;
    }
    const missCount = (missCountByLength.get(length) ?? 0) + 1;
    if (missCount === MAX_MISSES_PER_LENGTH)
      return { length, missCount, longestSpan, isOver: true };
    missCountByLength.set(length, missCount);
    consecutiveMissCount += 1;
    if (consecutiveMissCount === CONSECUTIVE_MISSES_PER_DROP) {
      length = Math.max(MIN_LENGTH, length - 1);
      consecutiveMissCount = 0;
    }
  }
  return { length, missCount: missCountByLength.get(length) ?? 0, longestSpan, isOver: false };
}
