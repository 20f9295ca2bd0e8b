import * as fc from 'fast-check';

import { createRandomSource, shuffleElements } from '../../src/games/random';
import {
  selectLastPlayedAt,
  selectLastPlayedConditionKey,
} from '../../src/session/conditionSummaries';
import { createMemoryStorage } from '../support/memoryStorage';
import { createStorageWithHistory } from '../support/recordFixtures';
import {
  blockCalls,
  createFinishedRecord,
  expectConsistentDerivedRecords,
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

  test('lists the session first, even if its timestamp is earlier', async () => {
    const storage = await createStorageWithHistory([HIGH_RECORD]);
    const stores = await launchRecordStores(storage);
    await stores.getHistory().loadSessions();

    stores.getHistory().saveFinishedSession(LOW_RECORD);
    await stores.flushWrites();

    expect(stores.getHistory().sessions).toMatchObject([{ id: 'low' }, { id: 'high' }]);
    expect((await loadAllRecords(storage)).sessions).toEqual(stores.getHistory().sessions);
  });

  test.each([false, true])(
    'a session dated 2100 is last played only until the next one (after a rebuild: %s)',
    async (isRebuilt) => {
      const futureRecord = createFinishedRecord({ level: 4, endedAt: '2100-01-01T10:00:00.000Z' });
      const storage = await createStorageWithHistory([futureRecord, LOW_RECORD]);
      if (isRebuilt) storage.entries.delete('conditionSummaries');

      const { conditionSummaries } = await loadAllRecords(storage);

      expect(selectLastPlayedAt(conditionSummaries, 'percentage')).toBe(LOW_RECORD.session.endedAt);
      expect(selectLastPlayedConditionKey(conditionSummaries, 'percentage')).toBe(conditionKey);
    },
  );

  test('a tie keeps the best after the wall clock is set back', async () => {
    const firstRecord = createFinishedRecord({ score: 5, endedAt: '2027-01-02T10:00:00.000Z' });
    const secondRecord = createFinishedRecord({ score: 5, endedAt: '2027-01-01T10:00:00.000Z' });

    const { bests } = await loadAllRecords(
      await createStorageWithHistory([firstRecord, secondRecord]),
    );

    expect(Object.values(bests)).toMatchObject([{ sessionId: firstRecord.session.id }]);
  });

  test('stores the records that a rebuild would compute, however the wall clock moves', async () => {
    const resultArbitrary = fc.record({ score: fc.nat(3), day: fc.integer({ min: 1, max: 4 }) });
    const property = fc.asyncProperty(fc.array(resultArbitrary), async (results) => {
      const records = results.map(({ score, day }) =>
        createFinishedRecord({ score, endedAt: `2027-01-0${day}T10:00:00.000Z` }),
      );
      expectConsistentDerivedRecords(await loadAllRecords(await createStorageWithHistory(records)));
    });

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('reading', () => {
  test.each([9, 1100])(
    '%i sessions load newest first, whatever the order of the keys',
    async (count) => {
      const sessions = Array.from(
        { length: count },
        () => createFinishedRecord().session,
      ).reverse();
      const entries = shuffleElements(createRandomSource(1, 'keys', 0), sessions).map((session) => [
        `session:${session.id}`,
        JSON.stringify(session),
      ]);

      const stores = await launchRecordStores(createMemoryStorage(Object.fromEntries(entries)));

      expect(stores.getHistory().sessions).toEqual(sessions);
    },
  );

  test('loading an intact history writes nothing', async () => {
    const practiceRecord = createFinishedRecord({ level: 2, mode: 'practice' });
    const storage = recordCalls(await createStorageWithHistory([LOW_RECORD, practiceRecord]));

    await loadAllRecords(storage);

    expect(storage.calls.filter(isWrite)).toEqual([]);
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

    await stores.getHistory().deleteSession(LOW_RECORD.session);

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

  test("a delete from loaded sessions reads only its own level's answers", async () => {
    const records = [LOW_RECORD, HIGH_RECORD, createFinishedRecord({ level: 2 })];
    const storage = recordCalls(await createStorageWithHistory(records));
    const stores = await launchRecordStores(storage);
    await stores.getHistory().loadSessions();
    storage.calls.length = 0;

    await stores.getHistory().deleteSession(HIGH_RECORD.session);
    await stores.getSkills().loadSkillStates();

    expect(storage.calls.filter((call) => !isWrite(call))).toMatchObject([
      { keys: ['item:low:0'] },
    ]);
  });
});
