import { startTransition, useEffect, useState } from 'react';

import type { FinishedSession, SessionWithItems } from '../session/records';
import { useHistoryStore } from './useStores';

type SessionDetail = SessionWithItems<FinishedSession> | 'loading' | 'notFound';

export function useSessionDetail(sessionId: string): SessionDetail {
  const loadSessionDetail = useHistoryStore((state) => state.loadSessionDetail);
  const [loaded, setLoaded] = useState<{ sessionId: string; detail: SessionDetail }>();

  useEffect(() => {
    let isCurrent = true;
    void loadSessionDetail(sessionId).then((record) => {
      // A transition's render yields to the event loop.
      if (isCurrent) startTransition(() => setLoaded({ sessionId, detail: record ?? 'notFound' }));
    });
    return () => {
      isCurrent = false;
    };
  }, [loadSessionDetail, sessionId]);

  return loaded?.sessionId === sessionId ? loaded.detail : 'loading';
}
