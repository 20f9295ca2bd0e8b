import { createRange } from '../../utils/arrays';
import type { ItemArrayFigure } from '../figures/itemArray';

/** A trial that is repeated with an even chance of success. */
interface EvenTrialSetting {
  describeTrials(trialCount: number): string;
  trialNoun: string;
  /** Takes a regular plural. */
  successNoun: string;
  initials: readonly [success: string, failure: string];
}

export const EVEN_TRIAL_SETTINGS: readonly EvenTrialSetting[] = [
  {
    describeTrials: (count) => `You flip ${count} fair coins.`,
    trialNoun: 'coin',
    successNoun: 'head',
    initials: ['H', 'T'],
  },
  {
    describeTrials: (count) => `You guess at random on ${count} true-or-false questions.`,
    trialNoun: 'guess',
    successNoun: 'right answer',
    initials: ['R', 'W'],
  },
  {
    describeTrials: (count) => `You call a fair toss before each of ${count} matches.`,
    trialNoun: 'call',
    successNoun: 'right call',
    initials: ['R', 'W'],
  },
  {
    describeTrials: (count) =>
      `You play ${count} independent games, each with an even chance of a win.`,
    trialNoun: 'game',
    successNoun: 'win',
    initials: ['W', 'L'],
  },
];

// With more trials, the tallest column of labelled sequences does not fit a phone.
const MAX_LABELLED_TRIAL_COUNT = 4;

/** `listSequences(['H', 'T'], 1, 2)` gives `HTT`, `THT` and `TTH`. */
function listSequences(
  initials: EvenTrialSetting['initials'],
  successCount: number,
  failureCount: number,
): string[] {
  const [success, failure] = initials;
  if (successCount === 0 || failureCount === 0)
    return [success.repeat(successCount) + failure.repeat(failureCount)];
  return [
    ...listSequences(initials, successCount - 1, failureCount).map((suffix) => success + suffix),
    ...listSequences(initials, successCount, failureCount - 1).map((suffix) => failure + suffix),
  ];
}

/** One column of sequences per number of successes. */
export function buildSequenceArray(
  { initials }: EvenTrialSetting,
  trialCount: number,
  markedSuccessCounts: readonly number[],
): Omit<ItemArrayFigure, 'description'> {
  return {
    kind: 'itemArray',
    shape: 'square',
    arrangement: 'columns',
    groups: createRange(0, trialCount).map((successCount) => {
      const isMarked = markedSuccessCounts.includes(successCount);
      const sequences = listSequences(initials, successCount, trialCount - successCount);
      return {
        title: String(successCount),
        items: sequences.map((sequence) => ({
          state: isMarked ? 'marked' : 'unmarked',
          label: trialCount <= MAX_LABELLED_TRIAL_COUNT ? sequence : undefined,
        })),
        note: String(sequences.length),
        isEmphasized: isMarked,
      };
    }),
  };
}
