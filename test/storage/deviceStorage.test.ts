import { deviceStorage } from '../../src/services/storage/deviceStorage';
import { createFinishedRecord, launchRecordStores, loadAllRecords } from './harness';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const RECORD = createFinishedRecord();
let stores;

beforeEach(async () => {
  await deviceStorage.multiRemove(await deviceStorage.getAllKeys());
  stores = await launchRecordStores(deviceStorage);
  stores.getHistory().saveFinishedSession(RECORD);
  await stores.flushWrites();
});

test('a session saved in AsyncStorage loads at the next launch', async () => {
  expect((await loadAllRecords(deviceStorage)).finishedRecords).toEqual([RECORD]);
});

test('Reset empties AsyncStorage', async () => {
  stores.resetAllData();
  await stores.flushWrites();

  expect(await deviceStorage.getAllKeys()).toEqual([]);
  expect(await deviceStorage.getItem('formatVersion')).toBeNull();
});
