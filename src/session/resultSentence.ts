import { GAME_METADATA } from '../constants/games';
import { GAME_DEFINITIONS } from '../games/definitions';
import { formatSeconds } from '../utils/dateFormat';
import { formatNumber } from '../utils/numberFormat';
import { explainMissedBest } from './bestExplanation';
import { hasRequiredAnswers } from './completion';
import { findPaceGainMs } from './pace';
import type { Best, Pace, Session, SessionWithItems } from './records';
import { formatBestScore } from './sessionText';

/** The resolution of `formatSeconds`. */
const MIN_DISPLAYED_GAIN_MS = 100;

/** A condition's records from before a session. */
export interface PreviousRecords {
  previousBest: Best | undefined;
  previousPaces: readonly Pace[];
}

/** The game's `describeResult` sentence, then why the score is not a best. */
export function explainScore(
  { session, items }: SessionWithItems,
  best: Best | undefined,
): string | undefined {
  const sentences = [
    GAME_DEFINITIONS[session.gameId].scoring.describeResult?.(items),
    explainMissedBest(session, best),
  ].filter((sentence) => sentence !== undefined);
  return sentences.length > 0 ? sentences.join(' ') : undefined;
}

function describePaceGain(session: Session, previousPaces: readonly Pace[]): string | undefined {
  if (session.mode !== 'standard' || !hasRequiredAnswers(session)) return undefined;
  const gainMs = findPaceGainMs(session, previousPaces);
  if (gainMs === undefined || gainMs < MIN_DISPLAYED_GAIN_MS) return undefined;

  const noun = GAME_METADATA[session.gameId].questionNoun.toLowerCase();
  const baselineText = previousPaces.length === 1 ? 'before' : 'your usual';
  return `${formatSeconds(gainMs)} faster per ${noun} than ${baselineText}.`;
}

function describePerfectSet(session: Session): string | undefined {
  const { answered, correct, isFullSet } = session;
  if (!hasRequiredAnswers(session) || correct < answered) return undefined;
  if (answered === 1) return 'You got it right.';
  return isFullSet ? 'A perfect set.' : 'Every answer was right.';
}

function describeDistanceToBest(session: Session, best: Best | undefined): string | undefined {
  if (session.mode !== 'standard') return undefined;
  if (!best) return session.score > 0 ? 'That is the score to beat.' : undefined;

  const bestText = formatBestScore(best);
  const distance = session.score - best.bestScore;
  if (!hasRequiredAnswers(session)) return `Your best is ${bestText}.`;
  if (distance === 0) return `That ties your best, ${bestText}.`;
  return distance > 0
    ? `${formatNumber(distance)} more than your previous best, ${bestText}.`
    : `${formatNumber(-distance)} short of your best, ${bestText}.`;
}

/** The sentence under the score on Results: the first that applies. */
export function describeSessionResult(
  result: SessionWithItems & PreviousRecords,
): string | undefined {
  const { session, previousBest, previousPaces } = result;
  return (
    explainScore(result, previousBest) ??
    describePaceGain(session, previousPaces) ??
    describePerfectSet(session) ??
    describeDistanceToBest(session, previousBest)
  );
}
