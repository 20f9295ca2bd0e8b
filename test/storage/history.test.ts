import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { computeBests } from '../../src/session/bests';
import { createMemoryStorage } from '../support/memoryStorage';
import { createStorageWithHistory } from '../support/recordFixtures';
import {
  blockCalls,
  createFinishedRecord,
  isKeyListing,
  isWrite,
  launchRecordStores,
  loadAllRecords,
  matchReadOf,
  recordCalls,
  rejectCalls,
} from './harness';

const LOW_RECORD = createFinishedRecord({ id: 'low', score: 5 });
const HIGH_RECORD = createFinishedRecord({ id: 'high', score: 9 });
const { conditionKey } = HIGH_RECORD.session;

function createStorageOfSize(sessionCount) {
  return createStorageWithHistory(
    Array.from({ length: sessionCount }, () => createFinishedRecord()),
  );
}

afterEach(() => {
  jest.useRealTimers();
});

describe('saveFinishedSession', () => {
  test.each([
    [4, false],
    [5, false],
    [6, true],
  ])('a score of %i after a best of 5 gives isNewBest %s', async (score, isNewBest) => {
    const stores = await launchRecordStores(await createStorageWithHistory([LOW_RECORD]));

    const comparison = stores.getHistory().saveFinishedSession(createFinishedRecord({ score }));

    expect(comparison).toMatchObject({ isNewBest, previousBest: { sessionId: 'low' } });
  });

  test('inserts into loaded sessions by end time', async () => {
    const stores = await launchRecordStores(await createStorageWithHistory([HIGH_RECORD]));
    await stores.getHistory().loadSessions();

    stores.getHistory().saveFinishedSession(LOW_RECORD);

    expect(stores.getHistory().sessions).toEqual([HIGH_RECORD.session, LOW_RECORD.session]);
  });

  test('a tie keeps the best after the wall clock is set back', async () => {
    const firstRecord = createFinishedRecord({ score: 5, endedAt: '2027-01-02T10:00:00.000Z' });
    const secondRecord = createFinishedRecord({ score: 5, endedAt: '2027-01-01T10:00:00.000Z' });

    const { bests } = await loadAllRecords(
      await createStorageWithHistory([firstRecord, secondRecord]),
    );

    expect(Object.values(bests)).toMatchObject([{ sessionId: firstRecord.session.id }]);
  });

  test('stores the best scores that a rebuild would compute, however the wall clock moves', async () => {
    const listBestScores = (bests) => Object.values(bests).map((best) => best.bestScore);
    const resultArbitrary = fc.record({ score: fc.nat(3), day: fc.integer({ min: 1, max: 4 }) });
    const property = fc.asyncProperty(fc.array(resultArbitrary), async (results) => {
      const records = results.map(({ score, day }) =>
        createFinishedRecord({ score, endedAt: `2027-01-0${day}T10:00:00.000Z` }),
      );
      const { bests, sessions } = await loadAllRecords(await createStorageWithHistory(records));
      expect(listBestScores(bests)).toEqual(listBestScores(computeBests(sessions)));
    });

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('reading', () => {
  test('sessions load newest first, whatever the order of the keys', async () => {
    const records = Array.from({ length: 9 }, () => createFinishedRecord()).reverse();
    const orderArbitrary = fc.shuffledSubarray(records, { minLength: records.length });
    const property = fc.asyncProperty(orderArbitrary, async (shuffledRecords) => {
      const storage = await createStorageWithHistory(shuffledRecords);
      expect((await loadAllRecords(storage)).finishedRecords).toEqual(records);
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('launch leaves sessions unloaded, also after a rebuild', async () => {
    const storage = await createStorageWithHistory([LOW_RECORD]);
    storage.entries.delete('conditionSummaries');

    expect((await launchRecordStores(storage)).getHistory().sessions).toBeNull();
  });

  test('the list and the detail include a session whose writes are pending', async () => {
    const stores = await launchRecordStores(rejectCalls(createMemoryStorage(), isWrite));

    stores.getHistory().saveFinishedSession(LOW_RECORD);

    expect(await stores.getHistory().loadSessionDetail('low')).toEqual(LOW_RECORD);
    await stores.getHistory().loadSessions();
    expect(stores.getHistory().sessions).toEqual([LOW_RECORD.session]);
  });

  test('a session whose removal is pending has no detail', async () => {
    const storage = await createStorageWithHistory([LOW_RECORD]);
    const stores = await launchRecordStores(rejectCalls(storage, isWrite));

    await stores.getHistory().deleteSession('low');

    expect(await stores.getHistory().loadSessionDetail('low')).toBeNull();
  });

  test.each([
    ['keys are listed', isKeyListing],
    ['sessions are read', matchReadOf('session:low')],
  ])('a session that finishes while %s is listed once', async (_name, isMatch) => {
    const storage = blockCalls(await createStorageWithHistory([LOW_RECORD]), isMatch);
    const stores = await launchRecordStores(storage);
    const sessionsLoaded = stores.getHistory().loadSessions();
    await storage.blockedCall;

    stores.getHistory().saveFinishedSession(HIGH_RECORD);
    await stores.flushWrites();
    storage.releaseCalls();
    await sessionsLoaded;

    expect(stores.getHistory().sessions).toEqual([HIGH_RECORD.session, LOW_RECORD.session]);
  });
});

describe('history size', () => {
  test('does not change the storage calls of a launch and a finished session', async () => {
    async function listCalls(sessionCount) {
      const storage = recordCalls(await createStorageOfSize(sessionCount));
      const stores = await launchRecordStores(storage);
      stores.getHistory().saveFinishedSession(HIGH_RECORD);
      await stores.flushWrites();
      return storage.calls.map(({ method, keys }) => ({ method, keys }));
    }

    const calls = await listCalls(300);

    expect(calls).toEqual(await listCalls(3));
    expect(calls.filter(isKeyListing)).toEqual([]);
  });

  test('a large history loads whole, at most 500 keys a call', async () => {
    const storage = recordCalls(await createStorageOfSize(700));
    const stores = await launchRecordStores(storage);

    await stores.getHistory().loadSessions();

    expect(stores.getHistory().sessions).toHaveLength(700);
    expect(Math.max(...storage.calls.map(({ keys }) => keys.length))).toBeLessThanOrEqual(500);
  });

  test('a timer can run while a large history loads', async () => {
    const stores = await launchRecordStores(await createStorageOfSize(700));
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await stores.getHistory().loadSessions();

    expect(onTimeout).toHaveBeenCalled();
  });

  test('a small history loads without a timer', async () => {
    jest.useFakeTimers();

    expect((await loadAllRecords(await createStorageOfSize(100))).sessions).toHaveLength(100);
  });

  test('a delete from loaded sessions reads nothing', async () => {
    const storage = recordCalls(await createStorageWithHistory([LOW_RECORD, HIGH_RECORD]));
    const stores = await launchRecordStores(storage);
    await stores.getHistory().loadSessions();
    storage.calls.length = 0;

    await stores.getHistory().deleteSession('high');

    expect(storage.calls.filter((call) => !isWrite(call))).toEqual([]);
  });
});

describe('removing', () => {
  let storage;
  let stores;

  beforeEach(async () => {
    storage = await createStorageWithHistory([LOW_RECORD, HIGH_RECORD]);
    stores = await launchRecordStores(storage);
  });

  test('deleting the best session passes the best to the next highest', async () => {
    await stores.getHistory().deleteSession('high');

    expect(stores.getHistory().bests[conditionKey].sessionId).toBe('low');
    expect((await loadAllRecords(storage)).bests).toEqual(stores.getHistory().bests);
  });

  test('concurrent deletes of every session leave no history key', async () => {
    await Promise.all(['low', 'high', 'high'].map(stores.getHistory().deleteSession));

    expect([...storage.entries.keys()]).toEqual(['formatVersion']);
    expect(stores.getHistory().bests).toEqual({});
  });

  test('Clear all removes even corrupt history, and keeps the settings', async () => {
    stores.updateSettings({ haptics: false });
    storage.entries.set('session:corrupt', '{');

    await stores.getHistory().clearHistory();

    expect([...storage.entries.keys()]).toEqual(['formatVersion', 'settings']);
  });

  test('Clear all during a load leaves the list empty', async () => {
    await Promise.all([stores.getHistory().loadSessions(), stores.getHistory().clearHistory()]);

    expect(stores.getHistory().sessions).toEqual([]);
  });

  test('Reset empties storage and every store', async () => {
    stores.updateSettings({ haptics: false });
    storage.entries.set('unknownKey', '1');

    await stores.resetAllData();

    const { sessions, bests, conditionSummaries } = stores.getHistory();
    expect(storage.entries.size).toBe(0);
    expect([sessions, bests, conditionSummaries]).toEqual([[], {}, {}]);
    expect(stores.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('the first write after Reset stores the format version again', async () => {
    await stores.resetAllData();

    stores.updateSettings({ haptics: false });
    await stores.flushWrites();

    expect(storage.entries.get('formatVersion')).toBe('1');
  });
});
