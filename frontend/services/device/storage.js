import * as SecureStore from 'expo-secure-store';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { Platform } from 'react-native';

const REFRESH_TOKEN = 'innlet.refreshToken';
const LOCK_RETRY_DELAY_MS = 700;

/** A browser has none: its refresh token is an HttpOnly cookie. */
export const keychain =
  Platform.OS === 'web'
    ? null
    : {
        read: () => SecureStore.getItemAsync(REFRESH_TOKEN),
        write: (token) =>
          SecureStore.setItemAsync(REFRESH_TOKEN, token, {
            keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          }),
        clear: () => SecureStore.deleteItemAsync(REFRESH_TOKEN),
      };

function inIndexedDb() {
  const store = createStore('innlet', 'cache');
  return {
    keys: () => keys(store),
    read: (names) => getMany(names, store),
    write: (pairs) => setMany(pairs, store),
    remove: (names) => delMany(names, store),
  };
}

function inSqlite(store) {
  let lastOperation = Promise.resolve();
  // Each batch opens its own connection, and one that overlaps another fails with "database is locked".
  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }
  return {
    keys: () => enqueueOperation(() => store.getAllKeys()),
    read: async (names) => (await enqueueOperation(() => store.multiGet(names))).map(([, value]) => value),
    write: (pairs) => enqueueOperation(() => store.multiSet(pairs)),
    remove: (names) => enqueueOperation(() => store.multiRemove(names)),
  };
}

/** Text by key, for the records: they outgrow AsyncStorage. SQLite is required in place, or the web build would need it. */
export const openCacheStorage = () =>
  Platform.OS === 'web' ? inIndexedDb() : inSqlite(require('expo-sqlite/kv-store').default);

/** Resolves to whether the Web Lock was acquired. It is held until another tab steals it, which calls `onLost`. */
const acquireLock = (options, onLost) =>
  new Promise((resolve) => {
    const holdLock = (lock) => {
      resolve(Boolean(lock));
      return lock && new Promise(() => {});
    };
    navigator.locks.request('innlet', options, holdLock).catch(onLost);
  });

/**
 * Whether this copy of the app may use the device's storage. Two tabs would overwrite each other's outbox, so
 * one holds a lock until another takes it over.
 */
export async function claimStorage({ takeOver, onLost }) {
  if (Platform.OS !== 'web') return true;
  if (takeOver) return acquireLock({ steal: true }, onLost);
  if (await acquireLock({ ifAvailable: true }, onLost)) return true;
  // During a reload, the previous page can still hold the lock.
  await new Promise((resolve) => setTimeout(resolve, LOCK_RETRY_DELAY_MS));
  return acquireLock({ ifAvailable: true }, onLost);
}
