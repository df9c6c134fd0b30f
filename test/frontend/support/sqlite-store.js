const rows = new Map();
let isLocked = false;

async function runTransaction(writeRows) {
  if (isLocked) throw new Error('database is locked');
  isLocked = true;
  await new Promise((resolve) => setImmediate(resolve));
  writeRows();
  isLocked = false;
}

/** A mock of expo-sqlite/kv-store. Like the real one, it rejects a batch write that overlaps another. */
export default {
  getAllKeys: async () => [...rows.keys()],
  multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
  multiSet: (pairs) => runTransaction(() => pairs.forEach(([key, value]) => rows.set(key, value))),
  multiRemove: (keys) => runTransaction(() => keys.forEach((key) => rows.delete(key))),
};
