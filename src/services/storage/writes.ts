import type { BestsByCondition, Session } from '../../session/records';
import type { DerivedRecords } from './historyReads';
import { listItemBlockKeys } from './itemBlocks';
import { ACTIVE_SESSION_KEY, buildBestKey, SUMMARIES_KEY } from './keys';
import type { ActiveSessionRecord } from './schemas';
import type { Write } from './writeOrder';

// iOS keeps a shorter value in its manifest file, which it rewrites whole on every change.
const MIN_ACTIVE_SESSION_LENGTH = 1025;

export function buildRemoval(key: string): Write {
  return { key, value: null };
}

/** An undefined `record` removes `key`. */
export function buildWrite(key: string, record: object | undefined): Write {
  return record ? { key, value: JSON.stringify(record) } : buildRemoval(key);
}

export function buildActiveSessionWrite(record: ActiveSessionRecord): Write {
  return {
    key: ACTIVE_SESSION_KEY,
    value: JSON.stringify(record).padEnd(MIN_ACTIVE_SESSION_LENGTH),
  };
}

export function buildItemBlockRemovals({ id, answered }: Session): Write[] {
  return listItemBlockKeys(id, answered).map(buildRemoval);
}

/** Writes the summaries, and each best that differs from `previousBests`. */
export function buildDerivedWrites(
  previousBests: BestsByCondition,
  { bests, conditionSummaries }: DerivedRecords,
): Write[] {
  const bestWrites = Object.keys({ ...previousBests, ...bests })
    .filter((conditionKey) => bests[conditionKey] !== previousBests[conditionKey])
    .map((conditionKey) => buildWrite(buildBestKey(conditionKey), bests[conditionKey]));
  const hasSummaries = Object.keys(conditionSummaries).length > 0;
  return [...bestWrites, buildWrite(SUMMARIES_KEY, hasSummaries ? conditionSummaries : undefined)];
}
