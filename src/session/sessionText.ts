import { GAME_DEFINITIONS } from '../games/definitions';
import type { Condition, ScoreTotals } from '../games/types';
import { formatAccuracy, formatCount } from '../utils/numberFormat';
import { hasRequiredAnswers } from './completion';
import { describeCondition, parseConditionKey } from './condition';
import type { Best, Session, SessionMode, SessionWithItems } from './records';

export const MODE_LABELS: Record<SessionMode, string | undefined> = {
  standard: undefined,
  replay: 'Replay',
  practice: 'Practice',
};

/** Gives `18/20`, `7 digits` or `4 of 6`. */
export function formatScore(result: Condition & ScoreTotals): string {
  const { scoring } = GAME_DEFINITIONS[result.gameId];
  return `${result.score}${scoring.formatScoreSuffix(result, result.options)}`;
}

function getBestTotals({ bestScore, bestAccuracy, answered }: Best): ScoreTotals {
  return { score: bestScore, answered, correct: Math.round(bestAccuracy * answered) };
}

export function formatBestScore(best: Best): string {
  return formatScore({ ...parseConditionKey(best.conditionKey), ...getBestTotals(best) });
}

export function formatBestAccuracy(best: Best): string {
  return formatAccuracy(getBestTotals(best));
}

/** A practice session has one question per target, whatever its condition's `questionCount`. */
export function describeSessionCondition(session: Session): string {
  const { practiceTargets } = session.options;
  if (!practiceTargets) return describeCondition(session);
  return `L${session.level} · ${formatCount(practiceTargets.length, 'question')}`;
}

/** The labels that distinguish a session from a full standard one. */
export function listSessionLabels(session: Session): string[] {
  const isEndedEarly = session.endedAt !== null && !hasRequiredAnswers(session);
  const labels = [MODE_LABELS[session.mode], isEndedEarly ? 'Ended early' : undefined];
  return labels.filter((label) => label !== undefined);
}

export function formatShareLine({ session, items }: SessionWithItems): string {
  const line = GAME_DEFINITIONS[session.gameId].scoring.formatShareLine(session, session, items);
  return [line, ...listSessionLabels(session)].join(' · ');
}
