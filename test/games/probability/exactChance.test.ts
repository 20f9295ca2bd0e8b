import Fraction from 'fraction.js';

import { computeSum } from '../../../src/utils/arrays';
import { describeShortcuts } from '../../support/shortcuts';
import { EXACT_CHANCE_PROMPT_SOLVERS } from './checkers/exactChance';
import { parseIntegers } from './checkers/outcomes';
import { EXACT_CHANCE_EXAMPLES } from './examples/exactChance';
import { EXACT_CHANCE_FIGURE_SOLVERS } from './figureCheckers/exactChance';
import { describeQuestionType, listDistinctQuestions } from './typeContract';

describeQuestionType('exactChance', {
  promptSolvers: EXACT_CHANCE_PROMPT_SOLVERS,
  figureSolvers: EXACT_CHANCE_FIGURE_SOLVERS,
  examples: EXACT_CHANCE_EXAMPLES,
});

function parseRatio(text) {
  const [first, second] = parseIntegers(text);
  return new Fraction(first, second);
}

describeShortcuts('probability', {
  countOdds: {
    'the counts in the order of the prompt': ({ prompt, choices }) =>
      choices.find((choice) => parseRatio(choice).equals(parseRatio(prompt))),
    'one side against the total'({ prompt, choices }) {
      const [, direction, kind] = prompt.match(/(against|of) (\w+)\?/);
      const kindCount = Number(prompt.match(new RegExp(`(\\d+) ${kind}`))[1]);
      const totalCount = computeSum(parseIntegers(prompt));
      const count = direction === 'against' ? totalCount - kindCount : kindCount;
      return choices.find((choice) => parseRatio(choice).equals(count, totalCount));
    },
  },
});

test('no two choices of odds have the same ratio', () => {
  const hasEqualRatios = ({ answer: { choices } }) =>
    new Set(choices.map((choice) => parseRatio(choice).toFraction())).size < choices.length;

  expect(listDistinctQuestions('countOdds').find(hasEqualRatios)).toBeUndefined();
});
