import Fraction from 'fraction.js';

import { probabilityGame } from '../../../src/games/probability';
import { PROBABILITY_FORMATS } from '../../../src/games/types';
import { CHECKERS, solveQuestion } from './checkers';
import { sampleAllQuestions, sampleQuestions } from './samples';

const questions = sampleAllQuestions();
const templateIds = [
  ...new Set(probabilityGame.questionTypes.flatMap((type) => type.templates.map(({ id }) => id))),
];

function filterByType(type) {
  return questions.filter((question) => question.type === type);
}

test('every template has a checker', () => {
  const checkedIds = Object.values(CHECKERS).flatMap(({ solvers }) => Object.keys(solvers));

  expect(checkedIds).toEqual(templateIds);
});

test.each(templateIds)('%s agrees with an enumeration of its outcomes', (templateId) => {
  for (const question of questions.filter((candidate) => candidate.templateId === templateId)) {
    const expectedValue = CHECKERS[question.type].formatAnswer(solveQuestion(question));

    expect([question.prompt, question.answer.value]).toEqual([question.prompt, expectedValue]);
  }
});

test('an exact chance is at least 0.1% and under 1', () => {
  const chances = filterByType('exactChance').map(({ answer }) => new Fraction(answer.value));

  expect(chances.filter((chance) => chance.lt('1/1000') || chance.gte(1))).toEqual([]);
});

test.each(PROBABILITY_FORMATS)(
  'an exact chance has the answer format %s when it is selected',
  (answerFormat) => {
    const formats = sampleQuestions('exactChance', { answerFormat }).map(
      ({ answer }) => answer.format,
    );

    expect(new Set(formats)).toEqual(new Set([answerFormat]));
  },
);

test('in the percent format, a denominator is at most 12 or divides 1,000', () => {
  const denominators = sampleQuestions('exactChance', { answerFormat: 'percent' }).map(
    ({ answer }) => Number(answer.value.split('/')[1]),
  );

  expect(denominators.filter((value) => value > 12 && 1000 % value !== 0)).toEqual([]);
});

test('a combination count is at most 10⁹', () => {
  expect(filterByType('combination').filter(({ answer }) => Number(answer.value) > 1e9)).toEqual(
    [],
  );
});

test('the choices of a most-likely question are the outcomes in its prompt', () => {
  for (const question of filterByType('mostLikely')) {
    expect([...question.answer.choices].sort()).toEqual(
      Object.keys(solveQuestion(question)).sort(),
    );
  }
});

test('a percentage for strategy B is within 20 points of the chance of A', () => {
  const gaps = filterByType('strategyComparison')
    .filter(({ prompt }) => prompt.includes('%'))
    .map(solveQuestion)
    .map(([chanceA, chanceB]) => chanceA.sub(chanceB).abs());

  expect(gaps.filter((gap) => gap.gt('1/5'))).toEqual([]);
});

test.each(['strategyComparison', 'likelihood'])('%s choices have a fixed order', (type) => {
  const orders = filterByType(type).map(({ answer }) => answer.choices.join());

  expect(new Set(orders).size).toBe(1);
});
