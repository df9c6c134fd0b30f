import * as SecureStore from 'expo-secure-store';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { Platform } from 'react-native';

const REFRESH_TOKEN = 'innlet.refreshToken';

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

const inSqlite = (store) => ({
  keys: () => store.getAllKeys(),
  read: async (names) => (await store.multiGet(names)).map(([, value]) => value),
  write: (pairs) => store.multiSet(pairs),
  remove: (names) => store.multiRemove(names),
});

/** Text by key, for the records: they outgrow AsyncStorage. SQLite is required in place, or the web build would need it. */
export const openCacheStorage = () =>
  Platform.OS === 'web' ? inIndexedDb() : inSqlite(require('expo-sqlite/kv-store').default);

/**
 * Whether this copy of the app may use the device's storage. Two tabs would overwrite each other's outbox, so
 * one holds a lock until another takes it over.
 */
export function claimStorage({ takeOver, onLost }) {
  if (Platform.OS !== 'web') return true;
  return new Promise((resolve) => {
    // A reloading page may still hold the lock for a moment.
    const options = takeOver ? { steal: true } : { signal: AbortSignal.timeout(700) };
    let held = false;
    const holdForGood = () => new Promise(() => resolve((held = true)));
    navigator.locks.request('innlet', options, holdForGood).catch(() => (held ? onLost() : resolve(false)));
  });
}
