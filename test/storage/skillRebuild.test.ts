import { createStorageWithHistory } from '../support/recordFixtures';
import {
  blockCalls,
  copyEntries,
  createFinishedRecord,
  expectConsistentDerivedRecords,
  launchRecordStores,
  loadAllRecords,
  matchReadOf,
  rejectCalls,
  settleStores,
} from './harness';

describe('a rebuild', () => {
  async function createStorageWithoutSkills(sessionCount) {
    const storage = await createStorageWithHistory(
      Array.from({ length: sessionCount }, (_, index) => createFinishedRecord({ id: `s${index}` })),
    );
    storage.entries.delete('skillStates');
    return storage;
  }

  test('that cannot read an item block gives no states and changes nothing stored', async () => {
    const storage = await createStorageWithoutSkills(2);
    const expectedEntries = copyEntries(storage);

    const { skillStates } = await loadAllRecords(rejectCalls(storage, matchReadOf('item:s0:0')));

    expect(skillStates).toBeNull();
    expect(copyEntries(storage)).toEqual(expectedEntries);
  });

  test('that failed is repeated by the next load', async () => {
    const storage = rejectCalls(await createStorageWithoutSkills(2), matchReadOf('item:s0:0'));
    const stores = await launchRecordStores(storage);
    await settleStores(stores);

    storage.stopRejecting();
    await settleStores(stores);

    expect(stores.getSkills().skillStates).toHaveProperty(['percentage:1', 'salePrice']);
  });

  test('includes a session that finishes while it reads', async () => {
    const storage = await createStorageWithoutSkills(2);
    const slowStorage = blockCalls(storage, matchReadOf('item:s1:0'));
    const stores = await launchRecordStores(slowStorage);
    void stores.getSkills().loadSkillStates();
    await slowStorage.blockedCall;

    stores.getHistory().saveFinishedSession(createFinishedRecord({ level: 2 }));
    slowStorage.releaseCalls();
    await settleStores(stores);

    expect(storage.entries.has('skillStates')).toBe(true);
    expectConsistentDerivedRecords(await loadAllRecords(storage));
  });

  test('lets a timer run', async () => {
    const stores = await launchRecordStores(await createStorageWithoutSkills(30));
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await stores.getSkills().loadSkillStates();

    expect(onTimeout).toHaveBeenCalled();
  });
});
