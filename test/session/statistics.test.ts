import { addToBests } from '../../src/session/bests';
import {
  findLevelBest,
  groupStandardSessions,
  listWeakestTypes,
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
      { conditionKey: first.conditionKey, level: 2, sessions: [first, third] },
      { conditionKey: second.conditionKey, level: 1, sessions: [second] },
    ]);
  });

  test.each(['practice', 'replay'])('omits a %s session', (mode) => {
    expect(groupStandardSessions(createSessions(1, { mode }))).toEqual([]);
  });

  test('includes a session that ended early', () => {
    expect(groupStandardSessions(createSessions(1, { status: 'abandoned' }))).toHaveLength(1);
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

describe('listWeakestTypes', () => {
  test.each([
    ['the lowest accuracy at 10 answers', { change: [12, 20], rate: [5, 10] }, ['rate']],
    ['no type while the lowest has 9 answers', { change: [12, 20], rate: [1, 9] }, []],
    [
      'every type of a tie',
      { change: [4, 8], rate: [5, 10], discount: [1, 1] },
      ['change', 'rate'],
    ],
    ['no type when all are equal', { change: [10, 20], rate: [5, 10] }, []],
    ['no type when only one is answered', { rate: [5, 10] }, []],
    ['only a type that is offered', { retired: [0, 10], rate: [5, 10], change: [1, 1] }, ['rate']],
  ])('gives %s', (_description, countsByType, expectedTypeIds) => {
    const totalsByType = Object.fromEntries(
      Object.entries(countsByType).map(([typeId, counts]) => [typeId, createTotals(...counts)]),
    );

    expect(listWeakestTypes(totalsByType, ['change', 'rate', 'discount'])).toEqual(expectedTypeIds);
  });
});

describe('findLevelBest', () => {
  function findBestScore(gameId, overridesList) {
    const sessions = overridesList.map((overrides) =>
      createSessionFixture({ gameId, ...overrides }),
    );
    return findLevelBest(addToBests({}, sessions), { gameId, level: 1 })?.bestScore;
  }

  test("gives the highest of the level's conditions", () => {
    expect(
      findBestScore('digitSpan', [{ score: 5 }, { score: 8, options: { startLength: 5 } }]),
    ).toBe(8);
  });

  test('ignores other levels and games', () => {
    expect(findBestScore('digitSpan', [{ level: 2 }, { gameId: 'nback' }])).toBeUndefined();
  });

  test('prefers a greater N to a higher score', () => {
    expect(
      findBestScore('nback', [
        { score: 6, options: { stepsBack: 1 } },
        { score: 2, options: { stepsBack: 3 } },
      ]),
    ).toBe(2);
  });
});
