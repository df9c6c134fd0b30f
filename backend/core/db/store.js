import { keepPlansFresh, prepared } from './statements.js';
import { Transaction } from './transaction.js';
import { createWriteQueue } from './write-queue.js';

/** The only way that features reach workspace data: `read` and `write` hand a Transaction to `work`. */
export function createStore({ db, clock, reactions = {} }) {
  async function inTransaction(begin, run) {
    const client = await db.guarded.connect();
    let broken;
    try {
      // A failure here fails what follows too, which reports it.
      client.query(prepared(begin)).catch(() => {});
      const result = await run(client);
      await client.query(prepared('commit'));
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const queueWrite = createWriteQueue(inTransaction);

  function begin(client, actor) {
    keepPlansFresh(client);
    return new Transaction({ client, actor, now: clock.now(), catalogue: db.catalogue, reactions });
  }

  return {
    /** Reads from one snapshot. */
    read: (actor, work) =>
      inTransaction('begin isolation level repeatable read read only', (client) =>
        begin(client, actor).run(work),
      ),

    /** Writes under the workspace's lock. `work` may run twice, and makes no network call and touches no file. */
    write: (actor, work) =>
      queueWrite(actor.workspaceId, (client) => {
        const tx = begin(client, actor);
        return { result: tx.run(work), allSent: tx.allSent };
      }),
  };
}
