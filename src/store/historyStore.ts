import { createStore, type StoreApi } from 'zustand/vanilla';

import { BATCH_SIZES, processInBatches } from '../services/storage/batches';
import type { DerivedRepository } from '../services/storage/derivedRepository';
import type { HistoryRepository } from '../services/storage/historyRepository';
import { addToBests, isNewBest } from '../session/bests';
import { addToSummaries, selectLastPlayOrder } from '../session/conditionSummaries';
import type {
  ConditionRecords,
  FinishedSession,
  Session,
  SessionWithItems,
} from '../session/records';
import type { PreviousRecords } from '../session/resultSentence';
import { createRebuilder } from './rebuilder';

export interface SessionResult extends SessionWithItems<FinishedSession>, PreviousRecords {
  isNewBest: boolean;
}

export type HistoryChange =
  | { kind: 'finish'; record: SessionWithItems<FinishedSession> }
  | { kind: 'delete'; session: FinishedSession }
  | { kind: 'discard' | 'clear' };

export interface HistoryState extends ConditionRecords {
  /** In reverse order of play; null until `loadSessions`. */
  sessions: readonly FinishedSession[] | null;
  /** False until every session has been read. */
  hasAllSessions: boolean;
  /** True while the bests and summaries may disagree with the sessions; they are not stored then. */
  needsRebuild: boolean;
  /** A new object for each change. */
  lastChange: HistoryChange | null;
  /** Also rebuilds the bests and summaries. Reads storage again only after a rejected read. */
  loadSessions(): Promise<void>;
  /** `items` lacks the items of a block that cannot be read. */
  loadSessionDetail(sessionId: string): Promise<SessionWithItems<FinishedSession> | null>;
  /** Call once per session. */
  saveFinishedSession(record: SessionWithItems<FinishedSession>): SessionResult;
  discardSession(session: Session): void;
  /** Resolves when the bests and summaries are rebuilt. */
  deleteSession(session: FinishedSession): Promise<void>;
  clearHistory(): void;
}

const NO_RECORDS: ConditionRecords = { bests: {}, conditionSummaries: {} };

/** `sessions` are in order of play, and follow the sessions in `records`. */
function addSessions(records: ConditionRecords, sessions: readonly FinishedSession[]) {
  return {
    bests: addToBests(records.bests, sessions),
    conditionSummaries: addToSummaries(records.conditionSummaries, sessions),
  };
}

export function createHistoryStore(
  history: HistoryRepository,
  derived: DerivedRepository,
): StoreApi<HistoryState> {
  return createStore<HistoryState>((set, get) => {
    const rebuildRecords = createRebuilder({
      getRevision: () => get().lastChange,
      async computeResult() {
        const { records: sessions, isComplete } = get().hasAllSessions
          ? { records: get().sessions ?? [], isComplete: true }
          : await history.readSessions();
        let records = NO_RECORDS;
        await processInBatches(sessions.slice().reverse(), BATCH_SIZES.loadedSessions, (batch) => {
          records = addSessions(records, batch);
        });
        return { sessions, isComplete, records };
      },
      applyResult({ sessions, isComplete, records }) {
        if (isComplete) {
          derived.saveConditionRecords(records);
          set({ ...records, sessions, hasAllSessions: true, needsRebuild: false });
        } else {
          // Records from a part of the sessions only fill the gaps in those that are known.
          const bests = { ...records.bests, ...get().bests };
          const conditionSummaries = { ...records.conditionSummaries, ...get().conditionSummaries };
          set({ bests, conditionSummaries, sessions });
        }
      },
    });

    function commitChange(lastChange: HistoryChange, update: Partial<HistoryState> = {}): void {
      set({ ...update, lastChange });
      if (get().needsRebuild) void rebuildRecords();
      else derived.saveConditionRecords(get());
    }

    return {
      ...NO_RECORDS,
      sessions: null,
      hasAllSessions: false,
      needsRebuild: true,
      lastChange: null,

      async loadSessions() {
        if (get().needsRebuild || !get().hasAllSessions) await rebuildRecords();
      },

      loadSessionDetail: history.readSessionDetail,

      saveFinishedSession({ session: endedSession, items }) {
        const { bests, conditionSummaries, sessions } = get();
        const minPlayOrder = selectLastPlayOrder(conditionSummaries) + 1;
        const playOrder = Math.max(endedSession.playOrder, minPlayOrder);
        const session = { ...endedSession, playOrder };
        const record = { session, items };
        history.saveSession(record);
        commitChange(
          { kind: 'finish', record },
          { ...addSessions(get(), [session]), sessions: sessions && [session].concat(sessions) },
        );
        const previousBest = bests[session.conditionKey];
        const previousPaces = conditionSummaries[session.conditionKey]?.recentPaces ?? [];
        return {
          ...record,
          previousBest,
          previousPaces,
          isNewBest: isNewBest(previousBest, session),
        };
      },

      discardSession(session) {
        history.removeSession(session);
        commitChange({ kind: 'discard' });
      },

      async deleteSession(session) {
        const sessions = get().sessions?.filter(({ id }) => id !== session.id) ?? null;
        const bests = Object.fromEntries(
          Object.entries(get().bests).filter(([, best]) => best.sessionId !== session.id),
        );
        history.removeSession(session);
        commitChange({ kind: 'delete', session }, { sessions, bests, needsRebuild: true });
        await rebuildRecords();
        // After a rejected read, Home would lack this condition's best until the next rebuild.
        await get().loadSessions();
      },

      clearHistory() {
        history.removeHistory();
        const update = { ...NO_RECORDS, sessions: [], hasAllSessions: true, needsRebuild: false };
        commitChange({ kind: 'clear' }, update);
      },
    };
  });
}
