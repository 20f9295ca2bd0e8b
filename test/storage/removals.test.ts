import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { createStorageWithHistory } from '../support/recordFixtures';
import {
  blockCalls,
  createActiveRecord,
  createFinishedRecord,
  expectConsistentDerivedRecords,
  isKeyListing,
  isWrite,
  launchRecordStores,
  loadAllRecords,
  rejectCalls,
  settleStores,
} from './harness';

const LOW_RECORD = createFinishedRecord({ id: 'low', score: 5 });
const HIGH_RECORD = createFinishedRecord({ id: 'high', score: 9 });
const { conditionKey } = HIGH_RECORD.session;

let storage;

beforeEach(async () => {
  storage = await createStorageWithHistory([LOW_RECORD, HIGH_RECORD]);
});

describe('a delete', () => {
  test('of the best session makes the next highest the best', async () => {
    const stores = await launchRecordStores(storage);

    await stores.getHistory().deleteSession(HIGH_RECORD.session);
    await stores.flushWrites();

    expect(stores.getHistory().bests[conditionKey].sessionId).toBe('low');
    expect((await loadAllRecords(storage)).bests).toEqual(stores.getHistory().bests);
  });

  test('of every session at once leaves no history key', async () => {
    const stores = await launchRecordStores(storage);

    for (const { session } of [LOW_RECORD, HIGH_RECORD, HIGH_RECORD]) {
      void stores.getHistory().deleteSession(session);
    }
    await settleStores(stores);

    expect([...storage.entries.keys()]).toEqual(['formatVersion']);
    expect(stores.getHistory().bests).toEqual({});
  });

  test('cancels the pending save of derived records that include the session', async () => {
    const stores = await launchRecordStores(blockCalls(storage, isKeyListing));

    stores.getHistory().saveFinishedSession(createFinishedRecord({ score: 6 }));
    void stores.getHistory().deleteSession(HIGH_RECORD.session);
    await stores.flushWrites();

    expectConsistentDerivedRecords(await loadAllRecords(storage));
  });

  test('completes although the key listing rejects once', async () => {
    const stores = await launchRecordStores(storage);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('getAllKeys rejected'));

    await stores.getHistory().deleteSession(HIGH_RECORD.session);
    await stores.flushWrites();

    expect(storage.entries.has('session:high')).toBe(false);
    expect(stores.getHistory().bests[conditionKey].sessionId).toBe('low');
  });
});

describe.each([
  ['Clear all', (stores) => stores.getHistory().clearHistory()],
  ['Reset', (stores) => stores.resetAllData()],
])('%s', (_name, eraseRecords) => {
  /** Calls `action` while the erasure lists keys, and returns what the next launch loads. */
  async function runDuringErasure(action) {
    const slowStorage = blockCalls(storage, isKeyListing);
    const stores = await launchRecordStores(slowStorage);
    eraseRecords(stores);
    await slowStorage.blockedCall;
    action(stores);
    slowStorage.releaseCalls();
    await stores.flushWrites();
    return loadAllRecords(storage);
  }

  test('keeps the sessions that finish after it is confirmed', async () => {
    const newRecords = [createFinishedRecord({ score: 8 }), createFinishedRecord({ score: 4 })];

    const records = await runDuringErasure((stores) =>
      newRecords.forEach(stores.getHistory().saveFinishedSession),
    );

    expect(records.finishedRecords).toEqual(newRecords.toReversed());
    expectConsistentDerivedRecords(records);
  });

  test('keeps the answers given after it is confirmed', async () => {
    const record = createActiveRecord('active', 51);

    const { activeRecord } = await runDuringErasure((stores) => stores.saveActiveSession(record));

    expect(activeRecord).toEqual(record);
  });

  test('keeps a setting that changes after it is confirmed', async () => {
    const { settings } = await runDuringErasure((stores) =>
      stores.updateSettings({ haptics: false }),
    );

    expect(settings.haptics).toBe(false);
  });

  test('reports a rejected key listing, and a retry removes the records', async () => {
    const failingStorage = rejectCalls(storage, isKeyListing);
    const stores = await launchRecordStores(failingStorage);
    eraseRecords(stores);
    await stores.flushWrites();
    expect(stores.hasSaveFailed()).toBe(true);

    failingStorage.stopRejecting();
    await stores.flushWrites();

    expect(stores.hasSaveFailed()).toBe(false);
    expect([...storage.entries.keys()].filter((key) => key !== 'formatVersion')).toEqual([]);
  });

  test('during a load leaves the list empty', async () => {
    const stores = await launchRecordStores(storage);

    const sessionsLoaded = stores.getHistory().loadSessions();
    eraseRecords(stores);
    await sessionsLoaded;

    expect(stores.getHistory().sessions).toEqual([]);
  });
});

test('Clear all removes even corrupt history, and keeps the settings', async () => {
  const stores = await launchRecordStores(storage);
  stores.updateSettings({ haptics: false });
  storage.entries.set('session:corrupt', '{');

  stores.getHistory().clearHistory();
  await stores.flushWrites();

  expect([...storage.entries.keys()]).toEqual(['formatVersion', 'settings']);
});

test('Reset empties storage and every store', async () => {
  const stores = await launchRecordStores(storage);
  stores.updateSettings({ haptics: false });
  storage.entries.set('unknownKey', '1');

  stores.resetAllData();
  await stores.flushWrites();

  const { sessions, bests, conditionSummaries } = stores.getHistory();
  expect(storage.entries.size).toBe(0);
  expect([sessions, bests, conditionSummaries]).toEqual([[], {}, {}]);
  expect(stores.getSkills().skillStates).toEqual({});
  expect(stores.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('a settings write that is in flight during Reset does not restore its value', async () => {
  const slowStorage = blockCalls(storage, isWrite);
  const stores = await launchRecordStores(slowStorage);
  stores.updateSettings({ haptics: false });
  await slowStorage.blockedCall;

  stores.resetAllData();
  slowStorage.releaseCalls();
  await stores.flushWrites();

  expect(stores.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('the first write after Reset stores the format version again', async () => {
  const stores = await launchRecordStores(storage);
  stores.resetAllData();

  stores.updateSettings({ haptics: false });
  await stores.flushWrites();

  expect(storage.entries.get('formatVersion')).toBe('1');
});
