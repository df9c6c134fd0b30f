import { IMAGE_SIZES } from '#domain/rules/files.js';
import { selectStored } from '@/store/selectors/records';
import { oneAtATime } from './one-at-a-time';
import { downloadWithToken } from './private-files';

/** The record types whose images may stay on the device. */
const KEPT_TYPES = ['photos'];

const LARGEST_FIRST = Object.keys(IMAGE_SIZES).reverse();

const keyOf = (id, size) => `${id}.${size}.jpg`;
const idOf = (key) => key.split('.')[0];

/** Keeps the photos that were seen, for use offline, for as long as the device holds their records. */
export function createPhotoCache({ device, session, store, signal }) {
  const folder = device.openDirectory(`photos.${store.getState().account.memberId}`);
  const uris = new Map();
  const loading = new Map();
  let erased = false;

  async function download(id, size) {
    const url = `${device.apiUrl}/media/${id}?size=${size}`;
    await downloadWithToken(session, (headers) => folder.download(keyOf(id, size), url, headers));
    if (erased) await keepOnly(() => false);
  }

  async function find(key) {
    const uri = await folder.getUri(key);
    if (uri) uris.set(key, uri);
    return uri;
  }

  async function keepOnly(isWanted) {
    const unwanted = (await folder.keys()).filter((key) => !isWanted(idOf(key)));
    unwanted.forEach((key) => uris.delete(key));
    await folder.remove(unwanted);
  }

  const prune = oneAtATime(() =>
    keepOnly((id) => {
      const state = store.getState();
      return !state.records.loaded || KEPT_TYPES.some((type) => selectStored(state, type, id));
    }).catch(() => {}),
  );

  // Records leave the device in two ways: one by one, or by a reset, after which all is loaded again.
  let seen = {};
  const stopWatching = store.subscribe(() => {
    const { records } = store.getState();
    const changed = KEPT_TYPES.some((type) => records.buckets[type] !== seen.buckets?.[type]);
    if (records.loaded && (changed || !seen.loaded)) prune();
    seen = records;
  });
  signal.addEventListener('abort', stopWatching);

  return {
    /** What can be drawn at once: this size if it was loaded before, or else another. */
    getLoadedUri: (id, size) =>
      [size, ...LARGEST_FIRST].map((other) => uris.get(keyOf(id, other))).find(Boolean),

    /** The photo's address on this device. If this size can't be fetched, the best that is here, or nothing. */
    load(id, size) {
      const key = keyOf(id, size);
      const fetchIt = async () => {
        if (!(await find(key))) await download(id, size).catch(() => {});
        for (const other of [size, ...LARGEST_FIRST])
          if (await find(keyOf(id, other))) return uris.get(keyOf(id, other));
        return undefined;
      };
      if (!loading.has(key))
        loading.set(
          key,
          fetchIt().finally(() => loading.delete(key)),
        );
      return loading.get(key);
    },

    erase() {
      erased = true;
      return keepOnly(() => false);
    },
  };
}
