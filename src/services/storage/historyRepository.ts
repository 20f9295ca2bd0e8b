import type { Item } from '../../games/item';
import { compareNewestFirst } from '../../session/completion';
import {
  finishedSessionSchema,
  type FinishedSession,
  type Session,
  type SessionWithItems,
} from '../../session/records';
import type { LogService } from '../log';
import type { ActiveSessionRepository } from './activeSessionRepository';
import { BATCH_SIZES, processInBatches, sortInBatches } from './batches';
import type { DerivedRepository } from './derivedRepository';
import { listItemBlockKeys, readItemBlocks } from './itemBlocks';
import {
  buildSessionKey,
  FORMAT_VERSION_KEY,
  isBestKey,
  isItemBlockKey,
  isSessionKey,
  SETTINGS_KEY,
} from './keys';
import type { ReadResult, RecordStorage } from './recordStorage';
import type { WriteQueue, WriteTask } from './writeQueue';

type FinishedRecord = SessionWithItems<FinishedSession>;

export type HistoryRepository = ReturnType<typeof createHistoryRepository>;

/** The finished sessions. No read rejects, and each sees the changes made before it was called. */
export function createHistoryRepository(
  storage: RecordStorage,
  queue: WriteQueue,
  active: ActiveSessionRepository,
  derived: DerivedRepository,
  { logError }: LogService,
) {
  // By session key, the changes that storage does not have yet. Null is a removal.
  const pendingChanges = new Map<string, FinishedRecord | null>();
  const isErasing = () => queue.hasTask(({ stage }) => stage === 'erase');

  function enqueueChange(key: string, stage: WriteTask['stage'], writeChange: WriteTask['run']) {
    const change = pendingChanges.get(key);
    derived.cancelSaves();
    async function run() {
      await derived.removeMarkers();
      await writeChange();
      if (pendingChanges.get(key) === change) pendingChanges.delete(key);
    }
    queue.enqueueTask({ key, stage, run });
  }

  /** Sessions go before their items, so that a kill leaves each session whole or absent. */
  async function eraseHistory(shouldRemoveKey: (key: string) => boolean): Promise<void> {
    const keys = await storage.listKeys();
    await derived.removeMarkers();
    await active.removeActiveKey();
    await storage.removeKeys(keys, isSessionKey);
    await storage.removeKeys(keys, (key) => !isSessionKey(key) && shouldRemoveKey(key));
  }

  async function readStoredSessions(excludedKeys: ReadonlySet<string>) {
    const sessionKeys: string[] = [];
    try {
      await processInBatches(await storage.listKeys(), BATCH_SIZES.keys, (keys) => {
        sessionKeys.push(...keys.filter((key) => isSessionKey(key) && !excludedKeys.has(key)));
      });
    } catch (error) {
      logError('the listing of keys failed', error);
      return { records: [], isComplete: false };
    }
    return storage.readRecords(sessionKeys, finishedSessionSchema);
  }

  return {
    /** Newest first. */
    async readSessions(): Promise<ReadResult<FinishedSession>> {
      const unsaved = [...pendingChanges.values()].flatMap((record) => record?.session ?? []);
      const { records, isComplete } = isErasing()
        ? { records: [], isComplete: true }
        : await readStoredSessions(new Set(pendingChanges.keys()));
      const sessions = await sortInBatches(unsaved.concat(records), compareNewestFirst);
      return { records: sessions, isComplete };
    },

    async readItems({ id, answered }: Session): Promise<ReadResult<Item>> {
      const items = pendingChanges.get(buildSessionKey(id))?.items;
      if (!items) return readItemBlocks(storage, id, answered);
      return { records: items, isComplete: items.length === answered };
    },

    async readSessionDetail(sessionId: string): Promise<FinishedRecord | null> {
      const key = buildSessionKey(sessionId);
      if (pendingChanges.has(key) || isErasing()) return pendingChanges.get(key) ?? null;
      const [session] = (await storage.readRecords([key], finishedSessionSchema)).records;
      if (!session) return null;
      const { records: items } = await readItemBlocks(storage, sessionId, session.answered);
      return { session, items };
    },

    saveSession(record: FinishedRecord): void {
      const { session } = record;
      const key = buildSessionKey(session.id);
      pendingChanges.set(key, record);
      enqueueChange(key, 'finish', async () => {
        await active.writeItems(record, session.answered);
        await storage.writeRecord(key, session);
        await active.deactivateSession(session.id);
      });
    },

    /** Removes a finished or an unfinished session. */
    removeSession({ id, answered }: Session): void {
      const key = buildSessionKey(id);
      pendingChanges.set(key, null);
      enqueueChange(key, 'remove', async () => {
        await active.deactivateSession(id);
        await storage.removeKeys([key]);
        await storage.removeKeys(listItemBlockKeys(id, answered));
      });
    },

    removeHistory(): void {
      pendingChanges.clear();
      queue.removeTasks(({ key, stage }) => key !== SETTINGS_KEY && stage !== 'erase');
      const run = () => eraseHistory((key) => isItemBlockKey(key) || isBestKey(key));
      queue.enqueueTask({ key: 'history', stage: 'erase', run });
    },

    removeAllKeys(): void {
      pendingChanges.clear();
      queue.removeTasks(() => true);
      async function run() {
        storage.resetFormatVersion();
        await eraseHistory((key) => key !== FORMAT_VERSION_KEY);
        await storage.removeKeys([FORMAT_VERSION_KEY]);
      }
      queue.enqueueTask({ key: 'all keys', stage: 'erase', run });
    },
  };
}
