import type { GameId } from '../constants/games';
import { canSetBest } from './bests';
import { hasRequiredAnswers } from './completion';
import { parseConditionKey } from './condition';
import { computePace } from './pace';
import type { ConditionSummaries, ConditionSummary, FinishedSession } from './records';

const RECENT_RESULT_COUNT = 3;
const RECENT_PACE_COUNT = 5;

const EMPTY_SUMMARY: ConditionSummary = {
  sessionCount: 0,
  lastStandardAt: null,
  lastStandardOrder: 0,
  lastPlayedAt: '',
  lastPlayOrder: 0,
  recentResults: [],
  recentPaces: [],
  hasBest: false,
};

function addToSummary(summary: ConditionSummary, session: FinishedSession): ConditionSummary {
  const { endedAt, playOrder, score, answered, correct } = session;
  if (session.mode !== 'standard') {
    return { ...summary, lastPlayedAt: endedAt, lastPlayOrder: playOrder };
  }

  const result = { score, answered, correct, isFullSession: hasRequiredAnswers(session) };
  return {
    sessionCount: summary.sessionCount + 1,
    lastStandardAt: endedAt,
    lastStandardOrder: playOrder,
    lastPlayedAt: endedAt,
    lastPlayOrder: playOrder,
    recentResults: [result, ...summary.recentResults].slice(0, RECENT_RESULT_COUNT),
    recentPaces: result.isFullSession
      ? [computePace(session), ...summary.recentPaces].slice(0, RECENT_PACE_COUNT)
      : summary.recentPaces,
    hasBest: summary.hasBest || canSetBest(session),
  };
}

/** `sessions` are in order of play, and follow the sessions that `summaries` covers. */
export function addToSummaries(
  summaries: ConditionSummaries,
  sessions: readonly FinishedSession[],
): ConditionSummaries {
  const nextSummaries = { ...summaries };
  for (const session of sessions) {
    const summary = nextSummaries[session.conditionKey] ?? EMPTY_SUMMARY;
    nextSummaries[session.conditionKey] = addToSummary(summary, session);
  }
  return nextSummaries;
}

function selectGameSummaries(summaries: ConditionSummaries, gameId: GameId) {
  return Object.entries(summaries)
    .filter(([conditionKey]) => parseConditionKey(conditionKey).gameId === gameId)
    .map(([conditionKey, summary]) => ({ conditionKey, ...summary }));
}

/** The game's conditions that have a standard session, last played first. */
function selectPlayedConditions(summaries: ConditionSummaries, gameId: GameId) {
  return selectGameSummaries(summaries, gameId)
    .filter(({ sessionCount }) => sessionCount > 0)
    .sort((first, second) => second.lastStandardOrder - first.lastStandardOrder);
}

/**
 * Counts standard sessions, among the conditions that have a best if there are any. On a tie,
 * returns the condition played last.
 */
export function selectMostPlayedConditionKey(
  summaries: ConditionSummaries,
  gameId: GameId,
): string | undefined {
  const playedConditions = selectPlayedConditions(summaries, gameId);
  const conditionsWithBest = playedConditions.filter(({ hasBest }) => hasBest);
  const conditions = conditionsWithBest.length > 0 ? conditionsWithBest : playedConditions;
  const maxSessionCount = Math.max(...conditions.map(({ sessionCount }) => sessionCount));
  return conditions.find(({ sessionCount }) => sessionCount === maxSessionCount)?.conditionKey;
}

/** Considers standard sessions only. */
export function selectLastPlayedConditionKey(
  summaries: ConditionSummaries,
  gameId: GameId,
): string | undefined {
  return selectPlayedConditions(summaries, gameId)[0]?.conditionKey;
}

/** The summary that holds the game's latest session of any mode. */
export function selectLatestSummary(
  summaries: ConditionSummaries,
  gameId: GameId,
): ConditionSummary | undefined {
  return selectGameSummaries(summaries, gameId).sort(
    (first, second) => second.lastPlayOrder - first.lastPlayOrder,
  )[0];
}

/** Considers sessions of every mode. */
export function selectLastPlayedAt(
  summaries: ConditionSummaries,
  gameId: GameId,
): string | undefined {
  return selectLatestSummary(summaries, gameId)?.lastPlayedAt;
}

/** The `playOrder` of the latest session in any game; 0 if there is none. */
export function selectLastPlayOrder(summaries: ConditionSummaries): number {
  return Math.max(0, ...Object.values(summaries).map(({ lastPlayOrder }) => lastPlayOrder));
}
