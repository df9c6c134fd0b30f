import { createMigrate } from 'redux-persist';

/** The format of the stored account, outbox, uploads and drafts. These are migrated, never dropped. */
export const STORE_VERSION = 1;

/** For each stored slice, `{ [version]: (previousState) => state }`. */
const MIGRATIONS = { outbox: {}, uploads: {}, drafts: {}, connection: {} };

export const createSliceMigration = (sliceName) => createMigrate(MIGRATIONS[sliceName]);
