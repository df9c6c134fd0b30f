import { IMAGE_SIZES } from '#domain/rules/files.js';
import { selectStored } from '@/store/selectors/records';
import { downloadWithToken } from './private-files';
import { serializeTask } from './serialize-task';

const LARGEST_FIRST = Object.keys(IMAGE_SIZES).reverse();

const getKey = (id, size) => `${id}.${size}.jpg`;
const parseId = (key) => key.split('.')[0];

/** Caches viewed photos for offline use, for as long as the device holds their records. */
export function createPhotoCache({ device, session, store, signal }) {
  const directory = device.openDirectory(`photos.${store.getState().account.memberId}`);
  const uris = new Map();
  const pendingLoads = new Map();
  let isErased = false;

  async function downloadPhoto(id, size) {
    const url = `${device.apiUrl}/media/${id}?size=${size}`;
    await downloadWithToken(session, (headers) => directory.download(getKey(id, size), url, headers));
    if (isErased) await keepOnly(() => false);
  }

  async function findUri(key) {
    const uri = await directory.getUri(key);
    if (uri) uris.set(key, uri);
    return uri;
  }

  async function keepOnly(predicate) {
    const staleKeys = (await directory.keys()).filter((key) => !predicate(parseId(key)));
    staleKeys.forEach((key) => uris.delete(key));
    await directory.remove(staleKeys);
  }

  const pruneFiles = serializeTask(() =>
    keepOnly((id) => {
      const state = store.getState();
      return !state.records.loaded || selectStored(state, 'photos', id);
    }).catch(() => {}),
  );

  // Records leave the device in two ways: one by one, or by a reset, after which all is loaded again.
  let previousRecords = {};
  const stopWatching = store.subscribe(() => {
    const { records } = store.getState();
    const hasChanged = records.buckets.photos !== previousRecords.buckets?.photos;
    if (records.loaded && (hasChanged || !previousRecords.loaded)) pruneFiles();
    previousRecords = records;
  });
  signal.addEventListener('abort', stopWatching);

  return {
    /** Synchronous: the URI of `size` if it has been loaded, or else that of another loaded size. */
    getLoadedUri: (id, size) =>
      [size, ...LARGEST_FIRST].map((other) => uris.get(getKey(id, other))).find(Boolean),

    /** Resolves to the photo's local URI. If `size` cannot be fetched, to the largest cached one, or undefined. */
    load(id, size) {
      const key = getKey(id, size);
      const resolveUri = async () => {
        if (!(await findUri(key))) await downloadPhoto(id, size).catch(() => {});
        for (const other of [size, ...LARGEST_FIRST])
          if (await findUri(getKey(id, other))) return uris.get(getKey(id, other));
        return undefined;
      };
      if (!pendingLoads.has(key))
        pendingLoads.set(
          key,
          resolveUri().finally(() => pendingLoads.delete(key)),
        );
      return pendingLoads.get(key);
    },

    erase() {
      isErased = true;
      return keepOnly(() => false);
    },
  };
}
