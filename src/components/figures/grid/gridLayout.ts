import { FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { GridFigure } from '../../../games/figures/grid';
import { getElement } from '../../../utils/arrays';
import type { FigureLabelProps } from '../FigureLabel';
import { estimateLabelWidth, estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';
import { OUTCOME_VARIANTS, type OutcomeCell } from '../outcomeCell';

const MAX_LABELLED_SIDE = 6;
const MAX_ROW_TITLE_RATIO = 0.18;
const CELL_GAP = SPACE.xs / 2;
const LINE_HEIGHT = getLabelHeight();

export function computeGridLayout({ cells, rowAxis, columnAxis }: GridFigure, width: number) {
  const rowCount = cells.length;
  const columnCount = getElement(cells, 0).length;
  const canLabelCells = Math.max(rowCount, columnCount) <= MAX_LABELLED_SIDE;
  const cellLabels = canLabelCells ? cells.flat().flatMap(({ label }) => label ?? []) : [];
  const { labels: rowLabels = [] } = rowAxis;
  const { labels: columnLabels = [], title: columnTitle } = columnAxis;
  // One word per line keeps the row title narrow without rotating it.
  const words = rowAxis.title?.split(' ') ?? [];
  const isRowTitleBelow = estimateMaxLabelWidth(words) > width * MAX_ROW_TITLE_RATIO;
  const rowTitleWords = isRowTitleBelow ? [] : words;
  const footerTitle = isRowTitleBelow ? rowAxis.title : undefined;

  const measureMargin = (texts: readonly string[]) =>
    texts.length > 0 ? estimateMaxLabelWidth(texts) + SPACE.sm : 0;
  const rowTitleWidth = measureMargin(rowTitleWords);
  const left = rowTitleWidth + measureMargin(rowLabels);
  const top =
    (columnTitle ? LINE_HEIGHT + CELL_GAP : 0) +
    (columnLabels.length > 0 ? LINE_HEIGHT + CELL_GAP : 0);

  const fittingPitch = Math.floor(
    Math.min(
      FIGURE_SIZE.cellMedium,
      FIGURE_SIZE.gridMaxHeight / rowCount,
      (width - left) / columnCount,
    ),
  );
  const rowPitch = Math.max(
    fittingPitch,
    rowLabels.length > 0 ? LINE_HEIGHT : FIGURE_SIZE.dot,
    cellLabels.length > 0 ? FIGURE_SIZE.cellSmall : 0,
  );
  const columnPitch = Math.max(
    rowPitch,
    estimateMaxLabelWidth(columnLabels) + SPACE.xs,
    measureMargin(cellLabels),
  );
  const cellsWidth = columnCount * columnPitch;
  const cellsHeight = Math.max(rowCount * rowPitch, rowTitleWords.length * LINE_HEIGHT);
  const bodyWidth = Math.max(cellsWidth, estimateLabelWidth(columnTitle ?? ''));

  const titles: FigureLabelProps[] = rowTitleWords.map((word, index) => ({
    x: (rowTitleWidth - SPACE.sm) / 2,
    y: top + cellsHeight / 2 + (index - (rowTitleWords.length - 1) / 2) * LINE_HEIGHT,
    children: word,
  }));
  if (columnTitle)
    titles.push({ x: left + bodyWidth / 2, y: LINE_HEIGHT / 2, children: columnTitle });

  if (footerTitle) {
    const y = top + cellsHeight + LINE_HEIGHT / 2;
    titles.push({ x: 0, y, anchor: 'start', children: footerTitle });
  }

  const axisLabels = [
    ...rowLabels.map((label, index): FigureLabelProps => ({
      x: left - SPACE.sm,
      y: top + (index + 0.5) * rowPitch,
      anchor: 'end',
      children: label,
    })),
    ...columnLabels.map((label, index): FigureLabelProps => ({
      x: left + (index + 0.5) * columnPitch,
      y: top - CELL_GAP - LINE_HEIGHT / 2,
      children: label,
    })),
  ];

  return {
    // A right margin of up to `left` centres the cells.
    width: Math.max(
      left + bodyWidth,
      estimateLabelWidth(footerTitle ?? ''),
      Math.min(width, 2 * left + bodyWidth),
    ),
    height: top + cellsHeight + (footerTitle ? LINE_HEIGHT : 0),
    titles,
    axisLabels,
    cells: cells.flatMap((row, rowIndex) =>
      row.map(({ state, label }, columnIndex): OutcomeCell => ({
        x: left + columnIndex * columnPitch + CELL_GAP / 2,
        y: top + rowIndex * rowPitch + CELL_GAP / 2,
        width: columnPitch - CELL_GAP,
        height: rowPitch - CELL_GAP,
        variant: OUTCOME_VARIANTS[state],
        label: canLabelCells ? label : undefined,
      })),
    ),
  };
}
