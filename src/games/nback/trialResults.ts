import { computeSum } from '../../utils/arrays';
import type { Item } from '../item';
import { UNKNOWN_DIGIT } from './formatVersion1';
import { getTrialOutcome, readTrialDigits, type TrialOutcome } from './outcomes';
import { listLureDistances } from './sequence';

export interface TrialResult {
  /** `UNKNOWN_DIGIT` if no item holds it. */
  digit: string;
  /** Undefined for the first N trials, which take no response. */
  outcome: TrialOutcome | undefined;
  hasResponse: boolean;
  /** For a false alarm on a lure, the number of steps back to the same digit. */
  lureDistance: number | undefined;
  /** True if a later trial's `lureDistance` leads back to this one. */
  isLureSource: boolean;
}

/** An item's `index` is the position of its first digit in the sequence. */
function listShownDigits(items: readonly Item[]): string[] {
  const digits: (string | undefined)[] = [];
  for (const item of items) {
    [...(readTrialDigits(item) ?? '')].forEach((digit, offset) => {
      if (digit !== UNKNOWN_DIGIT) digits[item.index + offset] = digit;
    });
  }
  return Array.from(digits, (digit) => digit ?? UNKNOWN_DIGIT);
}

/** Every trial up to the last one answered, from the stored items alone. */
export function listTrialResults(items: readonly Item[], stepsBack: number): TrialResult[] {
  const digits = listShownDigits(items);
  const trials = digits.map((digit, trialIndex) => {
    const item = items.find(({ index }) => index === trialIndex - stepsBack);
    const outcome = item && getTrialOutcome(item);
    const lureDistance =
      outcome === 'falseAlarm'
        ? listLureDistances(stepsBack).find((distance) => digits[trialIndex - distance] === digit)
        : undefined;
    return { digit, outcome, hasResponse: Boolean(item?.givenAnswer), lureDistance };
  });
  const lureSourceIndexes = trials.flatMap(({ lureDistance }, trialIndex) =>
    lureDistance === undefined ? [] : trialIndex - lureDistance,
  );
  return trials.map((trial, trialIndex) => ({
    ...trial,
    isLureSource: lureSourceIndexes.includes(trialIndex),
  }));
}

/** Undefined if there is no hit. */
export function computeMeanHitMs(items: readonly Item[]): number | undefined {
  const hits = items.filter((item) => getTrialOutcome(item) === 'hit');
  if (hits.length === 0) return undefined;
  return computeSum(hits.map((item) => item.responseMs)) / hits.length;
}
