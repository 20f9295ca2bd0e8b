// The first release stored neither `Item.trialDigits` nor `Session.maxScore`.
import type { Item } from '../item';
import type { GameOptions, ScoreTotals } from '../types';
import { getTargetCount } from './sequence';

export const UNKNOWN_DIGIT = '?';

// The wording of stored items, which does not follow changes to the generator's.
const EXPLANATION_PATTERN = /^This digit was (\d), and the one ([1-3]) steps? earlier was (\d)\.$/;

/** The only reader of display text. That text omits the digits between the two compared: `7?7`. */
export function parseTrialDigits({ explanation }: Item): string | undefined {
  const match = EXPLANATION_PATTERN.exec(explanation);
  if (!match) return undefined;
  const [, digit, stepsBack, earlierDigit] = match;
  return `${earlierDigit}${UNKNOWN_DIGIT.repeat(Number(stepsBack) - 1)}${digit}`;
}

/** Undefined for a session that ended early with a score of 0, which hides hits − false alarms. */
export function inferTargetCount(
  { score, answered, correct }: ScoreTotals,
  { questionCount, stepsBack = 0 }: GameOptions,
): number | undefined {
  if (answered + stepsBack === questionCount) return getTargetCount(questionCount);
  // hits + misses = (hits − false alarms) + (misses + false alarms)
  return score > 0 ? score + (answered - correct) : undefined;
}
