import { cacheOpened, recordsEvicted } from '@/store/records';
import { selectEvictable } from '@/store/selectors/eviction';
import { oneAtATime } from './one-at-a-time';

// The format of the stored records. A cache in another format is erased, and loaded again from the server.
const CACHE_VERSION = 1;
// The start waits for each round trip to storage, so reads are large.
const READ_AT_ONCE = 64;
// Few enough buckets at once that serialising them does not delay a frame for long.
const WRITE_AT_ONCE = 8;
const SAVE_AFTER_MS = 300;

const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Loads a member's records from the device into the store, and keeps saving them. */
export async function openCache(storage, store, saveRetrier) {
  const versionPrefix = `records.${CACHE_VERSION}.`;
  const prefix = `${versionPrefix}${store.getState().account.memberId}.`;
  const positionKey = `${prefix}position`;
  const ownKeys = async () => (await storage.keys()).filter((key) => key.startsWith(prefix));

  async function load() {
    const opened = { buckets: {} };
    for (const keys of inGroupsOf(READ_AT_ONCE, await ownKeys())) {
      (await storage.read(keys)).forEach((text, index) => {
        if (keys[index] === positionKey) return Object.assign(opened, JSON.parse(text));
        const [name, bucket] = keys[index].slice(prefix.length).split('.');
        (opened.buckets[name] ??= {})[bucket] = JSON.parse(text);
      });
    }
    // Without a cursor nothing says which of these records still exist.
    if (opened.cursor) store.dispatch(cacheOpened(opened));
    else
      await storage.remove(
        (await storage.keys()).filter((key) => key.startsWith(prefix) || !key.startsWith(versionPrefix)),
      );
  }

  await load();
  let saved = store.getState().records;
  let timer = null;

  const writeChanges = oneAtATime(async () => {
    const { records } = store.getState();
    if (records === saved) return;
    const changed = Object.entries(records.buckets).flatMap(([name, buckets]) =>
      Object.keys({ ...saved.buckets[name], ...buckets })
        .filter((index) => buckets[index] !== saved.buckets[name][index])
        .map((index) => [`${prefix}${name}.${index}`, buckets[index] ?? {}]),
    );
    for (const group of inGroupsOf(WRITE_AT_ONCE, changed)) {
      await storage.write(group.map(([key, bucket]) => [key, JSON.stringify(bucket)]));
    }
    // Last, so that a save that is cut short is made good by the next pull.
    await storage.write([[positionKey, JSON.stringify({ cursor: records.cursor, loaded: records.loaded })]]);
    saved = records;
  });
  const save = () => saveRetrier.runSave(prefix, writeChanges);

  let noticed = saved;
  const unsubscribe = store.subscribe(() => {
    if (store.getState().records === noticed) return;
    noticed = store.getState().records;
    timer ??= setTimeout(() => {
      timer = null;
      save();
    }, SAVE_AFTER_MS);
  });
  store.dispatch(recordsEvicted(selectEvictable(store.getState(), new Date())));

  return {
    save,
    async close({ erase }) {
      unsubscribe();
      clearTimeout(timer);
      await save();
      // The same key replaces a failed save, whose retry would write the records back.
      if (erase) await saveRetrier.runSave(prefix, async () => storage.remove(await ownKeys()));
    },
  };
}
