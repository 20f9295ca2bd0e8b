import { FIGURE_SIZE } from '../../../constants/figureTheme';
import { SPACE } from '../../../constants/theme';
import type { ItemArrayFigure } from '../../../games/figures/itemArray';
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
