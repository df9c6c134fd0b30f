import { tooMany } from '../../core/refusals.js';

const MINUTE = 60_000;

const LIMITS = {
  codesPerAddress: { max: 5, windowMs: 10 * MINUTE },
  // With five tries a code, this leaves a guesser 150 chances in a million a day.
  codesPerAddressDaily: { max: 30, windowMs: 24 * 60 * MINUTE },
  codesPerClient: { max: 60, windowMs: 5 * MINUTE },
  loginsPerClient: { max: 120, windowMs: 5 * MINUTE },
  requestsPerClient: { max: 60, windowMs: 30 * MINUTE },
  invitesPerMember: { max: 200, windowMs: 24 * 60 * MINUTE },
};

const COUNT = `
  insert into throttles as t values ($1, 1, $3)
  on conflict (key) do update set
    count = case when t.resets_at <= $2 then 1 else t.count + 1 end,
    resets_at = case when t.resets_at <= $2 then $3 else t.resets_at end
  returning count, resets_at`;

/** Rate limits on sign-in and outgoing mail. They are counted in the database, so they hold across processes. */
export const createThrottle = ({ db, clock }) => ({
  async count(limit, who) {
    const { max, windowMs } = LIMITS[limit];
    const now = clock.now();
    const { rows } = await db.owner.query(COUNT, [`${limit} ${who}`, now, new Date(+now + windowMs)]);
    if (rows[0].count > max) throw tooMany(rows[0].resets_at - now);
  },

  forget: (limits, who) =>
    db.owner.query('delete from throttles where key = any ($1)', [limits.map((limit) => `${limit} ${who}`)]),
});
