import type { PositionCount, PositionCountsFigure } from '../../../games/figures/positionCounts';
import { computeProduct } from '../../../utils/arrays';
import { formatNumber } from '../../../utils/numberFormat';
import type { CellVariant } from '../cellStyle';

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
  const product = computeProduct(positions.map(({ choiceCount }) => choiceCount));
  const quotient = product / computeProduct(divisors.map(({ value }) => value));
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
