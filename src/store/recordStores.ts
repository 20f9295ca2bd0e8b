import type { StoreApi } from 'zustand/vanilla';

import { FORMAT_VERSION_KEY } from '../services/storage/keys';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createRecordReader } from '../services/storage/recordReader';
import { formatVersionSchema } from '../services/storage/schemas';
import { createSerialExecutor } from '../services/storage/serialExecutor';
import { createWriteQueue } from '../services/storage/writeQueue';
import type { Session, SessionWithItems } from '../session/records';
import { createActiveSessionRepository } from './activeSessionRepository';
import { createHistoryRepository, type HistoryState } from './historyStore';
import { createSaveStatusStore, type SaveStatusState } from './saveStatusStore';
import { createSettingsRepository, type SettingsState } from './settingsStore';

export interface RecordStores {
  settingsStore: StoreApi<SettingsState>;
  saveStatusStore: StoreApi<SaveStatusState>;
  historyStore: StoreApi<HistoryState>;
  /**
   * Fills the stores, repairs an interrupted change and returns the unfinished session.
   * Never rejects. Must resolve before any record is changed.
   */
  loadRecords(): Promise<SessionWithItems | null>;
  /** `items` holds every item so far. Makes one write, or two when an item block fills. */
  saveActiveSession(record: SessionWithItems): void;
  discardActiveSession(session: Session): void;
  resetAllData(): Promise<void>;
  /** Retries the pending writes. Never rejects; `saveStatusStore` has the outcome. */
  flushWrites(): Promise<void>;
}

export function createRecordStores(storage: KeyValueStorage): RecordStores {
  const saveStatusStore = createSaveStatusStore();
  const setSaveFailed = (hasSaveFailed: boolean) => saveStatusStore.setState({ hasSaveFailed });
  const writeQueue = createWriteQueue(storage, setSaveFailed);
  const reader = createRecordReader(storage, writeQueue.getPendingWrites);
  const settings = createSettingsRepository(reader, writeQueue);
  const history = createHistoryRepository(reader, writeQueue, () => setSaveFailed(true));
  const activeSession = createActiveSessionRepository(reader, writeQueue, history);
  // Overlapping launches, as from an effect that runs twice, would repeat a repair.
  const runSerially = createSerialExecutor();

  async function loadRecords(): Promise<SessionWithItems | null> {
    const { status } = await reader.readRecord(FORMAT_VERSION_KEY, formatVersionSchema);
    if (status === 'missing') writeQueue.markFormatVersionMissing();
    await settings.loadSettings();
    await history.loadDerivedRecords();
    return activeSession.loadActiveSession();
  }

  async function resetAllData(): Promise<void> {
    if (!(await history.removeAllRecords(() => true))) return;
    settings.resetSettings();
    writeQueue.markFormatVersionMissing();
    await writeQueue.flushWrites();
  }

  return {
    settingsStore: settings.store,
    saveStatusStore,
    historyStore: history.store,
    loadRecords: () => runSerially(loadRecords),
    saveActiveSession: activeSession.saveActiveSession,
    discardActiveSession: activeSession.discardActiveSession,
    resetAllData,
    flushWrites: writeQueue.flushWrites,
  };
}
