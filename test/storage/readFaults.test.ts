import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { createMemoryStorage } from '../support/memoryStorage';
import { createStorageWithHistory } from '../support/recordFixtures';
import {
  copyEntries,
  createActiveRecord,
  createFinishedRecord,
  expectConsistentDerivedRecords,
  isKeyListing,
  isWrite,
  launchAppStores,
  launchRecordStores,
  loadAllRecords,
  matchReadOf,
  recordCalls,
  rejectCalls,
  storeActiveRecord,
} from './harness';

const LOW_RECORD = createFinishedRecord({ id: 'low', score: 5 });
const MIDDLE_RECORD = createFinishedRecord({ id: 'middle', score: 7 });
const HIGH_RECORD = createFinishedRecord({ id: 'high', score: 9 });
const ACTIVE_RECORD = createActiveRecord('active', 53);
const { conditionKey } = HIGH_RECORD.session;
const BEST_KEY = `best:${conditionKey}`;
const DERIVED_KEYS = [BEST_KEY, 'conditionSummaries', 'skillStates'];

async function createHistoryStorage() {
  return createStorageWithHistory([LOW_RECORD, MIDDLE_RECORD, HIGH_RECORD]);
}

async function createFullStorage() {
  const storage = await createHistoryStorage();
  await storage.setItem('settings', JSON.stringify({ ...DEFAULT_SETTINGS, highContrast: true }));
  return storeActiveRecord(ACTIVE_RECORD, storage);
}

function createCorruption(value) {
  return (storage, key) => {
    storage.entries.set(key, value);
    return storage;
  };
}

const FAULTS = [
  ['corrupt JSON', createCorruption('{"id":')],
  ['an empty string', createCorruption('')],
  ['null', createCorruption('null')],
  ['an empty object', createCorruption('{}')],
  ['an empty array', createCorruption('[]')],
  ['a wrong shape', createCorruption('{"constructor":[1]}')],
  ['a rejected read', (storage, key) => rejectCalls(storage, matchReadOf(key))],
];

/** What `records` becomes when only the value of `key` is unavailable. */
function omitKey(records, key) {
  const finishedRecords = records.finishedRecords
    .filter(({ session }) => key !== `session:${session.id}`)
    .map((record) => (key === `item:${record.session.id}:0` ? { ...record, items: [] } : record));
  return {
    ...records,
    finishedRecords,
    sessions: finishedRecords.map(({ session }) => session),
    settings: key === 'settings' ? DEFAULT_SETTINGS : records.settings,
    activeRecord: key === 'activeSession' ? null : records.activeRecord,
  };
}

describe.each(FAULTS)('%s', (_name, injectFault) => {
  test('in any one key hides no other record', async () => {
    const entries = copyEntries(await createFullStorage());
    const intactRecords = await loadAllRecords(createMemoryStorage(entries));

    for (const key of Object.keys(entries).filter((key) => key !== 'item:active:0')) {
      const records = await loadAllRecords(injectFault(createMemoryStorage(entries), key));
      expect({ key, ...records }).toEqual({ key, ...omitKey(intactRecords, key) });
    }
  });

  test('in a derived record is repaired', async () => {
    const entries = copyEntries(await createFullStorage());

    for (const key of DERIVED_KEYS) {
      const storage = createMemoryStorage(entries);
      await loadAllRecords(injectFault(storage, key));
      expect(copyEntries(storage)).toEqual(entries);
    }
  });

  test('in any other key changes only derived records', async () => {
    const entries = copyEntries(await createFullStorage());
    const listSources = (storage) =>
      [...storage.entries].filter(([key]) => !DERIVED_KEYS.includes(key));

    for (const key of Object.keys(entries).filter((key) => key !== 'item:active:0')) {
      const storage = createMemoryStorage(entries);
      const faultyStorage = injectFault(storage, key);
      const expectedEntries = listSources(storage);
      await loadAllRecords(faultyStorage);
      expect(listSources(storage)).toEqual(expectedEntries);
    }
  });

  test('is logged with its key and cause', async () => {
    const stores = await launchRecordStores(injectFault(await createHistoryStorage(), BEST_KEY));

    expect(stores.logError).toHaveBeenCalledWith(
      expect.stringContaining(BEST_KEY),
      expect.objectContaining({ message: expect.any(String) }),
    );
  });

  test("in an unfinished session's item block ends that session with its totals", async () => {
    const storage = await storeActiveRecord(ACTIVE_RECORD);

    const faultyStorage = injectFault(storage, 'item:active:0');
    await launchAppStores(faultyStorage);
    const records = await loadAllRecords(faultyStorage);

    expect(records.activeRecord).toBeNull();
    expect(records.finishedRecords).toMatchObject([
      { session: { status: 'completed', answered: 53 }, items: ACTIVE_RECORD.items.slice(50) },
    ]);
    expect(storage.entries.has('item:active:0')).toBe(true);
  });

  test('in a session keeps a rebuild from removing its item blocks', async () => {
    const storage = await createHistoryStorage();
    storage.entries.delete('conditionSummaries');

    await launchRecordStores(injectFault(storage, 'session:low'));

    expect(storage.entries.has('item:low:0')).toBe(true);
  });
});

test('when every read rejects, the stores are empty and nothing is written', async () => {
  const storage = recordCalls(await createFullStorage());

  const records = await loadAllRecords(rejectCalls(storage, (call) => !isWrite(call)));

  expect(records).toEqual({ ...(await loadAllRecords(createMemoryStorage())), skillStates: null });
  expect(storage.calls).toEqual([]);
});

describe('bests', () => {
  test('a lower score is not a new best after the best key goes missing', async () => {
    const storage = await createHistoryStorage();
    storage.entries.delete(BEST_KEY);
    const stores = await launchRecordStores(storage);

    const result = stores.getHistory().saveFinishedSession(createFinishedRecord({ score: 5 }));

    expect(result).toMatchObject({ isNewBest: false, previousBest: { bestScore: 9 } });
  });

  test('loading the sessions corrects a stored best that disagrees with them', async () => {
    const storage = await createHistoryStorage();
    storage.entries.delete('session:high');

    await loadAllRecords(storage);

    expect(JSON.parse(storage.entries.get(BEST_KEY)).sessionId).toBe('middle');
  });

  test.each([
    ['the best', matchReadOf(BEST_KEY)],
    ['the summaries', matchReadOf('conditionSummaries')],
    ['every key', (call) => !isWrite(call)],
  ])(
    'a lower score does not replace the best after a rejected read of %s',
    async (_name, isMatch) => {
      const storage = await createHistoryStorage();
      const stores = await launchRecordStores(rejectCalls(storage, isMatch));

      stores.getHistory().saveFinishedSession(createFinishedRecord({ score: 2 }));
      await stores.flushWrites();

      expect(JSON.parse(storage.entries.get(BEST_KEY)).sessionId).toBe('high');
      expectConsistentDerivedRecords(await loadAllRecords(storage));
    },
  );

  test.each([
    ['one session', matchReadOf('session:high')],
    ['the key list', isKeyListing],
  ])('a rebuild that cannot read %s writes nothing', async (_name, isMatch) => {
    const storage = await createHistoryStorage();
    storage.entries.delete('conditionSummaries');
    const expectedEntries = copyEntries(storage);

    await launchRecordStores(rejectCalls(storage, isMatch));

    expect(copyEntries(storage)).toEqual(expectedEntries);
  });

  test('a session that is unreadable during a delete is the best at the next launch', async () => {
    const storage = await createHistoryStorage();
    const stores = await launchRecordStores(rejectCalls(storage, matchReadOf('session:middle')));

    await stores.getHistory().deleteSession(HIGH_RECORD.session);
    await stores.flushWrites();

    expect((await loadAllRecords(storage)).bests[conditionKey].sessionId).toBe('middle');
  });

  test('a rebuild that finds invalid records is not repeated at the next launch', async () => {
    const storage = await createHistoryStorage();
    storage.entries.set('session:low', '{}').set(BEST_KEY, '{}');
    await launchRecordStores(storage);
    const recordedStorage = recordCalls(storage);

    await launchRecordStores(recordedStorage);

    expect(recordedStorage.calls.filter(isKeyListing)).toEqual([]);
  });
});

test('a rebuild keeps the item blocks of an unreadable active session', async () => {
  const storage = await createFullStorage();
  storage.entries.delete('conditionSummaries');

  await launchRecordStores(rejectCalls(storage, matchReadOf('activeSession')));

  expect(storage.entries.has('item:active:0')).toBe(true);
});

test('a rejected key list is read again by the next loadSessions', async () => {
  const failingStorage = rejectCalls(await createHistoryStorage(), isKeyListing);
  const stores = await launchRecordStores(failingStorage);
  await stores.getHistory().loadSessions();

  failingStorage.stopRejecting();
  await stores.getHistory().loadSessions();

  expect(stores.getHistory().sessions).toHaveLength(3);
});

describe('settings that were unreadable at launch', () => {
  test('are merged with a later change', async () => {
    const storage = await createFullStorage();
    const failingStorage = rejectCalls(storage, matchReadOf('settings'));
    const stores = await launchRecordStores(failingStorage);

    failingStorage.stopRejecting();
    stores.updateSettings({ haptics: false });
    await stores.flushWrites();

    const expectedSettings = { ...DEFAULT_SETTINGS, highContrast: true, haptics: false };
    expect(stores.getSettings()).toEqual(expectedSettings);
    expect((await launchRecordStores(storage)).getSettings()).toEqual(expectedSettings);
  });

  test('are not overwritten while they stay unreadable', async () => {
    const storage = await createFullStorage();
    const expectedEntries = copyEntries(storage);
    const stores = await launchRecordStores(rejectCalls(storage, matchReadOf('settings')));

    stores.updateSettings({ haptics: false });
    await stores.flushWrites();

    expect(stores.hasSaveFailed()).toBe(true);
    expect(copyEntries(storage)).toEqual(expectedEntries);
  });
});

describe.each(['activeSession', 'session:active'])(
  'after a rejected read of %s at launch',
  (key) => {
    test('a new session ends the stored one and keeps its answers', async () => {
      const storage = await storeActiveRecord(ACTIVE_RECORD);
      const failingStorage = rejectCalls(storage, matchReadOf(key));
      const stores = await launchRecordStores(failingStorage);
      const nextRecord = createActiveRecord('next', 1);

      failingStorage.stopRejecting();
      stores.saveActiveSession(nextRecord);
      await stores.flushWrites();

      const records = await loadAllRecords(storage);
      expect(records.activeRecord).toEqual(nextRecord);
      expect(records.finishedRecords).toMatchObject([{ items: ACTIVE_RECORD.items }]);
      expectConsistentDerivedRecords(records);
    });

    test('a new session finishes and is saved while the stored one stays untouched', async () => {
      const storage = await storeActiveRecord(ACTIVE_RECORD);
      const stores = await launchRecordStores(rejectCalls(storage, matchReadOf(key)));

      stores.saveActiveSession(createActiveRecord('low', 1));
      await stores.flushWrites();
      stores.getHistory().saveFinishedSession(LOW_RECORD);
      await stores.flushWrites();

      expect(stores.hasSaveFailed()).toBe(true);
      expect(await loadAllRecords(storage)).toMatchObject({
        activeRecord: ACTIVE_RECORD,
        finishedRecords: [LOW_RECORD],
      });
    });
  },
);

test.each(['settings', 'activeSession'])(
  'Reset removes %s although it is unreadable',
  async (key) => {
    const storage = await createFullStorage();
    const stores = await launchRecordStores(rejectCalls(storage, matchReadOf(key)));

    stores.resetAllData();
    await stores.flushWrites();

    expect(copyEntries(storage)).toEqual({});
    expect(stores.hasSaveFailed()).toBe(false);
  },
);
