import type { ComponentProps } from 'react';

import { FIGURE_SIZE } from '../../../constants/figureTheme';
import { SPACE } from '../../../constants/theme';
import type { PlaceValueFigure, PlaceValueRow } from '../../../games/figures/placeValue';
import type { CellVariant, FigureCell } from '../FigureCell';
import type { FigureLabel } from '../FigureLabel';
import { estimateLabelWidth, estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';
import { computeColumnLayout, type ColumnLayout } from './columnLayout';

type Cell = ComponentProps<typeof FigureCell>;
type Label = ComponentProps<typeof FigureLabel>;

const LINE_HEIGHT = getLabelHeight();
const ROW_HEIGHT = FIGURE_SIZE.cell;
const ARROW_HEIGHT = 2 * LINE_HEIGHT + SPACE.md;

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

function positionCells(row: PlaceValueRow, columns: ColumnLayout, y: number): Cell[] {
  const digits = listDigits(row.value);
  return columns.exponents.map((exponent) => {
    const label = digits.find((digit) => digit.exponent === exponent)?.text;
    return {
      x: columns.getCenterX(exponent) - columns.cellWidth / 2,
      y,
      width: columns.cellWidth,
      height: ROW_HEIGHT,
      variant: label === undefined ? 'muted' : getDigitVariant(row, exponent),
      label,
      labelVariant: columns.cellWidth < FIGURE_SIZE.cellSmall ? 'value' : 'digit',
    };
  });
}

/** The labels are centred on the arrow if it is long enough, and are otherwise beside it. */
function positionArrow(
  { operationLabel, distanceLabel }: NonNullable<PlaceValueRow['shift']>,
  { startX, endX, y, maxX }: Record<'startX' | 'endX' | 'y' | 'maxX', number>,
) {
  const middleY = y + ARROW_HEIGHT / 2;
  const endY = y + ARROW_HEIGHT - SPACE.xs;
  const halfWidth = estimateMaxLabelWidth([operationLabel, distanceLabel]) / 2 + SPACE.sm;
  const rightX = Math.max(startX, endX) + halfWidth;
  const leftX = Math.min(startX, endX) - halfWidth;
  const besideX = rightX + halfWidth > maxX && leftX >= halfWidth ? leftX : rightX;
  const x = Math.abs(endX - startX) >= 2 * halfWidth ? (startX + endX) / 2 : besideX;
  const offsetY = (LINE_HEIGHT + SPACE.xs) / 2;
  const labels: Label[] = [
    { x, y: middleY - offsetY, color: 'accent', children: operationLabel },
    { x, y: middleY + offsetY, color: 'textSecondary', variant: 'note', children: distanceLabel },
  ];
  const shaftPath = `M${startX} ${y + SPACE.xs}V${middleY}H${endX}V${endY}`;
  return { labels, shaftPath, tipX: endX, tipY: endY, labelsEndX: x + halfWidth };
}

export function computePlaceValueLayout(figure: PlaceValueFigure, availableWidth: number) {
  const { rows, roundingExponent } = figure;
  const columns = computeColumnLayout(figure, availableWidth);
  const getLeadingX = (row: PlaceValueRow) =>
    columns.getCenterX(getSignificantRange(row).maxExponent);
  const getGapX = (exponent: number) =>
    (columns.getCenterX(exponent) + columns.getCenterX(exponent - 1)) / 2;

  const visibleEndX = Math.min(columns.cellsEndX, availableWidth);
  const cells: Cell[] = [];
  const labels = columns.headings.map(({ text, x }): Label => ({
    x,
    y: LINE_HEIGHT / 2,
    variant: 'note',
    color: 'textSecondary',
    children: text,
  }));
  const arrows = [];
  let roundingPath = '';
  let { width } = columns;
  let y: number = LINE_HEIGHT;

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
    y += row.shift ? ARROW_HEIGHT : SPACE.xs;
    if (row.label !== undefined) {
      const color = row.isEmphasized ? 'accent' : 'text';
      const x = Math.max(visibleEndX, estimateLabelWidth(row.label));
      labels.push({ x, y: y + LINE_HEIGHT / 2, anchor: 'end', color, children: row.label });
      width = Math.max(width, x);
      y += LINE_HEIGHT;
    }
    cells.push(...positionCells(row, columns, y));
    if (row.value.includes('.')) {
      labels.push({
        x: getGapX(0),
        y: y + ROW_HEIGHT / 2,
        variant: 'digit',
        textKind: 'numeric',
        children: '.',
      });
    }
    if (roundingExponent !== undefined) {
      roundingPath += `M${getGapX(roundingExponent)} ${y}v${ROW_HEIGHT}`;
    }
    y += ROW_HEIGHT;
  }
  return { width, height: y + SPACE.xs, cells, labels, arrows, roundingPath };
}
