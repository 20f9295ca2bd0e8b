import * as v from 'valibot';

import { GAME_IDS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { addToSummaries } from '../../src/session/conditionSummaries';
import {
  finishedSessionSchema,
  summariesSchema,
  unfinishedSessionSchema,
} from '../../src/session/records';
import { listConditions } from '../support/conditions';
import { createSessionFixture } from '../support/recordFixtures';

const SESSION = createSessionFixture();
const SUMMARY = addToSummaries({}, [SESSION])[SESSION.conditionKey];

test.each([
  ['is canonical', true, SESSION.conditionKey],
  ['is not JSON', false, 'percentage'],
  ['names an object property', false, 'constructor'],
  ['has an unknown game', false, SESSION.conditionKey.replace('percentage', 'chess')],
  ['has an unknown level', false, SESSION.conditionKey.replace('"level":1', '"level":7')],
  ['lacks an option', false, SESSION.conditionKey.replace('"calculator":false,', '')],
  ['has a value that is not offered', false, SESSION.conditionKey.replace(':10', ':1000000')],
  ['is not canonical', false, ` ${SESSION.conditionKey}`],
])('summaries with a key that %s are valid: %s', (_name, isValid, conditionKey) => {
  expect(v.is(summariesSchema, { [conditionKey]: SUMMARY })).toBe(isValid);
});

test.each([
  { endedAt: null },
  { endedAt: 'yesterday' },
  { endedAt: '2027-01-08T10:00:00+05' },
  { status: 'paused' },
  { answered: 0 },
  { answered: 1e15 },
  { score: '7' },
  { durationMs: Infinity },
  { options: null },
  { options: { ...SESSION.options, questionCount: 1_000_000 } },
])('a finished session changed to %j is invalid', (change) => {
  expect(v.is(finishedSessionSchema, { ...SESSION, ...change })).toBe(false);
});

test.each([
  { futureField: true },
  { playOrder: undefined },
  { playOrder: 1e300 },
  { conditionKey: '' },
])('a finished session changed to %p opens as it was', (change) => {
  expect(v.parse(finishedSessionSchema, { ...SESSION, ...change })).toEqual(SESSION);
});

test.each([
  { options: { stepsBack: 0 } },
  { options: { stepsBack: 25 } },
  { options: { questionCount: 1_000_000 } },
  { questionCount: 1_000_000 },
])('an unfinished N-back session with %j opens as practice, with the default', (overrides) => {
  const { conditionKey, questionCount } = createSessionFixture({ gameId: 'nback' });
  const session = createSessionFixture({ gameId: 'nback', status: 'paused', ...overrides });

  expect(v.parse(unfinishedSessionSchema, session)).toMatchObject({
    mode: 'practice',
    conditionKey,
    questionCount,
  });
});

test('the repair of one option keeps the others', () => {
  const options = { stepsBack: 3, questionCount: 1_000_000 };
  const session = createSessionFixture({ gameId: 'nback', status: 'paused', options });

  expect(v.parse(unfinishedSessionSchema, session).options.stepsBack).toBe(3);
});

// iOS moves a longer value to a file, and drops its key if one read of that file fails.
test.each(GAME_IDS)('a standard %s session of 400 answers fits in 1,024 characters', (gameId) => {
  const typeTotals = { answered: 80, correct: 80, totalResponseMs: 2_000_000 };
  const typeIds = GAME_DEFINITIONS[gameId].questionTypes.map(({ id }) => id);

  for (const { level, options } of listConditions(gameId)) {
    const session = createSessionFixture({
      id: '84449599-0fbc-453a-9e9f-ae894eb8f064',
      gameId,
      level,
      options: { ...options, seed: 2 ** 32 - 1, digitSpeedSec: 0.8 },
      isFullSet: false,
      answered: 400,
      score: 400,
      durationMs: 12_000_000,
      pausedMs: 12_000_000,
      totalsByType: Object.fromEntries(typeIds.map((typeId) => [typeId, typeTotals])),
    });
    expect(JSON.stringify(session).length).toBeLessThanOrEqual(1024);
  }
});
