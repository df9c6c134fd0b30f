import { Logger, parseCronItems, run } from 'graphile-worker';

// Jobs that wait on outside services have workers of their own, so that a slow one holds up nothing else.
const WORKERS = { jobs: 4, outsideJobs: 16 };

/** Starts the features' `jobs` and `outsideJobs`, and those on their `schedule` (job name → cron pattern). */
export async function startJobs({ db, log, features }) {
  const gather = (key) => Object.assign({}, ...features.map((feature) => feature[key]));
  const logger = new Logger(() => (level, message) => log[level === 'error' ? 'error' : 'debug'](message));
  const schedule = Object.entries(gather('schedule')).map(([task, match]) => ({ task, match }));

  const runners = await Promise.all(
    Object.entries(WORKERS).map(([kind, concurrency]) => {
      const taskList = gather(kind);
      return run({
        pgPool: db.owner,
        taskList,
        parsedCronItems: parseCronItems(schedule.filter(({ task }) => task in taskList)),
        concurrency,
        pollInterval: 1000,
        logger,
        noHandleSignals: true,
      });
    }),
  );
  return { stop: () => Promise.all(runners.map((runner) => runner.stop())) };
}
