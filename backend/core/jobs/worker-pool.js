import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { createPool } from '../db/connections.js';

// One connection listens, and the other runs the workers' queries in order.
const CONNECTION_COUNT = 2;

const POOL_POLL_INTERVAL_MS = 500;
// Long, because every idle worker queries at this interval. `pollWithOneWorker` finds the jobs that fall due.
const WORKER_POLL_INTERVAL_MS = 60_000;

// Only batched job updates report a failure, as `pool:fatalError`. Unbatched ones reject unhandled.
const BATCHED_UPDATES = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

/** Delays a fetch until the batch timer has fired, so that it sees the queue that the last job unlocked. */
const waitForBatchTimer = () => sleep(0, null);

// The library's own log text embeds error messages, which can quote guests' data.
const createLogger = (log) =>
  new Logger(() => (level, _text, { error, fatalError, job } = {}) => {
    if (level !== 'error') return;
    const fields = { err: error ?? fatalError, task: job?.task_identifier, jobId: job?.id };
    log.error(fields, job ? 'A job failed' : 'The job queue reported an error');
  });

/** Wakes one idle worker at each interval and another whenever a job starts, until `graphilePool` shuts down. */
function pollWithOneWorker(graphilePool, events) {
  const wakeWorker = () => graphilePool.nudge(1);
  const timer = setInterval(wakeWorker, POOL_POLL_INTERVAL_MS);
  events.on('job:start', wakeWorker).once('pool:gracefulShutdown', () => {
    clearInterval(timer);
    events.off('job:start', wakeWorker);
  });
}

/**
 * Runs one graphile-worker pool with `options` (`taskList`, `parsedCronItems`, `concurrency`). `hasFailed` turns
 * true when one of its queries fails: it may then hold a lock on a job that none of its workers is running.
 */
export async function startWorkerPool({ db, log }, options) {
  const pgPool = createPool({ connectionString: db.connectionString, max: CONNECTION_COUNT });
  const workerPool = { id: null, options, hasFailed: false, stop };
  const markFailed = () => (workerPool.hasFailed = true);
  const events = new EventEmitter()
    .on('pool:create', (event) => {
      workerPool.id = event.workerPool.id;
      pollWithOneWorker(event.workerPool, events);
    })
    .on('worker:getJob:error', markFailed)
    .on('pool:fatalError', markFailed);

  const runner = await run({
    ...options,
    pgPool,
    events,
    logger: createLogger(log),
    pollInterval: WORKER_POLL_INTERVAL_MS,
    noHandleSignals: true,
    forbiddenFlags: waitForBatchTimer,
    preset: { worker: BATCHED_UPDATES },
  });

  /** Resolves once the running jobs have finished. */
  async function stop() {
    // After a fatal error the runner stops itself, and `runner.stop()` rejects.
    await Promise.allSettled([runner.stop(), runner.promise]);
    await pgPool.end();
  }

  return workerPool;
}
