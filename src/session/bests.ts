import { isFullSession } from './completion';
import type { Best, BestsByCondition, FinishedSession } from './records';

function canSetBest(session: FinishedSession): boolean {
  return session.mode === 'standard' && session.score > 0 && isFullSession(session);
}

/** A total order, so a best does not depend on the order in which sessions are added. */
function outranksBest(session: FinishedSession, best: Best): boolean {
  if (session.score !== best.bestScore) return session.score > best.bestScore;
  if (session.endedAt !== best.achievedAt) return session.endedAt < best.achievedAt;
  return session.id < best.sessionId;
}

/** Equalling `previousBest` is not a new best. */
export function isNewBest(previousBest: Best | undefined, session: FinishedSession): boolean {
  return canSetBest(session) && session.score > (previousBest?.bestScore ?? 0);
}

/** Returns `best` itself unless `session`, which has the same condition, replaces it. */
export function updateBest(best: Best | undefined, session: FinishedSession): Best | undefined {
  if (!canSetBest(session) || (best && !outranksBest(session, best))) return best;
  return {
    conditionKey: session.conditionKey,
    gameId: session.gameId,
    bestScore: session.score,
    bestAccuracy: session.correct / session.answered,
    answered: session.answered,
    sessionId: session.id,
    achievedAt: session.endedAt,
  };
}

export function computeBests(sessions: readonly FinishedSession[]): BestsByCondition {
  const bests: Record<string, Best> = {};
  for (const session of sessions) {
    const best = updateBest(bests[session.conditionKey], session);
    if (best) bests[session.conditionKey] = best;
  }
  return bests;
}
