// The oracle is an immutable value: the settings, the finished records newest first, and the active
// record. It changes when the player acts, and knows nothing of storage.
import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  copyEntries,
  createActiveRecord,
  expectConsistentDerivedRecords,
  launchRecordStores,
  loadAllRecords,
  settleStores,
} from './harness';
import { createSlowStorage, drainMicrotasks } from './slowStorage';

const EMPTY_ORACLE = { settings: DEFAULT_SETTINGS, finishedRecords: [], activeRecord: null };

/** Each performs a player's action, and returns the fields of the oracle that it changes. */
const ACTIONS = {
  answerQuestions(stores, { activeRecord }, choice, stepIndex) {
    const { id = `session-${stepIndex}`, answered = 0 } = activeRecord?.session ?? {};
    const record = createActiveRecord(id, answered + [1, 5, 7, 50][choice % 4]);
    stores.saveActiveSession(record);
    return { activeRecord: record };
  },
  finishSession(stores, { activeRecord, finishedRecords }, choice) {
    if (!activeRecord) return {};
    stores.endSession(activeRecord, new Date(Date.UTC(2027, 0, choice)).toISOString());
    return { activeRecord: null, finishedRecords: [activeRecord, ...finishedRecords] };
  },
  discardSession(stores, { activeRecord }) {
    if (activeRecord) stores.getHistory().discardSession(activeRecord.session);
    return { activeRecord: null };
  },
  deleteSession(stores, { finishedRecords }, choice) {
    const record = finishedRecords[choice % finishedRecords.length];
    if (record) void stores.getHistory().deleteSession(record.session);
    return { finishedRecords: finishedRecords.filter((other) => other !== record) };
  },
  toggleSetting(stores, { settings }, choice) {
    const fieldName = ['haptics', 'highContrast'][choice % 2];
    stores.updateSettings({ [fieldName]: !settings[fieldName] });
    return { settings: { ...settings, [fieldName]: !settings[fieldName] } };
  },
  openHistory(stores) {
    void stores.getHistory().loadSessions();
    void stores.getSkills().loadSkillStates();
    return {};
  },
  clearHistory(stores) {
    stores.getHistory().clearHistory();
    return { finishedRecords: [], activeRecord: null };
  },
  resetAllData(stores) {
    stores.resetAllData();
    return EMPTY_ORACLE;
  },
};

const STEP_WEIGHTS = {
  answerQuestions: 14,
  finishSession: 12,
  discardSession: 1,
  deleteSession: 4,
  toggleSetting: 3,
  openHistory: 2,
  clearHistory: 1,
  resetAllData: 1,
  killApp: 3,
};

function chooseByWeight(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  );
}

/** An action, and the storage calls that settle before the next one. */
const stepArbitrary = fc.record({
  name: chooseByWeight(STEP_WEIGHTS),
  choice: fc.nat(27),
  calls: fc.array(
    fc.tuple(fc.nat(2), chooseByWeight({ success: 14, failure: 1, partialFailure: 1 })),
    { maxLength: 12, size: 'max' },
  ),
});

function listSessionIds({ finishedRecords }) {
  return finishedRecords.map(({ session }) => session.id);
}

/** Maps each session's id to its status, its answer count and the ids of its items. */
function serializeSessions({ finishedRecords, activeRecord }) {
  return Object.fromEntries(
    finishedRecords
      .concat(activeRecord ?? [])
      .map((record) => [
        record.session.id,
        [record === activeRecord, record.session.answered, record.items.map(({ id }) => id)].join(),
      ]),
  );
}

/** The first of the highest scores with at least five answers. */
function listBestIds({ finishedRecords }) {
  const sessions = finishedRecords
    .map(({ session }) => session)
    .filter(({ answered }) => answered >= 5);
  const maxScore = Math.max(...sessions.map(({ score }) => score));
  return sessions
    .filter(({ score }) => score === maxScore)
    .slice(-1)
    .map(({ id }) => id);
}

/** After a kill, each session and the settings are as in one of the oracles since the last save. */
function expectRecoveredRecords(records, oracles) {
  const descriptions = oracles.map(serializeSessions);
  const loadedSessions = serializeSessions(records);
  for (const id of Object.keys(Object.assign({}, loadedSessions, ...descriptions))) {
    expect(descriptions.map((sessions) => sessions[id])).toContain(loadedSessions[id]);
  }
  expect(oracles.map(({ settings }) => settings)).toContainEqual(records.settings);
  expect(Object.values(records.bests).map(({ sessionId }) => sessionId)).toEqual(
    listBestIds(records),
  );
  expectConsistentDerivedRecords(records);
}

async function launchOnSlowStorage(storage) {
  const slowStorage = createSlowStorage(storage);
  const stores = await launchRecordStores(slowStorage);
  slowStorage.isSlow = true;
  return { stores, slowStorage };
}

async function runScript(steps) {
  const storage = createMemoryStorage();
  const loadCopy = () => loadAllRecords(createMemoryStorage(copyEntries(storage)));
  let { stores, slowStorage } = await launchOnSlowStorage(storage);
  let oracles = [EMPTY_ORACLE];

  for (const [stepIndex, { name, choice, calls }] of steps.entries()) {
    if (name === 'killApp') {
      const records = await loadCopy();
      expectRecoveredRecords(records, oracles);
      oracles = [records];
      ({ stores, slowStorage } = await launchOnSlowStorage(storage));
      continue;
    }
    const oracle = oracles.at(-1);
    oracles.push({ ...oracle, ...ACTIONS[name](stores, oracle, choice, stepIndex) });
    await drainMicrotasks();
    for (const [callIndex, outcome] of calls) await slowStorage.settleCall(callIndex, outcome);
    if (slowStorage.isIdle() && !stores.hasSaveFailed()) oracles = oracles.slice(-1);
  }

  slowStorage.isSlow = false;
  while (!slowStorage.isIdle()) await slowStorage.settleCall(0, 'success');
  await settleStores(stores);

  const oracle = oracles.at(-1);
  const records = await loadCopy();
  const { sessions, bests, conditionSummaries } = stores.getHistory();
  expectRecoveredRecords(records, [oracle]);
  expect(listSessionIds(records)).toEqual(listSessionIds(oracle));
  expect(records).toEqual({
    ...records,
    sessions,
    bests,
    conditionSummaries,
    settings: stores.getSettings(),
    skillStates: stores.getSkills().skillStates,
  });
}

test('overlapping actions on slow and failing storage, with kills, agree with the oracle', () => {
  const scriptArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });

  return fc.assert(fc.asyncProperty(scriptArbitrary, runScript), { seed: 1, numRuns: 200 });
});
