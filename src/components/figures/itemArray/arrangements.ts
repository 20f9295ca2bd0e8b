import { FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { ItemArrayFigure } from '../../../games/figures/itemArray';
import { getLabelHeight } from '../labelMetrics';
import {
  computeSpan,
  countFitting,
  layOutItems,
  measureGroups,
  type GroupLayout,
  type ItemArrayLayout,
  type ItemSize,
} from './groupGeometry';

const MAX_DEFAULT_COLUMN_COUNT = 10;
const MIN_COLUMN_COUNT = 3;
// This many groups take two rows of panels, or rows with their labels at the sides.
const MIN_COMPACT_GROUP_COUNT = 4;
const PANEL_PADDING = SPACE.sm;
const GROUP_GAP = SPACE.sm;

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
  const maxSlotCount =
    groups.length >= MIN_COMPACT_GROUP_COUNT ? Math.ceil(groups.length / 2) : groups.length;
  const slotCount = Math.min(
    maxSlotCount,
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
    isReflowed: slotCount < maxSlotCount || maxColumnCount < minColumnCount,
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
  width: number,
  size: ItemSize,
): ItemArrayLayout {
  const { itemCount, titleWidth, noteWidth, titleHeight, noteHeight } = measureGroups(groups);
  const fittingWidth = Math.min(
    FIGURE_SIZE.cellMedium,
    Math.floor(width / groups.length) - SPACE.xs,
  );
  const slotWidth = Math.max(fittingWidth, size.width, titleWidth, noteWidth);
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
        cells: layOutItems(group, { x: centerX - slotWidth / 2, y }, 1, {
          ...size,
          width: slotWidth,
        }),
        titlePosition: { x: centerX, y: baselineY + titleHeight / 2 },
        notePosition: { x: centerX, y: y - noteHeight / 2 },
      };
    }),
  };
}

/** A row's `title` and `note` are above its items, or at their sides if that saves needed height. */
export function arrangeRows(
  { groups }: ItemArrayFigure,
  width: number,
  size: ItemSize,
): ItemArrayLayout {
  const { itemCount, titleWidth, noteWidth, titleHeight, noteHeight } = measureGroups(groups);
  const isInline = groups.length >= MIN_COMPACT_GROUP_COUNT && titleWidth + noteWidth <= width / 2;
  const headerHeight = isInline ? 0 : Math.max(titleHeight, noteHeight);
  const leftMargin = isInline ? titleWidth + SPACE.sm : 0;
  const margins = leftMargin + (isInline ? noteWidth + SPACE.sm : 0);
  const columnCount = Math.min(itemCount, countFitting(width - margins, size.width, size.gap));
  const rowWidth = Math.max(
    margins + computeSpan(columnCount, size.width, size.gap),
    titleWidth + SPACE.lg + noteWidth,
  );
  // Keeps an inline label that is taller than the items inside its row.
  const padding = isInline ? Math.max(SPACE.xs, getLabelHeight() - size.height) / 2 : 0;

  // A header is nearer to its own items than to those above it.
  const rowGap = isInline ? SPACE.xs : SPACE.sm;

  let bottomY = -rowGap;
  const groupLayouts = groups.map((group): GroupLayout => {
    const y = bottomY + rowGap + headerHeight + padding;
    const labelY = isInline ? y + size.height / 2 : y - headerHeight / 2;
    bottomY =
      y +
      computeSpan(Math.ceil(group.items.length / columnCount) || 1, size.height, size.gap) +
      padding;
    return {
      group,
      cells: layOutItems(group, { x: leftMargin, y }, columnCount, size),
      titlePosition: { x: 0, y: labelY, anchor: 'start' },
      notePosition: { x: rowWidth, y: labelY, anchor: 'end' },
    };
  });
  return {
    width: rowWidth,
    height: bottomY,
    isReflowed: columnCount < itemCount,
    groups: groupLayouts,
  };
}
