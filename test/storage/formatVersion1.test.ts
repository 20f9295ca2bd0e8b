// The fixture represents data on players' phones. Never regenerate it; migrate it on read.
import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import storedEntries from '../fixtures/storageVersion1.json';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  expectConsistentDerivedRecords,
  isKeyListing,
  isWrite,
  launchAppStores,
  launchRecordStores,
  loadAllRecords,
  recordCalls,
} from './harness';

let storage;
let records;
let relaunchedRecords;

beforeAll(async () => {
  storage = recordCalls(createMemoryStorage(storedEntries));
  records = await loadAllRecords(storage);
  relaunchedRecords = await loadAllRecords(storage);
});

test('opens the settings', () => {
  expect(records.settings).toEqual({
    ...DEFAULT_SETTINGS,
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

test('opens the bests', () => {
  expect(Object.keys(records.bests)).toHaveLength(6);
  expect(records.bests).toEqual(relaunchedRecords.bests);
});

test('opens the summaries, which lack only their paces', () => {
  const expectedEntries = Object.entries(relaunchedRecords.conditionSummaries).map(
    ([key, summary]) => [key, { ...summary, recentPaces: [] }],
  );

  expect(records.conditionSummaries).toEqual(Object.fromEntries(expectedEntries));
});

test('completes the derived records once the sessions have loaded', () => {
  expectConsistentDerivedRecords(relaunchedRecords);
});

test('needs no repair, and gains only derived records', () => {
  expect(storage.calls.filter(isWrite)).toMatchObject([
    { keys: ['conditionSummaries'] },
    { keys: ['skillStates'] },
  ]);
});

test('launches without reading history', async () => {
  const recordedStorage = recordCalls(createMemoryStorage(storedEntries));

  await launchRecordStores(recordedStorage);

  expect(recordedStorage.calls.filter(isKeyListing)).toEqual([]);
});

test('schedules each miss from its UTC date', () => {
  const states = Object.values(records.skillStates).flatMap(Object.values);

  expect(new Set(states.flatMap(({ dueDate }) => dueDate ?? []))).toEqual(new Set(['2027-01-05']));
});

test('rebuilds any best whose key is missing', async () => {
  for (const key of Object.keys(records.bests)) {
    const damagedStorage = createMemoryStorage(storedEntries);
    damagedStorage.entries.delete(`best:${key}`);

    expect((await launchRecordStores(damagedStorage)).getHistory().bests).toEqual(records.bests);
  }
});

test('saves every answer of the unfinished session when its generator has changed', async () => {
  const generatorVersion = jest.replaceProperty(
    GAME_DEFINITIONS.percentage,
    'generatorVersion',
    99,
  );
  const updatedStorage = createMemoryStorage(storedEntries);

  await launchAppStores(updatedStorage);
  generatorVersion.restore();

  const updatedRecords = await loadAllRecords(updatedStorage);
  const [endedRecord, ...earlierRecords] = updatedRecords.finishedRecords;
  expect(endedRecord.items).toEqual(records.activeRecord.items);
  expect(earlierRecords).toEqual(records.finishedRecords);
  expectConsistentDerivedRecords(await loadAllRecords(updatedStorage));
});
