import { useEffect } from 'react';

import { readClock } from '../services/clock';
import { selectTimerDeadlineMs } from '../session/state';
import type { SessionStoreState } from '../store/sessionStore';
import { useStores } from './useStores';

/** Turns the session's deadline into a `timeout` event, without rendering. */
export function useSessionTimer(): void {
  const { sessionStore } = useStores();

  useEffect(() => {
    let timerId: ReturnType<typeof setTimeout> | undefined;

    function scheduleTimeout({ sessionState, dispatchEvent }: SessionStoreState) {
      clearTimeout(timerId);
      const deadlineMs = sessionState && selectTimerDeadlineMs(sessionState);
      if (deadlineMs === null) return;
      const delayMs = Math.max(0, deadlineMs - readClock().monotonicMs);
      timerId = setTimeout(() => dispatchEvent({ type: 'timeout' }), delayMs);
    }

    scheduleTimeout(sessionStore.getState());
    const unsubscribe = sessionStore.subscribe(scheduleTimeout);
    return () => {
      unsubscribe();
      clearTimeout(timerId);
    };
  }, [sessionStore]);
}
