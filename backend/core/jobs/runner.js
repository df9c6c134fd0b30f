import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems } from 'graphile-worker';
import { recordHeartbeats, unlockExpiredPools, unlockStoppedPool } from './heartbeats.js';
import { startWorkerPool } from './worker-pool.js';

// Each kind of job has its own pool, so that a slow outside service delays neither sends nor database work.
const CONCURRENCY_BY_KIND = { jobs: 4, outsideJobs: 16, deliveryJobs: 32 };

const HEARTBEAT_INTERVAL_MS = 2000;

/** Wraps `task` so that it is not retried when it fails because its workspace was deleted while it ran. */
const ignoreDeletedWorkspace = (db, task) => async (payload, helpers) => {
  try {
    await task(payload, helpers);
  } catch (error) {
    if (!payload?.workspaceId) throw error;
    const { rowCount } = await db.owner.query('select from workspaces where id = $1', [payload.workspaceId]);
    if (rowCount > 0) throw error;
  }
};

function listPoolOptions(db, features) {
  const collectEntries = (key) => features.flatMap((feature) => Object.entries(feature[key] ?? {}));
  const cronItems = collectEntries('schedule').map(([task, match]) => ({ task, match }));
  return Object.entries(CONCURRENCY_BY_KIND).map(([kind, concurrency]) => {
    const taskList = Object.fromEntries(
      collectEntries(kind).map(([name, task]) => [name, ignoreDeletedWorkspace(db, task)]),
    );
    const parsedCronItems = parseCronItems(cronItems.filter(({ task }) => task in taskList));
    return { taskList, parsedCronItems, concurrency };
  });
}

/**
 * Starts the features' jobs, and those on their `schedule` (job name → cron pattern). It replaces a pool that
 * lost its database connection, and takes over the jobs of a process that died. So a job may run twice.
 */
export async function startJobs({ db, log, features }) {
  const startPool = (options) => startWorkerPool({ db, log }, options);
  const activePools = await Promise.all(listPoolOptions(db, features).map(startPool));
  // Pool id → promise. A stopping pool keeps its heartbeat until its last job has finished.
  const stoppingPools = new Map();
  const shutdown = new AbortController();
  const logFailure = (err) => log.warn({ err }, 'Worker pool maintenance failed');

  function beginStopping(pool) {
    const stopped = pool
      .stop()
      .then(() => unlockStoppedPool(db, pool.id))
      .catch(logFailure)
      .finally(() => stoppingPools.delete(pool.id));
    stoppingPools.set(pool.id, stopped);
  }

  let isStopping = false;
  async function maintainPools() {
    await recordHeartbeats(db, [...activePools.map(({ id }) => id), ...stoppingPools.keys()]);
    await unlockExpiredPools(db);
    for (const [index, pool] of activePools.entries()) {
      if (!pool.hasFailed || isStopping) continue;
      activePools[index] = await startPool(pool.options);
      beginStopping(pool);
    }
  }

  let maintenance;
  async function runMaintenanceLoop() {
    const { signal } = shutdown;
    while (!signal.aborted) {
      maintenance = maintainPools().catch(logFailure);
      await maintenance;
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }
  const maintenanceLoop = runMaintenanceLoop();

  return {
    async stop() {
      isStopping = true;
      await maintenance;
      activePools.splice(0).forEach(beginStopping);
      await Promise.all(stoppingPools.values());
      shutdown.abort();
      await maintenanceLoop;
    },
  };
}
