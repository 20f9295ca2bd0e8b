import type Fraction from 'fraction.js';

import type { Level } from '../../constants/games';
import { sampleInteger, sampleUntil, type RandomSource } from '../random';
import type { TemplateContext } from '../legacyTemplates';
import { shiftPoint } from './decimals';

/** `min` and `max` are in units of the last decimal place. */
const MANTISSA_RANGES: Record<Level, { min: number; max: number; decimalPlaces: number }> = {
  1: { min: 2, max: 99, decimalPlaces: 0 },
  2: { min: 11, max: 99, decimalPlaces: 1 },
  3: { min: 1, max: 499, decimalPlaces: 1 },
  4: { min: 1, max: 999, decimalPlaces: 2 },
};

const EXPONENT_RANGES: Record<Level, { min: number; max: number }> = {
  1: { min: 1, max: 3 },
  2: { min: 2, max: 5 },
  3: { min: 3, max: 7 },
  4: { min: 4, max: 12 },
};

/** Never returns 1, which would leave nothing to work out. */
export function sampleMantissa({ randomSource, level }: TemplateContext): Fraction {
  const { min, max, decimalPlaces } = MANTISSA_RANGES[level];
  return sampleUntil(
    () => shiftPoint(sampleInteger(randomSource, min, max), -decimalPlaces),
    (mantissa) => !mantissa.equals(1),
  );
}

/** `lowerBound` must be under 1, so that most draws are accepted at every level. */
export function sampleMantissaAbove(context: TemplateContext, lowerBound: Fraction): Fraction {
  return sampleUntil(
    () => sampleMantissa(context),
    (mantissa) => mantissa.gt(lowerBound),
  );
}

export function sampleExponent({ randomSource, level }: TemplateContext): number {
  const { min, max } = EXPONENT_RANGES[level];
  return sampleInteger(randomSource, min, max);
}

export function sampleExponentPair(
  context: TemplateContext,
  isValid: (firstExponent: number, secondExponent: number) => boolean,
): [number, number] {
  return sampleUntil<[number, number]>(
    () => [sampleExponent(context), sampleExponent(context)],
    (exponents) => isValid(...exponents),
  );
}

/** Draws from 2 to 9. */
export function sampleDigit(randomSource: RandomSource): number {
  return sampleInteger(randomSource, 2, 9);
}
