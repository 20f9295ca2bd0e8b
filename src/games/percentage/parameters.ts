import type { Level } from '../../constants/games';
import { createRange } from '../../utils/arrays';
import { sampleElement, sampleUntil, type RandomSource } from '../random';
import type { TemplateContext } from '../templates';
import { computeNaiveReversal } from './amounts';
import type { SettingParameters, SettingRanges } from './settings';
import { hasMentalBaseSteps } from './steps/baseSteps';
import { hasIntegerPartSteps } from './steps/partSteps';

/** Levels 1 to 3 have no rate in common, so no question occurs at two levels. */
export const LEVEL_RATES: Record<Level, readonly number[]> = {
  1: [10, 25, 50],
  2: [5, 20, 30, 40, 60, 70, 75, 80, 90],
  3: [15, 35, 45, 55, 65, 85, 95],
  4: [10, 15, 20, 25, 30, 35, 40, 60, 70, 75],
};

export interface RateParameters extends SettingParameters {
  rate: number;
  base: number;
}

export interface TwoRateParameters extends SettingParameters {
  firstRate: number;
  secondRate: number;
  base: number;
}

export type RatePair = readonly [firstRate: number, secondRate: number];

/** Draws a setting that allows `rates`, and a valid base; undefined if that setting has none. */
function sampleSettingAndBase(
  randomSource: RandomSource,
  settings: readonly SettingRanges[],
  rates: readonly number[],
  isValidBase: (base: number) => boolean,
) {
  const candidates = settings.filter(({ rateRange: [min, max] = [0, Infinity] }) =>
    rates.every((rate) => rate >= min && rate <= max),
  );
  if (candidates.length === 0) return undefined;

  const setting = sampleElement(randomSource, candidates);
  // A base of 100 would make the part equal to the rate.
  const bases = createRange(...setting.baseRange).filter(
    (base) => base !== 100 && isValidBase(base),
  );
  if (bases.length === 0) return undefined;

  const presentation = { settingIndex: settings.indexOf(setting) };
  return { base: sampleElement(randomSource, bases), presentation };
}

function sampleDefined<T>(sampleCandidate: () => T | undefined): T {
  return sampleUntil(sampleCandidate, (candidate) => candidate !== undefined) as T;
}

interface RateConstraints {
  /** The default is the level's entry in `LEVEL_RATES`. */
  rates?: readonly number[];
  isValid?(rate: number, base: number): boolean;
}

export function sampleRateParameters(
  { randomSource, level }: TemplateContext,
  settings: readonly SettingRanges[],
  { rates = LEVEL_RATES[level], isValid = () => true }: RateConstraints = {},
): RateParameters {
  return sampleDefined(() => {
    const rate = sampleElement(randomSource, rates);
    const isValidBase = (base: number) => hasIntegerPartSteps(rate, base) && isValid(rate, base);
    const sample = sampleSettingAndBase(randomSource, settings, [rate], isValidBase);
    return sample && { rate, ...sample };
  });
}

interface TwoRateConstraints {
  sampleRates(): RatePair;
  isValid(firstRate: number, secondRate: number, base: number): boolean;
}

export function sampleTwoRateParameters(
  randomSource: RandomSource,
  settings: readonly SettingRanges[],
  { sampleRates, isValid }: TwoRateConstraints,
): TwoRateParameters {
  return sampleDefined(() => {
    const rates = sampleRates();
    const [firstRate, secondRate] = rates;
    const isValidBase = (base: number) =>
      hasIntegerPartSteps(firstRate, base) && isValid(firstRate, secondRate, base);
    const sample = sampleSettingAndBase(randomSource, settings, rates, isValidBase);
    return sample && { firstRate, secondRate, ...sample };
  });
}

export function sampleRatePair(
  randomSource: RandomSource,
  firstRates: readonly number[],
  secondRates: readonly number[] = firstRates,
): RatePair {
  return [sampleElement(randomSource, firstRates), sampleElement(randomSource, secondRates)];
}

/** True if the rise can be undone without long division, and its classic mistake is an integer. */
export function isReversibleIncrease(rate: number, base: number): boolean {
  return Number.isInteger(computeNaiveReversal(rate, base)) && hasMentalBaseSteps(100 + rate, base);
}

export function isReversibleDecrease(rate: number, base: number): boolean {
  return isReversibleIncrease(-rate, base);
}
