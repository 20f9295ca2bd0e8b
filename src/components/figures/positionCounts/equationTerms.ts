import type { PositionCount, PositionCountsFigure } from '../../../games/figures/positionCounts';
import { formatNumber } from '../../../utils/numberFormat';
import type { CellVariant } from '../FigureCell';

/** One number of an equation. */
export interface Term {
  /** Drawn before the term. */
  operator?: string;
  text: string;
  heading?: string;
  /** A term without a box is plain text. */
  boxVariant?: CellVariant;
  position?: PositionCount;
  isAnswer?: boolean;
}

/** The multiplication, then the division if the figure has divisors. */
export function listEquations({ positions, divisors }: PositionCountsFigure): Term[][] {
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
