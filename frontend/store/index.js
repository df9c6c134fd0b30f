import { configureStore, Tuple } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { connectionReducer } from './connection';
import { draftsReducer } from './drafts';
import { membershipsReducer } from './memberships';
import { createSliceMigration, STORE_VERSION } from './migrations';
import { outboxReducer } from './outbox';
import { recordsReducer } from './records';
import { uploadsReducer } from './uploads';

/** One member's state on this device, once their outbox has loaded. Nothing in it is shared with another member. */
export async function openStore(account, storage) {
  const kept = (name, reducer, options) =>
    persistReducer(
      {
        key: `${name}.${account.memberId}`,
        keyPrefix: 'innlet.',
        version: STORE_VERSION,
        migrate: createSliceMigration(name),
        storage,
        // By default a slow read counts as an empty one, which would then overwrite the outbox.
        timeout: 0,
        ...options,
      },
      reducer,
    );

  const store = configureStore({
    reducer: {
      account: () => account,
      records: recordsReducer,
      memberships: membershipsReducer,
      outbox: kept('outbox', outboxReducer),
      uploads: kept('uploads', uploadsReducer, { whitelist: ['entries'] }),
      drafts: kept('drafts', draftsReducer),
      connection: kept('connection', connectionReducer, { whitelist: ['syncedAt'] }),
    },
    // The default checks walk the whole state on every action.
    middleware: () => new Tuple(),
    // Writes that are queued together notify subscribers once.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });

  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
