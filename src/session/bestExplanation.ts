import { computeAccuracy } from '../utils/accuracy';
import { hasRequiredAnswers, MIN_OPEN_ENDED_ANSWERS } from './completion';
import type { Best, Session } from './records';

/** Why `session` cannot set a best, whatever its score. Undefined if it can. */
export function explainIneligibility(session: Session): string | undefined {
  if (session.mode === 'replay') return 'A replay cannot set a best.';
  if (session.mode !== 'standard') return 'Practice cannot set a best.';
  if (hasRequiredAnswers(session)) return undefined;
  return session.questionCount === null
    ? `A best needs at least ${MIN_OPEN_ENDED_ANSWERS} answers.`
    : 'A best needs the full set.';
}

/**
 * One sentence on why `session` is not a best although it appears to beat `best`, its condition's
 * best. Undefined if it is a best, or does not appear to be one.
 */
export function explainMissedBest(session: Session, best: Best | undefined): string | undefined {
  if (!best && session.mode !== 'standard') return undefined;
  if (session.score > (best?.bestScore ?? 0)) return explainIneligibility(session);

  const isUnlimited = session.mode === 'standard' && session.options.questionCount === null;
  const isMoreAccurate = best && computeAccuracy(session) > best.bestAccuracy;
  return isUnlimited && isMoreAccurate ? 'An Unlimited best is the most right answers.' : undefined;
}
