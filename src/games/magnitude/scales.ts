import type { Level } from '../../constants/games';
import { sampleElement, type RandomSource } from '../random';
import type { TemplateContext } from '../legacyTemplates';

export interface Scale {
  word: string;
  exponent: number;
}

export const SCALE_EXPONENT_STEP = 3;

const THOUSAND: Scale = { word: 'thousand', exponent: 3 };
const MILLION: Scale = { word: 'million', exponent: 6 };
const BILLION: Scale = { word: 'billion', exponent: 9 };
const TRILLION: Scale = { word: 'trillion', exponent: 12 };

const SCALES_BY_LEVEL: Record<Level, readonly Scale[]> = {
  1: [THOUSAND, MILLION],
  2: [THOUSAND, MILLION, BILLION],
  3: [THOUSAND, MILLION, BILLION, TRILLION],
  4: [THOUSAND, MILLION, BILLION, TRILLION],
};

/** Returns the scale that prose uses for 10^`exponent`; under a million, prose uses digits. */
export function findProseScale(exponent: number): Scale | undefined {
  return [TRILLION, BILLION, MILLION].find((scale) => scale.exponent <= exponent);
}

export function sampleScale(
  { randomSource, level }: TemplateContext,
  isEligible: (scale: Scale) => boolean = () => true,
): Scale {
  return sampleElement(randomSource, SCALES_BY_LEVEL[level].filter(isEligible));
}

/** For quantities that are implausible in billions, such as a count of people. */
export function sampleSmallScale(randomSource: RandomSource): Scale {
  return sampleElement(randomSource, [THOUSAND, MILLION]);
}

/** Draws two different scales whose exponents differ by at most `maxExponentGap`. */
export function sampleScalePair(
  context: TemplateContext,
  maxExponentGap: number,
): { higherScale: Scale; lowerScale: Scale; exponentGap: number } {
  const higherScale = sampleScale(context, (scale) => scale !== THOUSAND);
  const getGap = (scale: Scale) => higherScale.exponent - scale.exponent;
  const lowerScale = sampleScale(
    context,
    (scale) => getGap(scale) > 0 && getGap(scale) <= maxExponentGap,
  );
  return { higherScale, lowerScale, exponentGap: getGap(lowerScale) };
}
