import { createStore, type StoreApi } from 'zustand/vanilla';

import { readClock } from '../services/clock';
import type { IdService } from '../services/ids';
import { finishSession } from '../session/completion';
import { createSessionState, restoreSessionState } from '../session/initialState';
import type { FinishedSession, SessionWithItems } from '../session/records';
import { reduceSession, type SessionEvent } from '../session/reducer';
import type { SessionRequest } from '../session/requests';
import { isPaused, isUnfinished, type SessionState } from '../session/state';
import type { BestComparison } from './historyStore';
import type { RecordStores } from './recordStores';

export type SessionResult = SessionWithItems<FinishedSession> & BestComparison;

export interface SessionStoreState {
  /** A finished state stays until the next start, so that Play can read it while it unmounts. */
  sessionState: SessionState | null;
  /** What Results shows. */
  result: SessionResult | null;
  /** Returns false, and starts nothing, while another session is unfinished. */
  startSession(request: SessionRequest): boolean;
  restoreSession(record: SessionWithItems): void;
  dispatchEvent(event: SessionEvent): void;
  discardSession(): void;
  clearResult(): void;
}

export function createSessionStore(
  records: RecordStores,
  idService: IdService,
): StoreApi<SessionStoreState> {
  /** A session with no answers is discarded and has no result. */
  function saveResult({ session, items }: SessionWithItems, endedAt: string): SessionResult | null {
    if (session.answered === 0) {
      records.discardActiveSession(session);
      return null;
    }
    const record = { session: finishSession(session, endedAt), items };
    return { ...record, ...records.historyStore.getState().saveFinishedSession(record) };
  }

  return createStore<SessionStoreState>((set, get) => ({
    sessionState: null,
    result: null,

    startSession(request) {
      if (isUnfinished(get().sessionState)) return false;
      const parameters = {
        ...request,
        id: idService.createSessionId(),
        seed: request.seed ?? idService.createSeed(),
        digitSpeedSec: records.settingsStore.getState().settings.digitSpeedSec,
      };
      const sessionState = createSessionState(parameters, readClock());
      set({ sessionState });
      records.saveActiveSession(sessionState);
      return true;
    },

    restoreSession(record) {
      const sessionState = restoreSessionState(record, readClock());
      if (sessionState) set({ sessionState });
      else saveResult(record, record.items.at(-1)?.answeredAt ?? record.session.startedAt);
    },

    dispatchEvent(event) {
      const previousState = get().sessionState;
      if (!isUnfinished(previousState)) return;
      const now = readClock();
      const sessionState = reduceSession(previousState, event, now);
      if (sessionState.phase.kind === 'finished') {
        set({ sessionState, result: saveResult(sessionState, now.isoTime) });
        return;
      }
      set({ sessionState });
      const hasNewAnswer = sessionState.items !== previousState.items;
      const isNewlyPaused = isPaused(sessionState) && !isPaused(previousState);
      if (hasNewAnswer || isNewlyPaused) records.saveActiveSession(sessionState);
    },

    discardSession() {
      const { sessionState } = get();
      if (!isUnfinished(sessionState)) return;
      set({
        sessionState: reduceSession(sessionState, { type: 'end' }, readClock()),
        result: null,
      });
      records.discardActiveSession(sessionState.session);
    },

    clearResult() {
      set({ result: null });
    },
  }));
}
