import { getElement } from '../../utils/arrays';

/** The elements of each kind that fit in a frame without a JIT compiler. */
export const BATCH_SIZES = { keys: 4000, loadedSessions: 500, storedRecords: 100, itemBlocks: 8 };

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Yields to the event loop before each batch, unless `elements` fits in one. */
export async function processInBatches<T>(
  elements: readonly T[],
  batchSize: number,
  processBatch: (batch: readonly T[]) => Promise<void> | void,
): Promise<void> {
  for (let index = 0; index < elements.length; index += batchSize) {
    if (elements.length > batchSize) await yieldToEventLoop();
    await processBatch(elements.slice(index, index + batchSize));
  }
}

/** A merge sort that yields to the event loop before each merge. */
export async function sortInBatches<T>(
  elements: readonly T[],
  compare: (first: T, second: T) => number,
): Promise<T[]> {
  if (elements.length <= BATCH_SIZES.loadedSessions) return elements.slice().sort(compare);

  const middleIndex = Math.floor(elements.length / 2);
  const left = await sortInBatches(elements.slice(0, middleIndex), compare);
  const right = await sortInBatches(elements.slice(middleIndex), compare);
  await yieldToEventLoop();

  const merged: T[] = [];
  let rightIndex = 0;
  for (const element of left) {
    while (rightIndex < right.length && compare(getElement(right, rightIndex), element) < 0) {
      merged.push(getElement(right, rightIndex++));
    }
    merged.push(element);
  }
  return merged.concat(right.slice(rightIndex));
}
