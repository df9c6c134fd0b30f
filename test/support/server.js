import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from '../../dev/api-client.js';
import { createDatabase, dropDatabase, runOnServer } from '../../dev/local-database.js';
import { startStack } from '../../dev/stack.js';
import { ensureTemplateDatabase } from './template-database.js';
import { waitUntil } from './wait-until.js';

// A job's `run_at` lags the server's clock by the latency of its transaction, so one that is nearly due runs now.
const BRING_JOBS_FORWARD = `
  select graphile_worker.reschedule_jobs(array[id],
      run_at => case when shifted between now() and now() + interval '500 ms' then now() else shifted end),
    pg_notify('jobs:insert', '{"count":1}')
  from graphile_worker.jobs, lateral (select run_at - $1 * interval '1 millisecond' as shifted) shift`;

const SELECT_DUE_JOBS = {
  name: 'due_jobs',
  text: 'select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or last_error is not null',
};

// Every other table's rows cascade from these.
const DELETE_ALL_DATA = ['workspaces', 'accounts', 'access_requests', 'sign_in_codes', 'throttles']
  .map((table) => `delete from ${table}`)
  .join(';');

// A running job is not deleted, and `count` is from before the deletion.
const DELETE_WAITING_JOBS = `
  select count(*)::int, (select count(*) from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))) as deleted
  from graphile_worker.jobs`;

export const uniqueName = (prefix) => `${prefix}_${randomUUID().slice(0, 8)}`;

/** Returns the URL of a new, migrated database. Its tables stay small and its data need not survive a crash. */
async function createTestDatabase(name) {
  const url = await createDatabase(name, await ensureTemplateDatabase());
  await runOnServer(`
    alter database ${name} set plan_cache_mode = force_generic_plan;
    alter database ${name} set synchronous_commit = off`);
  return url;
}

const getClockOffset = (startsAt) => (startsAt ? Date.parse(startsAt) - Date.now() : 0);

/** The real server on a database of its own. Its clock runs, from `startsAt` if given, and can be moved on. */
export async function startTestServer({
  startsAt,
  database = uniqueName('innlet_test'),
  settings,
  ...stackOptions
} = {}) {
  let clockOffsetMs = getClockOffset(startsAt);
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const mediaDir = join(tmpdir(), database);
  const stack = await startStack({
    clock,
    ...stackOptions,
    settings: {
      DATABASE_URL: await createTestDatabase(database),
      MEDIA_DIR: mediaDir,
      ...settings,
    },
  });

  /** Waits until every job that is due has run. A job that threw fails the test. */
  const settle = () =>
    waitUntil(async () => {
      const { rows } = await stack.db.owner.query(SELECT_DUE_JOBS);
      const failed = rows.find((job) => job.last_error);
      if (failed) throw new Error(`${failed.task_identifier} failed: ${failed.last_error}`);
      return rows.length === 0;
    });

  async function pass(ms) {
    await settle();
    clockOffsetMs += ms;
    await stack.db.owner.query(BRING_JOBS_FORWARD, [ms]);
    await settle();
  }

  const deleteJobs = () =>
    waitUntil(async () => (await stack.db.owner.query(DELETE_WAITING_JOBS)).rows[0].count === 0);

  return {
    ...stack,
    mediaDir,
    anonymous: apiClient(stack.url),
    settle,
    /** Moves the clock on, and runs the jobs that fall due. */
    pass,
    passUntil: (instant) => pass(new Date(instant) - clock.now()),
    /** Deletes all rows, jobs, files and server mail, and restarts the clock at `options.startsAt`. */
    async reset(options = {}) {
      await deleteJobs();
      await stack.db.owner.query(DELETE_ALL_DATA);
      // Deleting a row can enqueue a job.
      await deleteJobs();
      await rm(mediaDir, { recursive: true, force: true });
      stack.standIns.mail.serverMail.length = 0;
      clockOffsetMs = getClockOffset(options.startsAt);
    },
    async close() {
      await stack.close();
      await Promise.all([dropDatabase(database), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}
