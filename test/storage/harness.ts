import { addToBests } from '../../src/session/bests';
import { addToSummaries } from '../../src/session/conditionSummaries';
import { addToSkillStates } from '../../src/session/skillStates';
import { createAppStores } from '../../src/store/appStores';
import { createRecordStores } from '../../src/store/recordStores';
import { createMemoryStorage } from '../support/memoryStorage';
import { createItemFixtures, createSessionFixture } from '../support/recordFixtures';
import { STORAGE_METHODS } from '../support/storageConnection';

let recordCount = 0;

/** A finished session with its items. Each ends a minute after the one created before it. */
export function createFinishedRecord(overrides = {}) {
  recordCount += 1;
  const endedAt = new Date(Date.UTC(2027, 0, 2, 0, recordCount)).toISOString();
  const session = createSessionFixture({ endedAt, ...overrides });
  return { session, items: createItemFixtures(session) };
}

/** An Unlimited session after `answered` correct answers. */
export function createActiveRecord(id, answered) {
  const record = createFinishedRecord({
    id,
    answered,
    score: answered,
    status: 'inProgress',
    endedAt: null,
    isFullSet: false,
    options: { questionCount: null },
  });
  delete record.session.playOrder;
  return record;
}

/** Awaits `beforeCall({ method, keys, value })` before each call to `storage`. */
export function interceptCalls(storage, beforeCall) {
  const createMethod = (method) => async (keyOrKeys, value) => {
    await beforeCall({ method, keys: [keyOrKeys ?? []].flat(), value });
    return storage[method](keyOrKeys, value);
  };
  return Object.fromEntries(STORAGE_METHODS.map((method) => [method, createMethod(method)]));
}

export function recordCalls(storage) {
  const calls = [];
  return { ...interceptCalls(storage, (call) => calls.push(call)), calls };
}

/** Rejects each call that `isMatch` accepts, until `stopRejecting` is called. */
export function rejectCalls(storage, isMatch) {
  let isRejecting = true;
  const methods = interceptCalls(storage, (call) => {
    if (isRejecting && isMatch(call)) throw new Error(`${call.method} rejected`);
  });
  return { ...methods, stopRejecting: () => (isRejecting = false) };
}

/** `blockedCall` resolves at the first call that `isMatch` accepts, which awaits `releaseCalls`. */
export function blockCalls(storage, isMatch) {
  let releaseCalls;
  let reportBlockedCall;
  const release = new Promise((resolve) => (releaseCalls = resolve));
  const blockedCall = new Promise((resolve) => (reportBlockedCall = resolve));
  const methods = interceptCalls(storage, async (call) => {
    if (!isMatch(call)) return;
    reportBlockedCall();
    await release;
  });
  return { ...methods, blockedCall, releaseCalls };
}

export function isWrite({ method }) {
  return method === 'setItem' || method === 'multiRemove';
}

export function matchReadOf(key) {
  return (call) => !isWrite(call) && call.keys.includes(key);
}

export function isKeyListing({ method }) {
  return method === 'getAllKeys';
}

export function copyEntries(storage) {
  return Object.fromEntries(storage.entries);
}

export async function launchRecordStores(storage) {
  const logError = jest.fn();
  const stores = createRecordStores(storage, { logError });
  const activeRecord = await stores.loadRecords();
  await stores.flushWrites();
  return {
    ...stores,
    activeRecord,
    logError,
    getSkills: stores.skillStore.getState,
    getHistory: stores.historyStore.getState,
    getSettings: () => stores.settingsStore.getState().settings,
    updateSettings: stores.settingsStore.getState().updateSettings,
    hasSaveFailed: () => stores.saveStatusStore.getState().hasSaveFailed,
  };
}

/** Also restores the unfinished session, or ends it. */
export async function launchAppStores(storage) {
  const stores = createAppStores({ storage, logService: { logError: jest.fn() } });
  await stores.recordsLoaded;
  await stores.flushWrites();
  return stores;
}

/** Loads the sessions and the skill states, and attempts every pending write. */
export async function settleStores(stores) {
  await stores.getHistory().loadSessions();
  await stores.getSkills().loadSkillStates();
  await stores.flushWrites();
}

/** Launches on `storage` and returns everything that the player can see. */
export async function loadAllRecords(storage) {
  const stores = await launchRecordStores(storage);
  // Taken before `loadSessions`, which would correct stored values that are wrong.
  const { bests, conditionSummaries } = stores.getHistory();
  await settleStores(stores);
  const { sessions, loadSessionDetail } = stores.getHistory();
  return {
    settings: stores.getSettings(),
    activeRecord: stores.activeRecord,
    finishedRecords: await Promise.all(sessions.map(({ id }) => loadSessionDetail(id))),
    sessions,
    bests,
    conditionSummaries,
    skillStates: stores.getSkills().skillStates,
  };
}

export function expectConsistentDerivedRecords(records) {
  const recordsInPlayOrder = records.finishedRecords.toReversed();
  const sessions = recordsInPlayOrder.map(({ session }) => session);
  expect(records.bests).toEqual(addToBests({}, sessions));
  expect(records.conditionSummaries).toEqual(addToSummaries({}, sessions));
  expect(records.skillStates).toEqual(recordsInPlayOrder.reduce(addToSkillStates, {}));
}

export async function storeActiveRecord(activeRecord, storage = createMemoryStorage()) {
  const stores = await launchRecordStores(storage);
  stores.saveActiveSession(activeRecord);
  await stores.flushWrites();
  return storage;
}
