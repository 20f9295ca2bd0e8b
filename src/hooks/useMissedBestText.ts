import { explainMissedBest } from '../session/bestExplanation';
import type { Session } from '../session/records';
import { useHistoryStore } from './useStores';

/** Why the session is not its condition's best, if its score suggests that it should. */
export function useMissedBestText(session: Session): string | undefined {
  return useHistoryStore(({ bests }) => explainMissedBest(session, bests[session.conditionKey]));
}
