import { IMAGE_TYPES, MAX_FILE_BYTES, TOO_LARGE } from '#domain/rules/files.js';
import { defineText } from '@/locales';
import { recordsReceived } from '@/store/records';
import { uploadJudged, uploadLeft, uploadProgressed, uploadQueued, uploadSubmitted } from '@/store/uploads';
import { createBackoff } from './backoff';
import { ApiError } from './http';
import { oneAtATime } from './one-at-a-time';
import { isStaleUpload } from './second-thoughts';

const TIMEOUT_MS = 5 * 60_000;
const SERVER_TRIES = 5;
const NOT_KEPT = defineText(
  'This file could not be read or saved. Free some space on this device and choose it again.',
);
const LOST = defineText('This file is no longer on this device. Choose it again.');
const STALE = defineText('You wrote this over an hour ago. Should it still go?');
// The file itself is at fault, so another try would end the same way.
const FINAL_STATUSES = [410, 413, 415, 422];

const keyOf = (id) => `${id}.upload`;

/** The uploads' own lane beside the outbox, so that a photo never holds up an edit. Files go one at a time, in order. */
export function createUploads({ device, session, store, persistor, cache, pull, signal }) {
  const folder = device.openDirectory(`uploads.${store.getState().account.memberId}`, { isPersistent: true });
  const nextEntry = () => store.getState().uploads.entries.find((entry) => !entry.refusal && !entry.isDraft);
  const isOnline = () => store.getState().connection.status === 'online';
  const failures = new Map();
  let current = null;

  async function forget(id) {
    store.dispatch(uploadLeft({ id }));
    await persistor.flush();
    await folder.remove([keyOf(id)]);
  }

  async function post({ id, fields, name, mimeType }, stopper) {
    const key = keyOf(id);
    if (!(await folder.getUri(key))) throw new ApiError({ status: 410, message: LOST });
    // What this device can't decode goes as it is, for the server to judge.
    if (IMAGE_TYPES.includes(mimeType)) await folder.shrink(key, mimeType).catch(() => {});
    return session.request({
      ...(await folder.buildUploadRequest(key, { ...fields, id, fileName: name })),
      method: 'post',
      url: '/media',
      timeout: TIMEOUT_MS,
      signal: stopper.signal,
      onUploadProgress: ({ progress }) =>
        current?.id === id && store.dispatch(uploadProgressed({ id, progress })),
    });
  }

  /** A server's failure is tried a few times only, or one file would hold up all the others. */
  function needsItsAuthor(id, { isRefusal, status, code }) {
    if (isRefusal || code === 'storage_full') return true;
    if (!(status >= 500)) return false;
    failures.set(id, (failures.get(id) ?? 0) + 1);
    return failures.get(id) >= SERVER_TRIES;
  }

  async function settle(entry) {
    const { id, type, changesOthers } = entry;
    if (isStaleUpload(store.getState(), entry)) {
      store.dispatch(uploadJudged({ id, refusal: { message: STALE, isStale: true } }));
      return;
    }
    const stopper = new AbortController();
    current = { id, stopper };
    store.dispatch(uploadProgressed({ id, progress: 0 }));
    try {
      const record = await post(entry, stopper);
      store.dispatch(recordsReceived({ changes: { [type]: [record] } }));
      if (changesOthers) await pull();
      await cache.save();
      await forget(id);
    } catch (error) {
      if (stopper.signal.aborted && !signal.aborted) return await forget(id);
      if (!needsItsAuthor(id, error)) throw error;
      const { status, message } = error;
      store.dispatch(uploadJudged({ id, refusal: { message, final: FINAL_STATUSES.includes(status) } }));
    } finally {
      current = null;
      store.dispatch(uploadProgressed(null));
    }
  }

  const send = oneAtATime(async () => {
    try {
      while (nextEntry() && isOnline() && !signal.aborted) await settle(nextEntry());
      backoff.reset();
    } catch {
      if (!signal.aborted) backoff.later();
    }
  });

  /** Removes files that have no queue entry, which a crash during `forget` or `add` leaves behind. */
  async function removeOrphanedFiles() {
    const keys = await folder.keys();
    const queuedKeys = store.getState().uploads.entries.map(({ id }) => keyOf(id));
    await folder.remove(keys.filter((key) => !queuedKeys.includes(key)));
  }
  // A failure is retried at the next start.
  removeOrphanedFiles().catch(() => {});

  const backoff = createBackoff(send);
  signal.addEventListener('abort', () => {
    backoff.reset();
    current?.stopper.abort();
  });

  /** Gives what is wrong, if the file can't be kept for sending. */
  const keep = async (id, picked) =>
    picked.size > MAX_FILE_BYTES
      ? TOO_LARGE
      : folder.take(keyOf(id), picked).then(
          () => null,
          () => NOT_KEPT,
        );

  return {
    send,

    /** Queues picked files, each to become a record of `type`. `fields` are those of `POST /media`. */
    async add(type, fields, files, { isDraft, changesOthers } = {}) {
      for (const picked of files) {
        const id = device.newId();
        const message = await keep(id, picked);
        if (message) device.deletePickedFile(picked);
        const refusal = message && { message, final: true };
        const { name, mimeType, size: sizeBytes } = picked;
        store.dispatch(
          uploadQueued({ id, type, fields, name, mimeType, sizeBytes, refusal, isDraft, changesOthers }),
        );
        send();
      }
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
      if (current?.id === id) current.stopper.abort();
      return forget(id);
    },

    getUri: (id) => folder.getUri(keyOf(id)),
  };
}
