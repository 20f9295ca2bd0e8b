import { shiftDigits } from './decimals';
import { formatQuantity } from './notation';

/** One `largeUnit` is 10^`exponent` of `smallUnit`. */
export interface UnitPair {
  largeUnit: string;
  smallUnit: string;
  exponent: number;
}

/** The prefixes kilo and milli each change a unit by this power of ten. */
export const METRIC_PREFIX_EXPONENT = 3;

export const KILOMETRE_TO_METRE: UnitPair = { largeUnit: 'km', smallUnit: 'm', exponent: 3 };
export const METRE_TO_CENTIMETRE: UnitPair = { largeUnit: 'm', smallUnit: 'cm', exponent: 2 };
export const METRE_TO_MILLIMETRE: UnitPair = { largeUnit: 'm', smallUnit: 'mm', exponent: 3 };
export const CENTIMETRE_TO_MILLIMETRE: UnitPair = { largeUnit: 'cm', smallUnit: 'mm', exponent: 1 };
export const KILOGRAM_TO_GRAM: UnitPair = { largeUnit: 'kg', smallUnit: 'g', exponent: 3 };
export const GRAM_TO_MILLIGRAM: UnitPair = { largeUnit: 'g', smallUnit: 'mg', exponent: 3 };
export const LITRE_TO_MILLILITRE: UnitPair = { largeUnit: 'L', smallUnit: 'mL', exponent: 3 };

/** Gives `1 km is 1,000 m`, or `2.5 km is 2,500 m` for a `largeAmount` of 2.5. */
export function describeConversion(
  { largeUnit, smallUnit, exponent }: UnitPair,
  largeAmount = 1,
): string {
  return `${formatQuantity(largeAmount, largeUnit)} is ${formatQuantity(shiftDigits(largeAmount, exponent), smallUnit)}`;
}
