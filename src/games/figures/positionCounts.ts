import type { BaseFigure } from './base';

export interface PositionCount {
  /** Above the box: `Gold`, `1st`. */
  label: string;
  choiceCount: number;
  /** Choices that are ruled out here, drawn as hollow dots after the `choiceCount` solid ones. */
  excludedCount?: number;
}

export interface PositionDivisor {
  value: number;
  /** What the division removes: `orders of the same 3`. */
  label: string;
}

/** The product of the positions' choice counts, divided by each of `divisors`. */
export interface PositionCountsFigure extends BaseFigure {
  kind: 'positionCounts';
  positions: readonly PositionCount[];
  divisors: readonly PositionDivisor[];
  /** A short sentence under the drawing. It wraps. */
  caption?: string;
}
