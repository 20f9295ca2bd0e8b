import Fraction from 'fraction.js';

import { EXACT_CHANCE_TYPE } from '../../../../src/games/probability/exactChance';
import { PROBABILITY_FORMATS } from '../../../../src/games/types';
import { computeMatchRatio, getGameSample, getLevelSample } from '../../../support/questionSample';
import { describeSteps } from '../../../support/templateContract';
import { parseIntegers } from '../checkers/outcomes';

describeSteps('probability', { answerFormat: 'fraction' });
describeSteps('probability', { answerFormat: 'percent' });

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

  test.each(EXACT_CHANCE_TYPE.templates)(
    'no answer of $id is right over 45% of the time',
    ({ id, levels }) => {
      for (const level of levels) {
        const answers = getLevelSample('probability', level, { answerFormat })
          .filter(({ templateId }) => templateId === id)
          .map(({ answer }) => answer.value);
        const isTooFrequent = (answer) =>
          computeMatchRatio(answers, (other) => other === answer) > 0.45;

        expect(answers.find(isTooFrequent)).toBeUndefined();
      }
    },
  );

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
