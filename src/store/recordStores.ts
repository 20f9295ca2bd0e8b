import { createStore } from 'zustand/vanilla';

import { deviceLogService } from '../services/log';
import { createActiveSessionRepository } from '../services/storage/activeSessionRepository';
import { createDerivedRepository } from '../services/storage/derivedRepository';
import { createHistoryRepository } from '../services/storage/historyRepository';
import { ACTIVE_SESSION_KEY } from '../services/storage/keys';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createRecordStorage } from '../services/storage/recordStorage';
import { createSettingsRepository } from '../services/storage/settingsRepository';
import { createWriteQueue } from '../services/storage/writeQueue';
import { finishSession } from '../session/completion';
import { selectLastPlayOrder } from '../session/conditionSummaries';
import type { SessionWithItems } from '../session/records';
import { createHistoryStore, type SessionResult } from './historyStore';
import { createSettingsStore } from './settingsStore';
import { createSkillStore } from './skillStore';

export type RecordStores = ReturnType<typeof createRecordStores>;

/** The stores whose state is persisted, and the operations that span them. */
export function createRecordStores(
  keyValueStorage: KeyValueStorage,
  logService = deviceLogService,
) {
  const saveStatusStore = createStore(() => ({
    /** True from a failed flush until a flush succeeds. */
    hasSaveFailed: false,
    /** True if a later release wrote the data. Nothing is read or written until a reset. */
    hasNewerFormat: false,
  }));
  const storage = createRecordStorage(keyValueStorage, logService);
  const queue = createWriteQueue(logService, (hasSaveFailed) =>
    saveStatusStore.setState({ hasSaveFailed }),
  );
  const settings = createSettingsRepository(storage, queue);
  const active = createActiveSessionRepository(storage, queue);
  const derived = createDerivedRepository(storage, queue, active);
  const history = createHistoryRepository(storage, queue, active, derived, logService);

  const settingsStore = createSettingsStore(settings);
  const historyStore = createHistoryStore(history, derived);
  const skillStore = createSkillStore(historyStore, history, derived);

  /** Discards a session with no answers. `endedAt` defaults to the time of the last answer. */
  function endSession(
    { session, items }: SessionWithItems,
    endedAt = items.at(-1)?.answeredAt ?? session.startedAt,
  ): SessionResult | null {
    const { discardSession, saveFinishedSession } = historyStore.getState();
    if (session.answered === 0) {
      discardSession(session);
      return null;
    }
    return saveFinishedSession({ session: finishSession(session, endedAt), items });
  }

  /** Saves the answers of a session that was unreadable at launch, unless they were erased since. */
  async function recoverActiveSession(): Promise<void> {
    const record = await active.readActiveSession();
    if (record && queue.hasTask(({ key }) => key === ACTIVE_SESSION_KEY)) endSession(record);
  }

  async function loadDerivedRecords(): Promise<void> {
    const conditionRecords = await derived.readConditionRecords();
    if (conditionRecords) historyStore.setState({ ...conditionRecords, needsRebuild: false });
    else await historyStore.getState().loadSessions();

    const { conditionSummaries, needsRebuild } = historyStore.getState();
    const lastPlayOrder = selectLastPlayOrder(conditionSummaries);
    const isHistoryEmpty = lastPlayOrder === 0 && !needsRebuild;
    const skillStates = isHistoryEmpty ? {} : await derived.readSkillStates(lastPlayOrder);
    skillStore.setState({ skillStates });
  }

  /**
   * Fills the stores, repairs an interrupted change and returns the unfinished session.
   * Never rejects. Must resolve before any record is changed.
   */
  async function loadRecords(): Promise<SessionWithItems | null> {
    const logFailure = (error: unknown) => logService.logError('a launch read failed', error);
    if (await storage.hasNewerFormat().catch(logFailure)) {
      saveStatusStore.setState({ hasNewerFormat: true });
      return null;
    }
    settingsStore.setState({ settings: await settings.readSettings() });
    const activeRecord = await active.readActiveSession().catch(logFailure);
    await loadDerivedRecords();
    if (activeRecord !== undefined) return activeRecord;

    queue.enqueueTask({ key: ACTIVE_SESSION_KEY, stage: 'update', run: recoverActiveSession });
    return null;
  }

  function resetAllData(): void {
    historyStore.getState().clearHistory();
    history.removeAllKeys();
    settingsStore.setState(settingsStore.getInitialState());
    saveStatusStore.setState({ hasNewerFormat: false });
  }

  return {
    settingsStore,
    saveStatusStore,
    historyStore,
    skillStore,
    loadRecords,
    saveActiveSession: active.saveActiveSession,
    endSession,
    resetAllData,
    /** Retries the pending writes. Never rejects; `saveStatusStore` has the outcome. */
    flushWrites: queue.flushTasks,
  };
}
