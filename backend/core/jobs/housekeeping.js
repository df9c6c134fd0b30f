// Longer than any device would wait to repeat a write.
const IDEMPOTENCY_DAYS = 90;

export const housekeeping = ({ db, clock }) => ({
  schedule: { forget_idempotency_keys: '20 3 * * *' },
  jobs: {
    async forget_idempotency_keys() {
      await db.owner.query(
        `delete from idempotency_keys where created_at < $1::timestamptz - make_interval(days => $2)`,
        [clock.now(), IDEMPOTENCY_DAYS],
      );
    },
  },
});
