import type { Level } from '../../constants/games';
import { sampleInteger, sampleUntil, type RandomSource } from '../random';
import type { TemplateContext } from '../templates';
import { shiftDigits } from './decimals';
import { BILLION, MILLION, SCALE_STEP, THOUSAND } from './scales';

/** The ranges are disjoint, so that no level repeats the questions of another. */
const MANTISSA_RANGES: Record<Level, { min: number; max: number; exponent: number }> = {
  1: { min: 2, max: 99, exponent: 0 },
  2: { min: 11, max: 99, exponent: -1 },
  3: { min: 101, max: 499, exponent: -1 },
  4: { min: 11, max: 99, exponent: -2 },
};

/** Draws an integer that does not end in 0. */
export function sampleSignificand(randomSource: RandomSource, min = 11, max = 99): number {
  return sampleUntil(
    () => sampleInteger(randomSource, min, max),
    (value) => value % 10 !== 0,
  );
}

/** Draws a value such as 47, 4.7, 14.7 or 0.47, by level. */
export function sampleMantissa({ randomSource, level }: TemplateContext): number {
  const { min, max, exponent } = MANTISSA_RANGES[level];
  return shiftDigits(sampleSignificand(randomSource, min, max), exponent);
}

/** Draws from 2 to 9. */
export function sampleDigit(randomSource: RandomSource): number {
  return sampleInteger(randomSource, 2, 9);
}

/** Level 1 stops at millions, and the others at billions. */
export function sampleScale({ randomSource, level }: TemplateContext, minScale = THOUSAND): number {
  return sampleInteger(randomSource, minScale, level === 1 ? MILLION : BILLION, SCALE_STEP);
}
