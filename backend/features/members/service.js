import { defineText } from '#domain/locales/texts.js';
import { getMemberLanguage, getResendDelay, members, NO_ACCESS } from '#domain/records/members.js';
import { workspaces } from '#domain/records/workspaces.js';
import { conflict, invalid, tooMany } from '../../core/refusals.js';
import { composeInviteEmail, enqueueEmail } from '../access/index.js';
import { reassignOpenTasks } from '../tasks/index.js';

async function checkApartments(tx, { apartmentIds = [] }) {
  const found = await tx.query('select id from apartments where id = any ($1)', [apartmentIds]);
  if (found.length < apartmentIds.length)
    throw invalid({ apartmentIds: defineText('One of these apartments no longer exists.') });
}

async function sendInvite(tx, member, publicUrl) {
  const [inviter, workspace] = await Promise.all([
    tx.get(members, tx.memberId),
    tx.get(workspaces, tx.workspaceId),
  ]);
  enqueueEmail(tx, {
    to: member.email,
    ...composeInviteEmail(getMemberLanguage(member), {
      inviter: inviter.displayName,
      workspaceName: workspace.name,
      publicUrl,
    }),
  });
}

export async function inviteMember(tx, { id, ...values }, publicUrl) {
  await tx.require('host');
  await checkApartments(tx, values);
  const [earlier] = await tx.select(members, 'email = $1', [values.email]);
  if (earlier?.id === id) return earlier;
  if (earlier && earlier.status !== 'revoked') {
    const message = defineText('This person is already on the team.');
    throw conflict(message, { email: message });
  }

  // Someone who comes back keeps their name on what they did, and none of their old rights.
  const member = earlier
    ? await tx.update(members, earlier.id, { ...NO_ACCESS, ...values, status: 'invited', invitedAt: tx.now })
    : await tx.create(members, { ...NO_ACCESS, displayName: values.email.split('@')[0], ...values, id });

  await sendInvite(tx, member, publicUrl);
  return member;
}

export async function resendInvite(tx, id, publicUrl) {
  await tx.require('host');
  const member = await tx.get(members, id);
  if (member.status !== 'invited') throw conflict(defineText('This invite is no longer open.'));
  const remainingMs = getResendDelay(member, +tx.now);
  if (remainingMs > 0) throw tooMany(remainingMs);
  await sendInvite(tx, member, publicUrl);
  return tx.update(members, id, { invitedAt: tx.now });
}

export async function editMember(tx, id, edit, options) {
  const isOwnProfile = id === tx.memberId && !Object.keys(NO_ACCESS).some((field) => field in edit);
  if (!isOwnProfile) await tx.require('host');
  await checkApartments(tx, edit);
  return tx.update(members, id, edit, options);
}

/** Ends a membership or withdraws an invite. Open tasks go to `assigneeId`, or to nobody. */
export async function revokeMember(tx, id, { assigneeId = null } = {}) {
  await tx.require('host');
  if (assigneeId) {
    const [assignee] = await tx.select(members, `id = $1 and id <> $2 and status <> 'revoked'`, [
      assigneeId,
      id,
    ]);
    if (!assignee) throw invalid({ assigneeId: defineText('Choose someone else who is on the team.') });
  }
  await reassignOpenTasks(tx, id, assigneeId);
  await tx.update(members, id, { status: 'revoked' });
  // Read again: a reaction has added knownCodeApartmentIds.
  return tx.get(members, id);
}
