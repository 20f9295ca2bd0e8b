import {
  computeAccuracyTrend,
  findWeakestType,
  groupStandardSessions,
  selectRecentSessions,
  sumTotalsByType,
} from '../../src/session/statistics';
import { createSessionFixture } from '../support/recordFixtures';

function createSessions(count, overrides = {}) {
  return Array.from({ length: count }, () => createSessionFixture(overrides));
}

function createTotals(correct, answered) {
  return { correct, answered, totalResponseMs: 1000 * answered };
}

describe('groupStandardSessions', () => {
  test('groups by condition, in the order of the sessions', () => {
    const [first, second, third] = [2, 1, 2].map((level) => createSessionFixture({ level }));

    expect(groupStandardSessions([first, second, third])).toEqual([
      { conditionKey: first.conditionKey, sessions: [first, third] },
      { conditionKey: second.conditionKey, sessions: [second] },
    ]);
  });

  test.each(['practice', 'replay'])('omits a %s session', (mode) => {
    expect(groupStandardSessions(createSessions(1, { mode }))).toEqual([]);
  });

  test('includes a session that ended early', () => {
    expect(groupStandardSessions(createSessions(1, { status: 'abandoned' }))).toHaveLength(1);
  });
});

describe('computeAccuracyTrend', () => {
  test('gives one point per session, oldest first', () => {
    const sessions = [9, 5, 2].map((score) => createSessionFixture({ score }));

    expect(computeAccuracyTrend(sessions)).toEqual([0.2, 0.5, 0.9]);
  });

  test.each([50, 51, 2000])('gives 50 points for %i sessions', (sessionCount) => {
    expect(computeAccuracyTrend(createSessions(sessionCount))).toEqual(Array(50).fill(0.7));
  });

  test('counts every session in exactly one point', () => {
    const sessions = createSessions(123, { score: 10 });

    for (const index of sessions.keys()) {
      const trend = computeAccuracyTrend(sessions.with(index, createSessionFixture({ score: 0 })));
      expect(trend.filter((accuracy) => accuracy < 1)).toHaveLength(1);
    }
  });
});

describe('selectRecentSessions', () => {
  test('keeps the latest 20 at the level', () => {
    const sessions = createSessions(21, { level: 2 });

    expect(selectRecentSessions([createSessionFixture({ level: 1 }), ...sessions], 2)).toEqual(
      sessions.slice(0, 20),
    );
  });

  test.each(['practice', 'replay'])('omits a %s session', (mode) => {
    expect(selectRecentSessions(createSessions(1, { mode }), 1)).toEqual([]);
  });
});

test('sumTotalsByType adds each type separately', () => {
  const sessions = [
    createSessionFixture({
      totalsByType: { rate: createTotals(1, 2), change: createTotals(3, 3) },
    }),
    createSessionFixture({ totalsByType: { rate: createTotals(4, 5) } }),
  ];

  expect(sumTotalsByType(sessions)).toEqual({
    rate: createTotals(5, 7),
    change: createTotals(3, 3),
  });
});

describe('findWeakestType', () => {
  test('gives the type with the lowest accuracy at 10 answers', () => {
    expect(findWeakestType({ change: createTotals(12, 20), rate: createTotals(5, 10) })).toBe(
      'rate',
    );
  });

  test('gives no type while the lowest has 9 answers', () => {
    expect(
      findWeakestType({ change: createTotals(12, 20), rate: createTotals(1, 9) }),
    ).toBeUndefined();
  });

  test('breaks a tie by the answer count', () => {
    expect(findWeakestType({ change: createTotals(4, 8), rate: createTotals(5, 10) })).toBe('rate');
  });

  test('gives no type when every answer is correct', () => {
    expect(findWeakestType({ rate: createTotals(10, 10) })).toBeUndefined();
  });
});
