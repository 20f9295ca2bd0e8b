// The fixture stands for data on players' phones. Never regenerate it; migrate it on read.
import storedEntries from '../fixtures/storageVersion1.json';
import { createMemoryStorage } from '../support/memoryStorage';
import { expectConsistentDerivedRecords, isWrite, loadAllRecords, recordCalls } from './harness';

let storage;
let records;

beforeAll(async () => {
  storage = recordCalls(createMemoryStorage(storedEntries));
  records = await loadAllRecords(storage);
});

test('opens the settings', () => {
  expect(records.settings).toEqual({
    reduceMotion: 'on',
    highContrast: true,
    digitSpeedSec: 1.5,
    haptics: false,
    lastConsentCheck: '2027-01-04T09:00:00.000Z',
  });
});

test('opens every finished session with its items', () => {
  expect(
    records.finishedRecords.map(({ session, items }) => [
      session.gameId,
      session.mode,
      session.status,
      items.length,
    ]),
  ).toEqual([
    ['probability', 'practice', 'completed', 2],
    ['magnitude', 'replay', 'abandoned', 3],
    ['magnitude', 'standard', 'completed', 10],
    ['probability', 'standard', 'completed', 10],
    ['planning', 'standard', 'completed', 10],
    ['percentage', 'standard', 'completed', 10],
    ['nback', 'standard', 'completed', 18],
    ['digitSpan', 'standard', 'completed', 7],
  ]);
});

test('opens the unfinished session across its block boundary', () => {
  const { session, items } = records.activeRecord;

  expect(session).toMatchObject({ gameId: 'percentage', status: 'paused', answered: 53 });
  expect(items.map(({ index }) => index)).toEqual([...Array(53).keys()]);
});

test('opens the bests and summaries', () => {
  expect(Object.keys(records.bests)).toHaveLength(6);
  expectConsistentDerivedRecords(records);
});

test('needs no repair', () => {
  expect(storage.calls.filter(isWrite)).toEqual([]);
});
