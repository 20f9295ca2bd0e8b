import Fraction from 'fraction.js';

import { formatCorrectAnswer } from '../../../src/games/answerFormat';
import { EXACT_CHANCE_TYPE } from '../../../src/games/probability/exactChance';
import { createRandomSource } from '../../../src/games/random';
import { PROBABILITY_FORMATS } from '../../../src/games/types';
import { createRange } from '../../../src/utils/arrays';
import { listFalseEquations } from '../../support/equations';
import { computeMatchRatio } from '../../support/questionSample';
import { parseIntegers } from './checkers/outcomes';

const QUESTIONS_PER_GROUP = 100;

/** One group per template and level. No other question type depends on the answer format. */
function sampleQuestionGroups(answerFormat) {
  const randomSource = createRandomSource(90210, answerFormat, 0);
  return EXACT_CHANCE_TYPE.templates.flatMap(({ levels, sampleParameters, buildContent }) =>
    levels.map((level) =>
      createRange(1, QUESTIONS_PER_GROUP).map(() =>
        buildContent(sampleParameters({ randomSource, level, options: { answerFormat } })),
      ),
    ),
  );
}

function listTypedChances(groups) {
  return groups.flat().filter(({ answer }) => answer.kind === 'probability');
}

describe.each(PROBABILITY_FORMATS)('in the %s format', (answerFormat) => {
  const groups = sampleQuestionGroups(answerFormat);
  const questions = listTypedChances(groups);

  test('every typed chance has that format', () => {
    expect(new Set(questions.map(({ answer }) => answer.format))).toEqual(new Set([answerFormat]));
  });

  test('a chance is at least 0.1% and under 1', () => {
    const chances = questions.map(({ answer }) => new Fraction(answer.value));

    expect(chances.filter((chance) => chance.lt('1/1000') || chance.gte(1))).toEqual([]);
  });

  test('the classic mistake is never the correct answer', () => {
    expect(questions.find(({ answer, mistake }) => mistake.value === answer.value)).toBeUndefined();
  });

  test('within a template and level, no answer is right over 45% of the time', () => {
    for (const group of groups) {
      const isTooFrequent = ({ answer }) =>
        computeMatchRatio(group, (other) => other.answer.value === answer.value) > 0.45;

      expect(group.find(isTooFrequent)).toBeUndefined();
    }
  });

  test('the reason ends with the fraction', () => {
    const lacksAnswer = ({ explanation, answer }) => !explanation.endsWith(` ${answer.value}.`);

    expect(questions.find(lacksAnswer)).toBeUndefined();
  });

  test('there are at most five steps', () => {
    expect(questions.find(({ steps }) => steps.length > 5)).toBeUndefined();
  });

  test('every equation in the steps is exact', () => {
    const steps = new Set(questions.flatMap((question) => question.steps));

    expect([...steps].flatMap(listFalseEquations)).toEqual([]);
  });

  test('the last step ends with the answer in that format', () => {
    const lacksAnswer = (question) =>
      !question.steps.at(-1).endsWith(` ${formatCorrectAnswer(question).split(' or ').at(-1)}.`);

    expect(questions.find(lacksAnswer)).toBeUndefined();
  });
});

test('in the percent format, a denominator is at most 12, is 16 or divides 1,000', () => {
  const denominators = listTypedChances(sampleQuestionGroups('percent')).map(
    ({ answer }) => parseIntegers(answer.value)[1],
  );

  expect(denominators.filter((value) => value > 12 && value !== 16 && 1000 % value !== 0)).toEqual(
    [],
  );
});
