import { computeAxisMax, computeTrendPoints, getTrendValue } from '../../src/session/trend';
import { describeTrend } from '../../src/session/trendText';
import { computeTimePerQuestionMs } from '../../src/session/pace';
import { createSessionFixture } from '../support/recordFixtures';

/** `overridesList` is oldest first, and the result newest first. */
function createSessions(overridesList) {
  return overridesList.map((overrides) => createSessionFixture(overrides)).reverse();
}

function listValues(metric, overridesList) {
  return computeTrendPoints(createSessions(overridesList)).map((point) =>
    getTrendValue(point, metric),
  );
}

function describeSessions(metric, overridesList) {
  const sessions = createSessions(overridesList);
  const points = computeTrendPoints(sessions);
  return describeTrend({ condition: sessions[0], points, sessionCount: sessions.length }, metric);
}

function createScores(...scores) {
  return scores.map((score) => ({ score }));
}

function createTimes(...timesPerQuestionMs) {
  return timesPerQuestionMs.map((timeMs) => {
    const totals = { answered: 5, correct: 5, totalResponseMs: 5 * timeMs };
    return { totalsByType: { rate: totals, change: totals } };
  });
}

describe('the points', () => {
  test('are one per session, oldest first', () => {
    expect(listValues('accuracy', createScores(2, 0, 9))).toEqual([20, 0, 90]);
  });

  test('have the time per question that Results compares', () => {
    const [session] = createSessions(createTimes(4250));

    expect(computeTrendPoints([session])[0].timePerQuestionMs).toBe(
      computeTimePerQuestionMs(session),
    );
  });

  test.each([50, 51, 2000])('are 50 for %i sessions', (sessionCount) => {
    expect(listValues('score', Array(sessionCount).fill({ score: 7 }))).toEqual(Array(50).fill(7));
  });

  test('count every session exactly once', () => {
    const overridesList = Array(123).fill({ score: 10 });

    for (const index of overridesList.keys()) {
      const scores = listValues('score', overridesList.with(index, { score: 0 }));
      expect(scores.filter((score) => score < 10)).toHaveLength(1);
    }
  });

  test('weight a pooled accuracy by the answer counts', () => {
    const pair = [
      { score: 0, answered: 5 },
      { score: 15, answered: 15 },
    ];

    expect(listValues('accuracy', Array(50).fill(pair).flat())).toEqual(Array(50).fill(75));
  });
});

test.each([
  ['accuracy', createScores(1), 100],
  ['score', createScores(0), 2],
  ['score', createScores(3, 9), 10],
  ['time', createTimes(900), 2],
  ['time', createTimes(20_000), 20],
  ['time', createTimes(20_100, 3000), 30],
])('the %s axis covers its points (case %#)', (metric, overridesList, expectedMax) => {
  expect(computeAxisMax(computeTrendPoints(createSessions(overridesList)), metric)).toBe(
    expectedMax,
  );
});

describe('the sentence', () => {
  test.each([
    ['one session', 'accuracy', createScores(7), 'Accuracy was 70% in 1 full session.'],
    [
      'a fall to 0',
      'score',
      createScores(7, 0),
      'Your score went from 7/10 to 0/10 over 2 full sessions.',
    ],
    [
      'equal scores',
      'score',
      createScores(0, 0),
      'Your score stayed at 0/10 over 2 full sessions.',
    ],
    [
      'equal ends',
      'accuracy',
      createScores(7, 2, 7),
      'Accuracy began and ended at 70% over 3 full sessions.',
    ],
    [
      'times that round alike',
      'time',
      createTimes(4210, 4190),
      'Time per question stayed at 4.2 s over 2 full sessions.',
    ],
  ])('is true of %s', (_description, metric, overridesList, expectedText) => {
    expect(describeSessions(metric, overridesList)).toBe(expectedText);
  });

  test('gives the plotted averages of pooled points, and says so', () => {
    const overridesList = createScores(2, 5, ...Array(96).fill(7), 8, 10);

    expect(describeSessions('score', overridesList)).toBe(
      'Your score went from 3.5/10 to 9/10 over 100 full sessions, averaged into 50 points.',
    );
  });

  test('does not round a pooled accuracy up to 100%', () => {
    const overridesList = createScores(...Array(1499).fill(10), 9);

    expect(describeSessions('accuracy', overridesList)).toMatch('from 100% to 99%');
  });

  test('gives the answer count of each end in Unlimited', () => {
    const options = { questionCount: null };

    expect(
      describeSessions('score', [
        { options, score: 5, answered: 5 },
        { options, score: 12, answered: 30 },
      ]),
    ).toMatch('from 5/5 to 12/30');
  });

  describe('in Digit Span', () => {
    const SPAN_SESSIONS = [
      { gameId: 'digitSpan', score: 5, correct: 5, answered: 5 },
      { gameId: 'digitSpan', score: 9, correct: 8, answered: 12 },
    ];

    test('gives the rise in span beside the fall in accuracy', () => {
      expect(describeSessions('accuracy', SPAN_SESSIONS)).toBe(
        'Accuracy went from 100% to 67% and your score went from 5 digits to 9 digits over 2 full sessions.',
      );
    });

    test.each(['score', 'time'])('gives the score once under %s', (metric) => {
      expect(describeSessions(metric, SPAN_SESSIONS).match(/5 digits to 9 digits/g)).toHaveLength(
        1,
      );
    });
  });

  test('gives an N-back score out of its matches', () => {
    const overridesList = [0, 4].map((score) => ({ gameId: 'nback', score, maxScore: 6 }));

    expect(describeSessions('accuracy', overridesList)).toMatch('from 0 of 6 to 4 of 6');
  });
});
