import { FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { PositionCount, PositionCountsFigure } from '../../../games/figures/positionCounts';
import { computeSum, createRange } from '../../../utils/arrays';
import { estimateLabelWidth, getLabelHeight, type LabelVariant } from '../labelMetrics';
import type { OutcomeCell } from '../outcomeCell';
import { listEquations, type Term } from './equationTerms';

export const HEADING_HEIGHT = getLabelHeight() + SPACE.xs;
// Largest first.
const BOX_SIZES = [FIGURE_SIZE.cellLarge, FIGURE_SIZE.cellMedium, FIGURE_SIZE.cell];
const MIN_DOT_COLUMN_COUNT = 4;
// With more columns the dots are too small to count, so none are drawn.
const MAX_DOT_COLUMN_COUNT = 7;
const MAX_DOT_ROW_COUNT = 4;
const DOT_SIZE_RATIO = 0.75;

interface TermLayout extends Term {
  /** The centre of `operator`. */
  operatorX: number;
  box: { x: number; y: number; width: number; height: number };
}

function getTextVariant(boxSize: number): LabelVariant {
  return boxSize === FIGURE_SIZE.cellLarge ? 'total' : 'digit';
}

function getOperatorWidth({ operator }: Term, boxSize: number): number {
  if (!operator) return 0;
  return boxSize === FIGURE_SIZE.cell ? SPACE.lg : SPACE.lg + SPACE.xs;
}

function measureBox({ text, boxVariant }: Term, boxSize: number): number {
  const textWidth = estimateLabelWidth(text, getTextVariant(boxSize));
  return boxVariant ? Math.max(boxSize, textWidth + SPACE.sm) : textWidth;
}

/** The width of `term` with its operator. A heading may overhang its box by half an operator. */
function measureTerm(term: Term, boxSize: number): number {
  const operatorWidth = getOperatorWidth(term, boxSize);
  const headingWidth = estimateLabelWidth(term.heading ?? '') - operatorWidth / 2;
  return operatorWidth + Math.max(measureBox(term, boxSize), headingWidth);
}

function measureLine(terms: readonly Term[], boxSize: number): number {
  return computeSum(terms.map((term) => measureTerm(term, boxSize))) + SPACE.sm;
}

function wrapTerms(terms: readonly Term[], boxSize: number, width: number): Term[][] {
  const lines: Term[][] = [];
  for (const term of terms) {
    const line = lines.at(-1);
    if (line && measureLine([...line, term], boxSize) <= width) line.push(term);
    else lines.push([term]);
  }
  return lines;
}

function countDots({ choiceCount, excludedCount = 0 }: PositionCount): number {
  return choiceCount + excludedCount;
}

function layOutDots({ position, box }: TermLayout, columnCount: number): OutcomeCell[] {
  if (!position || columnCount > MAX_DOT_COLUMN_COUNT) return [];
  const pitch = Math.floor(box.height / Math.max(columnCount, MIN_DOT_COLUMN_COUNT));
  const size = pitch * DOT_SIZE_RATIO;
  const rowWidth = (Math.min(columnCount, countDots(position)) - 1) * pitch + size;
  return createRange(0, countDots(position) - 1).map((index) => ({
    x: box.x + (box.width - rowWidth) / 2 + (index % columnCount) * pitch,
    y: box.y + box.height + SPACE.sm + Math.floor(index / columnCount) * pitch,
    width: size,
    height: size,
    variant: index < position.choiceCount ? 'solid' : 'outlined',
  }));
}

export function computePositionCountsLayout(figure: PositionCountsFigure, availableWidth: number) {
  const equations = listEquations(figure);
  // A second equation leaves no height for the largest size.
  const boxSize =
    BOX_SIZES.slice(equations.length - 1).find((size) =>
      equations.every((terms) => measureLine(terms, size) <= availableWidth),
    ) ?? FIGURE_SIZE.cell;
  const lines = equations.flatMap((terms) => wrapTerms(terms, boxSize, availableWidth));
  const width = Math.max(...lines.map((line) => measureLine(line, boxSize)));
  const dotColumnCount = Math.max(
    MIN_DOT_COLUMN_COUNT,
    Math.ceil(Math.max(...figure.positions.map(countDots)) / MAX_DOT_ROW_COUNT),
  );

  const terms: TermLayout[] = [];
  const dots: OutcomeCell[] = [];
  let height = -SPACE.sm;
  for (const line of lines) {
    const y = height + SPACE.sm + (line.some(({ heading }) => heading) ? HEADING_HEIGHT : 0);
    let left = (width - measureLine(line, boxSize) + SPACE.sm) / 2;
    for (const term of line) {
      const right = left + measureTerm(term, boxSize);
      const boxWidth = measureBox(term, boxSize);
      const x = (left + getOperatorWidth(term, boxSize) + right - boxWidth) / 2;
      const previousBox = terms.at(-1)?.box;
      const gapLeft = previousBox?.y === y ? previousBox.x + previousBox.width : left;
      const layout = {
        ...term,
        operatorX: (gapLeft + x) / 2,
        box: { x, y, width: boxWidth, height: boxSize },
      };
      terms.push(layout);
      dots.push(...layOutDots(layout, dotColumnCount));
      left = right;
    }
    height = Math.max(y + boxSize, ...dots.map((dot) => dot.y + dot.height));
  }
  return { width, height, terms, dots, textVariant: getTextVariant(boxSize) };
}
