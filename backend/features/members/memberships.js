import { defineText } from '#domain/locales/texts.js';
import { canDecline, members } from '#domain/records/members.js';
import { systemOf } from '../../core/db/transaction.js';
import { withId } from '../../core/http/record-routes.js';
import { conflict, notFound, shutOut } from '../../core/refusals.js';
import { recheckSockets } from '../../core/sync/changes.js';
import { getAccount } from '../access/index.js';
import { revokeMember } from './service.js';

const SELECT_MEMBERSHIPS = `
  select m.id, m.role, m.status, w.name as "workspaceName", w.status as "workspaceStatus"
  from member_access a join members m using (id) join workspaces w on w.id = m.workspace_id
  where a.email = $1 and m.status <> 'revoked' order by w.name, m.id`;

// The new session id invalidates the old member's access tokens. The refresh token stays valid, so a device
// that missed the response arrives in the new workspace with its next refresh.
const MOVE_SESSION = 'update sessions set id = gen_random_uuid(), member_id = $2 where id = $1';

/** Routes for one person's workspaces: list them, switch to one (which accepts its invite), or decline an invite. */
export function registerMembershipRoutes(app, { db, store }) {
  const options = { schema: { params: withId } };

  async function getOwnMembership({ actor, params }) {
    const account = await getAccount(db, actor);
    const { rows } = await db.owner.query(
      `select w.id as "workspaceId", w.status as "workspaceStatus"
       from member_access a join workspaces w on w.id = a.workspace_id where a.id = $1 and a.email = $2`,
      [params.id, account.email],
    );
    if (rows.length === 0) throw notFound();
    return { ...rows[0], memberId: params.id, accountId: account.id, language: account.language };
  }

  app.get('/memberships', async ({ actor }) => {
    const { email } = await getAccount(db, actor);
    return { memberships: (await db.owner.query(SELECT_MEMBERSHIPS, [email])).rows };
  });

  app.post('/memberships/:id/switch', options, async (request) => {
    const { memberId, accountId, workspaceId, workspaceStatus, language } = await getOwnMembership(request);
    await store.write(systemOf(workspaceId), async (tx) => {
      const member = await tx.get(members, memberId);
      if (member.status === 'revoked') throw notFound();
      // 409, because the app takes a 403 with this code to mean that its current workspace is closed.
      if (workspaceStatus !== 'active') throw conflict(shutOut(workspaceStatus).message);
      // The interface keeps its language across the switch.
      await tx.update(members, memberId, {
        status: 'active',
        userId: accountId,
        language: language ?? member.language,
      });
    });
    await db.owner.query(MOVE_SESSION, [request.actor.sessionId, memberId]);
    await recheckSockets(db, request.actor.workspaceId);
    return { memberId, workspaceId };
  });

  app.post('/memberships/:id/decline', options, async (request) => {
    const { memberId, workspaceId } = await getOwnMembership(request);
    await store.write(systemOf(workspaceId), async (tx) => {
      if (!canDecline(await tx.get(members, memberId)))
        throw conflict(defineText('This invite is no longer open.'));
      await revokeMember(tx, memberId);
    });
    return { status: 'declined' };
  });
}
