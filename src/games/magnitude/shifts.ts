import { formatCount } from '../../utils/numberFormat';
import { getLeadingExponent, shiftDigits } from './decimals';
import { formatFactor, formatValue } from './notation';

// A shift multiplies by 10^exponent. The digits move, to the left for a positive exponent.

/** Gives `3 places left`, or `1 place right` for an `exponent` of −1. */
export function describeShift(exponent: number): string {
  return `${formatCount(Math.abs(exponent), 'place')} ${exponent > 0 ? 'left' : 'right'}`;
}

/** Gives `× 1,000`, or `÷ 1,000` for an `exponent` of −3. */
export function formatShiftOperation(exponent: number): string {
  return `${exponent < 0 ? '÷' : '×'} ${formatFactor(Math.abs(exponent))}`;
}

/** Gives `7 × 1,000 = 7,000`. */
export function formatShiftEquation(value: number, exponent: number): string {
  return `${formatValue(value)} ${formatShiftOperation(exponent)} = ${formatValue(shiftDigits(value, exponent))}`;
}

export function buildShiftStep(value: number, exponent: number): string {
  return `Move each digit ${describeShift(exponent)}: ${formatShiftEquation(value, exponent)}.`;
}

/** Shows how to measure a shift to the left. `value` is at least 1. */
export function buildDigitCountStep(value: number, exponent: number): string {
  const digitCount = getLeadingExponent(value) + 1;
  return `Count the whole-number digits: ${formatValue(shiftDigits(value, exponent))} has ${digitCount + exponent}, and ${formatValue(value)} has ${digitCount}.`;
}
