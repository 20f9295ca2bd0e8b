import type { BaseFigure } from './base';

export interface PowerLinePoint {
  /** Positive. Its position is its logarithm. */
  value: number;
  title: string;
  label: string;
}

export interface PowerLineFigure extends BaseFigure {
  kind: 'powerLine';
  /** Consecutive powers of ten, ascending, that enclose both points. */
  ticks: readonly { exponent: number; label: string }[];
  start: PowerLinePoint;
  end: PowerLinePoint;
  /** The number of tenfold steps from `start` to `end`. Negative steps divide. */
  stepCount: number;
  caption?: string;
}
