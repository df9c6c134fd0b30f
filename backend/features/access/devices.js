import { withId } from '../../core/http/record-routes.js';
import { notFound, signedOut } from '../../core/refusals.js';
import { recheckSockets } from '../../core/sync/changes.js';

const SELECT_ACCOUNT = `
  select a.id, a.email, m.language
  from sessions s join members m on m.id = s.member_id join accounts a on a.id = m.user_id
  where s.id = $1`;

// By account and not by member: a device that is open in one workspace can switch to the others.
const SELECT_DEVICES = `
  select s.id, s.device_name as name, s.created_at as "createdAt", s.last_used_at as "lastUsedAt",
    s.id = $2 as "isCurrent"
  from sessions s join members m on m.id = s.member_id
  where m.user_id = $1 order by "isCurrent" desc, s.last_used_at desc`;

const DELETE_DEVICE = `
  delete from sessions s using members m where s.id = $2 and m.id = s.member_id and m.user_id = $1
  returning m.workspace_id`;

/** Returns the `{ id, email, language }` of the account behind `actor`, or throws 401 if its session has ended. */
export async function getAccount(db, actor) {
  const [account] = (await db.owner.query(SELECT_ACCOUNT, [actor.sessionId])).rows;
  if (!account) throw signedOut();
  return account;
}

export function registerDeviceRoutes(app, { db }) {
  app.get('/devices', async ({ actor }) => {
    const account = await getAccount(db, actor);
    return { devices: (await db.owner.query(SELECT_DEVICES, [account.id, actor.sessionId])).rows };
  });

  app.delete('/devices/:id', { schema: { params: withId } }, async ({ actor, params }) => {
    const account = await getAccount(db, actor);
    const [session] = (await db.owner.query(DELETE_DEVICE, [account.id, params.id])).rows;
    if (!session) throw notFound();
    await recheckSockets(db, session.workspace_id);
    return { status: 'signed_out' };
  });
}
