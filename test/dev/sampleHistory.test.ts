import { writeSampleHistory } from '../../dev/sampleHistory';
import { createSampleStorage } from '../../dev/sampleStorage';
import { GAME_IDS } from '../../src/constants/games';
import { SESSION_MODES } from '../../src/session/records';
import { listScheduledPractices } from '../../src/session/skillPractice';
import { createRecordStores } from '../../src/store/recordStores';
import { createMemoryStorage } from '../support/memoryStorage';

async function createPopulatedStorage(sessionCount) {
  const storage = createMemoryStorage();
  await writeSampleHistory(storage, { sessionCount, seed: 1, now: new Date('2027-01-11') });
  return storage;
}

async function readSessions(storage) {
  const { historyStore, loadRecords } = createRecordStores(storage);
  await loadRecords();
  await historyStore.getState().loadSessions();
  return historyStore.getState().sessions;
}

test('every sample session is valid', async () => {
  expect(await readSessions(await createPopulatedStorage(100))).toHaveLength(100);
});

test.each([
  ['gameId', GAME_IDS],
  ['mode', SESSION_MODES],
  ['status', ['completed', 'abandoned']],
])('sample history covers every %s', async (fieldName, expectedValues) => {
  const sessions = await readSessions(await createPopulatedStorage(100));

  expect(new Set(sessions.map((session) => session[fieldName]))).toEqual(new Set(expectedValues));
});

test('sample history has a scheduled practice that is due', async () => {
  const { skillStore, loadRecords } = createRecordStores(await createPopulatedStorage(10));
  await loadRecords();
  await skillStore.getState().loadSkillStates();

  expect(listScheduledPractices(skillStore.getState().skillStates, '2027-01-11')).not.toEqual([]);
});

test('equal options write equal records', async () => {
  const { entries } = await createPopulatedStorage(10);

  expect((await createPopulatedStorage(10)).entries).toEqual(entries);
});

test('sample storage is populated before its first read', async () => {
  expect(await readSessions(createSampleStorage(createMemoryStorage(), 5))).toHaveLength(5);
});

test('sample storage adds nothing to existing history', async () => {
  const storage = await createPopulatedStorage(1);

  expect(await readSessions(createSampleStorage(storage, 5))).toHaveLength(1);
});
