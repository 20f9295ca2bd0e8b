import { ACTIVE_SESSION_KEY, isSessionKey } from '../src/services/storage/keys';
import type { KeyValueStorage } from '../src/services/storage/keyValueStorage';
import { writeSampleHistory } from './sampleHistory';

async function populateStorage(storage: KeyValueStorage, sessionCount: number): Promise<void> {
  const keys = await storage.getAllKeys();
  if (keys.some((key) => isSessionKey(key) || key === ACTIVE_SESSION_KEY)) return;
  await writeSampleHistory(storage, { sessionCount, seed: 1, now: new Date() });
}

/**
 * Writes sample history if `storage` holds no session. Every call waits for that, because the root
 * component must be registered synchronously and reads storage at once.
 */
export function createSampleStorage(
  storage: KeyValueStorage,
  sessionCount: number,
): KeyValueStorage {
  const populated = populateStorage(storage, sessionCount);
  return {
    getItem: (key) => populated.then(() => storage.getItem(key)),
    setItem: (key, value) => populated.then(() => storage.setItem(key, value)),
    multiGet: (keys) => populated.then(() => storage.multiGet(keys)),
    multiRemove: (keys) => populated.then(() => storage.multiRemove(keys)),
    getAllKeys: () => populated.then(() => storage.getAllKeys()),
  };
}
