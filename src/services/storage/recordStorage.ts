import * as v from 'valibot';

import type { LogService } from '../log';
import { BATCH_SIZES, processInBatches } from './batches';
import { FORMAT_VERSION_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';

const FORMAT_VERSION = 1;
const NO_FORMAT_VERSION = 0;

type Schema<T> = v.GenericSchema<unknown, T>;

export interface ReadResult<T> {
  records: readonly T[];
  /** False if a read rejected, so that `records` may lack an intact record. */
  isComplete: boolean;
}

export type RecordStorage = ReturnType<typeof createRecordStorage>;

/** Stores records as JSON. A value that fails its schema is logged, and reads as missing. */
export function createRecordStorage(storage: KeyValueStorage, { logError }: LogService) {
  let storedVersion: number | undefined;

  function parseRecord<T>(key: string, json: string | null, schema: Schema<T>): T | undefined {
    try {
      return json === null ? undefined : v.parse(schema, JSON.parse(json));
    } catch (error) {
      logError(`the value of ${key} is invalid`, error);
      return undefined;
    }
  }

  /** Rejects if the read does. */
  async function readRecord<T>(key: string, schema: Schema<T>): Promise<T | undefined> {
    return parseRecord(key, await storage.getItem(key), schema);
  }

  /** Has no entry for a key whose read rejects. */
  async function readEntries(keys: readonly string[]): ReturnType<KeyValueStorage['multiGet']> {
    try {
      return await storage.multiGet(keys);
    } catch (error) {
      logError(`the read of ${keys.join(', ')} failed`, error);
      if (keys.length === 1) return [];
      // One unreadable key rejects every concurrent `multiGet`, so each key is read in turn.
      const entries = [];
      for (const key of keys) entries.push(...(await readEntries([key])));
      return entries;
    }
  }

  /** Returns the valid records, in the order of `keys`. Never rejects. */
  async function readRecords<T>(
    keys: readonly string[],
    schema: Schema<T>,
    batchSize = BATCH_SIZES.storedRecords,
  ): Promise<ReadResult<T>> {
    const records: T[] = [];
    let entryCount = 0;
    await processInBatches(keys, batchSize, async (batchKeys) => {
      for (const [key, json] of await readEntries(batchKeys)) {
        const record = parseRecord(key, json, schema);
        if (record !== undefined) records.push(record);
        entryCount += 1;
      }
    });
    return { records, isComplete: entryCount === keys.length };
  }

  async function hasNewerFormat(): Promise<boolean> {
    storedVersion ??= (await readRecord(FORMAT_VERSION_KEY, v.number())) ?? NO_FORMAT_VERSION;
    return storedVersion > FORMAT_VERSION;
  }

  async function assertWritable(): Promise<void> {
    if (await hasNewerFormat()) {
      throw new Error(`formatVersion must be at most ${FORMAT_VERSION}, found ${storedVersion}`);
    }
  }

  /** Pads the JSON with spaces to `minLength`. */
  async function writeRecord(key: string, record: object, minLength = 0): Promise<void> {
    await assertWritable();
    if (storedVersion !== FORMAT_VERSION) {
      await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
      storedVersion = FORMAT_VERSION;
    }
    await storage.setItem(key, JSON.stringify(record).padEnd(minLength));
  }

  /** Removes the elements of `keys` that `isMatch` accepts. */
  function removeKeys(keys: readonly string[], isMatch = (_key: string) => true): Promise<void> {
    return processInBatches(keys, BATCH_SIZES.keys, async (batchKeys) => {
      await assertWritable();
      const matchingKeys = batchKeys.filter(isMatch);
      if (matchingKeys.length > 0) await storage.multiRemove(matchingKeys);
    });
  }

  return {
    readRecord,
    readRecords,
    listKeys: () => storage.getAllKeys(),
    writeRecord,
    removeKeys,
    hasNewerFormat,
    /** Lets a reset remove data of any format. The next write stores `formatVersion` again. */
    resetFormatVersion() {
      storedVersion = NO_FORMAT_VERSION;
    },
  };
}
