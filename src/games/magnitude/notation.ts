import type Fraction from 'fraction.js';

import { formatCount, formatNumber, formatPower, NO_BREAK_SPACE } from '../../utils/numberFormat';
import { getLeadingExponent, shiftPoint } from './decimals';
import { findProseScale, type Scale } from './scales';
import type { UnitPair } from './units';

export function formatValue(value: Fraction | number): string {
  return formatNumber(value.toString());
}

/** `formatFactor(3)` gives `1,000`, and `formatFactor(-2)` gives `0.01`. */
export function formatFactor(exponent: number): string {
  return formatValue(shiftPoint(1, exponent));
}

/** Gives `3.2 × 10⁶`, which never wraps. */
export function formatScientific(mantissa: Fraction | number, exponent: number): string {
  return [formatValue(mantissa), '×', formatPower(10, exponent)].join(NO_BREAK_SPACE);
}

/** Gives scientific notation with one digit before the point. `value` must be at least 1. */
export function formatNormalized(value: Fraction): string {
  const exponent = getLeadingExponent(value);
  return formatScientific(shiftPoint(value, -exponent), exponent);
}

/** Gives `3.2 million`. */
export function formatScaled(mantissa: Fraction | number, scale: Scale): string {
  return `${formatValue(mantissa)} ${scale.word}`;
}

/** Gives `3.2 (in millions)`. */
export function formatReported(entry: Fraction | number, scale: Scale): string {
  return `${formatValue(entry)} (in ${scale.word}s)`;
}

/** Gives `32,000` or `3.2 million`. */
export function formatProse(value: Fraction): string {
  const scale = findProseScale(getLeadingExponent(value));
  return scale ? formatScaled(shiftPoint(value, -scale.exponent), scale) : formatValue(value);
}

/** Gives `2.5 kg`, which never wraps. */
export function formatQuantity(value: Fraction | number, unit: string): string {
  return [formatValue(value), unit].join(NO_BREAK_SPACE);
}

/** Gives `1 km is 1,000 m`. */
export function describeUnitPair({ largeUnit, smallUnit, exponent }: UnitPair): string {
  return `${formatQuantity(1, largeUnit)} is ${formatQuantity(shiftPoint(1, exponent), smallUnit)}`;
}

/** Gives `3 places right`, or `1 place left` for an `exponent` of −1. */
export function describeShift(exponent: number): string {
  return `${formatCount(Math.abs(exponent), 'place')} ${exponent < 0 ? 'left' : 'right'}`;
}

/** Gives `7 × 1,000 = 7,000`, or a division for a negative `exponent`. */
export function formatShiftEquation(value: Fraction, exponent: number): string {
  const operator = exponent < 0 ? '÷' : '×';
  const factorText = formatFactor(Math.abs(exponent));
  return `${formatValue(value)} ${operator} ${factorText} = ${formatValue(shiftPoint(value, exponent))}`;
}
