import { openStore } from '@/store';
import { storageFullChanged } from '@/store/connection';
import { recordsReceived } from '@/store/records';
import { openCache } from './cache';
import { createFilePicker } from './file-picker';
import { watchMemberships } from './memberships';
import { createPhotoCache } from './photo-cache';
import { createPrivateFiles } from './private-files';
import { createPull } from './pull';
import { createReplay } from './replay';
import { createSaveRetrier } from './save-retrier';
import { startSync } from './socket';
import { createUploads } from './uploads';
import { createWrites } from './writes';

/** Opens a member's workspace from the device, and starts syncing it with the server. */
export async function openWorkspace({ device, session, account }) {
  const saveRetrier = createSaveRetrier();
  const { store, persistor } = await openStore(account, saveRetrier.wrapStorage(device.settings));
  saveRetrier.setListener((isStorageFull) => {
    if (isStorageFull === store.getState().connection.storageFull) return;
    store.dispatch(storageFullChanged(isStorageFull));
  });
  const cache = await openCache(device.cache, store, saveRetrier);
  const abortController = new AbortController();
  const { signal } = abortController;
  const pull = createPull({ session, store, signal });
  const workspace = { device, session, store, persistor, cache, pull, signal };
  const replay = createReplay(workspace);
  const uploads = createUploads(workspace);
  const filePicker = createFilePicker(workspace, uploads);
  const photoCache = createPhotoCache(workspace);

  // A pending photo is itself a temporary file, so it is recovered first.
  const fileRecovery = filePicker.recoverFiles().catch(() => null);
  fileRecovery.then(() => device.deleteTemporaryFiles());
  const refreshMemberships = watchMemberships(workspace);

  function onOnline() {
    replay().then(uploads.send);
    refreshMemberships();
  }
  startSync({ ...workspace, onOnline });
  replay();

  return {
    store,
    pull,
    writes: createWrites(workspace, replay),
    uploads,
    filePicker,
    fileRecovery,
    photoCache,
    refreshMemberships,
    privateFiles: createPrivateFiles(workspace),
    request: session.request,

    /** Gets records that the device lacks from a route that returns `{ changes }`, and keeps them. */
    async fetchRecords(url, params) {
      const response = await session.request({ url, params, signal });
      store.dispatch(recordsReceived(response));
      return response;
    },

    /** With `erase`, the cached records and photos go. The outbox and uploads stay, for when this member is back. */
    async close({ erase = false } = {}) {
      abortController.abort();
      await persistor.flush();
      persistor.pause();
      if (erase) device.deleteTemporaryFiles();
      await Promise.all([cache.close({ erase }), erase && photoCache.erase()]);
      await saveRetrier.close();
    },
  };
}
