import * as v from 'valibot';

import { itemSchema, type Item } from '../../games/item';
import type { SessionWithItems } from '../../session/records';
import { createRange } from '../../utils/arrays';
import { BATCH_SIZES } from './batches';
import { buildItemBlockKey } from './keys';
import type { ReadResult, RecordStorage } from './recordStorage';

export const ITEM_BLOCK_SIZE = 50;

export const itemBlockSchema = v.array(itemSchema);

/** Returns the index of the first item in the block that holds `itemIndex`. */
export function getBlockStartIndex(itemIndex: number): number {
  return itemIndex - (itemIndex % ITEM_BLOCK_SIZE);
}

/** Indexes from the end, because `items` lacks an earlier block that could not be read. */
export function sliceBlock({ session, items }: SessionWithItems, startIndex: number): Item[] {
  return items.slice(startIndex - session.answered).slice(0, ITEM_BLOCK_SIZE);
}

export function listItemBlockKeys(sessionId: string, itemCount: number): string[] {
  return createRange(0, itemCount - 1, ITEM_BLOCK_SIZE).map((index) =>
    buildItemBlockKey(sessionId, index),
  );
}

/** Reads the blocks of the first `itemCount` items, and skips each block that is not valid. */
export async function readItemBlocks(
  storage: RecordStorage,
  sessionId: string,
  itemCount: number,
): Promise<ReadResult<Item>> {
  const keys = listItemBlockKeys(sessionId, itemCount);
  const blocks = await storage.readRecords(keys, itemBlockSchema, BATCH_SIZES.itemBlocks);
  return { ...blocks, records: blocks.records.flat() };
}
