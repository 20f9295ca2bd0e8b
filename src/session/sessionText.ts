import type { GameId } from '../constants/games';
import { GAME_DEFINITIONS } from '../games/definitions';
import { formatAccuracy, formatCount } from '../utils/numberFormat';
import { isFullSession } from './completion';
import { describeCondition } from './condition';
import type { Best, Session, SessionMode } from './records';

export const MODE_LABELS: Record<SessionMode, string | undefined> = {
  standard: undefined,
  replay: 'Replay',
  practice: 'Practice',
};

/** Gives `18/20`, `7 digits` or `5 points`. */
export function formatScore(result: { gameId: GameId; score: number; answered: number }): string {
  return `${result.score}${GAME_DEFINITIONS[result.gameId].scoring.formatScoreSuffix(result)}`;
}

export function formatBestScore({ gameId, bestScore, answered }: Best): string {
  return formatScore({ gameId, score: bestScore, answered });
}

export function formatBestAccuracy({ bestAccuracy, answered }: Best): string {
  return formatAccuracy({ correct: Math.round(bestAccuracy * answered), answered });
}

/** A practice session has one question per miss, whatever its condition's question count. */
export function describeSessionCondition(session: Session): string {
  const { practiceTargets } = session.options;
  if (!practiceTargets) return describeCondition(session);
  return `L${session.level} · ${formatCount(practiceTargets.length, 'question')}`;
}

/** The labels that set a session apart from a full standard one. */
export function listSessionLabels(session: Session): string[] {
  const isEndedEarly = session.endedAt !== null && !isFullSession(session);
  const labels = [MODE_LABELS[session.mode], isEndedEarly ? 'Ended early' : undefined];
  return labels.filter((label) => label !== undefined);
}

export function formatShareLine(session: Session): string {
  const line = GAME_DEFINITIONS[session.gameId].scoring.formatShareLine(session, session);
  return [line, ...listSessionLabels(session)].join(' · ');
}
