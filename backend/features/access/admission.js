import { members } from '#domain/records/members.js';
import { workspaces } from '#domain/records/workspaces.js';
import { systemOf } from '../../core/db/transaction.js';
import { shutOut } from '../../core/refusals.js';

// An open invite sorts first, because it is the likely reason for the sign-in. Then the workspace used last.
const SELECT_MEMBERSHIPS = `
  select m.id as "memberId", m.workspace_id as "workspaceId", w.status as "workspaceStatus",
    m.role = 'owner' and not w.edit_times ? 'timeZone' as "setsTimeZone"
  from member_access a join members m using (id) join workspaces w on w.id = m.workspace_id
  where a.email = $1 and m.status <> 'revoked'
  order by w.status = 'active' desc, m.status = 'invited' desc,
    (select max(last_used_at) from sessions where member_id = m.id) desc nulls last, m.invited_at desc`;

const UPSERT_ACCOUNT = `insert into accounts (email) values ($1)
  on conflict (email) do update set email = excluded.email returning id`;

async function getRequestStatus(db, email) {
  const { rows } = await db.owner.query('select status from access_requests where email = $1', [email]);
  return rows[0]?.status === 'rejected' ? 'rejected' : 'pending';
}

/** Activates the member that a verified `email` signs in as. Throws 403 with one of STANDINGS if there is none. */
export async function admitMember({ db, store }, { email, timeZone, language }) {
  const [membership] = (await db.owner.query(SELECT_MEMBERSHIPS, [email])).rows;
  if (!membership) throw shutOut(await getRequestStatus(db, email));
  if (membership.workspaceStatus !== 'active') throw shutOut(membership.workspaceStatus);

  const { memberId, workspaceId, setsTimeZone } = membership;
  const [account] = (await db.owner.query(UPSERT_ACCOUNT, [email])).rows;
  await store.write(systemOf(workspaceId), async (tx) => {
    const member = await tx.get(members, memberId);
    if (member.status === 'revoked') throw shutOut('pending');
    // The first device's language replaces the inviter's guess. Later devices follow the member's record.
    const setsLanguage = language && (member.status === 'invited' || !member.language);
    await tx.update(members, memberId, {
      status: 'active',
      userId: account.id,
      language: setsLanguage ? language : member.language,
    });
    if (setsTimeZone && timeZone)
      await tx.update(workspaces, workspaceId, { timeZone }, { changedAt: +tx.now });
  });
  return { memberId, workspaceId };
}
