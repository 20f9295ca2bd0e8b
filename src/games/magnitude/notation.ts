import { formatNumber, formatPower, MINUS_SIGN, NO_BREAK_SPACE } from '../../utils/numberFormat';
import { getLeadingExponent, shiftDigits, toPlainDecimal } from './decimals';
import { getGroupScale, getScaleWord, MILLION, TRILLION } from './scales';

export function formatValue(value: number): string {
  return formatNumber(toPlainDecimal(value));
}

/** `formatFactor(3)` gives `1,000`, and `formatFactor(-2)` gives `0.01`. */
export function formatFactor(exponent: number): string {
  return formatValue(shiftDigits(1, exponent));
}

/** Gives `3` or `−3`. */
export function formatExponent(exponent: number): string {
  return String(exponent).replace('-', MINUS_SIGN);
}

/** Gives `4 + 3 = 7` or `4 − (−3) = 7`. */
export function formatExponentEquation(first: number, operator: '+' | '−', second: number): string {
  const secondText = second < 0 ? `(${formatExponent(second)})` : second;
  const result = operator === '+' ? first + second : first - second;
  return `${formatExponent(first)} ${operator} ${secondText} = ${formatExponent(result)}`;
}

/** Gives `3.2 × 10⁶`, which never wraps. */
export function formatScientific(mantissa: number, exponent: number): string {
  return [formatValue(mantissa), '×', formatPower(10, exponent)].join(NO_BREAK_SPACE);
}

/** Writes `value` with 10^`exponent`. The default is normal form. */
export function formatAsScientific(value: number, exponent = getLeadingExponent(value)): string {
  return formatScientific(shiftDigits(value, -exponent), exponent);
}

/** `formatInScale(3_200_000, THOUSAND)` gives `3,200 thousand`. */
export function formatInScale(value: number, scale: number): string {
  return `${formatValue(shiftDigits(value, -scale))} ${getScaleWord(scale)}`;
}

/** Gives `32,000` or `3.2 million`. */
export function formatProse(value: number): string {
  const scale = Math.min(getGroupScale(getLeadingExponent(value)), TRILLION);
  return scale < MILLION ? formatValue(value) : formatInScale(value, scale);
}

/** Gives `2.5 kg`, which never wraps. */
export function formatQuantity(value: number, unit: string): string {
  return [formatValue(value), unit].join(NO_BREAK_SPACE);
}
