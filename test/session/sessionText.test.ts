import {
  describeSessionCondition,
  formatBestAccuracy,
  formatScore,
  formatShareLine,
  listSessionLabels,
} from '../../src/session/sessionText';
import { createSessionFixture } from '../support/recordFixtures';

const ONE_ANSWER = { isFullSet: false, score: 1, answered: 1 };
const UNLIMITED = { ...ONE_ANSWER, options: { questionCount: null } };

test.each([
  ['Magnitude L3 · 18/20 (90%)', { gameId: 'magnitude', level: 3, score: 18, answered: 20 }],
  ['Percentage L1 · 2/3 (67%)', { gameId: 'percentage', score: 2, answered: 3 }],
  ['Planning L4 · 0/10 (0%)', { gameId: 'planning', level: 4, score: 0 }],
  ['Probability L2 · 10/10 (100%)', { gameId: 'probability', level: 2, score: 10 }],
  ['Digit Span L1 · span 7', { gameId: 'digitSpan', score: 7 }],
  ['Percentage L1 · 7/10 (70%) · Replay', { mode: 'replay' }],
  ['Percentage L1 · 7/10 (70%) · Practice', { mode: 'practice' }],
  ['Percentage L1 · 1/1 (100%) · Ended early', ONE_ANSWER],
  ['Percentage L1 · 1/1 (100%) · Replay · Ended early', { ...ONE_ANSWER, mode: 'replay' }],
  ['Percentage L1 · 1/4 (25%) · Ended early', { ...UNLIMITED, answered: 4 }],
  ['Percentage L1 · 1/5 (20%)', { ...UNLIMITED, answered: 5 }],
  ['Digit Span L1 · span 3 · Ended early', { ...ONE_ANSWER, gameId: 'digitSpan', score: 3 }],
])('the share line reads %j', (expectedLine, overrides) => {
  expect(formatShareLine({ session: createSessionFixture(overrides), items: [] })).toBe(
    expectedLine,
  );
});

test.each([
  ['magnitude', 18, '18/19'],
  ['digitSpan', 7, '7 digits'],
  ['nback', 1, '1 of 6'],
  ['nback', 0, '0 of 6'],
])('a %s score of %i reads %j', (gameId, score, expectedText) => {
  expect(formatScore(createSessionFixture({ gameId, score, answered: 19 }))).toBe(expectedText);
});

test("a best's accuracy rounds as its session's does", () => {
  // In binary floating point, 23 / 40 × 100 is just under 57.5.
  expect(formatBestAccuracy({ bestAccuracy: 23 / 40, answered: 40 })).toBe('58%');
});

test.each([
  [{}, []],
  [{ isFullSet: false }, ['Ended early']],
  [{ isFullSet: false, status: 'paused', endedAt: null }, []],
  [{ mode: 'practice', isFullSet: false }, ['Practice', 'Ended early']],
])('a session with %j has the labels %j', (overrides, expectedLabels) => {
  expect(listSessionLabels(createSessionFixture(overrides))).toEqual(expectedLabels);
});

test('a practice session is described by its own question count', () => {
  const practiceTargets = [{ templateId: 'salePrice', signature: '' }];
  const session = createSessionFixture({ mode: 'practice', options: { practiceTargets } });

  expect(describeSessionCondition(session)).toBe('L1 · 1 question');
});
