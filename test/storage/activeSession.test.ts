import { finishSession } from '../../src/session/completion';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  blockCalls,
  createActiveRecord,
  isWrite,
  launchRecordStores,
  loadAllRecords,
  matchReadOf,
  recordCalls,
  rejectCalls,
  storeActiveRecord,
} from './harness';

/** Saves a session at each of `answerCounts`, and returns the writes of the last save. */
async function recordLastSave(...answerCounts) {
  const storage = recordCalls(createMemoryStorage());
  const stores = await launchRecordStores(storage);
  for (const answered of answerCounts) {
    storage.calls.length = 0;
    stores.saveActiveSession(createActiveRecord('active', answered));
    await stores.flushWrites();
  }
  return storage.calls.filter(isWrite);
}

test.each([0, 1, 49, 50, 51, 100, 120])('restores a session with %i answers', async (answered) => {
  const record = createActiveRecord('active', answered);

  const stores = await launchRecordStores(await storeActiveRecord(record));

  expect(stores.activeRecord).toEqual(record);
});

test.each([1, 49, 51, 1999])('answer %i makes one write of at most 40 KB', async (answered) => {
  const writes = await recordLastSave(answered - 1, answered);

  expect(writes).toMatchObject([{ keys: ['activeSession'] }]);
  expect(Buffer.byteLength(writes[0].value)).toBeLessThanOrEqual(40_000);
});

test('an answer that fills a block writes the block first', async () => {
  expect(await recordLastSave(1999, 2000)).toMatchObject([
    { keys: ['item:active:1950'] },
    { keys: ['activeSession'] },
  ]);
});

test('a pause does not write a full block again', async () => {
  expect(await recordLastSave(50, 50)).toMatchObject([{ keys: ['activeSession'] }]);
});

test.each([
  [120, ['item:active:100']],
  [100, []],
])('finishing after %i answers writes only the blocks %j', async (answered, expectedKeys) => {
  const storage = recordCalls(createMemoryStorage());
  const stores = await launchRecordStores(storage);
  const record = createActiveRecord('active', answered);
  stores.saveActiveSession(record);
  await stores.flushWrites();
  storage.calls.length = 0;

  stores.endSession(record);
  await stores.flushWrites();

  const writtenKeys = storage.calls.flatMap(({ keys }) => keys);
  expect(writtenKeys.filter((key) => key.startsWith('item:'))).toEqual(expectedKeys);
  expect((await loadAllRecords(storage)).finishedRecords[0].items).toEqual(record.items);
});

test('pads a short record to 1,025 characters', async () => {
  const storage = await storeActiveRecord(createActiveRecord('active', 0));

  expect(storage.entries.get('activeSession')).toHaveLength(1025);
});

test('a restored session continues past the next block boundary', async () => {
  const storage = await storeActiveRecord(createActiveRecord('active', 70));
  const laterRecord = createActiveRecord('active', 101);

  await storeActiveRecord(laterRecord, storage);

  expect((await launchRecordStores(storage)).activeRecord).toEqual(laterRecord);
});

test('discarding removes the record and its item blocks', async () => {
  const storage = await storeActiveRecord(createActiveRecord('active', 120));
  const stores = await launchRecordStores(storage);

  stores.getHistory().discardSession(stores.activeRecord.session);
  await stores.flushWrites();

  expect([...storage.entries.keys()]).toEqual(['formatVersion']);
});

describe('an active record whose session is already finished', () => {
  const record = createActiveRecord('active', 3);
  const finishedSession = finishSession(record.session, '2027-01-02T10:00:00.000Z');
  let storage;

  beforeEach(async () => {
    storage = await storeActiveRecord(record);
    storage.entries.set('session:active', JSON.stringify(finishedSession));
  });

  test('is removed at launch', async () => {
    const records = await loadAllRecords(storage);

    expect(records).toMatchObject({ activeRecord: null, sessions: [finishedSession] });
    expect(storage.entries.has('activeSession')).toBe(false);
  });

  test('does not restore the session if it is first read after the delete', async () => {
    const failingStorage = rejectCalls(storage, matchReadOf('activeSession'));
    const stores = await launchRecordStores(failingStorage);
    await stores.getHistory().deleteSession(finishedSession);
    await stores.flushWrites();

    failingStorage.stopRejecting();
    await stores.flushWrites();

    expect(await loadAllRecords(storage)).toMatchObject({ activeRecord: null, sessions: [] });
  });

  test('does not cancel a delete that is made while it is read', async () => {
    const slowStorage = blockCalls(storage, matchReadOf('activeSession'));
    const failingStorage = rejectCalls(slowStorage, matchReadOf('activeSession'));
    const stores = await launchRecordStores(failingStorage);
    failingStorage.stopRejecting();
    void stores.flushWrites();
    await slowStorage.blockedCall;

    await stores.getHistory().deleteSession(finishedSession);
    slowStorage.releaseCalls();
    await stores.flushWrites();

    expect(await loadAllRecords(storage)).toMatchObject({ activeRecord: null, sessions: [] });
  });
});
