import { systemOf } from '../../core/db/transaction.js';

/** The most calls that one workspace's channel has in progress, over all server processes. */
export const MAX_CONCURRENT_SENDS = 4;

// The oldest queued message of each conversation on channel $1. The others wait, so that a guest reads in order.
const QUEUE_HEADS = `
  select distinct on (conversation_id) id, posted_at, coalesce(retry_at, $2) as due_at from messages
  where channel = $1 and status = 'queued' and posted_at is not null order by conversation_id, posted_at`;

const DUE_MESSAGES = `
  select id from (${QUEUE_HEADS}) heads where due_at <= $2 order by posted_at limit ${MAX_CONCURRENT_SENDS}`;

const NEXT_DUE_TIME = `select min(due_at) as at from (${QUEUE_HEADS}) heads`;

/** Enqueues the one delivery job of this workspace's `channel`, so a slow service occupies only one worker. */
export function enqueueDelivery(tx, channel, at = tx.now) {
  const name = `deliver ${tx.workspaceId} ${channel}`;
  tx.enqueue('deliver_messages', { channel }, { at, key: name, queue: name });
}

/**
 * The job that calls `deliverMessage` for one batch. It enqueues itself for the next, behind the other
 * workspaces' jobs, so that a large backlog does not starve them.
 */
export const createDeliveryJob =
  ({ store }, deliverMessage) =>
  async ({ workspaceId, channel }) => {
    const system = systemOf(workspaceId);
    const batch = await store.read(system, (tx) => tx.query(DUE_MESSAGES, [channel, tx.now]));
    // The job keeps its queue locked until every call has ended, also when one of them throws.
    const results = await Promise.allSettled(batch.map(({ id }) => deliverMessage(system, { id, channel })));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;

    await store.write(system, async (tx) => {
      const [next] = await tx.query(NEXT_DUE_TIME, [channel, tx.now]);
      if (next.at) enqueueDelivery(tx, channel, next.at);
    });
  };
