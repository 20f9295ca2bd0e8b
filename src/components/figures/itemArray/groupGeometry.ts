import { SPACE } from '../../../constants/theme';
import type { ItemGroup } from '../../../games/figures/itemArray';
import { estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';
import { OUTCOME_VARIANTS, type OutcomeCell } from '../outcomeCell';

interface Point {
  x: number;
  y: number;
}

export interface ItemSize {
  width: number;
  height: number;
  gap: number;
}

export interface GroupLayout {
  group: ItemGroup;
  cells: OutcomeCell[];
  panel?: Point & { width: number; height: number };
  titlePosition: Point & { anchor?: 'start' };
  notePosition: Point & { anchor?: 'end' };
}

export interface ItemArrayLayout {
  width: number;
  height: number;
  /** True if the available width forced more rows than the figure asks for. */
  isReflowed: boolean;
  groups: GroupLayout[];
}

export function computeSpan(count: number, length: number, gap: number): number {
  return count * (length + gap) - gap;
}

export function countFitting(span: number, length: number, gap: number): number {
  return Math.max(1, Math.floor((span + gap) / (length + gap)));
}

export function measureGroups(groups: readonly ItemGroup[]) {
  const titles = groups.flatMap(({ title }) => title ?? []);
  const notes = groups.flatMap(({ note }) => note ?? []);
  const lineHeight = getLabelHeight() + SPACE.sm;
  return {
    itemCount: Math.max(1, ...groups.map(({ items }) => items.length)),
    titleWidth: estimateMaxLabelWidth(titles),
    noteWidth: estimateMaxLabelWidth(notes),
    titleHeight: titles.length > 0 ? lineHeight : 0,
    noteHeight: notes.length > 0 ? lineHeight : 0,
  };
}

export function layOutItems(
  { items }: ItemGroup,
  origin: Point,
  columnCount: number,
  size: ItemSize,
) {
  return items.map(({ state, label }, index) => ({
    x: origin.x + (index % columnCount) * (size.width + size.gap),
    y: origin.y + Math.floor(index / columnCount) * (size.height + size.gap),
    width: size.width,
    height: size.height,
    variant: OUTCOME_VARIANTS[state],
    label,
  }));
}
