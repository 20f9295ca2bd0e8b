import type {
  BestsByCondition,
  ConditionSummaries,
  FinishedSession,
  SessionWithItems,
} from '../../session/records';
import { processInBatches } from './batches';
import { readItems } from './itemBlocks';
import {
  ACTIVE_SESSION_KEY,
  buildBestKey,
  buildSessionKey,
  extractSessionId,
  isItemBlockKey,
  isSessionKey,
  SUMMARIES_KEY,
} from './keys';
import { hasUnreadableResult, selectValidValues, type RecordReader } from './recordReader';
import { activeSessionSchema, bestSchema, finishedSessionSchema, summariesSchema } from './schemas';
import { insertNewestFirst } from './sessionOrder';

/** The records that can be computed again from the finished sessions. */
export interface DerivedRecords {
  bests: BestsByCondition;
  conditionSummaries: ConditionSummaries;
}

interface SessionScan {
  /** Every key in storage. */
  keys: readonly string[];
  /** The valid sessions, newest first. */
  sessions: readonly FinishedSession[];
  /** False if a read rejected, so that `sessions` may lack an intact record. */
  isComplete: boolean;
}

export async function scanSessions(reader: RecordReader): Promise<SessionScan> {
  const keys = await reader.listKeys();
  if (!keys) return { keys: [], sessions: [], isComplete: false };

  const sessions: FinishedSession[] = [];
  let isComplete = true;
  await processInBatches(keys.filter(isSessionKey), async (batchKeys) => {
    const results = await reader.readRecords(batchKeys, finishedSessionSchema);
    if (hasUnreadableResult(results)) isComplete = false;
    // Sorting 10,000 sessions at the end would block the thread for a frame.
    for (const session of selectValidValues(results)) insertNewestFirst(sessions, session);
  });
  return { keys, sessions, isComplete };
}

export async function readSessionDetail(
  reader: RecordReader,
  sessionId: string,
): Promise<SessionWithItems<FinishedSession> | null> {
  const key = buildSessionKey(sessionId);
  const { value: session } = await reader.readRecord(key, finishedSessionSchema);
  return session ? { session, items: await readItems(reader, sessionId, session.answered) } : null;
}

/** Finds the bests through the summaries, because listing the keys grows with history. */
export async function readDerivedRecords(
  reader: RecordReader,
): Promise<DerivedRecords | 'stale' | 'unreadable'> {
  const summariesResult = await reader.readRecord(SUMMARIES_KEY, summariesSchema);
  if (summariesResult.status === 'unreadable') return 'unreadable';
  if (summariesResult.status !== 'valid') return 'stale';

  const bestKeys = Object.keys(summariesResult.value).map(buildBestKey);
  const bestResults = await reader.readRecords(bestKeys, bestSchema);
  if (hasUnreadableResult(bestResults)) return 'unreadable';
  if (bestResults.some(({ status }) => status === 'invalid')) return 'stale';

  const bests = selectValidValues(bestResults);
  return {
    bests: Object.fromEntries(bests.map((best) => [best.conditionKey, best])),
    conditionSummaries: summariesResult.value,
  };
}

/** Returns the item blocks in `keys` whose session has no key and is not active. */
export async function findOrphanedBlockKeys(
  reader: RecordReader,
  keys: readonly string[],
): Promise<string[]> {
  const { status, value } = await reader.readRecord(ACTIVE_SESSION_KEY, activeSessionSchema);
  // Without the active session's id, any block could belong to it.
  if (status === 'invalid' || status === 'unreadable') return [];

  const keySet = new Set(keys);
  return keys.filter(isItemBlockKey).filter((key) => {
    const sessionId = extractSessionId(key);
    return sessionId !== value?.session.id && !keySet.has(buildSessionKey(sessionId));
  });
}
