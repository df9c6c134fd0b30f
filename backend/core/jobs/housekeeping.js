// Longer than any device would wait to repeat a write.
const IDEMPOTENCY_DAYS = 90;

// A job with no attempts left is kept this long for diagnosis. Its payload can hold a guest's data.
const DELETE_DEAD_JOBS = `
  select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
  where attempts >= max_attempts and run_at < now() - interval '30 days'`;

export const housekeeping = ({ db, clock }) => ({
  schedule: { forget_idempotency_keys: '20 3 * * *', delete_dead_jobs: '25 3 * * *' },
  jobs: {
    delete_dead_jobs: () => db.owner.query(DELETE_DEAD_JOBS),
    async forget_idempotency_keys() {
      await db.owner.query(
        `delete from idempotency_keys where created_at < $1::timestamptz - make_interval(days => $2)`,
        [clock.now(), IDEMPOTENCY_DAYS],
      );
    },
  },
});
