import {
  bestSchema,
  finishedSessionSchema,
  parseRecord,
  summariesSchema,
} from '../../src/services/storage/schemas';
import { updateBest } from '../../src/session/bests';
import { updateConditionSummary } from '../../src/session/conditionSummaries';
import { createSessionFixture } from '../support/recordFixtures';

const SESSION = createSessionFixture();

function parseValue(value, schema) {
  return parseRecord(JSON.stringify(value), schema);
}

test.each([
  ['is not JSON', 'percentage'],
  ['names an object property', 'constructor'],
  ['has an unknown game', SESSION.conditionKey.replace('percentage', 'chess')],
  ['has an unknown level', SESSION.conditionKey.replace('"level":1', '"level":7')],
  ['lacks an option', SESSION.conditionKey.replace('"calculator":false,', '')],
  ['is not canonical', ` ${SESSION.conditionKey}`],
])('a record is invalid if its conditionKey %s', (_name, conditionKey) => {
  const best = updateBest(undefined, SESSION);
  const summary = updateConditionSummary(undefined, SESSION);
  const summaries = { [SESSION.conditionKey]: summary, [conditionKey]: summary };

  expect(parseValue({ ...SESSION, conditionKey }, finishedSessionSchema)).toBeUndefined();
  expect(parseValue({ ...best, conditionKey }, bestSchema)).toBeUndefined();
  expect(parseValue(summaries, summariesSchema)).toBeUndefined();
});

test.each([
  { endedAt: null },
  { endedAt: 'yesterday' },
  { status: 'paused' },
  { answered: -1 },
  { answered: 1e15 },
  { score: '7' },
  { level: 2 },
])('a finished session changed to %j is invalid', (change) => {
  expect(parseValue({ ...SESSION, ...change }, finishedSessionSchema)).toBeUndefined();
});

test.each([{ durationMs: 1234.56 }, { futureField: true }])('a session keeps %j', (change) => {
  const session = { ...SESSION, ...change };

  expect(parseValue(session, finishedSessionSchema)).toEqual(session);
});
