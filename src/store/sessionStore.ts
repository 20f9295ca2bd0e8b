import { createStore, type StoreApi } from 'zustand/vanilla';

import { readClock } from '../services/clock';
import type { IdService } from '../services/ids';
import type { LogService } from '../services/log';
import { createSessionState, restoreSessionState } from '../session/initialState';
import type { SessionWithItems } from '../session/records';
import { reduceSession, type SessionEvent } from '../session/reducer';
import type { SessionRequest } from '../session/requests';
import { isPaused, isUnfinished, type SessionState } from '../session/state';
import type { SessionResult } from './historyStore';
import type { RecordStores } from './recordStores';

export interface SessionStoreState {
  /** A finished state stays until the next start, so that Play can read it while it unmounts. */
  sessionState: SessionState | null;
  /** What Results shows. */
  result: SessionResult | null;
  /** Returns false, and starts nothing, while another session is unfinished. */
  startSession(request: SessionRequest): boolean;
  /** A session that cannot continue is ended, and becomes `result`. */
  restoreSession(record: SessionWithItems): void;
  dispatchEvent(event: SessionEvent): void;
  discardSession(): void;
  clearResult(): void;
}

export function createSessionStore(
  records: RecordStores,
  idService: IdService,
  logService: LogService,
): StoreApi<SessionStoreState> {
  /** Null if the session cannot continue. */
  function restoreState(record: SessionWithItems): SessionState | null {
    // The next question depends on every earlier item.
    if (record.items.length !== record.session.answered) return null;
    try {
      return restoreSessionState(record, readClock());
    } catch (error) {
      logService.logError(`session ${record.session.id} could not be restored`, error);
      return null;
    }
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
        digitSpeedSec:
          request.digitSpeedSec ?? records.settingsStore.getState().settings.digitSpeedSec,
      };
      const sessionState = createSessionState(parameters, readClock());
      set({ sessionState });
      records.saveActiveSession(sessionState);
      return true;
    },

    restoreSession(record) {
      const sessionState = restoreState(record);
      set(sessionState ? { sessionState } : { result: records.endSession(record) });
    },

    dispatchEvent(event) {
      const previousState = get().sessionState;
      if (!isUnfinished(previousState)) return;
      const now = readClock();
      const sessionState = reduceSession(previousState, event, now);
      if (sessionState.phase.kind === 'finished') {
        // A session with no answers returns to where it started, which may be Results.
        const result = records.endSession(sessionState, now.isoTime) ?? get().result;
        set({ sessionState, result });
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
      records.historyStore.getState().discardSession(sessionState.session);
    },

    clearResult() {
      set({ result: null });
    },
  }));
}
