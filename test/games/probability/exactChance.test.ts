import Fraction from 'fraction.js';

import { PROBABILITY_FORMATS } from '../../../src/games/types';
import { computeSum } from '../../../src/utils/arrays';
import { getGameSample } from '../../support/questionSample';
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

function listTypedChances(answerFormat) {
  return getGameSample('probability', { answerFormat }).filter(
    ({ answer }) => answer.kind === 'probability',
  );
}

describe.each(PROBABILITY_FORMATS)('in the %s format', (answerFormat) => {
  test('every typed chance has that format', () => {
    const formats = listTypedChances(answerFormat).map(({ answer }) => answer.format);

    expect(new Set(formats)).toEqual(new Set([answerFormat]));
  });

  test('a chance is at least 0.1% and under 1', () => {
    const chances = listTypedChances(answerFormat).map(({ answer }) => new Fraction(answer.value));

    expect(chances.filter((chance) => chance.lt('1/1000') || chance.gte(1))).toEqual([]);
  });

  test('the classic mistake is never the correct answer', () => {
    expect(
      listTypedChances(answerFormat).find(({ answer, mistake }) => mistake.value === answer.value),
    ).toBeUndefined();
  });

  test('the reason ends with the fraction', () => {
    const lacksAnswer = ({ explanation, answer }) => !explanation.endsWith(` ${answer.value}.`);

    expect(listTypedChances(answerFormat).find(lacksAnswer)).toBeUndefined();
  });
});

test('in the percent format, a denominator is at most 12, is 16 or divides 1,000', () => {
  const denominators = listTypedChances('percent').map(
    ({ answer }) => parseIntegers(answer.value)[1],
  );

  expect(denominators.filter((value) => value > 12 && value !== 16 && 1000 % value !== 0)).toEqual(
    [],
  );
});
