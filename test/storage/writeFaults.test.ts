import { finishSession } from '../../src/session/completion';
import { createMemoryStorage } from '../support/memoryStorage';
import { createStorageWithHistory } from '../support/recordFixtures';
import {
  blockCalls,
  copyEntries,
  createActiveRecord,
  createFinishedRecord,
  expectConsistentDerivedRecords,
  interceptCalls,
  isWrite,
  launchRecordStores,
  loadAllRecords,
  recordCalls,
  rejectCalls,
  settleStores,
} from './harness';

function createPlaySteps(sessionId, answerCount) {
  return Array.from({ length: answerCount + 1 }, (_, answered) => {
    const record = createActiveRecord(sessionId, answered);
    return { savedRecord: record, execute: (stores) => stores.saveActiveSession(record) };
  });
}

function createSessionSteps(sessionId, answerCount, endedAt) {
  const { session, items } = createActiveRecord(sessionId, answerCount);
  const record = { session: finishSession(session, endedAt), items };
  return [
    ...createPlaySteps(sessionId, answerCount),
    { savedRecord: record, execute: (stores) => stores.getHistory().saveFinishedSession(record) },
  ];
}

const SCRIPT = [
  { execute: (stores) => stores.updateSettings({ haptics: false }) },
  ...createSessionSteps('first', 5, '2027-01-02T10:00:00.000Z'),
  ...createSessionSteps('long', 52, '2027-01-03T10:00:00.000Z'),
  ...createPlaySteps('discarded', 51),
  {
    removedIds: ['discarded'],
    execute: (stores) =>
      stores.getHistory().discardSession(createActiveRecord('discarded', 51).session),
  },
  {
    removedIds: ['long'],
    execute: (stores) => stores.getHistory().deleteSession(createActiveRecord('long', 52).session),
  },
  ...createSessionSteps('second', 6, '2027-01-04T10:00:00.000Z'),
  { removedIds: ['first', 'second'], execute: (stores) => stores.getHistory().clearHistory() },
  ...createSessionSteps('third', 7, '2027-01-05T10:00:00.000Z'),
  ...createSessionSteps('fourth', 5, '2027-01-06T10:00:00.000Z'),
  { removedIds: ['third', 'fourth'], execute: (stores) => stores.resetAllData() },
];

async function runScript(storage, { beforeStep, afterStep } = {}) {
  const stores = await launchRecordStores(storage);
  await afterStep?.({}, stores);
  for (const step of SCRIPT) {
    beforeStep?.(step);
    await step.execute(stores);
    await settleStores(stores);
    await afterStep?.(step, stores);
  }
}

/** Calls `onKillPoint` before each call, and between the keys of a `multiRemove`. */
function observeKillPoints(storage, onKillPoint) {
  return {
    ...interceptCalls(storage, onKillPoint),
    async multiRemove(keys) {
      for (const key of keys) {
        onKillPoint();
        await storage.multiRemove([key]);
      }
    },
  };
}

describe('a kill at any storage call', () => {
  const relaunches = [];

  beforeAll(async () => {
    const storage = createMemoryStorage();
    const savedItemsById = new Map();
    const removedIds = [];
    const addRelaunch = () =>
      relaunches.push({
        storage: createMemoryStorage(copyEntries(storage)),
        savedItemsById: new Map(savedItemsById),
        removedIds: [...removedIds],
      });
    await runScript(observeKillPoints(storage, addRelaunch), {
      beforeStep: (step) => step.removedIds?.forEach((id) => savedItemsById.delete(id)),
      afterStep(step) {
        if (step.savedRecord)
          savedItemsById.set(step.savedRecord.session.id, step.savedRecord.items);
        removedIds.push(...(step.removedIds ?? []));
      },
    });
    for (const relaunch of relaunches) {
      relaunch.loaded = await loadAllRecords(relaunch.storage);
      relaunch.records = [
        relaunch.loaded.activeRecord ?? [],
        relaunch.loaded.finishedRecords,
      ].flat();
      relaunch.sessionIds = relaunch.records.map(({ session }) => session.id);
    }
  });

  test('keeps every answer whose write had completed', () => {
    for (const { savedItemsById, records } of relaunches) {
      for (const [sessionId, savedItems] of savedItemsById) {
        const { items } = records.find(({ session }) => session.id === sessionId);
        expect(items.slice(0, savedItems.length)).toEqual(savedItems);
      }
    }
  });

  test('leaves each session with as many items as it counts', () => {
    for (const { session, items } of relaunches.flatMap(({ records }) => records)) {
      expect(items).toHaveLength(session.answered);
    }
  });

  test('duplicates no session', () => {
    for (const { sessionIds } of relaunches) expect(sessionIds).toEqual([...new Set(sessionIds)]);
  });

  test('restores no removed session', () => {
    for (const { sessionIds, removedIds } of relaunches) {
      expect(sessionIds.filter((id) => removedIds.includes(id))).toEqual([]);
    }
  });

  test('leaves bests and summaries that agree with the sessions', () => {
    for (const { loaded } of relaunches) expectConsistentDerivedRecords(loaded);
  });

  test('leaves no item block without a session', () => {
    for (const { storage, sessionIds } of relaunches) {
      const blockKeys = [...storage.entries.keys()].filter((key) => key.startsWith('item:'));
      expect(blockKeys.filter((key) => !sessionIds.includes(key.split(':')[1]))).toEqual([]);
    }
  });

  test('leaves no stored best without a session', () => {
    for (const { storage, loaded } of relaunches) {
      const bestKeys = [...storage.entries.keys()].filter((key) => key.startsWith('best:'));
      expect(bestKeys).toHaveLength(Object.keys(loaded.bests).length);
    }
  });
});

test('a failure of any write is reported, and a retry stores what no failure would have', async () => {
  const referenceStorage = createMemoryStorage();
  const recordedStorage = recordCalls(referenceStorage);
  const expectedEntries = [];
  await runScript(recordedStorage, {
    afterStep: () => expectedEntries.push(copyEntries(referenceStorage)),
  });

  for (const failureIndex of recordedStorage.calls.filter(isWrite).keys()) {
    const storage = createMemoryStorage();
    let writeCount = 0;
    let stepIndex = 0;
    let failureCount = 0;
    const failingStorage = rejectCalls(
      storage,
      (call) => isWrite(call) && writeCount++ >= failureIndex,
    );
    await runScript(failingStorage, {
      async afterStep(_step, stores) {
        if (stores.hasSaveFailed()) {
          failureCount += 1;
          failingStorage.stopRejecting();
          await stores.flushWrites();
          expect(copyEntries(storage)).toEqual(expectedEntries[stepIndex]);
        }
        stepIndex += 1;
      },
    });
    expect(failureCount).toBe(1);
  }
});

test('play continues through any number of failed writes, and one retry stores it all', async () => {
  const referenceStorage = createMemoryStorage();
  const referenceStores = await launchRecordStores(referenceStorage);
  for (const [stepIndex, lastStep] of SCRIPT.entries()) {
    await lastStep.execute(referenceStores);
    await settleStores(referenceStores);
    const storage = createMemoryStorage();
    const failingStorage = rejectCalls(storage, isWrite);
    const stores = await launchRecordStores(failingStorage);
    for (const step of SCRIPT.slice(0, stepIndex + 1)) await step.execute(stores);

    failingStorage.stopRejecting();
    await settleStores(stores);

    expect(copyEntries(storage)).toEqual(copyEntries(referenceStorage));
  }
});

test.each(['item:', 'session:', 'best:', 'conditionSummaries', 'skillStates'])(
  'a session that finishes while a write of %s is in flight is safe at any later kill',
  async (keyPrefix) => {
    const storage = createMemoryStorage();
    const snapshots = [];
    const blockedStorage = blockCalls(
      observeKillPoints(storage, () => snapshots.push(copyEntries(storage))),
      ({ method, keys }) => method === 'setItem' && keys[0].startsWith(keyPrefix),
    );
    const stores = await launchRecordStores(blockedStorage);
    const firstRecord = createFinishedRecord({ score: 5 });
    const secondRecord = createFinishedRecord({ score: 9 });

    stores.getHistory().saveFinishedSession(firstRecord);
    await blockedStorage.blockedCall;
    stores.getHistory().saveFinishedSession(secondRecord);
    blockedStorage.releaseCalls();
    await stores.flushWrites();

    expect((await loadAllRecords(storage)).finishedRecords).toEqual([secondRecord, firstRecord]);
    for (const entries of [...snapshots, copyEntries(storage)]) {
      expectConsistentDerivedRecords(await loadAllRecords(createMemoryStorage(entries)));
    }
  },
);

test('on a full disk, deleting old sessions frees the space for a failed save', async () => {
  const oldRecords = Array.from({ length: 5 }, () => createFinishedRecord());
  const newRecord = createFinishedRecord();
  const storage = await createStorageWithHistory(oldRecords);
  const isDiskFull = () => storage.entries.has(`item:${oldRecords.at(-1).session.id}:0`);
  const stores = await launchRecordStores(
    rejectCalls(storage, ({ method }) => method === 'setItem' && isDiskFull()),
  );
  stores.getHistory().saveFinishedSession(newRecord);
  await stores.flushWrites();
  expect(stores.hasSaveFailed()).toBe(true);

  for (const { session } of oldRecords) await stores.getHistory().deleteSession(session);
  await stores.flushWrites();

  expect(stores.hasSaveFailed()).toBe(false);
  expect((await loadAllRecords(storage)).finishedRecords).toEqual([newRecord]);
});

test('the cause of a failed write is logged', async () => {
  const stores = await launchRecordStores(rejectCalls(createMemoryStorage(), isWrite));

  stores.updateSettings({ haptics: false });
  await stores.flushWrites();

  expect(stores.logError).toHaveBeenCalledWith(
    expect.stringContaining('settings'),
    new Error('setItem rejected'),
  );
});
