import type { GameId } from '../constants/games';
import { isFullSession } from './completion';
import { parseConditionKey } from './condition';
import type { ConditionSummaries, ConditionSummary, FinishedSession } from './records';

const RECENT_RESULT_COUNT = 3;

function getLaterTimestamp(first: string | null | undefined, second: string): string {
  return first && first > second ? first : second;
}

/** `session` has the condition of `summary` and was played after the sessions in it. */
export function updateConditionSummary(
  summary: ConditionSummary | undefined,
  session: FinishedSession,
): ConditionSummary {
  const { sessionCount = 0, lastStandardAt = null, recentResults = [] } = summary ?? {};
  const lastPlayedAt = getLaterTimestamp(summary?.lastPlayedAt, session.endedAt);
  if (session.mode !== 'standard') {
    return { sessionCount, lastStandardAt, lastPlayedAt, recentResults };
  }

  const { score, answered, correct } = session;
  const result = { score, answered, correct, isFullSession: isFullSession(session) };
  return {
    sessionCount: sessionCount + 1,
    lastStandardAt: getLaterTimestamp(lastStandardAt, session.endedAt),
    lastPlayedAt,
    recentResults: [result, ...recentResults].slice(0, RECENT_RESULT_COUNT),
  };
}

/** `sessions` must be ordered newest first. */
export function computeConditionSummaries(
  sessions: readonly FinishedSession[],
): ConditionSummaries {
  const summaries: Record<string, ConditionSummary> = {};
  for (const session of [...sessions].reverse()) {
    const { conditionKey } = session;
    summaries[conditionKey] = updateConditionSummary(summaries[conditionKey], session);
  }
  return summaries;
}

function selectGameSummaries(summaries: ConditionSummaries, gameId: GameId) {
  return Object.entries(summaries).filter(
    ([conditionKey]) => parseConditionKey(conditionKey).gameId === gameId,
  );
}

/** The game's conditions that have a standard session, last played first. */
function selectPlayedConditions(summaries: ConditionSummaries, gameId: GameId) {
  return selectGameSummaries(summaries, gameId)
    .flatMap(([conditionKey, { sessionCount, lastStandardAt }]) =>
      lastStandardAt ? { conditionKey, sessionCount, playedAtMs: Date.parse(lastStandardAt) } : [],
    )
    .sort((first, second) => second.playedAtMs - first.playedAtMs);
}

/** Counts standard sessions; on a tie, returns the condition played last. */
export function selectMostPlayedConditionKey(
  summaries: ConditionSummaries,
  gameId: GameId,
): string | undefined {
  const conditions = selectPlayedConditions(summaries, gameId);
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

/** Considers sessions of every mode. */
export function selectLastPlayedAt(
  summaries: ConditionSummaries,
  gameId: GameId,
): string | undefined {
  return selectGameSummaries(summaries, gameId)
    .map(([, summary]) => summary.lastPlayedAt)
    .reduce<string | undefined>(getLaterTimestamp, undefined);
}
