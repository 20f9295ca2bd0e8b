export const STORAGE_METHODS = ['getItem', 'setItem', 'multiGet', 'multiRemove', 'getAllKeys'];

/** One process's access to `storage`. After `disconnect`, a call has no effect and never settles. */
export function connectStorage(storage) {
  let isConnected = true;
  const connection = {
    entries: storage.entries,
    disconnect() {
      isConnected = false;
      return storage;
    },
  };
  for (const method of STORAGE_METHODS) {
    connection[method] = (...args) =>
      isConnected ? storage[method](...args) : new Promise(() => {});
  }
  return connection;
}
