import type { Level } from '../../constants/games';
import { createRange } from '../../utils/arrays';
import { sampleElement } from '../random';
import type { TemplateContext } from '../legacyTemplates';

type Predicate = (value: number) => boolean;

const RATES: Record<Level, readonly number[]> = {
  1: [10, 25, 50],
  2: [5, 20, 30, 40, 60, 70, 75, 80, 90],
  3: createRange(5, 95, 5),
  4: createRange(5, 75, 5),
};

const BASES: Record<Level, readonly number[]> = {
  1: createRange(10, 200, 2),
  2: createRange(20, 400, 10),
  3: createRange(40, 600, 20),
  4: createRange(40, 1000, 20),
};

/** Each divides 100, so applying one is a single division. */
const SIMPLE_RATES = [10, 20, 25, 50];

/** Every `rate` in this game is in percentage points. Exact whenever the result is whole. */
export function computePart(rate: number, base: number): number {
  return (rate * base) / 100;
}

export function applyIncrease(rate: number, base: number): number {
  return computePart(100 + rate, base);
}

export function applyDecrease(rate: number, base: number): number {
  return computePart(100 - rate, base);
}

export function computeBase(rate: number, part: number): number {
  return (part * 100) / rate;
}

export function computeRate(part: number, base: number): number {
  return (part * 100) / base;
}

function sampleValue(
  { randomSource }: TemplateContext,
  values: readonly number[],
  isValid?: Predicate,
): number {
  return sampleElement(randomSource, isValid ? values.filter(isValid) : values);
}

export function sampleRate(context: TemplateContext, isValid?: Predicate): number {
  return sampleValue(context, RATES[context.level], isValid);
}

export function sampleSimpleRate(context: TemplateContext, isValid?: Predicate): number {
  return sampleValue(context, SIMPLE_RATES, isValid);
}

/** For totals above 100%: undoing 145% or 185% would need a mental division by 29 or 37. */
export function sampleRoundRate(context: TemplateContext): number {
  return sampleRate(context, (rate) => rate % 10 === 0 || rate % 25 === 0);
}

/**
 * Draws a base of which `rate` percent is whole. From Level 2 the candidates include 400, which
 * stays whole after any rate followed by a simple rate.
 */
export function sampleBase(context: TemplateContext, rate: number, isValid?: Predicate): number {
  const bases = BASES[context.level].filter((base) => Number.isInteger(computePart(rate, base)));
  return sampleValue(context, bases, isValid);
}

/** `part` is `rate` percent of `base`, and `remainder` is the rest of `base`. */
export function sampleShare(context: TemplateContext) {
  const rate = sampleRate(context);
  const base = sampleBase(context, rate);
  const part = computePart(rate, base);
  return { rate, base, part, remainder: base - part };
}

/** Applies `applyRate` to `base` twice, at a rate of the level and then at a simple rate. */
export function sampleTwoSteps(
  context: TemplateContext,
  applyRate: (rate: number, base: number) => number,
) {
  const firstRate = sampleRate(context);
  const secondRate = sampleSimpleRate(context);
  const applyBothRates = (base: number) => applyRate(secondRate, applyRate(firstRate, base));
  const base = sampleBase(context, firstRate, (value) => Number.isInteger(applyBothRates(value)));
  return {
    firstRate,
    secondRate,
    base,
    intermediate: applyRate(firstRate, base),
    result: applyBothRates(base),
  };
}
