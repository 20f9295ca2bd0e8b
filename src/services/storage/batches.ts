// `multiGet` is quadratic in its key count, and validating one batch must fit in a frame.
const BATCH_SIZE = 100;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Yields to the event loop before each batch, unless `keys` fits in one. */
export async function processInBatches(
  keys: readonly string[],
  processBatch: (batchKeys: readonly string[]) => Promise<void>,
): Promise<void> {
  for (let index = 0; index < keys.length; index += BATCH_SIZE) {
    if (keys.length > BATCH_SIZE) await yieldToEventLoop();
    await processBatch(keys.slice(index, index + BATCH_SIZE));
  }
}
