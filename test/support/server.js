import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from '../../dev/api-client.js';
import { createDatabase, dropDatabase } from '../../dev/local-database.js';
import { startStack } from '../../dev/stack.js';
import { ensureTemplateDatabase } from './template-database.js';
import { waitUntil } from './wait-until.js';

// A job's `run_at` lags the server's clock by the latency of its transaction, so one that is nearly due runs now.
const BRING_JOBS_FORWARD = `
  select graphile_worker.reschedule_jobs(array[id],
      run_at => case when shifted between now() and now() + interval '500 ms' then now() else shifted end),
    pg_notify('jobs:insert', '{"count":1}')
  from graphile_worker.jobs, lateral (select run_at - $1 * interval '1 millisecond' as shifted) shift`;

const JOBS_AT_HAND =
  'select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or last_error is not null';

export const uniqueName = (prefix) => `${prefix}_${randomUUID().slice(0, 8)}`;

/** The real server on a database of its own. Its clock runs, from `startsAt` if given, and can be moved on. */
export async function startTestServer({
  startsAt,
  database = uniqueName('innlet_test'),
  settings,
  ...stackOptions
} = {}) {
  let ahead = startsAt ? Date.parse(startsAt) - Date.now() : 0;
  const clock = { now: () => new Date(Date.now() + ahead) };
  const mediaDir = join(tmpdir(), database);
  const stack = await startStack({
    clock,
    ...stackOptions,
    settings: {
      DATABASE_URL: await createDatabase(database, await ensureTemplateDatabase()),
      MEDIA_DIR: mediaDir,
      ...settings,
    },
  });

  /** Waits until every job that is due has run. A job that threw fails the test. */
  const settle = () =>
    waitUntil(async () => {
      const { rows } = await stack.db.owner.query(JOBS_AT_HAND);
      const failed = rows.find((job) => job.last_error);
      if (failed) throw new Error(`${failed.task_identifier} failed: ${failed.last_error}`);
      return rows.length === 0;
    });

  async function pass(ms) {
    await settle();
    ahead += ms;
    await stack.db.owner.query(BRING_JOBS_FORWARD, [ms]);
    await settle();
  }

  return {
    ...stack,
    mediaDir,
    anonymous: apiClient(stack.url),
    settle,
    /** Moves the clock on, and runs the jobs that fall due. */
    pass,
    passUntil: (instant) => pass(new Date(instant) - clock.now()),
    async close() {
      await stack.close();
      await Promise.all([dropDatabase(database), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}
