import { writeHeld, writeLeft, writeRefused } from '@/store/outbox';
import { createBackoff } from './backoff';
import { oneAtATime } from './one-at-a-time';
import { reasonToAsk } from './second-thoughts';
import { sendWrite } from './send-write';

/** Gives `replay()`, which sends the outbox's writes in order, each only after the one before has its answer. */
export function createReplay(workspace) {
  const { store, persistor, cache, pull, signal } = workspace;
  const nextEntry = () => store.getState().outbox.entries.find((entry) => !entry.refusal && !entry.held);

  async function settle(entry) {
    const reason = reasonToAsk(store.getState(), entry);
    if (reason) return writeHeld({ key: entry.key, reason });
    try {
      await sendWrite(workspace, entry);
      // The answer holds one record. Until the others are here, the waiting write stands in for them.
      if (entry.changesOthers) await pull();
      // Or a restart without a connection would show neither the write nor its result.
      await cache.save();
      return writeLeft(entry);
    } catch (error) {
      if (!error.isRefusal) throw error;
      return entry.quiet
        ? writeLeft(entry)
        : writeRefused({ key: entry.key, message: error.message, fields: error.fields });
    }
  }

  const replay = oneAtATime(async () => {
    try {
      // Whether a write should still go depends on what happened while the device was away.
      if (nextEntry() && store.getState().connection.status !== 'online') await pull();
      while (nextEntry() && !signal.aborted) {
        const entry = nextEntry();
        await persistor.flush();
        store.dispatch(await settle(entry));
      }
      backoff.reset();
    } catch {
      if (!signal.aborted) backoff.later();
    }
  });

  const backoff = createBackoff(replay);
  signal.addEventListener('abort', backoff.reset);
  return replay;
}
