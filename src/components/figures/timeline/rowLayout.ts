import { FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { TimelineRow } from '../../../games/figures/timeline';
import { clampNumber } from '../../../utils/clamp';
import { getLabelHeight } from '../labelMetrics';
import { estimateColumnWidth } from './labelWidths';

export const CELL_PADDING = SPACE.sm;
export const NOTE_GAP = SPACE.xs;
const MIN_ARROW_WIDTH = SPACE.lg + SPACE.xs;
const MAX_ARROW_WIDTH = FIGURE_SIZE.cellLarge;
const MAX_TALL_ROW_COUNT = 4;

export interface PositionedRow extends TimelineRow {
  /** The top of the row's cells. */
  y: number;
  text: string;
  previousText?: string;
  /** The top of the row to which the previous event moved; absent if it kept its time. */
  targetY?: number;
}

function formatCellText({ time, label }: Pick<TimelineRow, 'time' | 'label'>): string {
  return time ? `${time} ${label}` : label;
}

/** Includes a gap of `spacing`; 0 if no row has such a text. */
function measureOptionalColumn(texts: readonly (string | undefined)[], spacing: number): number {
  const width = estimateColumnWidth(texts);
  return width > 0 ? width + spacing : 0;
}

function positionRows(
  rows: readonly TimelineRow[],
  top: number,
  rowHeight: number,
  rowGap: number,
) {
  const hasChanges = rows.some(({ previous }) => previous);
  let nextY = top;
  let currentDay: string | undefined;
  const positionedRows = rows.map((row): PositionedRow => {
    const isNewDay = row.day !== undefined && row.day !== currentDay;
    const y = nextY + (isNewDay && currentDay ? SPACE.sm : 0);
    nextY = y + rowHeight + rowGap;
    currentDay = row.day ?? currentDay;
    return {
      ...row,
      y,
      day: isNewDay ? row.day : undefined,
      priority: hasChanges ? row.priority?.charAt(0) : row.priority,
      text: formatCellText(row),
      previousText: row.previous && formatCellText(row.previous),
    };
  });
  return positionedRows.map((row): PositionedRow => {
    const target = positionedRows.find(({ label }) => label === row.previous?.label);
    return target && target.time !== row.previous?.time ? { ...row, targetY: target.y } : row;
  });
}

/** Drops what the other column repeats: a moved event's name, and any other event's time. */
function shortenPreviousText(row: PositionedRow): PositionedRow {
  return {
    ...row,
    previousText: row.targetY === undefined ? row.previous?.label : row.previous?.time,
  };
}

function computeColumns(rows: readonly PositionedRow[], availableWidth: number) {
  const measure = (key: 'day' | 'text' | 'previousText' | 'priority' | 'note', spacing: number) =>
    measureOptionalColumn(
      rows.map((row) => row[key]),
      spacing,
    );
  const dayWidth = measure('day', SPACE.xs);
  const previousWidth = measure('previousText', CELL_PADDING + SPACE.xs);
  const cellWidth = measure('text', CELL_PADDING + SPACE.xs) + measure('priority', SPACE.xs);
  const fixedWidth = dayWidth + previousWidth + cellWidth + measure('note', NOTE_GAP);
  const spareWidth = clampNumber(availableWidth - fixedWidth, 0, MAX_ARROW_WIDTH);
  const arrowWidth = previousWidth > 0 ? Math.max(MIN_ARROW_WIDTH, spareWidth) : 0;
  const addedCellWidth = previousWidth > 0 ? 0 : spareWidth;
  return {
    rows,
    previousX: dayWidth,
    previousWidth,
    cellX: dayWidth + previousWidth + arrowWidth,
    cellWidth: cellWidth + addedCellWidth,
    width: fixedWidth + arrowWidth + addedCellWidth,
  };
}

export function computeRowLayout(rows: readonly TimelineRow[], availableWidth: number) {
  const isTall = rows.length <= MAX_TALL_ROW_COUNT;
  const rowHeight = isTall ? FIGURE_SIZE.cell : FIGURE_SIZE.cellSmall;
  const headerHeight = rows.some(({ previous }) => previous) ? getLabelHeight() + SPACE.xs / 2 : 0;
  const positionedRows = positionRows(
    rows,
    headerHeight,
    rowHeight,
    isTall ? SPACE.xs : SPACE.xs / 2,
  );
  const fullColumns = computeColumns(positionedRows, availableWidth);
  const columns =
    fullColumns.width <= availableWidth
      ? fullColumns
      : computeColumns(positionedRows.map(shortenPreviousText), availableWidth);
  const height = Math.max(0, ...positionedRows.map(({ y }) => y + rowHeight));
  return { ...columns, rowHeight, height };
}

export type RowLayout = ReturnType<typeof computeRowLayout>;
