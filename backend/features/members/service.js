import { members } from '#domain/records/members.js';
import { workspaces } from '#domain/records/workspaces.js';
import { conflict, invalid } from '../../core/refusals.js';
import { inviteLetter, sendLetter } from '../access/index.js';

const NO_ACCESS = {
  role: 'provider',
  apartmentIds: [],
  canSeeGuestContact: false,
  canSeeDocuments: false,
  canSeeMessages: false,
};

async function checkApartments(tx, { apartmentIds = [] }) {
  const found = await tx.query('select id from apartments where id = any ($1)', [apartmentIds]);
  if (found.length < apartmentIds.length)
    throw invalid({ apartmentIds: 'One of these apartments no longer exists.' });
}

export async function invite(tx, { id, ...values }, publicUrl) {
  await tx.require('host');
  await checkApartments(tx, values);
  const [earlier] = await tx.select(members, 'email = $1', [values.email]);
  if (earlier?.id === id) return earlier;
  if (earlier && earlier.status !== 'revoked') {
    const message = 'This person is already on the team.';
    throw conflict(message, { email: message });
  }

  // Someone who comes back keeps their name on what they did, and none of their old rights.
  const member = earlier
    ? await tx.update(members, earlier.id, { ...NO_ACCESS, ...values, status: 'invited', invitedAt: tx.now })
    : await tx.create(members, { ...NO_ACCESS, displayName: values.email.split('@')[0], ...values, id });

  const [inviter, workspace] = await Promise.all([
    tx.get(members, tx.memberId),
    tx.get(workspaces, tx.workspaceId),
  ]);
  sendLetter(tx, {
    to: member.email,
    ...inviteLetter({ inviter: inviter.displayName, workspaceName: workspace.name, publicUrl }),
  });
  return member;
}

export async function editMember(tx, id, edit, options) {
  await tx.require('host');
  await checkApartments(tx, edit);
  return tx.update(members, id, edit, options);
}

export async function revoke(tx, id) {
  await tx.require('host');
  return tx.update(members, id, { status: 'revoked' });
}
