import { formatList } from '../../../utils/listFormat';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import { roundToSignificantDigits, shiftDigits } from '../decimals';
import { formatProse, formatValue } from '../notation';
import { sampleDigit } from '../parameters';

/** Draws 19, 21, 29, … or 91, times a power of ten from 10^`minExponent` to 10^`maxExponent`. */
export function sampleOperand(
  randomSource: RandomSource,
  minExponent: number,
  maxExponent = minExponent,
): number {
  const significand = 10 * sampleDigit(randomSource) + sampleElement(randomSource, [-1, 1]);
  return shiftDigits(significand, sampleInteger(randomSource, minExponent, maxExponent));
}

/** The one-digit value that a player rounds `operand` to: 390 gives 400. */
export function roundOperand(operand: number): number {
  return roundToSignificantDigits(operand, 1);
}

/** Omits the operands that are already round. */
export function buildRoundingStep(operands: readonly number[]): string {
  const roundings = [...new Set(operands)]
    .filter((operand) => roundOperand(operand) !== operand)
    .map((operand) => `${formatProse(operand)} to ${formatProse(roundOperand(operand))}`);
  return `Round ${formatList(roundings, 'and')}.`;
}

/** Gives `40 × 60 = 2,400`. */
export function formatProductEquation(first: number, second: number): string {
  return `${formatProse(first)} × ${formatProse(second)} = ${formatProse(first * second)}`;
}

/** Gives `2,400,000 ÷ 60 = 40,000`. It has no scale words, which would hide the zeros to cancel. */
export function formatQuotientEquation(dividend: number, divisor: number): string {
  return `${formatValue(dividend)} ÷ ${formatValue(divisor)} = ${formatValue(dividend / divisor)}`;
}
