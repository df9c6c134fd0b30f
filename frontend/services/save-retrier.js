import { createBackoff } from './backoff';

/** Retries writes to the device's storage until they succeed, so that unsaved work is stored once space is freed. */
export function createSaveRetrier() {
  let onResult;
  const latestWrites = new Map();
  const failedKeys = new Set();
  const retryFailedSaves = () =>
    Promise.all([...failedKeys].map((key) => runSave(key, latestWrites.get(key))));
  const backoff = createBackoff(retryFailedSaves);

  /** Never rejects. A newer `write` for the same `key` replaces one that failed. */
  async function runSave(key, write) {
    latestWrites.set(key, write);
    try {
      await write();
      failedKeys.delete(key);
      if (failedKeys.size === 0) backoff.reset();
    } catch {
      failedKeys.add(key);
      backoff.scheduleRetry();
    }
    onResult?.(failedKeys.size > 0);
  }

  return {
    runSave,

    /** `listener(isStorageFull)` is called after every write. */
    setListener(listener) {
      onResult = listener;
    },

    /** `storage` for redux-persist, which by itself never repeats a failed write. */
    wrapStorage: (storage) => ({
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) => runSave(key, () => storage.setItem(key, value)),
      removeItem: (key) => storage.removeItem(key),
    }),

    async close() {
      await retryFailedSaves();
      backoff.reset();
    },
  };
}
