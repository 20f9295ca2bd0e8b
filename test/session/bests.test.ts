import { addToBests, isNewBest } from '../../src/session/bests';
import { createSessionFixture } from '../support/recordFixtures';

const UNLIMITED = { options: { questionCount: null }, isFullSet: false };

const computeBests = (sessions) => addToBests({}, sessions);

test.each([
  ['a full set', {}, true],
  ['a score of 0', { score: 0 }, false],
  ['a fixed count ended early', { isFullSet: false, status: 'abandoned', answered: 9 }, false],
  ['Unlimited with 4 answers', { ...UNLIMITED, answered: 4, score: 4 }, false],
  ['Unlimited with 5 answers', { ...UNLIMITED, answered: 5, score: 4 }, true],
  ['Digit Span at its stop rule', { gameId: 'digitSpan', answered: 4, score: 2 }, true],
  ['a replay', { mode: 'replay' }, false],
  ['a practice session', { mode: 'practice' }, false],
])('eligibility for a best: %s', (_name, overrides, isEligible) => {
  const session = createSessionFixture(overrides);

  expect(isNewBest(undefined, session)).toBe(isEligible);
  expect(session.conditionKey in computeBests([session])).toBe(isEligible);
});

test('a best describes the session with the highest score', () => {
  const session = createSessionFixture({ score: 8 });

  expect(computeBests([createSessionFixture(), session, createSessionFixture()])).toEqual({
    [session.conditionKey]: {
      conditionKey: session.conditionKey,
      gameId: 'percentage',
      bestScore: 8,
      bestAccuracy: 0.8,
      answered: 10,
      sessionId: session.id,
      achievedAt: session.endedAt,
    },
  });
});

test('of two equal scores, the one played first is the best, whatever their timestamps', () => {
  const firstSession = createSessionFixture({ endedAt: '2027-01-02T10:00:00.000Z' });
  const secondSession = createSessionFixture({ endedAt: '2020-01-01T10:00:00.000Z' });

  expect(computeBests([firstSession, secondSession])).toEqual(computeBests([firstSession]));
});

test('each condition has its own best', () => {
  const sessions = [
    createSessionFixture({ score: 9 }),
    createSessionFixture({ level: 2, score: 3 }),
  ];

  expect(Object.values(computeBests(sessions)).map(({ bestScore }) => bestScore)).toEqual([9, 3]);
});
