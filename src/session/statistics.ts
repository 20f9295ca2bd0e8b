import type { Level } from '../constants/games';
import { computeAccuracy } from '../utils/accuracy';
import { computeSum, createRange } from '../utils/arrays';
import type { FinishedSession, Session, TypeTotals } from './records';
import { addTypeTotals } from './typeTotals';

const MAX_TREND_POINTS = 50;
const RECENT_SESSION_COUNT = 20;
const MIN_WEAKEST_TYPE_ANSWERS = 10;

type AnswerCounts = Pick<TypeTotals, 'answered' | 'correct'>;

export interface ConditionGroup {
  conditionKey: string;
  sessions: FinishedSession[];
}

export function sumAnswerCounts(sessions: readonly AnswerCounts[]): AnswerCounts {
  return {
    answered: computeSum(sessions.map(({ answered }) => answered)),
    correct: computeSum(sessions.map(({ correct }) => correct)),
  };
}

/** Groups by condition. The groups, and the sessions in each, keep the order of `sessions`. */
export function groupStandardSessions(sessions: readonly FinishedSession[]): ConditionGroup[] {
  const groups = new Map<string, ConditionGroup>();
  for (const session of sessions.filter(({ mode }) => mode === 'standard')) {
    const { conditionKey } = session;
    const group = groups.get(conditionKey);
    if (group) group.sessions.push(session);
    else groups.set(conditionKey, { conditionKey, sessions: [session] });
  }
  return [...groups.values()];
}

/**
 * Accuracies from 0 to 1, oldest first, for `sessions` ordered newest first. More than 50 points
 * overlap at a phone's width, so beyond that each point pools a run of consecutive sessions.
 */
export function computeAccuracyTrend(sessions: readonly AnswerCounts[]): number[] {
  const pointCount = Math.min(sessions.length, MAX_TREND_POINTS);
  const getStartIndex = (pointIndex: number) =>
    Math.floor((pointIndex * sessions.length) / pointCount);
  return createRange(0, pointCount - 1)
    .map((pointIndex) => sessions.slice(getStartIndex(pointIndex), getStartIndex(pointIndex + 1)))
    .map((pooledSessions) => computeAccuracy(sumAnswerCounts(pooledSessions)))
    .reverse();
}

/** The latest 20 standard sessions at `level`. `gameSessions` must be ordered newest first. */
export function selectRecentSessions(
  gameSessions: readonly FinishedSession[],
  level: Level,
): FinishedSession[] {
  return gameSessions
    .filter((session) => session.mode === 'standard' && session.level === level)
    .slice(0, RECENT_SESSION_COUNT);
}

export function sumTotalsByType(sessions: readonly Session[]): Session['totalsByType'] {
  const totalsByType: Session['totalsByType'] = {};
  for (const session of sessions) {
    for (const [type, totals] of Object.entries(session.totalsByType)) {
      totalsByType[type] = addTypeTotals(totalsByType[type], totals);
    }
  }
  return totalsByType;
}

/**
 * The type with the lowest accuracy; on a tie, the one with more answers. Undefined until that type
 * has 10 answers, and if it has no miss.
 */
export function findWeakestType(totalsByType: Session['totalsByType']): string | undefined {
  const [weakest] = Object.entries(totalsByType)
    .map(([type, totals]) => ({ type, accuracy: computeAccuracy(totals), ...totals }))
    .sort((first, second) => first.accuracy - second.accuracy || second.answered - first.answered);
  if (!weakest || weakest.accuracy === 1) return undefined;
  return weakest.answered >= MIN_WEAKEST_TYPE_ANSWERS ? weakest.type : undefined;
}
