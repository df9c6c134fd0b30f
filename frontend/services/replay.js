import { writeHeld, writeLeft, writeRefused } from '@/store/outbox';
import { createBackoff } from './backoff';
import { getHoldReason } from './held-writes';
import { sendWrite } from './send-write';
import { serializeTask } from './serialize-task';

/** Returns `replay()`, which sends the outbox's writes in order, each after the previous one's response. */
export function createReplay(workspace) {
  const { store, persistor, cache, pull, signal } = workspace;
  const getNextEntry = () => store.getState().outbox.entries.find((entry) => !entry.refusal && !entry.held);

  /** Resolves to the action that holds, removes or refuses `entry`. */
  async function processEntry(entry) {
    const reason = getHoldReason(store.getState(), entry);
    if (reason) return writeHeld({ key: entry.key, reason });
    try {
      await sendWrite(workspace, entry);
      // The response has one record. The entry stays applied until the other changed ones are pulled.
      if (entry.changesOthers) await pull();
      // Otherwise an offline restart would show neither the write nor its result.
      await cache.save();
      return writeLeft(entry);
    } catch (error) {
      if (!error.isRefusal) throw error;
      return entry.quiet
        ? writeLeft(entry)
        : writeRefused({ key: entry.key, message: error.message, fields: error.fields });
    }
  }

  const replay = serializeTask(async () => {
    try {
      // `getHoldReason` needs the changes that were made while the device was offline.
      if (getNextEntry() && store.getState().connection.status !== 'online') await pull();
      while (getNextEntry() && !signal.aborted) {
        const entry = getNextEntry();
        await persistor.flush();
        store.dispatch(await processEntry(entry));
      }
      backoff.reset();
    } catch {
      if (!signal.aborted) backoff.scheduleRetry();
    }
  });

  const backoff = createBackoff(replay);
  signal.addEventListener('abort', backoff.reset);
  return replay;
}
