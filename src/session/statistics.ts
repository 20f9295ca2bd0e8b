import type { Level } from '../constants/games';
import { computeAccuracy } from '../utils/accuracy';
import { parseConditionKey } from './condition';
import type { Best, BestsByCondition, FinishedSession, Session } from './records';
import type { GameLevel } from './skillStates';
import { addTypeTotals } from './typeTotals';

const RECENT_SESSION_COUNT = 20;
const MIN_WEAKEST_TYPE_ANSWERS = 10;

export interface ConditionGroup {
  conditionKey: string;
  level: Level;
  sessions: FinishedSession[];
}

/** Groups by condition. The groups, and the sessions in each, keep the order of `sessions`. */
export function groupStandardSessions(sessions: readonly FinishedSession[]): ConditionGroup[] {
  const groups = new Map<string, ConditionGroup>();
  for (const session of sessions.filter(({ mode }) => mode === 'standard')) {
    const { conditionKey, level } = session;
    const group = groups.get(conditionKey);
    if (group) group.sessions.push(session);
    else groups.set(conditionKey, { conditionKey, level, sessions: [session] });
  }
  return [...groups.values()];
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
 * The types among `typeIds` that share the lowest accuracy. Empty until one of them has 10 answers,
 * and if no answered type has a higher accuracy.
 */
export function listWeakestTypes(
  totalsByType: Session['totalsByType'],
  typeIds: readonly string[],
): string[] {
  const entries = Object.entries(totalsByType).filter(([typeId]) => typeIds.includes(typeId));
  const minAccuracy = Math.min(...entries.map(([, totals]) => computeAccuracy(totals)));
  const weakestEntries = entries.filter(([, totals]) => computeAccuracy(totals) === minAccuracy);
  const hasEnoughAnswers = weakestEntries.some(
    ([, { answered }]) => answered >= MIN_WEAKEST_TYPE_ANSWERS,
  );
  if (!hasEnoughAnswers || weakestEntries.length === entries.length) return [];
  return weakestEntries.map(([typeId]) => typeId);
}

/**
 * The best among a level's conditions. In N-back a greater N comes before a higher score, because it
 * is the harder task.
 */
export function findLevelBest(
  bests: BestsByCondition,
  { gameId, level }: GameLevel,
): Best | undefined {
  const getStepsBack = ({ conditionKey }: Best) =>
    parseConditionKey(conditionKey).options.stepsBack ?? 0;
  return Object.values(bests)
    .filter(
      (best) => best.gameId === gameId && parseConditionKey(best.conditionKey).level === level,
    )
    .sort(
      (first, second) =>
        getStepsBack(second) - getStepsBack(first) || second.bestScore - first.bestScore,
    )[0];
}
