import type { Session } from '../session/records';
import { useHistoryStore } from './useStores';

/** True if the session is its condition's best. */
export function useIsBest({ id, conditionKey }: Session): boolean {
  return useHistoryStore(({ bests }) => bests[conditionKey]?.sessionId === id);
}
