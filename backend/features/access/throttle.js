import { tooMany } from '../../core/refusals.js';

const MINUTE_MS = 60_000;

const LIMITS = {
  codesPerAddress: { max: 5, windowMs: 10 * MINUTE_MS },
  // With 5 attempts a code, guessing succeeds with a probability of 150 in a million a day.
  codesPerAddressDaily: { max: 30, windowMs: 24 * 60 * MINUTE_MS },
  codesPerClient: { max: 60, windowMs: 5 * MINUTE_MS },
  loginsPerClient: { max: 120, windowMs: 5 * MINUTE_MS },
  requestsPerClient: { max: 60, windowMs: 30 * MINUTE_MS },
  invitesPerMember: { max: 200, windowMs: 24 * 60 * MINUTE_MS },
};

const INCREMENT_COUNT = `
  insert into throttles as t values ($1, 1, $3)
  on conflict (key) do update set
    count = case when t.resets_at <= $2 then 1 else t.count + 1 end,
    resets_at = case when t.resets_at <= $2 then $3 else t.resets_at end
  returning count, resets_at`;

/** Rate limits on sign-in and outgoing mail. They are counted in the database, so they hold across processes. */
export const createThrottle = ({ db, clock }) => ({
  /** Counts one request by `subject` against `limit`, a key of LIMITS. Throws 429 above its `max`. */
  async count(limit, subject) {
    const { max, windowMs } = LIMITS[limit];
    const now = clock.now();
    const { rows } = await db.owner.query(INCREMENT_COUNT, [
      `${limit} ${subject}`,
      now,
      new Date(+now + windowMs),
    ]);
    if (rows[0].count > max) throw tooMany(rows[0].resets_at - now);
  },

  reset: (limits, subject) =>
    db.owner.query('delete from throttles where key = any ($1)', [
      limits.map((limit) => `${limit} ${subject}`),
    ]),
});
