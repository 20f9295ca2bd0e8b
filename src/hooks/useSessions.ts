import { useDeferredValue, useEffect } from 'react';

import type { FinishedSession } from '../session/records';
import { useHistoryStore } from './useStores';

/** Every finished session, newest first; null while they load. */
export function useSessions(): readonly FinishedSession[] | null {
  const loadSessions = useHistoryStore((state) => state.loadSessions);

  useEffect(() => {
    void loadSessions();
  }, [loadSessions]);

  // A store update renders in one block. A deferred render of the list yields to the event loop.
  return useDeferredValue(useHistoryStore((state) => state.sessions));
}
