import { prepared } from './statements.js';

// How long, and how large, a batch may grow while it holds the workspace's lock.
const BATCH_MS = 20;
const BATCH_SIZE = 100;

/**
 * Runs each workspace's writes one after another, on one connection, so that waiting for its lock never fills
 * the pool. Writes that pile up share a commit, which is the slow part. If one of them fails, each of that
 * batch runs again alone: so `start(client)` may be called twice, and must touch nothing but the database.
 * It gives the write's `result`, and `allSent` when what follows need not wait for that.
 */
export function createWriteQueue(inTransaction) {
  const queues = new Map();

  async function commitBatch(workspaceId, queue) {
    const batch = [queue.shift()];
    const results = [];
    const [commit] = await Promise.allSettled([
      inTransaction('begin', async (client) => {
        // A failure here fails the first write too, which reports it.
        client.query(prepared('select lock_workspace($1)', [workspaceId])).catch(() => {});
        const closesAt = performance.now() + BATCH_MS;
        for (const write of batch) {
          const { result, allSent } = write.start(client);
          results.push(Promise.allSettled([result]));
          if (!allSent) await result;
          const hasRoom = !write.alone && batch.length < BATCH_SIZE && performance.now() < closesAt;
          if (hasRoom && queue.length > 0) batch.push(queue.shift());
        }
      }),
    ]);

    // PostgreSQL turns a commit that follows a failed statement into a rollback.
    const outcomes = (await Promise.all(results)).flat();
    const failedWrite = outcomes.find(({ status }) => status === 'rejected');
    if (failedWrite && batch.length > 1) {
      queue.unshift(...batch.map((write) => ({ ...write, alone: true })));
    } else if (failedWrite || commit.status === 'rejected') {
      // A commit that got no answer may have succeeded, so it is never repeated.
      batch.forEach((write) => write.reject((failedWrite ?? commit).reason));
    } else {
      batch.forEach((write, index) => write.resolve(outcomes[index].value));
    }
  }

  async function drain(workspaceId, queue) {
    queues.set(workspaceId, queue);
    while (queue.length > 0) await commitBatch(workspaceId, queue);
    queues.delete(workspaceId);
  }

  return (workspaceId, start) =>
    new Promise((resolve, reject) => {
      const write = { start, resolve, reject };
      if (queues.has(workspaceId)) queues.get(workspaceId).push(write);
      else drain(workspaceId, [write]);
    });
}
