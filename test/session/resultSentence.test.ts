import { addToBests } from '../../src/session/bests';
import { addToSummaries } from '../../src/session/conditionSummaries';
import { describeSessionResult } from '../../src/session/resultSentence';
import { createSessionFixture } from '../support/recordFixtures';

const ENDED_EARLY = { isFullSet: false, answered: 4, score: 4 };
const UNLIMITED = { isFullSet: false, options: { questionCount: null } };
const DIGIT_SPAN = { gameId: 'digitSpan', correct: 6 };

/** Each answer takes `seconds`. The default score is 7/10. */
function createTimedSession({ seconds = 10, ...overrides }) {
  const session = createSessionFixture(overrides);
  const { answered, correct } = session;
  const totalResponseMs = answered * seconds * 1000;
  return { ...session, totalsByType: { discount: { answered, correct, totalResponseMs } } };
}

/** `earlierOverrides` are in order of play. */
function getSentence(earlierOverrides, overrides) {
  const earlierSessions = earlierOverrides.map(createTimedSession);
  const session = createTimedSession(overrides);
  return describeSessionResult({
    session,
    items: [],
    previousBest: addToBests({}, earlierSessions)[session.conditionKey],
    previousPaces: addToSummaries({}, earlierSessions)[session.conditionKey]?.recentPaces ?? [],
  });
}

function createOverrides(field, values) {
  return values.map((value) => ({ [field]: value }));
}

test.each([
  [{ mode: 'replay', score: 10 }, 'A replay cannot set a best.'],
  [{ mode: 'practice', score: 10 }, 'Practice cannot set a best.'],
  [ENDED_EARLY, 'A best needs the full set.'],
])('why the higher score of %j is not a best comes first', (overrides, expected) => {
  expect(getSentence([{ score: 3 }], { ...overrides, seconds: 1 })).toBe(expected);
});

describe('a gain in time', () => {
  test('comes before a perfect set, and one session is not called usual', () => {
    expect(getSentence([{ score: 10, seconds: 13.3 }], { score: 10, seconds: 7.3 })).toBe(
      '6.0 s faster per question than before.',
    );
  });

  test.each([
    ['of exactly 10% counts', [10, 10], '1.0'],
    ['ignores an outlier', [10, 600, 11], '2.0'],
    ['uses the mean of the two middle times', [10, 14], '3.0'],
    ['uses only the last five sessions', [60, 60, 10, 11, 12, 13, 14], '3.0'],
  ])('%s', (_name, earlierSeconds, expectedGain) => {
    expect(getSentence(createOverrides('seconds', earlierSeconds), { seconds: 9 })).toBe(
      `${expectedGain} s faster per question than your usual.`,
    );
  });

  test('is measured across five later sessions that ended early', () => {
    expect(getSentence([{}, ...Array(5).fill(ENDED_EARLY)], { seconds: 5 })).toMatch(
      /^5.0 s faster/,
    );
  });

  test('counts if accuracy equals the mean of the two middle accuracies', () => {
    expect(getSentence(createOverrides('score', [4, 8]), { score: 6, seconds: 5 })).toMatch(
      /faster/,
    );
  });

  test('is per round in Digit Span', () => {
    expect(getSentence([DIGIT_SPAN], { ...DIGIT_SPAN, seconds: 8 })).toBe(
      '2.0 s faster per round than before.',
    );
  });

  test.each([
    ['in the first session', [], {}],
    ['for equal times', [{}], {}],
    ['for equal times of 0', [{ seconds: 0 }], { seconds: 0 }],
    ['under 10%', [{}], { seconds: 9.01 }],
    ['if it would read 0.0 s', [{ seconds: 0.3 }], { seconds: 0.26 }],
    ['if accuracy fell', [{}], { score: 6, seconds: 5 }],
    ['for a score of 0', [{}, { score: 0 }, { score: 0 }], { score: 0, seconds: 5 }],
    ['against practice', [{ mode: 'practice' }], { seconds: 5 }],
    ['against a session that ended early', [{ ...ENDED_EARLY, score: 1 }], { seconds: 5 }],
    ['against another level', [{ level: 2 }], { seconds: 5 }],
    ['for a session that ended early', [{}], { ...ENDED_EARLY, seconds: 5 }],
    ['for a replay', [{ score: 10 }], { mode: 'replay', score: 10, seconds: 5 }],
    ['for a shorter digit span', [DIGIT_SPAN], { ...DIGIT_SPAN, score: 5, seconds: 5 }],
  ])('is not claimed %s', (_name, earlierOverrides, overrides) => {
    expect(getSentence(earlierOverrides, overrides)).not.toMatch(/faster/);
  });
});

describe('a session without a miss', () => {
  test.each([
    [{ score: 10 }, 'A perfect set.'],
    [{ mode: 'practice', answered: 3, score: 3 }, 'A perfect set.'],
    [{ mode: 'practice', answered: 1, score: 1 }, 'You got it right.'],
    [{ ...UNLIMITED, score: 10 }, 'Every answer was right.'],
    [ENDED_EARLY, 'Your best is 10/10.'],
  ])('%j reads "%s"', (overrides, expected) => {
    expect(getSentence([{ score: 10 }], overrides)).toBe(expected);
  });
});

describe('the distance to the best', () => {
  test.each([
    [9, '2 more than your previous best, 7/10.'],
    [7, 'That ties your best, 7/10.'],
    [6, '1 short of your best, 7/10.'],
    [0, '7 short of your best, 7/10.'],
  ])('for a score of %i reads "%s"', (score, expected) => {
    expect(getSentence([{ score: 7 }], { score })).toBe(expected);
  });

  test('is not given for a first best', () => {
    expect(getSentence([], {})).toBe('That is the score to beat.');
  });

  test.each([
    ['a first score of 0', [], { score: 0 }],
    ['practice', [{ score: 9 }], { mode: 'practice' }],
    ['a replay', [{ score: 9 }], { mode: 'replay' }],
  ])('is absent for %s', (_name, earlierOverrides, overrides) => {
    expect(getSentence(earlierOverrides, overrides)).toBeUndefined();
  });
});
