import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  findOrphanedBlockKeys,
  readDerivedRecords,
  readSessionDetail,
  scanSessions,
  type DerivedRecords,
} from '../services/storage/historyReads';
import { buildItemBlockWrites } from '../services/storage/itemBlocks';
import {
  ACTIVE_SESSION_KEY,
  buildSessionKey,
  isBestKey,
  isHistoryKey,
  SUMMARIES_KEY,
} from '../services/storage/keys';
import type { RecordReader } from '../services/storage/recordReader';
import { createSerialExecutor } from '../services/storage/serialExecutor';
import type { Write } from '../services/storage/writeOrder';
import type { WriteQueue } from '../services/storage/writeQueue';
import {
  buildDerivedWrites,
  buildItemBlockRemovals,
  buildRemoval,
  buildWrite,
} from '../services/storage/writes';
import { isNewBest } from '../session/bests';
import type { Best, FinishedSession, SessionWithItems } from '../session/records';
import {
  addToDerivedRecords,
  computeDerivedRecords,
  insertSession,
  removeFromDerivedRecords,
} from './historyUpdates';

export interface BestComparison {
  isNewBest: boolean;
  previousBest: Best | undefined;
}

export interface HistoryState extends DerivedRecords {
  /** Newest first; null until `loadSessions`. */
  sessions: readonly FinishedSession[] | null;
  /** Reads storage on the first call, and again only after a rejected read. */
  loadSessions(): Promise<void>;
  /** `items` lacks the items of a block that cannot be read. */
  loadSessionDetail(sessionId: string): Promise<SessionWithItems<FinishedSession> | null>;
  /** Call once per session. Also removes the stored active session. */
  saveFinishedSession(record: SessionWithItems<FinishedSession>): BestComparison;
  deleteSession(sessionId: string): Promise<void>;
  clearHistory(): Promise<void>;
}

export interface HistoryRepository {
  store: StoreApi<HistoryState>;
  loadDerivedRecords(): Promise<void>;
  /** Saves `session` in one history change with `writes`. */
  addSession(session: FinishedSession, writes: readonly Write[]): void;
  /** Enqueues `writes` so that a kill among them makes the next launch rebuild. */
  commitChange(writes: readonly Write[]): void;
  /** Empties history and removes the matching keys; false if the keys cannot be listed. */
  removeAllRecords(shouldRemoveKey: (key: string) => boolean): Promise<boolean>;
}

export function createHistoryRepository(
  reader: RecordReader,
  writeQueue: WriteQueue,
  onRemovalFailure: () => void,
): HistoryRepository {
  // Loads and removals never overlap. Only the synchronous `addSession` can run during one.
  const runSerially = createSerialExecutor();
  let sessionsAddedDuringLoad: FinishedSession[] | null = null;
  let areAllSessionsLoaded = false;
  // False after a rejected read: the bests and summaries in memory may then lack a session.
  let canSaveDerivedRecords = false;

  const store = createStore<HistoryState>((_setState, getState) => ({
    bests: {},
    conditionSummaries: {},
    sessions: null,
    loadSessions: () => runSerially(loadSessions),
    loadSessionDetail: (sessionId) => readSessionDetail(reader, sessionId),
    saveFinishedSession({ session, items }) {
      const previousBest = getState().bests[session.conditionKey];
      const itemWrites = buildItemBlockWrites(session.id, items, 0);
      addSession(session, [...itemWrites, buildRemoval(ACTIVE_SESSION_KEY)]);
      return { isNewBest: isNewBest(previousBest, session), previousBest };
    },
    deleteSession: (sessionId) => runSerially(() => deleteSession(sessionId)),
    async clearHistory() {
      await removeAllRecords(isHistoryKey);
    },
  }));

  function commitChange(
    writes: readonly Write[],
    { bests, conditionSummaries }: DerivedRecords = store.getState(),
    sessions = store.getState().sessions,
  ): void {
    const derivedWrites = canSaveDerivedRecords
      ? buildDerivedWrites(store.getState().bests, { bests, conditionSummaries })
      : [buildRemoval(SUMMARIES_KEY)];
    writeQueue.enqueueWrites([...writes, ...derivedWrites]);
    store.setState({ bests, conditionSummaries, sessions });
  }

  async function loadDerivedRecords(): Promise<void> {
    const storedRecords = await readDerivedRecords(reader);
    if (storedRecords !== 'stale' && storedRecords !== 'unreadable') {
      canSaveDerivedRecords = true;
      store.setState(storedRecords);
      return;
    }

    const { keys, sessions, isComplete } = await scanSessions(reader);
    const derivedRecords = computeDerivedRecords(sessions);
    store.setState(derivedRecords);
    canSaveDerivedRecords = storedRecords === 'stale' && isComplete;
    if (!canSaveDerivedRecords) return;

    const obsoleteKeys = [
      ...keys.filter(isBestKey),
      ...(await findOrphanedBlockKeys(reader, keys)),
    ];
    // A best that still exists replaces the removal of its key.
    commitChange([...obsoleteKeys.map(buildRemoval), ...buildDerivedWrites({}, derivedRecords)]);
  }

  async function loadSessions(): Promise<void> {
    if (areAllSessionsLoaded) return;
    sessionsAddedDuringLoad = [];
    const scan = await scanSessions(reader);
    const sessions = sessionsAddedDuringLoad.reduce(insertSession, scan.sessions);
    sessionsAddedDuringLoad = null;
    areAllSessionsLoaded = scan.isComplete;
    store.setState({ sessions });
  }

  function addSession(session: FinishedSession, writes: readonly Write[]): void {
    const state = store.getState();
    sessionsAddedDuringLoad?.push(session);
    commitChange(
      [...writes, buildWrite(buildSessionKey(session.id), session)],
      addToDerivedRecords(state, session),
      state.sessions && insertSession(state.sessions, session),
    );
  }

  async function deleteSession(sessionId: string): Promise<void> {
    await loadSessions();
    const state = store.getState();
    const sessions = state.sessions ?? [];
    const session = sessions.find(({ id }) => id === sessionId);
    if (!session) {
      if (!areAllSessionsLoaded) onRemovalFailure();
      return;
    }

    if (!areAllSessionsLoaded) canSaveDerivedRecords = false;
    const remainingSessions = sessions.filter((candidate) => candidate !== session);
    commitChange(
      [buildRemoval(buildSessionKey(sessionId)), ...buildItemBlockRemovals(session)],
      removeFromDerivedRecords(state, session, remainingSessions),
      remainingSessions,
    );
    await writeQueue.flushWrites();
  }

  function removeAllRecords(shouldRemoveKey: (key: string) => boolean): Promise<boolean> {
    return runSerially(async () => {
      // A flush that is recovering a locked key may still add a record.
      await writeQueue.flushWrites();
      const keys = await reader.listKeys();
      if (!keys) {
        onRemovalFailure();
        return false;
      }

      canSaveDerivedRecords = true;
      writeQueue.unlockKey(ACTIVE_SESSION_KEY);
      commitChange(
        [ACTIVE_SESSION_KEY, ...keys.filter(shouldRemoveKey)].map(buildRemoval),
        computeDerivedRecords([]),
        [],
      );
      await writeQueue.flushWrites();
      return true;
    });
  }

  return { store, loadDerivedRecords, addSession, commitChange, removeAllRecords };
}
