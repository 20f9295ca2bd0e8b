import { SPACE } from '../../../constants/theme';
import type { ItemArrayFigure, ItemGroup } from '../../../games/figures/itemArray';
import { estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';
import { OUTCOME_VARIANTS, type OutcomeCell } from './outcomeCell';

const MAX_DEFAULT_COLUMN_COUNT = 10;
const MIN_COLUMN_COUNT = 3;
const PANEL_PADDING = SPACE.sm;
const GROUP_GAP = SPACE.sm;

interface Point {
  x: number;
  y: number;
}

interface ItemSize {
  width: number;
  height: number;
  gap: number;
}

interface GroupLayout {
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

function computeSpan(count: number, length: number, gap: number): number {
  return count * (length + gap) - gap;
}

function countFitting(span: number, length: number, gap: number): number {
  return Math.max(1, Math.floor((span + gap) / (length + gap)));
}

function measureGroups(groups: readonly ItemGroup[]) {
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

function layOutItems({ items }: ItemGroup, origin: Point, columnCount: number, size: ItemSize) {
  return items.map(({ state, label }, index) => ({
    x: origin.x + (index % columnCount) * (size.width + size.gap),
    y: origin.y + Math.floor(index / columnCount) * (size.height + size.gap),
    width: size.width,
    height: size.height,
    variant: OUTCOME_VARIANTS[state],
    label,
  }));
}

export function arrangePanels(
  figure: ItemArrayFigure,
  width: number,
  size: ItemSize,
): ItemArrayLayout {
  const { groups } = figure;
  const { itemCount, titleWidth, noteWidth, titleHeight, noteHeight } = measureGroups(groups);
  const measurePanel = (count: number, length: number) =>
    computeSpan(count, length, size.gap) + 2 * PANEL_PADDING;
  const measureSlot = (count: number) =>
    Math.max(titleWidth, noteWidth, measurePanel(count, size.width));

  const minColumnCount = Math.min(itemCount, figure.columnCount ?? MIN_COLUMN_COUNT);
  const slotCount = Math.min(
    groups.length,
    countFitting(width, measureSlot(minColumnCount), GROUP_GAP),
  );
  const innerWidth = (width + GROUP_GAP) / slotCount - GROUP_GAP - 2 * PANEL_PADDING;
  const maxColumnCount = Math.min(
    itemCount,
    figure.columnCount ?? MAX_DEFAULT_COLUMN_COUNT,
    countFitting(innerWidth, size.width, size.gap),
  );
  const rowCount = Math.ceil(itemCount / maxColumnCount);
  const columnCount = figure.columnCount ? maxColumnCount : Math.ceil(itemCount / rowCount);

  const panelSize = {
    width: measurePanel(columnCount, size.width),
    height: measurePanel(rowCount, size.height),
  };
  const slotWidth = measureSlot(columnCount);
  const slotHeight = titleHeight + panelSize.height + noteHeight;
  return {
    width: computeSpan(slotCount, slotWidth, GROUP_GAP),
    height: computeSpan(Math.ceil(groups.length / slotCount), slotHeight, GROUP_GAP),
    isReflowed: slotCount < groups.length || maxColumnCount < minColumnCount,
    groups: groups.map((group, index) => {
      const centerX = (index % slotCount) * (slotWidth + GROUP_GAP) + slotWidth / 2;
      const x = centerX - panelSize.width / 2;
      const y = Math.floor(index / slotCount) * (slotHeight + GROUP_GAP) + titleHeight;
      return {
        group,
        panel: { x, y, ...panelSize },
        cells: layOutItems(
          group,
          { x: x + PANEL_PADDING, y: y + PANEL_PADDING },
          columnCount,
          size,
        ),
        titlePosition: { x: centerX, y: y - titleHeight / 2 },
        notePosition: { x: centerX, y: y + panelSize.height + noteHeight / 2 },
      };
    }),
  };
}

export function arrangeColumns(
  { groups }: ItemArrayFigure,
  _width: number,
  size: ItemSize,
): ItemArrayLayout {
  const { itemCount, titleWidth, noteWidth, titleHeight, noteHeight } = measureGroups(groups);
  const slotWidth = Math.max(size.width, titleWidth, noteWidth);
  const baselineY = noteHeight + computeSpan(itemCount, size.height, size.gap);
  return {
    width: computeSpan(groups.length, slotWidth, SPACE.xs),
    height: baselineY + titleHeight,
    isReflowed: false,
    groups: groups.map((group, index) => {
      const centerX = index * (slotWidth + SPACE.xs) + slotWidth / 2;
      const y = baselineY - computeSpan(group.items.length, size.height, size.gap);
      return {
        group,
        cells: layOutItems(group, { x: centerX - size.width / 2, y }, 1, size),
        titlePosition: { x: centerX, y: baselineY + titleHeight / 2 },
        notePosition: { x: centerX, y: y - noteHeight / 2 },
      };
    }),
  };
}

/** A row's `title` and `note` share the line above its items. */
export function arrangeRows(
  { groups }: ItemArrayFigure,
  width: number,
  size: ItemSize,
): ItemArrayLayout {
  const { itemCount, titleWidth, noteWidth, titleHeight, noteHeight } = measureGroups(groups);
  const headerHeight = Math.max(titleHeight, noteHeight);
  const columnCount = Math.min(itemCount, countFitting(width, size.width, size.gap));
  const rowWidth = Math.max(
    computeSpan(columnCount, size.width, size.gap),
    titleWidth + SPACE.lg + noteWidth,
  );

  let bottomY = -SPACE.xs;
  const groupLayouts = groups.map((group): GroupLayout => {
    const y = bottomY + SPACE.xs + headerHeight;
    bottomY = y + computeSpan(Math.ceil(group.items.length / columnCount), size.height, size.gap);
    return {
      group,
      cells: layOutItems(group, { x: 0, y }, columnCount, size),
      titlePosition: { x: 0, y: y - headerHeight / 2, anchor: 'start' },
      notePosition: { x: rowWidth, y: y - headerHeight / 2, anchor: 'end' },
    };
  });
  return {
    width: rowWidth,
    height: bottomY,
    isReflowed: columnCount < itemCount,
    groups: groupLayouts,
  };
}
