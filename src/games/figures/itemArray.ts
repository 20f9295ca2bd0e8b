import type { BaseFigure } from './base';

/**
 * `marked` outcomes count, `unmarked` ones are possible but do not count, and `excluded` ones are
 * ruled out. A `secondary` outcome is an unmarked one that is highlighted.
 */
export type OutcomeState = 'marked' | 'secondary' | 'unmarked' | 'excluded';

export interface OutcomeItem {
  state: OutcomeState;
  /** A few characters: `R`, `12`, `HHT`. */
  label?: string;
}

export interface ItemGroup {
  /** Above the items. */
  title?: string;
  items: readonly OutcomeItem[];
  /** Below the items: `3/8`. */
  note?: string;
  /** Draws `title` and `note` in the accent colour, and outlines the group. */
  isEmphasized?: boolean;
}

/** Equally likely outcomes: at most about 50 with labels, or 200 without. */
export interface ItemArrayFigure extends BaseFigure {
  kind: 'itemArray';
  shape: 'circle' | 'square';
  groups: readonly ItemGroup[];
  /**
   * `panels`, the default, puts each group in a box. `columns` stacks each group's items on a
   * shared baseline with `title` below, as a bar chart. `rows` gives each group a line.
   */
  arrangement?: 'panels' | 'columns' | 'rows';
  /** Items per row of a panel, where the width allows. Chosen from the item count by default. */
  columnCount?: number;
  /** A short sentence under the drawing. It wraps. */
  caption?: string;
}

export function createItems(count: number, state: OutcomeState, label?: string): OutcomeItem[] {
  return new Array<OutcomeItem>(count).fill(label === undefined ? { state } : { state, label });
}
