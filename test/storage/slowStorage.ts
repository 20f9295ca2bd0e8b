import { STORAGE_METHODS } from '../support/storageConnection';

export function drainMicrotasks() {
  return new Promise(setImmediate);
}

/** While `isSlow` is true, each call to `storage` waits for `settleCall`. */
export function createSlowStorage(storage) {
  const pendingCalls = [];

  async function callMethod(method, keyOrKeys, value) {
    const outcome = slowStorage.isSlow
      ? await new Promise((resolve) => pendingCalls.push(resolve))
      : 'success';
    if (outcome === 'success') return storage[method](keyOrKeys, value);
    if (outcome === 'partialFailure') {
      await storage[method](method === 'multiRemove' ? keyOrKeys.slice(-1) : keyOrKeys, value);
    }
    throw new Error(`${method} rejected`);
  }

  const slowStorage = {
    ...Object.fromEntries(STORAGE_METHODS.map((method) => [method, callMethod.bind(null, method)])),
    isSlow: false,
    isIdle: () => pendingCalls.length === 0,
    /** A `partialFailure` rejects after it has set the value, or removed one of the keys. */
    async settleCall(callIndex, outcome) {
      pendingCalls.splice(callIndex % pendingCalls.length, 1)[0]?.(outcome);
      await drainMicrotasks();
    },
  };
  return slowStorage;
}
