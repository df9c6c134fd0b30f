import { ChannelManagerError } from '#domain/rules/channel-manager.js';
import { savePosition } from '../connections/index.js';
import { openSession, setConnectionFault } from './session.js';

// After the last retry the job is dropped. The next periodic pull covers it.
export const RETRY_DELAYS_MS = [2000, 8000, 30_000, 120_000, 300_000];
const MAX_RETRY_AFTER_MS = 10 * 60_000;

/** A workspace's reads share one queue, so an older response never overwrites a newer one. Duplicates collapse. */
export function enqueueRead(tx, task, params = {}, { at, retryCount = 0 } = {}) {
  const key = [task, tx.workspaceId, ...Object.values(params)].join(' ');
  tx.enqueue(task, { params, retryCount }, { at, key, queue: `channel-manager ${tx.workspaceId}` });
}

async function handleFailure(tx, connection, { task, params, retryCount }, { reason, retryAfterMs }) {
  if (reason === 'bad_credentials' || retryCount >= RETRY_DELAYS_MS.length) {
    return setConnectionFault(tx, connection, reason);
  }
  const delayMs = Math.max(RETRY_DELAYS_MS[retryCount], Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
  const at = new Date(+tx.now + delayMs);
  if (reason === 'rate_limited') savePosition(tx, connection, { rateLimitedUntil: at });
  enqueueRead(tx, task, params, { at, retryCount: retryCount + 1 });
}

/** Turns `{ task: (session, params) => … }` into jobs that back off after a failure and respect the rate limit. */
export function createReadJobs(context, handlers) {
  async function runJob(task, { workspaceId, params = {}, retryCount = 0 }) {
    const session = await openSession(context, workspaceId);
    if (!session) return;
    const { connection } = session;
    // Only the pull tries a refused key again, so the connection recovers if the refusal was the service's fault.
    if (connection.status === 'disconnected' && task !== 'pull_channel_manager') return;

    const rateLimitedUntil = new Date(connection.position?.rateLimitedUntil ?? 0);
    if (rateLimitedUntil > context.clock.now()) {
      return session.write((tx) => enqueueRead(tx, task, params, { at: rateLimitedUntil, retryCount }));
    }
    try {
      await handlers[task](session, params);
    } catch (error) {
      if (!(error instanceof ChannelManagerError)) throw error;
      await session.write((tx) => handleFailure(tx, connection, { task, params, retryCount }, error));
    }
  }

  return Object.fromEntries(Object.keys(handlers).map((task) => [task, (payload) => runJob(task, payload)]));
}
