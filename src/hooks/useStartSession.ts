import { router, useRoute } from 'expo-router';

import type { SessionRequest } from '../session/requests';
import { useSessionStore } from './useStores';

/** Returns a function that starts a session and opens Play. Play replaces Results in the stack. */
export function useStartSession(): (request: SessionRequest) => void {
  const startSession = useSessionStore((state) => state.startSession);
  const isOnResults = useRoute().name === 'results';

  return (request) => {
    if (!startSession(request)) return;
    if (isOnResults) router.replace('/play');
    else router.navigate('/play');
  };
}
