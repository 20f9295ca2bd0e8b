import { GAME_IDS } from '../../src/constants/games';
import {
  buildConditionKey,
  describeCondition,
  parseConditionKey,
} from '../../src/session/condition';
import { listConditions } from '../support/conditions';

const ALL_CONDITIONS = GAME_IDS.flatMap(listConditions);
const PROBABILITY_CONDITION = {
  options: { questionCount: null, calculationSupport: true, answerFormat: 'fraction' },
  level: 2,
  gameId: 'probability',
};

test.each([
  ['digitSpan', { startLength: [3, 4, 5] }],
  ['nback', { stepsBack: [1, 2, 3], questionCount: [20, 30] }],
  ['percentage', { questionCount: [10, 20, null], calculator: [false, true] }],
  ['planning', { questionCount: [10, 20] }],
  [
    'probability',
    {
      questionCount: [10, 20, null],
      answerFormat: ['fraction', 'percent', 'either'],
      calculationSupport: [false, true],
    },
  ],
  ['magnitude', { questionCount: [10, 20, null] }],
])('%s offers the options %j', (gameId, expectedValues) => {
  const optionSets = listConditions(gameId).map(({ options }) => options);
  const valuesByKey = Object.keys(optionSets[0]).map((key) => [
    key,
    [...new Set(optionSets.map((options) => options[key]))],
  ]);

  expect(Object.fromEntries(valuesByKey)).toEqual(expectedValues);
});

test('a key is the sorted JSON of game, level and options', () => {
  expect(buildConditionKey(PROBABILITY_CONDITION)).toBe(
    '{"gameId":"probability","level":2,"options":{"answerFormat":"fraction","calculationSupport":true,"questionCount":null}}',
  );
});

test('every condition can be read back from its key', () => {
  expect(ALL_CONDITIONS.map(buildConditionKey).map(parseConditionKey)).toEqual(ALL_CONDITIONS);
});

test('a description is in words', () => {
  expect(describeCondition(PROBABILITY_CONDITION)).toBe('L2 · Unlimited · Fraction · Support on');
});

test.each(GAME_IDS)('no two %s conditions have the same description', (gameId) => {
  const descriptions = listConditions(gameId).map(describeCondition);

  expect(new Set(descriptions).size).toBe(descriptions.length);
});
