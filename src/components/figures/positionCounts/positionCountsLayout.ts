import { FIGURE_SIZE } from '../../../constants/figureTheme';
import { SPACE } from '../../../constants/theme';
import type { PositionCount, PositionCountsFigure } from '../../../games/figures/positionCounts';
import { computeSum, createRange } from '../../../utils/arrays';
import { formatNumber } from '../../../utils/numberFormat';
import type { CellVariant } from '../FigureCell';
import type { OutcomeCell } from '../itemArray/outcomeCell';
import { estimateLabelWidth, getLabelHeight, type LabelVariant } from '../labelMetrics';

const OPERATOR_WIDTH = SPACE.lg;
export const HEADING_HEIGHT = getLabelHeight() + SPACE.xs;
// Largest first.
const BOX_SIZES = [FIGURE_SIZE.cellLarge, FIGURE_SIZE.cellMedium, FIGURE_SIZE.cell];
const MIN_DOT_COLUMN_COUNT = 4;
// With more columns the dots are too small to count, so none are drawn.
const MAX_DOT_COLUMN_COUNT = 7;
const MAX_DOT_ROW_COUNT = 4;
const DOT_SIZE_RATIO = 0.75;

/** One number of an equation. */
interface Term {
  /** Drawn before the term. */
  operator?: string;
  text: string;
  heading?: string;
  /** A term without a box is plain text. */
  boxVariant?: CellVariant;
  position?: PositionCount;
  isAnswer?: boolean;
}

interface TermLayout extends Term {
  /** The centre of `operator`. */
  operatorX: number;
  box: { x: number; y: number; width: number; height: number };
}

/** The multiplication, then the division if the figure has divisors. */
function listEquations({ positions, divisors }: PositionCountsFigure): Term[][] {
  const product = positions.reduce((value, { choiceCount }) => value * choiceCount, 1);
  const quotient = divisors.reduce((value, divisor) => value / divisor.value, product);
  const multiplication = [
    ...positions.map((position, index): Term => ({
      operator: index > 0 ? '×' : undefined,
      text: formatNumber(position.choiceCount),
      heading: position.label,
      boxVariant: 'tinted',
      position,
    })),
    { operator: '=', text: formatNumber(product), isAnswer: divisors.length === 0 },
  ];
  const division = [
    { text: formatNumber(product) },
    ...divisors.map(({ value, label }): Term => ({
      operator: '÷',
      text: formatNumber(value),
      heading: label,
      boxVariant: 'outlined',
    })),
    { operator: '=', text: formatNumber(quotient), isAnswer: true },
  ];
  return divisors.length > 0 ? [multiplication, division] : [multiplication];
}

function getTextVariant(boxSize: number): LabelVariant {
  return boxSize === FIGURE_SIZE.cellLarge ? 'total' : 'digit';
}

function measureBox({ text }: Term, boxSize: number): number {
  return Math.max(boxSize, estimateLabelWidth(text, getTextVariant(boxSize)) + SPACE.xs);
}

/** The width of `term` with its operator. A heading may overhang its box by half an operator. */
function measureTerm(term: Term, boxSize: number): number {
  const overhang = term.operator ? OPERATOR_WIDTH / 2 : 0;
  const headingWidth = estimateLabelWidth(term.heading ?? '') - overhang;
  return (term.operator ? OPERATOR_WIDTH : 0) + Math.max(measureBox(term, boxSize), headingWidth);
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
  const boxSize =
    BOX_SIZES.find((size) =>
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
      const x = (left + (term.operator ? OPERATOR_WIDTH : 0) + right - boxWidth) / 2;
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
