import Fraction from 'fraction.js';

import { STRATEGY_COMPARISON_TYPE } from '../../../../src/games/probability/strategyComparison';
import { computeMatchRatio, getTemplateSample } from '../../../support/questionSample';
import { describeShortcuts } from '../../../support/shortcuts';
import { parseIntegers } from '../checkers/outcomes';
import {
  computeStatedProportion,
  createOptionSelector,
  parseAmounts,
  parseChances,
  promptSolvers,
} from '../checkers/strategyComparison';
import { examples } from '../examples/strategyComparison';
import { figureSolvers } from '../figureCheckers/strategyComparison';
import { describeQuestionType, listDistinctQuestions } from '../typeContract';

describeQuestionType('strategyComparison', { promptSolvers, figureSolvers, examples });

const OPTION_SHORTCUTS = {
  'the longer option': createOptionSelector((option) => option.length),
  'the shorter option': createOptionSelector((option) => -option.length),
  'the option with the largest number': createOptionSelector((option) =>
    Math.max(...parseIntegers(option)),
  ),
  'the option with the smallest number': createOptionSelector(
    (option) => -Math.min(...parseIntegers(option)),
  ),
};

const MISCONCEPTIONS = {
  compareShares: {
    'more winners': createOptionSelector((option) => parseIntegers(option)[0]),
    'fewer losers': createOptionSelector((option) => {
      const [count, totalCount] = parseIntegers(option);
      return count - totalCount;
    }),
  },
  dieVersusPercent: {
    'an inclusive limit': ({ prompt }) =>
      promptSolvers.dieVersusPercent({
        prompt: prompt.replace('over', 'at least').replace('under', 'at most'),
      }),
  },
  oddsVersusChance: {
    'odds read as a chance': createOptionSelector((option) =>
      computeStatedProportion(option.replace(/(\d+) to (\d+) against/, '$2 in $1')),
    ),
  },
  bothVersusOne: {
    'the sum of the chances': createOptionSelector(sumChances),
    'the smallest chance': createOptionSelector((option) =>
      Math.min(...parseChances(option).map(Number)),
    ),
  },
  retryVersusOne: {
    'the sum of the chances': createOptionSelector(sumChances),
    'the largest chance': createOptionSelector((option) =>
      Math.max(...parseChances(option).map(Number)),
    ),
  },
  replaceOrKeep: {
    'the counts before the draw': createOptionSelector(computeStatedProportion),
    'always replace': createOptionSelector((option) => Number(option.includes('back'))),
    'always keep': createOptionSelector((option) => Number(option.includes('kept'))),
  },
  expectedPoints: {
    'the higher chance': createOptionSelector((option) => parseChances(option)[0]),
    'the larger prize': createOptionSelector((option) => parseIntegers(option)[2]),
  },
  expectedLoss: {
    'the gain without the loss': createOptionSelector((option) =>
      new Fraction(parseAmounts(option)[0]).mul(parseChances(option)[0] ?? 1),
    ),
    'a sure gain, but never a sure loss': createOptionSelector((option) =>
      option.includes('sure') ? parseAmounts(option)[0] : 0,
    ),
  },
  majorityVersusOne: {
    'the chance of one trial': createOptionSelector((option) => parseChances(option)[0]),
  },
};

function sumChances(option) {
  return parseChances(option).reduce((sum, chance) => sum.add(chance));
}

describeShortcuts('probability', MISCONCEPTIONS);

describe.each(STRATEGY_COMPARISON_TYPE.templates)('$id', ({ id }) => {
  test.each(Object.entries(OPTION_SHORTCUTS))('%s scores at most 45%%', (_name, selectChoice) => {
    const isCorrect = (question) => selectChoice(question) === question.answer.value;

    expect(computeMatchRatio(getTemplateSample('probability', id), isCorrect)).toBeLessThanOrEqual(
      0.45,
    );
  });

  test('at least 8 different sets of numbers are Equal', () => {
    const equalQuestions = listDistinctQuestions(id).filter(
      ({ answer }) => answer.value === 'Equal',
    );

    expect(new Set(equalQuestions.map(({ signature }) => signature)).size).toBeGreaterThanOrEqual(
      8,
    );
  });

  test('the named mistake is the choice that one of its misconceptions makes', () => {
    const isNamed = (selectChoice) =>
      listDistinctQuestions(id).every(
        (question) => selectChoice(question) === question.mistake.value,
      );

    expect(Object.values(MISCONCEPTIONS[id]).some(isNamed)).toBe(true);
  });
});
