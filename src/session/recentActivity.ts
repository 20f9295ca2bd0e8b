import { parseISO } from 'date-fns/parseISO';

import { computeSum, countMatches, createRange } from '../utils/arrays';
import { addDaysToDate, getLocalDate } from '../utils/isoDates';
import type { FinishedSession } from './records';

export const ACTIVITY_DAY_COUNT = 7;

export interface DayActivity {
  date: string;
  sessionCount: number;
}

interface RecentActivity {
  /** Oldest first; the last is today. */
  days: DayActivity[];
  sessionCount: number;
  gameCount: number;
  durationMs: number;
}

/**
 * Covers sessions of every mode by the local date of `endedAt`, as their rows show it. `today` comes
 * from `getLocalDate`.
 */
export function summarizeRecentActivity(
  sessions: readonly FinishedSession[],
  today: string,
): RecentActivity {
  const firstDate = addDaysToDate(today, 1 - ACTIVITY_DAY_COUNT);
  const startMs = parseISO(firstDate).getTime();
  const endMs = parseISO(addDaysToDate(today, 1)).getTime();
  const recentSessions = sessions.filter(({ playOrder, endedAt }) => {
    // playOrder is never below endedAt, so this skips old sessions without parsing their dates.
    if (playOrder < startMs) return false;
    const endedMs = Date.parse(endedAt);
    return endedMs >= startMs && endedMs < endMs;
  });
  const sessionDates = recentSessions.map(({ endedAt }) => getLocalDate(new Date(endedAt)));

  return {
    days: createRange(0, ACTIVITY_DAY_COUNT - 1).map((dayIndex) => {
      const date = addDaysToDate(firstDate, dayIndex);
      return { date, sessionCount: countMatches(sessionDates, (other) => other === date) };
    }),
    sessionCount: recentSessions.length,
    gameCount: new Set(recentSessions.map(({ gameId }) => gameId)).size,
    durationMs: computeSum(recentSessions.map(({ durationMs }) => durationMs)),
  };
}
