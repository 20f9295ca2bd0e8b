import type { ComponentProps } from 'react';

import { FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { PlaceValueFigure, PlaceValueRow } from '../../../games/figures/placeValue';
import { getElement } from '../../../utils/arrays';
import type { CellVariant } from '../cellStyle';
import type { FigureCell } from '../FigureCell';
import type { FigureLabelProps } from '../FigureLabel';
import { estimateLabelWidth, getLabelHeight } from '../labelMetrics';
import { ARROW_HEIGHT, HEADING_HEIGHT, positionArrow, positionHeadings } from './annotationLayout';
import { computeColumnLayout, type ColumnLayout } from './columnLayout';

type Cell = ComponentProps<typeof FigureCell>;

// The padding reserves height for the raised minus of a negative exponent.
const ROW_LABEL_HEIGHT = getLabelHeight() + SPACE.xs;

/** The digits of a plain decimal, each with the exponent of its column. */
function listDigits(value: string) {
  const maxExponent = value.replace(/\..*/, '').length - 1;
  return [...value.replace('.', '')].map((text, index) => ({
    text,
    exponent: maxExponent - index,
  }));
}

function getSignificantRange({ value }: PlaceValueRow) {
  const exponents = listDigits(value)
    .filter(({ text }) => text !== '0')
    .map(({ exponent }) => exponent);
  return { minExponent: Math.min(...exponents), maxExponent: Math.max(...exponents) };
}

function getDigitVariant(row: PlaceValueRow, exponent: number): CellVariant {
  if (!row.isEmphasized) return exponent === row.markedExponent ? 'solid' : 'outlined';
  const { minExponent, maxExponent } = getSignificantRange(row);
  return exponent >= minExponent && exponent <= maxExponent ? 'solid' : 'tinted';
}

function positionCells(
  row: PlaceValueRow,
  columns: ColumnLayout,
  y: number,
  height: number,
): Cell[] {
  const digits = listDigits(row.value);
  const isSmall = columns.cellWidth < FIGURE_SIZE.cellSmall || height < FIGURE_SIZE.cell;
  return columns.exponents.map((exponent) => {
    const label = digits.find((digit) => digit.exponent === exponent)?.text;
    return {
      x: columns.getCenterX(exponent) - columns.cellWidth / 2,
      y,
      width: columns.cellWidth,
      height,
      variant: label === undefined ? 'muted' : getDigitVariant(row, exponent),
      label,
      labelVariant: isSmall ? 'value' : 'digit',
    };
  });
}

/** A row's label starts above its first digit, or as near to it as keeps the label in view. */
function computeLabelX(
  { value, label = '' }: PlaceValueRow,
  columns: ColumnLayout,
  availableWidth: number,
) {
  const digitX =
    columns.getCenterX(getElement(listDigits(value), 0).exponent) - columns.cellWidth / 2;
  const maxX = Math.min(columns.cellsEndX, availableWidth) - estimateLabelWidth(label);
  return Math.max(0, Math.min(digitX, maxX));
}

export function computePlaceValueLayout(figure: PlaceValueFigure, availableWidth: number) {
  const { rows, roundingExponent } = figure;
  const columns = computeColumnLayout(figure, availableWidth);
  const getLeadingX = (row: PlaceValueRow) =>
    columns.getCenterX(getSignificantRange(row).maxExponent);
  const getGapX = (exponent: number) =>
    (columns.getCenterX(exponent) + columns.getCenterX(exponent - 1)) / 2;

  const rowHeight = rows.every(({ label }) => label) ? FIGURE_SIZE.cellSmall : FIGURE_SIZE.cell;
  // Directly under the headings, the first row's label would read as part of one.
  const areHeadingsBelow = getElement(rows, 0).label !== undefined;
  const cells: Cell[] = [];
  const labels: FigureLabelProps[] = [];
  const arrows = [];
  let roundingPath = '';
  let { width } = columns;
  let y = areHeadingsBelow ? 0 : HEADING_HEIGHT;

  for (const [index, row] of rows.entries()) {
    const previousRow = rows[index - 1];
    if (row.shift && previousRow) {
      const bounds = {
        startX: getLeadingX(previousRow),
        endX: getLeadingX(row),
        y,
        maxX: columns.width,
      };
      const arrow = positionArrow(row.shift, bounds);
      labels.push(...arrow.labels);
      arrows.push(arrow);
      width = Math.max(width, arrow.labelsEndX);
    }
    if (previousRow) y += row.shift ? ARROW_HEIGHT : SPACE.sm;
    if (row.label !== undefined) {
      const color = row.isEmphasized ? 'accent' : 'text';
      const x = computeLabelX(row, columns, availableWidth);
      labels.push({ x, y: y + ROW_LABEL_HEIGHT / 2, anchor: 'start', color, children: row.label });
      width = Math.max(width, x + estimateLabelWidth(row.label));
      y += ROW_LABEL_HEIGHT;
    }
    cells.push(...positionCells(row, columns, y, rowHeight));
    if (row.value.includes('.')) {
      labels.push({
        x: getGapX(0),
        y: y + rowHeight / 2,
        variant: 'digit',
        textKind: 'numeric',
        children: '.',
      });
    }
    if (roundingExponent !== undefined) {
      roundingPath += `M${getGapX(roundingExponent)} ${y}v${rowHeight}`;
    }
    y += rowHeight;
  }
  const headings = areHeadingsBelow
    ? positionHeadings(columns, y, 'below')
    : positionHeadings(columns, HEADING_HEIGHT, 'above');
  return {
    width,
    height: y + (areHeadingsBelow ? HEADING_HEIGHT : SPACE.xs),
    cells,
    labels: [...headings.labels, ...labels],
    arrows,
    bracketPath: headings.bracketPath,
    roundingPath,
  };
}
