import { explainIneligibility, explainMissedBest } from '../../src/session/bestExplanation';
import { addToBests, isNewBest } from '../../src/session/bests';
import { createSessionFixture } from '../support/recordFixtures';

const UNLIMITED = { isFullSet: false, options: { questionCount: null } };
const DIGIT_SPAN = { gameId: 'digitSpan', isFullSet: false, correct: 4 };

function explainAgainst(overrides, bestOverrides) {
  const earlierSessions = bestOverrides ? [createSessionFixture(bestOverrides)] : [];
  const [best] = Object.values(addToBests({}, earlierSessions));
  return explainMissedBest(createSessionFixture(overrides), best);
}

test.each([
  [
    'A best needs at least 5 answers.',
    { ...DIGIT_SPAN, score: 8, answered: 4 },
    { ...DIGIT_SPAN, score: 4 },
  ],
  [
    'A best needs at least 5 answers.',
    { ...UNLIMITED, score: 4, answered: 4 },
    { ...UNLIMITED, score: 3 },
  ],
  [
    'An Unlimited best is the most right answers.',
    { ...UNLIMITED, score: 6, answered: 6 },
    { ...UNLIMITED, score: 7 },
  ],
  ['A best needs the full set.', { isFullSet: false, score: 9, answered: 9 }, { score: 7 }],
  ['A best needs the full set.', { isFullSet: false, score: 1, answered: 1 }, undefined],
  ['A replay cannot set a best.', { mode: 'replay', score: 10 }, { score: 7 }],
  ['Practice cannot set a best.', { mode: 'practice', score: 8, answered: 8 }, { score: 2 }],
])('%j explains %j', (expectedText, overrides, bestOverrides) => {
  expect(explainAgainst(overrides, bestOverrides)).toBe(expectedText);
});

test.each([
  ['a new best', { score: 8 }, { score: 7 }],
  ['a tie', { score: 7 }, { score: 7 }],
  ['the Unlimited best itself', UNLIMITED, UNLIMITED],
  ['a lower replay', { mode: 'replay', score: 6 }, { score: 7 }],
  ['practice before any best', { mode: 'practice' }, undefined],
  ['a score of 0', { isFullSet: false, score: 0 }, undefined],
  ['a shorter span with fewer misses', { ...DIGIT_SPAN, score: 6, answered: 5 }, DIGIT_SPAN],
])('%s needs no explanation', (_description, overrides, bestOverrides) => {
  expect(explainAgainst(overrides, bestOverrides)).toBeUndefined();
});

describe.each(['standard', 'replay', 'practice'])('in %s mode', (mode) => {
  test.each([
    {},
    { isFullSet: false },
    { ...UNLIMITED, answered: 4 },
    { ...UNLIMITED, answered: 5 },
  ])('%j has a reason exactly if it cannot set a best', (overrides) => {
    const session = createSessionFixture({ mode, score: 3, ...overrides });

    expect(explainIneligibility(session) === undefined).toBe(isNewBest(undefined, session));
  });
});
