import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { createRecordStorage } from '../../src/services/storage/recordStorage';
import storedEntries from '../fixtures/storageVersion1.json';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  copyEntries,
  createFinishedRecord,
  expectConsistentDerivedRecords,
  launchRecordStores,
  loadAllRecords,
  matchReadOf,
  rejectCalls,
} from './harness';

const STORED_SETTINGS = { ...DEFAULT_SETTINGS, ...JSON.parse(storedEntries.settings) };

afterEach(() => jest.restoreAllMocks());

describe.each(Object.keys(DEFAULT_SETTINGS))('the setting %s', (fieldName) => {
  test.each([
    ['missing', undefined],
    ['invalid', []],
  ])('alone takes its default when it is %s', async (_name, value) => {
    const settings = JSON.stringify({ ...STORED_SETTINGS, [fieldName]: value });

    const stores = await launchRecordStores(createMemoryStorage({ settings }));

    expect(stores.getSettings()).toEqual({
      ...STORED_SETTINGS,
      [fieldName]: DEFAULT_SETTINGS[fieldName],
    });
  });
});

describe('after a game gains an option', () => {
  const CONDITION_KEY =
    '{"gameId":"percentage","level":3,"options":{"calculator":false,"hints":true,"questionCount":10}}';
  let storage;
  let records;

  beforeEach(async () => {
    const game = GAME_DEFINITIONS.percentage;
    const addedField = { kind: 'switch', key: 'hints', defaultValue: true };
    jest.replaceProperty(game, 'optionFields', [...game.optionFields, addedField]);
    storage = createMemoryStorage(storedEntries);
    records = await loadAllRecords(storage);
  });

  test('its finished sessions open under the default', () => {
    expect(records.sessions.filter(({ gameId }) => gameId === 'percentage')).toMatchObject([
      { conditionKey: CONDITION_KEY, options: { hints: true } },
    ]);
  });

  test('its unfinished session opens under the default', () => {
    expect(records.activeRecord.session).toMatchObject({ answered: 53, options: { hints: true } });
  });

  test('its best moves to the new condition key', () => {
    const bestKeys = [...storage.entries.keys()].filter((key) => /^best:.*percentage/.test(key));

    expect(bestKeys).toEqual([`best:${CONDITION_KEY}`]);
    expect(records.bests[CONDITION_KEY].bestScore).toBe(8);
    expectConsistentDerivedRecords(records);
  });
});

describe('data of a newer format', () => {
  const NEWER_ENTRIES = { ...storedEntries, formatVersion: '99', conditionSummaries: '[2]' };

  test('is reported, and launch writes nothing', async () => {
    const storage = createMemoryStorage(NEWER_ENTRIES);

    const stores = await launchRecordStores(storage);

    expect(stores.saveStatusStore.getState().hasNewerFormat).toBe(true);
    expect(copyEntries(storage)).toEqual(NEWER_ENTRIES);
  });

  test.each([
    ['a write', (recordStorage) => recordStorage.writeRecord('settings', DEFAULT_SETTINGS)],
    ['a removal', (recordStorage) => recordStorage.removeKeys(['settings'])],
  ])('rejects %s', async (_operation, changeRecord) => {
    const storage = createMemoryStorage(NEWER_ENTRIES);
    const recordStorage = createRecordStorage(storage, { logError: jest.fn() });

    await expect(changeRecord(recordStorage)).rejects.toThrow('found 99');
    expect(copyEntries(storage)).toEqual(NEWER_ENTRIES);
  });

  test('is not overwritten if its version was unreadable at launch', async () => {
    const storage = createMemoryStorage(NEWER_ENTRIES);
    const failingStorage = rejectCalls(storage, matchReadOf('formatVersion'));
    const stores = await launchRecordStores(failingStorage);

    failingStorage.stopRejecting();
    stores.updateSettings({ haptics: true });
    stores.getHistory().saveFinishedSession(createFinishedRecord());
    await stores.flushWrites();

    expect(stores.hasSaveFailed()).toBe(true);
    expect(copyEntries(storage)).toEqual(NEWER_ENTRIES);
  });
});
