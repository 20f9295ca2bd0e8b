import type { FIGURE_CELL_VARIANTS } from '../../constants/theme';
import type { BaseFigure } from './base';

export interface BarSegment {
  /** The segment's length. A segment whose value is 0 is not drawn. */
  value: number;
  variant: keyof typeof FIGURE_CELL_VARIANTS;
  /** The number of equal blocks that the segment is divided into. The default is 1. */
  blockCount?: number;
  /** Drawn in each block if it fits, so it must not be the only place for a needed fact. */
  blockLabel?: string;
}

/** Labels the range of a bar from `start` to `end`. */
export interface BarBracket {
  side: 'above' | 'below';
  start: number;
  end: number;
  label: string;
  isEmphasized?: boolean;
}

export interface Bar {
  /** Drawn above the bar, at the left. */
  label?: string;
  /** Drawn above the bar, at the right. */
  valueLabel?: string;
  /** Emphasizes `label` and `valueLabel`. */
  isEmphasized?: boolean;
  /** From left to right, starting at 0. */
  segments: readonly BarSegment[];
  /** Brackets on the same side do not overlap, and are listed from left to right. */
  brackets?: readonly BarBracket[];
}

/** All values have one unit and one scale, at which the longest bar fills the width. */
export interface BarFigure extends BaseFigure {
  kind: 'bar';
  bars: readonly Bar[];
  /** A phrase under the bars. It wraps. */
  caption?: string;
}
