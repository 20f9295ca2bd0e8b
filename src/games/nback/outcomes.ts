import { countMatches } from '../../utils/arrays';
import type { Item } from '../item';
import { parseTrialDigits } from './formatVersion1';

export type TrialOutcome = 'hit' | 'miss' | 'falseAlarm' | 'correctRejection';

export interface OutcomeCounts {
  targetCount: number;
  hitCount: number;
  falseAlarmCount: number;
}

/** Undefined if `item` is not an N-back trial. */
export function readTrialDigits(item: Item): string | undefined {
  return item.trialDigits ?? parseTrialDigits(item);
}

/** Undefined if `item` is not an N-back trial. */
export function getTrialOutcome(item: Item): TrialOutcome | undefined {
  const digits = readTrialDigits(item);
  if (digits === undefined) return undefined;
  const isTarget = digits.at(0) === digits.at(-1);
  if (isTarget) return item.isCorrect ? 'hit' : 'miss';
  return item.isCorrect ? 'correctRejection' : 'falseAlarm';
}

export function countOutcomes(items: readonly Item[]): OutcomeCounts {
  const outcomes = items.map(getTrialOutcome);
  const countOutcome = (outcome: TrialOutcome) =>
    countMatches(outcomes, (other) => other === outcome);
  return {
    targetCount: countOutcome('hit') + countOutcome('miss'),
    hitCount: countOutcome('hit'),
    falseAlarmCount: countOutcome('falseAlarm'),
  };
}
