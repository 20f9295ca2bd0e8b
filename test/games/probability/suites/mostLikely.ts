import { describeShortcuts, selectMaxChoice } from '../../../support/shortcuts';
import { getRowValues, promptSolvers } from '../checkers/mostLikely';
import { parseIntegers } from '../checkers/outcomes';
import { examples } from '../examples/mostLikely';
import { figureSolvers } from '../figureCheckers/mostLikely';
import { describeQuestionType } from '../typeContract';

/** Picks the choice whose own integers have the highest score. */
function createChoiceStrategy(computeScore) {
  return ({ choices }) => selectMaxChoice(choices, (choice) => computeScore(parseIntegers(choice)));
}

/** Picks the choice whose table row has the highest score. */
function createRowStrategy(computeScore) {
  return ({ choices, table }) =>
    selectMaxChoice(choices, (choice) => computeScore(getRowValues(table, choice)));
}

function createAverageStrategy(roundAverage) {
  return ({ prompt }) => {
    const [trialCount, numerator, denominator] = parseIntegers(prompt);
    return `Exactly ${roundAverage((trialCount * numerator) / denominator)}`;
  };
}

describeQuestionType('mostLikely', { promptSolvers, figureSolvers, examples });

describeShortcuts('probability', {
  largestCount: {
    'the kind that is called "the rest"': ({ choices }) => choices.at(-1),
  },
  numberProperty: { 'the largest limit': createChoiceStrategy(([limit = 0]) => limit) },
  observedFrequency: {
    'the leader of the last day': createRowStrategy((counts) => counts.at(-1)),
    'the largest cell': createRowStrategy((counts) => Math.max(...counts)),
  },
  bestShare: {
    'the most successes': createChoiceStrategy(([count]) => count),
    'the fewest failures': createChoiceStrategy(([count, totalCount]) => count - totalCount),
    'the smallest total': createChoiceStrategy(([, totalCount]) => -totalCount),
  },
  observedRate: {
    'the most successes': createRowStrategy(([successCount]) => successCount),
    'the fewest failures': createRowStrategy(([, failureCount]) => -failureCount),
  },
  afterStreak: {
    'the kind that is due': ({ prompt, choices }) =>
      choices.find((choice) => !prompt.includes(`All are ${choice.toLowerCase()}`)),
    'the kind with the larger count': ({ prompt, choices }) =>
      selectMaxChoice(choices.slice(0, 2), (_choice, index) => parseIntegers(prompt)[index]),
  },
  likeliestSum: { 'the largest total': createChoiceStrategy(([total]) => total) },
  likeliestPair: {
    'two of the most common kind': ({ choices }) =>
      choices.find((choice) => choice.startsWith('Both')),
  },
  likeliestGap: {
    'the widest range': createChoiceStrategy((bounds) => bounds.at(-1) - bounds[0]),
    'the smallest difference': createChoiceStrategy(([min]) => -min),
  },
  likeliestWinCount: {
    'the average, rounded down': createAverageStrategy(Math.floor),
    'the average, rounded up': createAverageStrategy(Math.ceil),
    'the average, rounded to the nearest count': createAverageStrategy(Math.round),
    'the extreme that one try favours'({ prompt, choices }) {
      const [, numerator, denominator] = parseIntegers(prompt);
      return choices[2 * numerator > denominator ? 1 : 0];
    },
  },
});
