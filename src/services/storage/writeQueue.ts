import { FORMAT_VERSION_KEY, SUMMARIES_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { FORMAT_VERSION } from './schemas';
import { createSerialExecutor } from './serialExecutor';
import { selectNextWrites, type Write } from './writeOrder';

/** Reads a key again and enqueues whatever must be kept of it. False if the read rejects. */
type RecoverKey = () => Promise<boolean>;

export interface WriteQueue {
  /** Replaces any pending write to the same keys, then starts a flush. */
  enqueueWrites(writes: readonly Write[]): void;
  /** Stops at the first failure and leaves the rest pending. Never rejects. */
  flushWrites(): Promise<void>;
  /** Excludes locked keys. */
  getPendingWrites(): Write[];
  /** Holds back writes to `key`. A flush that has one calls `recoverKey`, and unlocks on true. */
  lockKey(key: string, recoverKey: RecoverKey): void;
  unlockKey(key: string): void;
  /** Stores `formatVersion` before the next value, so that empty storage has no key at all. */
  markFormatVersionMissing(): void;
}

export function createWriteQueue(
  storage: KeyValueStorage,
  onFlushEnd: (hasFailed: boolean) => void,
): WriteQueue {
  const pendingWrites = new Map<string, Write>();
  const lockedKeys = new Map<string, RecoverKey>();
  const runSerially = createSerialExecutor();
  let mustRemoveSummaries = false;
  let isFormatVersionMissing = false;

  function getPendingWrites(): Write[] {
    return [...pendingWrites.values()].filter(({ key }) => !lockedKeys.has(key));
  }

  function markCompleted(write: Write): void {
    // A write that replaced this one while it was in flight stays pending.
    if (pendingWrites.get(write.key) === write) pendingWrites.delete(write.key);
  }

  /** Makes one storage call; false if none is due. Choosing per call keeps late writes in order. */
  async function applyNextWrite(): Promise<boolean> {
    // `conditionSummaries` is absent while history changes, so launch detects a kill in between.
    if (mustRemoveSummaries) {
      await storage.multiRemove([SUMMARIES_KEY]);
      mustRemoveSummaries = false;
      return true;
    }

    const writes = selectNextWrites(getPendingWrites());
    const [firstWrite] = writes;
    if (!firstWrite) return false;
    if (firstWrite.value === null) {
      const removals = writes.filter(({ value }) => value === null);
      await storage.multiRemove(removals.map(({ key }) => key));
      removals.forEach(markCompleted);
    } else {
      await storage.setItem(firstWrite.key, firstWrite.value);
      markCompleted(firstWrite);
    }
    return true;
  }

  /** Returns false if a key with a pending write stays locked. */
  async function recoverLockedKeys(): Promise<boolean> {
    let areAllRecovered = true;
    for (const [key, recoverKey] of lockedKeys) {
      if (!pendingWrites.has(key)) continue;
      if (await recoverKey()) lockedKeys.delete(key);
      else areAllRecovered = false;
    }
    return areAllRecovered;
  }

  function flushWrites(): Promise<void> {
    return runSerially(async () => {
      try {
        const areAllRecovered = await recoverLockedKeys();
        while (await applyNextWrite());
        onFlushEnd(!areAllRecovered);
      } catch {
        onFlushEnd(true);
      }
    });
  }

  function enqueueWrites(writes: readonly Write[]): void {
    if (isFormatVersionMissing && writes.some(({ value }) => value !== null)) {
      const key = FORMAT_VERSION_KEY;
      pendingWrites.set(key, { key, value: String(FORMAT_VERSION) });
      isFormatVersionMissing = false;
    }
    for (const write of writes) {
      pendingWrites.set(write.key, write);
      if (write.key === SUMMARIES_KEY) mustRemoveSummaries = true;
    }
    void flushWrites();
  }

  return {
    enqueueWrites,
    flushWrites,
    getPendingWrites,
    lockKey(key, recoverKey) {
      lockedKeys.set(key, recoverKey);
    },
    unlockKey(key) {
      lockedKeys.delete(key);
    },
    markFormatVersionMissing() {
      isFormatVersionMissing = true;
    },
  };
}
