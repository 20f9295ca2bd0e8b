import type { BaseFigure } from './base';
import type { OutcomeItem } from './itemArray';

export interface GridAxis {
  /** Names the axis or gives its length: `First die`, `1 m = 100 cm`. */
  title?: string;
  /** One short label per row or column. */
  labels?: readonly string[];
}

/** Pairs of outcomes, or an area: at most 12 × 12 cells. Above 6 × 6, cell labels are not drawn. */
export interface GridFigure extends BaseFigure {
  kind: 'grid';
  rowAxis: GridAxis;
  columnAxis: GridAxis;
  /** `cells[rowIndex][columnIndex]`. */
  cells: readonly (readonly OutcomeItem[])[];
  /** A short sentence under the drawing. It wraps. */
  caption?: string;
}
