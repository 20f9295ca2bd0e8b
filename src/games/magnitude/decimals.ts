// Every value is positive and has at most MAX_DIGIT_COUNT significant digits. Reading it at that
// precision discards the binary rounding error of a sum, product or quotient, so results are exact.

const MAX_DIGIT_COUNT = 12;

/** 0.045 gives the digits `45` and the leading exponent −2. */
function splitDecimal(value: number): { digits: string; leadingExponent: number } {
  const [mantissa = '', exponent] = value.toExponential(MAX_DIGIT_COUNT - 1).split('e');
  return { digits: mantissa.replace(/\.|0+$/g, ''), leadingExponent: Number(exponent) };
}

/** Returns `value` × 10^`exponent`. */
export function shiftDigits(value: number, exponent: number): number {
  const { digits, leadingExponent } = splitDecimal(value);
  return Number(`0.${digits}e${leadingExponent + 1 + exponent}`);
}

/** The exponent of the first non-zero digit. */
export function getLeadingExponent(value: number): number {
  return splitDecimal(value).leadingExponent;
}

/** The exponent of the last non-zero digit. */
export function getTrailingExponent(value: number): number {
  const { digits, leadingExponent } = splitDecimal(value);
  return leadingExponent + 1 - digits.length;
}

/** The digit of `value` that counts 10^`exponent`. */
export function getDigit(value: number, exponent: number): number {
  const { digits, leadingExponent } = splitDecimal(value);
  return Number(digits[leadingExponent - exponent] ?? 0);
}

/** 450 and 0.045 both give 4.5. */
export function getNormalMantissa(value: number): number {
  return shiftDigits(value, -getLeadingExponent(value));
}

/** Rounds half up to a multiple of 10^`exponent`. */
export function roundToExponent(value: number, exponent: number): number {
  return shiftDigits(Math.round(shiftDigits(value, -exponent)), exponent);
}

export function roundToSignificantDigits(value: number, digitCount: number): number {
  return roundToExponent(value, getLeadingExponent(value) + 1 - digitCount);
}

/** Unlike `String`, never gives an exponent. */
export function toPlainDecimal(value: number): string {
  const { digits, leadingExponent } = splitDecimal(value);
  const integerLength = leadingExponent + 1;
  if (integerLength <= 0) return `0.${'0'.repeat(-integerLength)}${digits}`;
  if (integerLength >= digits.length) return digits.padEnd(integerLength, '0');
  return `${digits.slice(0, integerLength)}.${digits.slice(integerLength)}`;
}
