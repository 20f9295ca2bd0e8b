import Fraction from 'fraction.js';

import { computeSum } from '../../../../src/utils/arrays';
import { describeShortcuts } from '../../../support/shortcuts';
import { promptSolvers } from '../checkers/exactChance';
import { parseIntegers } from '../checkers/outcomes';
import { examples } from '../examples/exactChance';
import { figureSolvers } from '../figureCheckers/exactChance';
import { describeQuestionType, listDistinctQuestions } from '../typeContract';

describeQuestionType('exactChance', { promptSolvers, figureSolvers, examples });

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
