import { computeAccuracy } from '../utils/accuracy';
import { hasRequiredAnswers } from './completion';
import type { Best, BestsByCondition, FinishedSession } from './records';

export function canSetBest(session: FinishedSession): boolean {
  return session.mode === 'standard' && session.score > 0 && hasRequiredAnswers(session);
}

/** Equalling `previousBest` is not a new best. */
export function isNewBest(previousBest: Best | undefined, session: FinishedSession): boolean {
  return canSetBest(session) && session.score > (previousBest?.bestScore ?? 0);
}

/** `sessions` are in order of play, and follow the sessions that `bests` covers. */
export function addToBests(
  bests: BestsByCondition,
  sessions: readonly FinishedSession[],
): BestsByCondition {
  const nextBests = { ...bests };
  for (const session of sessions) {
    const { conditionKey } = session;
    if (!isNewBest(nextBests[conditionKey], session)) continue;
    nextBests[conditionKey] = {
      conditionKey,
      gameId: session.gameId,
      bestScore: session.score,
      bestAccuracy: computeAccuracy(session),
      answered: session.answered,
      sessionId: session.id,
      achievedAt: session.endedAt,
    };
  }
  return nextBests;
}
