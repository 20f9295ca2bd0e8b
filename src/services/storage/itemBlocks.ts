import type { Item } from '../../games/item';
import { createRange } from '../../utils/arrays';
import { buildItemBlockKey } from './keys';
import { selectValidValues, type RecordReader } from './recordReader';
import { itemBlockSchema } from './schemas';
import type { Write } from './writeOrder';

export const ITEM_BLOCK_SIZE = 50;

/** Returns the index of the first item in the block that holds `itemIndex`. */
export function getBlockStartIndex(itemIndex: number): number {
  return itemIndex - (itemIndex % ITEM_BLOCK_SIZE);
}

export function listItemBlockKeys(sessionId: string, itemCount: number): string[] {
  return createRange(0, itemCount - 1, ITEM_BLOCK_SIZE).map((index) =>
    buildItemBlockKey(sessionId, index),
  );
}

/** `firstItemIndex` is the index of `items[0]` in its session, and must start a block. */
export function buildItemBlockWrites(
  sessionId: string,
  items: readonly Item[],
  firstItemIndex: number,
): Write[] {
  return createRange(0, items.length - 1, ITEM_BLOCK_SIZE).map((offset) => ({
    key: buildItemBlockKey(sessionId, firstItemIndex + offset),
    value: JSON.stringify(items.slice(offset, offset + ITEM_BLOCK_SIZE)),
  }));
}

/** Reads the blocks of the first `itemCount` items, and skips each block that is not valid. */
export async function readItems(
  reader: RecordReader,
  sessionId: string,
  itemCount: number,
): Promise<Item[]> {
  const keys = listItemBlockKeys(sessionId, itemCount);
  return selectValidValues(await reader.readRecords(keys, itemBlockSchema)).flat();
}
