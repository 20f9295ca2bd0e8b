import type { GenericSchema } from 'valibot';

import { getElement } from '../../utils/arrays';
import { processInBatches } from './batches';
import type { KeyValueStorage } from './keyValueStorage';
import { parseRecord } from './schemas';
import type { Write } from './writeOrder';

/** An `invalid` value is corrupt. An `unreadable` one may be intact: its read rejected. */
type ReadResult<T> =
  | { status: 'valid'; value: T }
  | { status: 'missing' | 'invalid' | 'unreadable'; value?: undefined };

/** No method rejects, and each sees every write that was enqueued before it was called. */
export interface RecordReader {
  readRecord<T>(key: string, schema: GenericSchema<T>): Promise<ReadResult<T>>;
  /** Returns one result per key, in order. Yields to the event loop between batches. */
  readRecords<T>(keys: readonly string[], schema: GenericSchema<T>): Promise<ReadResult<T>[]>;
  /** Returns null if the keys cannot be listed. */
  listKeys(): Promise<readonly string[] | null>;
}

export function selectValidValues<T>(results: readonly ReadResult<T>[]): T[] {
  return results.filter((result) => result.status === 'valid').map(({ value }) => value);
}

export function hasUnreadableResult(results: readonly ReadResult<unknown>[]): boolean {
  return results.some(({ status }) => status === 'unreadable');
}

/** The result has no entry for a key whose read rejects. */
async function readStoredValues(storage: KeyValueStorage, keys: readonly string[]) {
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    // One unreadable row rejects the whole `multiGet`.
    const entries = await Promise.all(
      keys.map((key) =>
        storage.getItem(key).then(
          (value) => [key, value] as const,
          () => null,
        ),
      ),
    );
    return new Map(entries.filter((entry) => entry !== null));
  }
}

export function createRecordReader(
  storage: KeyValueStorage,
  getPendingWrites: () => readonly Write[],
): RecordReader {
  async function readBatch<T>(keys: readonly string[], schema: GenericSchema<T>) {
    // Taken first, because a write may complete and leave the queue during the read.
    const pendingValues = new Map(getPendingWrites().map(({ key, value }) => [key, value]));
    const storedValues = await readStoredValues(storage, keys);
    return keys.map((key): ReadResult<T> => {
      const json = pendingValues.has(key) ? pendingValues.get(key) : storedValues.get(key);
      if (json === undefined) return { status: 'unreadable' };
      if (json === null) return { status: 'missing' };
      const value = parseRecord(json, schema);
      return value === undefined ? { status: 'invalid' } : { status: 'valid', value };
    });
  }

  return {
    async readRecord(key, schema) {
      return getElement(await readBatch([key], schema), 0);
    },

    async readRecords<T>(keys: readonly string[], schema: GenericSchema<T>) {
      const results: ReadResult<T>[] = [];
      await processInBatches(keys, async (batchKeys) => {
        results.push(...(await readBatch(batchKeys, schema)));
      });
      return results;
    },

    async listKeys() {
      const pendingWrites = getPendingWrites();
      const storedKeys = await storage.getAllKeys().catch(() => null);
      // The merge below visits every key without yielding to the event loop.
      if (!storedKeys || pendingWrites.length === 0) return storedKeys;
      const pendingKeys = new Set(pendingWrites.map(({ key }) => key));
      return storedKeys
        .filter((key) => !pendingKeys.has(key))
        .concat(pendingWrites.filter(({ value }) => value !== null).map(({ key }) => key));
    },
  };
}
