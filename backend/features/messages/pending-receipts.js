// A burst of sends brings two receipts for each. They share one low-priority job per workspace, because a job
// for each would slow every worker's fetch, and delay guests' messages and the sends that are still due.
import { systemOf } from '../../core/db/transaction.js';

const BATCH_SIZE = 10;

const NEXT_BATCH = `select id, channel, event from pending_receipts order by id limit ${BATCH_SIZE}`;

// A statement does not see the row that it inserts.
const INSERT_RECEIPT = `
  with inserted as (insert into pending_receipts (channel, event) values ($1, $2))
  select not exists (select from pending_receipts) as "isFirst"`;

const hasPendingReceipts = async (tx) => (await tx.query('select from pending_receipts limit 1')).length > 0;

function enqueueReceiptsJob(tx) {
  const name = `receipts ${tx.workspaceId}`;
  tx.enqueue('apply_receipts', {}, { key: name, queue: name, priority: 1 });
}

export const isSuccessReceipt = ({ kind, status }) => kind === 'receipt' && status !== 'failed';

export async function storeReceipt(tx, channel, event) {
  const [{ isFirst }] = await tx.query(INSERT_RECEIPT, [channel, event]);
  if (isFirst) enqueueReceiptsJob(tx);
}

/** The job that passes one batch to `receiveEvent(tx, channel, event)`, and enqueues itself for the next. */
export function createReceiptsJob({ store }, receiveEvent) {
  function applyReceipt(system, { id, channel, event }) {
    const deleteAndRun = (work) =>
      store.write(system, (tx) => {
        tx.query('delete from pending_receipts where id = $1', [id]);
        return work(tx);
      });
    // A receipt that throws is retried as a job of its own, so that it blocks no other.
    return deleteAndRun((tx) => receiveEvent(tx, channel, event)).catch(() =>
      deleteAndRun((tx) => tx.enqueue('receive_event', { channel, event })),
    );
  }

  return async ({ workspaceId }) => {
    const system = systemOf(workspaceId);
    const batch = await store.read(system, (tx) => tx.query(NEXT_BATCH));
    await Promise.all(batch.map((receipt) => applyReceipt(system, receipt)));
    await store.write(system, async (tx) => {
      if (await hasPendingReceipts(tx)) enqueueReceiptsJob(tx);
    });
  };
}
