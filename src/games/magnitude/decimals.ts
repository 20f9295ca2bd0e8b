import Fraction from 'fraction.js';

const MAX_VALUE = 1e15;
const MAX_DECIMAL_PLACES = 3;

/** Returns `value` × 10^`exponent` exactly. A `value` of type number must be an integer. */
export function shiftPoint(value: Fraction | number, exponent: number): Fraction {
  return new Fraction(10).pow(exponent).mul(value);
}

/** Returns the exponent of the leading digit of `value`, which must be at least 1. */
export function getLeadingExponent(value: Fraction): number {
  return value.floor().toString().length - 1;
}

export function countTrailingZeros(value: Fraction): number {
  const digits = value.toString();
  return digits.length - digits.replace(/0+$/, '').length;
}

/** `value` must be at least 1. */
export function roundToSignificantDigits(value: Fraction, digitCount: number): Fraction {
  const exponent = getLeadingExponent(value) + 1 - digitCount;
  return shiftPoint(shiftPoint(value, -exponent).round(), exponent);
}

export function isInteger(value: Fraction): boolean {
  return value.equals(value.floor());
}

/** True if `value` may appear in a prompt or as an answer. */
export function isWithinLimits(value: Fraction): boolean {
  return value.gt(0) && value.lte(MAX_VALUE) && isInteger(shiftPoint(value, MAX_DECIMAL_PLACES));
}
