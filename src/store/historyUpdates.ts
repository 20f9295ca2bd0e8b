import type { DerivedRecords } from '../services/storage/historyReads';
import { insertNewestFirst } from '../services/storage/sessionOrder';
import { computeBests, isNewBest, updateBest } from '../session/bests';
import { computeConditionSummaries, updateConditionSummary } from '../session/conditionSummaries';
import type { FinishedSession } from '../session/records';

/** Returns a copy of `entries` with `key` set, or without `key` if `value` is undefined. */
function replaceEntry<T>(
  entries: Readonly<Record<string, T>>,
  key: string,
  value: T | undefined,
): Record<string, T> {
  const nextEntries = { ...entries };
  if (value === undefined) delete nextEntries[key];
  else nextEntries[key] = value;
  return nextEntries;
}

/** Keeps `sessions` newest first and free of duplicates. */
export function insertSession(
  sessions: readonly FinishedSession[],
  session: FinishedSession,
): readonly FinishedSession[] {
  const nextSessions = sessions.slice();
  insertNewestFirst(nextSessions, session);
  return nextSessions;
}

export function computeDerivedRecords(sessions: readonly FinishedSession[]): DerivedRecords {
  return { bests: computeBests(sessions), conditionSummaries: computeConditionSummaries(sessions) };
}

export function addToDerivedRecords(
  { bests, conditionSummaries }: DerivedRecords,
  session: FinishedSession,
): DerivedRecords {
  const { conditionKey } = session;
  const summary = updateConditionSummary(conditionSummaries[conditionKey], session);
  const best = bests[conditionKey];
  return {
    // A tie keeps the holder even if the wall clock was set back.
    bests: isNewBest(best, session)
      ? replaceEntry(bests, conditionKey, updateBest(best, session))
      : bests,
    conditionSummaries: replaceEntry(conditionSummaries, conditionKey, summary),
  };
}

export function removeFromDerivedRecords(
  { bests, conditionSummaries }: DerivedRecords,
  { id, conditionKey }: FinishedSession,
  remainingSessions: readonly FinishedSession[],
): DerivedRecords {
  const recomputed = computeDerivedRecords(
    remainingSessions.filter((session) => session.conditionKey === conditionKey),
  );
  const summary = recomputed.conditionSummaries[conditionKey];
  // Another holder keeps the best even if it was unreadable and is not in `remainingSessions`.
  const wasBest = bests[conditionKey]?.sessionId === id;
  return {
    bests: wasBest ? replaceEntry(bests, conditionKey, recomputed.bests[conditionKey]) : bests,
    conditionSummaries: replaceEntry(conditionSummaries, conditionKey, summary),
  };
}
