import { useDeferredValue, useEffect } from 'react';

import type { FinishedSession } from '../session/records';
import { useHistoryStore } from './useStores';

/** Every finished session, newest first; null while they load. */
export function useSessions(): readonly FinishedSession[] | null {
  const sessions = useHistoryStore((state) => state.sessions);
  const loadSessions = useHistoryStore((state) => state.loadSessions);

  useEffect(() => {
    void loadSessions();
  }, [loadSessions]);

  // A mount or a store update renders in one block. A deferred render yields to the event loop.
  return useDeferredValue(sessions, null);
}
