import { useEffect } from 'react';

import type { FinishedSession } from '../session/records';
import { useHistoryStore } from './useStores';

/** Every finished session, newest first; null while they load. */
export function useSessions(): readonly FinishedSession[] | null {
  const loadSessions = useHistoryStore((state) => state.loadSessions);

  useEffect(() => {
    void loadSessions();
  }, [loadSessions]);

  return useHistoryStore((state) => state.sessions);
}
