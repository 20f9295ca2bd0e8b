import { createRange } from '../../utils/arrays';
import { formatStepsEarlier, getStepsBack } from '../nback/stepsBack';
import type { GameOptions } from '../types';
import type { TrialStep, Tutorial } from './types';

const OPENING_DIGITS = '582';
const NON_MATCHING_DIGIT = '9';

const SCORED_TRIALS = [
  { isMatch: true, isFromMemory: false, note: 'The two linked digits are the same, so tap Match.' },
  { isMatch: false, isFromMemory: false, note: 'The link moves along with each new digit.' },
  { isMatch: true, isFromMemory: true, note: 'Now from memory: the game hides earlier digits.' },
];

export function buildNbackTutorial(options: GameOptions): Tutorial {
  const stepsBack = getStepsBack(options);
  const distanceText = formatStepsEarlier(stepsBack);
  const steps = createRange(1, stepsBack).map((length): TrialStep => ({
    kind: 'trial',
    instruction: 'Remember this digit.',
    note: `There is no digit ${distanceText} to compare it with yet.`,
    digits: OPENING_DIGITS.slice(0, length),
    stepsBack,
    isFromMemory: false,
  }));

  let digits = OPENING_DIGITS.slice(0, stepsBack);
  for (const { isMatch, ...trial } of SCORED_TRIALS) {
    digits += isMatch ? digits.charAt(digits.length - stepsBack) : NON_MATCHING_DIGIT;
    steps.push({
      kind: 'trial',
      instruction: `Same as ${distanceText}?`,
      digits,
      stepsBack,
      ...trial,
    });
  }
  return {
    steps,
    closingNote:
      'In the game, you see one digit at a time, and the next comes after 2.5 seconds. No response counts as “No match”.',
  };
}
