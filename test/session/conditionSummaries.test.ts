import {
  addToSummaries,
  selectLastPlayedAt,
  selectLastPlayedConditionKey,
  selectMostPlayedConditionKey,
} from '../../src/session/conditionSummaries';
import { createSessionFixture } from '../support/recordFixtures';

const LEVEL_1_KEY = createSessionFixture({ level: 1 }).conditionKey;
const LEVEL_2_KEY = createSessionFixture({ level: 2 }).conditionKey;

function getTimestamp(day) {
  return `2027-01-0${day}T10:00:00.000Z`;
}

/** The sessions are given in play order, and end on days 1, 2, 3 and so on. */
function summarizeSessions(...sessionOverrides) {
  const sessions = sessionOverrides.map((overrides, index) =>
    createSessionFixture({ endedAt: getTimestamp(index + 1), ...overrides }),
  );
  return addToSummaries({}, sessions);
}

test('keeps the latest three results, newest first', () => {
  const summaries = summarizeSessions(
    { score: 1 },
    { score: 2 },
    { score: 3, isFullSet: false },
    { score: 4 },
  );

  expect(summaries[LEVEL_1_KEY].recentResults).toEqual([
    { score: 4, correct: 4, answered: 10, isFullSession: true },
    { score: 3, correct: 3, answered: 10, isFullSession: false },
    { score: 2, correct: 2, answered: 10, isFullSession: true },
  ]);
});

test.each(['replay', 'practice'])('a %s session changes only the last play', (mode) => {
  expect(summarizeSessions({}, { mode })[LEVEL_1_KEY]).toEqual({
    ...summarizeSessions({})[LEVEL_1_KEY],
    lastPlayedAt: getTimestamp(2),
    lastPlayOrder: Date.parse(getTimestamp(2)),
  });
});

test('the timestamps follow the order of play when the wall clock moves back', () => {
  expect(summarizeSessions({ endedAt: getTimestamp(9) }, {})[LEVEL_1_KEY]).toMatchObject({
    lastStandardAt: getTimestamp(2),
    lastPlayedAt: getTimestamp(2),
  });
});

test('the most-played condition is one with a best, if any has one', () => {
  const endedEarly = { level: 2, isFullSet: false };
  const summaries = summarizeSessions({}, endedEarly, endedEarly);

  expect(selectMostPlayedConditionKey(summaries, 'percentage')).toBe(LEVEL_1_KEY);
});

test('a game with no best still has a most-played condition', () => {
  const summaries = summarizeSessions({ isFullSet: false });

  expect(selectMostPlayedConditionKey(summaries, 'percentage')).toBe(LEVEL_1_KEY);
});

test('the most-played condition has the most standard sessions', () => {
  const summaries = summarizeSessions({}, {}, { level: 2 }, { level: 2, mode: 'replay' });

  expect(selectMostPlayedConditionKey(summaries, 'percentage')).toBe(LEVEL_1_KEY);
});

test('of two equally played conditions, the most-played is the one played last', () => {
  const summaries = summarizeSessions({}, { level: 2 });

  expect(selectMostPlayedConditionKey(summaries, 'percentage')).toBe(LEVEL_2_KEY);
});

test('the last-played condition ignores practice', () => {
  const summaries = summarizeSessions({}, { level: 2 }, { level: 3, mode: 'practice' });

  expect(selectLastPlayedConditionKey(summaries, 'percentage')).toBe(LEVEL_2_KEY);
});

test('the last-played time includes practice', () => {
  const summaries = summarizeSessions({}, { level: 2 }, { mode: 'practice' });

  expect(selectLastPlayedAt(summaries, 'percentage')).toBe(getTimestamp(3));
});

test.each([selectMostPlayedConditionKey, selectLastPlayedConditionKey, selectLastPlayedAt])(
  '%p gives undefined for a game with no sessions',
  (selectValue) => {
    expect(selectValue(summarizeSessions({}), 'nback')).toBeUndefined();
  },
);
