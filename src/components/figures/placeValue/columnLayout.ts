import { BORDER_WIDTH, FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { PlaceValueFigure } from '../../../games/figures/placeValue';
import { countMatches, createRange } from '../../../utils/arrays';
import { estimateLabelWidth } from '../labelMetrics';

const CELL_GAP = BORDER_WIDTH.emphasis;
const EXTRA_GAP = SPACE.xs;

export interface ColumnLayout {
  /** From left to right. */
  exponents: number[];
  cellWidth: number;
  cellsEndX: number;
  /** Includes the part of the last heading that is wider than its group. */
  width: number;
  /** `x` is the centre of the text; `startX` and `endX` are the edges of its group. */
  headings: { text: string; x: number; startX: number; endX: number }[];
  getCenterX(exponent: number): number;
}

function positionColumns(figure: PlaceValueFigure, cellWidth: number): ColumnLayout {
  const { groups, roundingExponent } = figure;
  const exponents = groups.flatMap((group) =>
    createRange(group.minExponent, group.maxExponent).reverse(),
  );
  const groupEndExponents = groups.map((group) => group.minExponent);
  // One EXTRA_GAP follows each entry. Narrow cells keep the double gap for the decimal mark only.
  const gapExponents = [
    ...groupEndExponents,
    ...(cellWidth < FIGURE_SIZE.digitCellMinWidth + EXTRA_GAP ? [0] : groupEndExponents),
    ...(roundingExponent === undefined ? [] : [roundingExponent]),
  ];
  const getCenterX = (exponent: number) =>
    exponents.indexOf(exponent) * (cellWidth + CELL_GAP) +
    countMatches(gapExponents, (gapExponent) => gapExponent > exponent) * EXTRA_GAP +
    cellWidth / 2;

  let headingsEndX = -Infinity;
  const headings = groups.map(({ label, maxExponent, minExponent }) => {
    const halfWidth = estimateLabelWidth(label, 'note') / 2;
    const startX = getCenterX(maxExponent) - cellWidth / 2;
    const endX = getCenterX(minExponent) + cellWidth / 2;
    const x = Math.max((startX + endX) / 2, halfWidth, headingsEndX + halfWidth);
    headingsEndX = x + halfWidth;
    return { text: label, x, startX, endX };
  });
  const cellsEndX = getCenterX(Math.min(...exponents)) + cellWidth / 2;
  return {
    exponents,
    cellWidth,
    cellsEndX,
    width: Math.max(cellsEndX, headingsEndX),
    headings,
    getCenterX,
  };
}

/** Uses the widest cells that fit `availableWidth`, or the narrowest that hold a digit. */
export function computeColumnLayout(
  figure: PlaceValueFigure,
  availableWidth: number,
): ColumnLayout {
  let layout = positionColumns(figure, FIGURE_SIZE.cell);
  while (layout.width > availableWidth && layout.cellWidth > FIGURE_SIZE.digitCellMinWidth) {
    layout = positionColumns(figure, layout.cellWidth - 1);
  }
  return layout;
}
