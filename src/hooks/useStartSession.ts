import { router, useRoute } from 'expo-router';

import type { SessionRequest } from '../session/requests';
import { useSessionStore } from './useStores';

/**
 * Returns a function that starts a session and opens Play. A standard session replaces Results in
 * the stack; any other opens above the current screen, and returns to it if nothing is answered.
 */
export function useStartSession(): (request: SessionRequest) => void {
  const startSession = useSessionStore((state) => state.startSession);
  const isOnResults = useRoute().name === 'results';

  return (request) => {
    if (!startSession(request)) return;
    if (isOnResults && request.mode === 'standard') router.replace('/play');
    else router.navigate('/play');
  };
}
