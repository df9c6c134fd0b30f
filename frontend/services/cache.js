import { cacheOpened, recordsEvicted } from '@/store/records';
import { selectEvictable } from '@/store/selectors/eviction';
import { serializeTask } from './serialize-task';

// The format of the stored records. A cache in another format is erased, and loaded again from the server.
const CACHE_VERSION = 1;
// The start waits for each round trip to storage, so reads are large.
const READ_BATCH_SIZE = 64;
// Few enough buckets at once that serialising them does not delay a frame for long.
const WRITE_BATCH_SIZE = 8;
const SAVE_DELAY_MS = 300;

const splitIntoBatches = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Loads a member's records from the device into the store, and keeps saving them. */
export async function openCache(storage, store, saveRetrier) {
  const versionPrefix = `records.${CACHE_VERSION}.`;
  const prefix = `${versionPrefix}${store.getState().account.memberId}.`;
  const positionKey = `${prefix}position`;
  const listMemberKeys = async () => (await storage.keys()).filter((key) => key.startsWith(prefix));

  async function readContents() {
    const contents = { buckets: {} };
    for (const keys of splitIntoBatches(READ_BATCH_SIZE, await listMemberKeys())) {
      (await storage.read(keys)).forEach((text, index) => {
        if (keys[index] === positionKey) return Object.assign(contents, JSON.parse(text));
        const [name, bucket] = keys[index].slice(prefix.length).split('.');
        (contents.buckets[name] ??= {})[bucket] = JSON.parse(text);
      });
    }
    return contents;
  }

  // A cache that is corrupt, or has no cursor to say which of its records still exist, is loaded again.
  const contents = await readContents().catch(() => null);
  if (contents?.cursor) store.dispatch(cacheOpened(contents));
  else {
    const isObsolete = (key) => key.startsWith(prefix) || !key.startsWith(versionPrefix);
    await storage.remove((await storage.keys()).filter(isObsolete));
  }

  let savedRecords = store.getState().records;
  let timer = null;

  const writeChanges = serializeTask(async () => {
    const { records } = store.getState();
    if (records === savedRecords) return;
    const changedBuckets = Object.entries(records.buckets).flatMap(([name, buckets]) =>
      Object.keys({ ...savedRecords.buckets[name], ...buckets })
        .filter((index) => buckets[index] !== savedRecords.buckets[name][index])
        .map((index) => [`${prefix}${name}.${index}`, buckets[index] ?? {}]),
    );
    for (const batch of splitIntoBatches(WRITE_BATCH_SIZE, changedBuckets)) {
      await storage.write(batch.map(([key, bucket]) => [key, JSON.stringify(bucket)]));
    }
    // Last, so that the next pull repairs an interrupted save.
    await storage.write([[positionKey, JSON.stringify({ cursor: records.cursor, loaded: records.loaded })]]);
    savedRecords = records;
  });
  const save = () => saveRetrier.runSave(prefix, writeChanges);

  let observedRecords = savedRecords;
  const unsubscribe = store.subscribe(() => {
    if (store.getState().records === observedRecords) return;
    observedRecords = store.getState().records;
    timer ??= setTimeout(() => {
      timer = null;
      save();
    }, SAVE_DELAY_MS);
  });
  store.dispatch(recordsEvicted(selectEvictable(store.getState(), new Date())));

  return {
    save,
    async close({ erase }) {
      unsubscribe();
      clearTimeout(timer);
      await save();
      // The same key replaces a failed save, whose retry would write the records back.
      if (erase) await saveRetrier.runSave(prefix, async () => storage.remove(await listMemberKeys()));
    },
  };
}
