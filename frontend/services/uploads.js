import { IMAGE_TYPES, MAX_FILE_BYTES, TOO_LARGE } from '#domain/rules/files.js';
import { defineText } from '@/locales';
import { recordsReceived } from '@/store/records';
import { uploadJudged, uploadLeft, uploadProgressed, uploadQueued, uploadSubmitted } from '@/store/uploads';
import { createBackoff } from './backoff';
import { isStaleUpload } from './held-writes';
import { ApiError } from './http';
import { serializeTask } from './serialize-task';

const TIMEOUT_MS = 5 * 60_000;
const MAX_SERVER_ATTEMPTS = 5;
const SAVE_FAILED = defineText(
  'This file could not be read or saved. Free some space on this device and choose it again.',
);
const FILE_MISSING = defineText('This file is no longer on this device. Choose it again.');
const STALE = defineText('You wrote this over an hour ago. Should it still go?');
// The file itself is invalid, so a retry would fail again.
const FINAL_STATUSES = [410, 413, 415, 422];

const getKey = (id) => `${id}.upload`;

/** A queue apart from the outbox, so that a photo never delays an edit. Files are sent one at a time, in order. */
export function createUploads({ device, session, store, persistor, cache, pull, signal }) {
  const directory = device.openDirectory(`uploads.${store.getState().account.memberId}`, {
    isPersistent: true,
  });
  const getNextEntry = () =>
    store.getState().uploads.entries.find((entry) => !entry.refusal && !entry.isDraft);
  const isOnline = () => store.getState().connection.status === 'online';
  const failureCounts = new Map();
  let activeUpload = null;

  async function removeUpload(id) {
    store.dispatch(uploadLeft({ id }));
    await persistor.flush();
    await directory.remove([getKey(id)]);
  }

  async function postFile({ id, fields, name, mimeType }, controller) {
    const key = getKey(id);
    if (!(await directory.getUri(key))) throw new ApiError({ status: 410, message: FILE_MISSING });
    // A file that this device cannot decode is sent unchanged, and the server validates it.
    if (IMAGE_TYPES.includes(mimeType)) await directory.shrink(key, mimeType).catch(() => {});
    return session.request({
      ...(await directory.buildUploadRequest(key, { ...fields, id, fileName: name })),
      method: 'post',
      url: '/media',
      timeout: TIMEOUT_MS,
      signal: controller.signal,
      onUploadProgress: ({ progress }) =>
        activeUpload?.id === id && store.dispatch(uploadProgressed({ id, progress })),
    });
  }

  /** A 5xx is retried up to MAX_SERVER_ATTEMPTS, or one file would block all the others. */
  function shouldStopRetrying(id, { isRefusal, status, code }) {
    if (isRefusal || code === 'storage_full') return true;
    if (!(status >= 500)) return false;
    failureCounts.set(id, (failureCounts.get(id) ?? 0) + 1);
    return failureCounts.get(id) >= MAX_SERVER_ATTEMPTS;
  }

  async function processEntry(entry) {
    const { id, type, changesOthers } = entry;
    if (isStaleUpload(store.getState(), entry)) {
      store.dispatch(uploadJudged({ id, refusal: { message: STALE, isStale: true } }));
      return;
    }
    const controller = new AbortController();
    activeUpload = { id, controller };
    store.dispatch(uploadProgressed({ id, progress: 0 }));
    try {
      const record = await postFile(entry, controller);
      store.dispatch(recordsReceived({ changes: { [type]: [record] } }));
      if (changesOthers) await pull();
      await cache.save();
      await removeUpload(id);
    } catch (error) {
      if (controller.signal.aborted && !signal.aborted) return await removeUpload(id);
      if (!shouldStopRetrying(id, error)) throw error;
      const { status, message } = error;
      store.dispatch(uploadJudged({ id, refusal: { message, final: FINAL_STATUSES.includes(status) } }));
    } finally {
      activeUpload = null;
      store.dispatch(uploadProgressed(null));
    }
  }

  const send = serializeTask(async () => {
    try {
      while (getNextEntry() && isOnline() && !signal.aborted) await processEntry(getNextEntry());
      backoff.reset();
    } catch {
      if (!signal.aborted) backoff.scheduleRetry();
    }
  });

  /** Removes files that have no queue entry, which a crash during `removeUpload` or `add` leaves behind. */
  async function removeOrphanedFiles() {
    const keys = await directory.keys();
    const queuedKeys = store.getState().uploads.entries.map(({ id }) => getKey(id));
    await directory.remove(keys.filter((key) => !queuedKeys.includes(key)));
  }
  // A failure is retried at the next start.
  removeOrphanedFiles().catch(() => {});

  const backoff = createBackoff(send);
  signal.addEventListener('abort', () => {
    backoff.reset();
    activeUpload?.controller.abort();
  });

  /** Resolves to null, or to an error message when the file cannot be saved. */
  const saveFile = async (id, picked) =>
    picked.size > MAX_FILE_BYTES
      ? TOO_LARGE
      : directory.take(getKey(id), picked).then(
          () => null,
          () => SAVE_FAILED,
        );

  return {
    send,

    /**
     * Queues picked files, each to become a record of `type`. `fields` are those of `POST /media`. Returns the number
     * of files that the device did not refuse.
     */
    async add(type, fields, files, { isDraft, changesOthers } = {}) {
      let acceptedCount = 0;
      for (const picked of files) {
        const id = device.newId();
        const message = await saveFile(id, picked);
        if (message) device.deletePickedFile(picked);
        else acceptedCount += 1;
        const refusal = message && { message, final: true };
        const { name, mimeType, size: sizeBytes } = picked;
        store.dispatch(
          uploadQueued({ id, type, fields, name, mimeType, sizeBytes, refusal, isDraft, changesOthers }),
        );
        send();
      }
      return acceptedCount;
    },

    /** Sends a draft, with `fields` added to its own. */
    submit(id, fields) {
      store.dispatch(uploadSubmitted({ id, fields, submittedAt: Date.now() }));
      send();
    },

    retry(id) {
      store.dispatch(uploadJudged({ id }));
      send();
    },

    discard(id) {
      if (activeUpload?.id === id) activeUpload.controller.abort();
      return removeUpload(id);
    },

    getUri: (id) => directory.getUri(getKey(id)),
  };
}
