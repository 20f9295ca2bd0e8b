import type { BaseFigure } from './base';

/** Adjacent columns under one heading. A column's exponent is the power of ten that it counts. */
export interface ColumnGroup {
  label: string;
  maxExponent: number;
  minExponent: number;
}

export interface PlaceValueRow {
  /** A plain decimal, such as `3200000` or `0.045`. */
  value: string;
  /** Drawn above the row. */
  label?: string;
  /** An arrow from the first non-zero digit of the previous row to that of this row. */
  shift?: { operationLabel: string; distanceLabel: string };
  /** Fills the significant digits, and tints the zeros around them. */
  isEmphasized?: boolean;
  /** Fills the digit in this column. */
  markedExponent?: number;
}

export interface PlaceValueFigure extends BaseFigure {
  kind: 'placeValue';
  /** From left to right. They cover every digit of every row. */
  groups: readonly ColumnGroup[];
  rows: readonly PlaceValueRow[];
  /** A line follows this column, the last that rounding keeps. */
  roundingExponent?: number;
  caption?: string;
}
