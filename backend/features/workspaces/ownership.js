import { defineText } from '#domain/locales/texts.js';
import { canBecomeOwner, getMemberLanguage, members } from '#domain/records/members.js';
import { createDeletionSchema, workspaces } from '#domain/records/workspaces.js';
import { alertChannelsOf } from '#domain/rules/alerts.js';
import { parse } from '../../core/http/validation.js';
import { forbidden, invalid } from '../../core/refusals.js';
import { composeDeletionEmail, composeOwnershipEmail, enqueueEmail } from '../access/index.js';

// Spread into the payload of a job that has to outlive its workspace.
const WITHOUT_WORKSPACE = { workspaceId: null };

async function getOwnedWorkspace(tx, id) {
  const workspace = await tx.get(workspaces, id);
  if (workspace.ownerId !== tx.memberId) throw forbidden(defineText('Only the owner can do this.'));
  return workspace;
}

export async function transferOwnership(tx, id, memberId, publicUrl) {
  const workspace = await getOwnedWorkspace(tx, id);
  const successor = await tx.find(members, memberId);
  if (!successor || !canBecomeOwner(successor))
    throw invalid({ memberId: defineText('Choose a manager who has joined the team.') });

  return tx.asSystem(async () => {
    // Demote first: the one_owner index allows a single owner at any time.
    const previous = await tx.update(members, workspace.ownerId, { role: 'manager' });
    await tx.update(members, memberId, { role: 'owner' });
    const details = { ownerName: previous.displayName, workspaceName: workspace.name, publicUrl };
    enqueueEmail(tx, {
      to: successor.email,
      ...composeOwnershipEmail(getMemberLanguage(successor), details),
    });
    // Only an owner is alerted by default, so the previous owner's channels are stored explicitly.
    const alertRecipients = {
      ...workspace.alertRecipients,
      [previous.id]: alertChannelsOf(workspace, { ...previous, role: 'owner' }),
    };
    return tx.update(workspaces, id, { ownerId: memberId, alertRecipients });
  });
}

/** Deletes every row, job and file of the workspace. `confirmation.name` must match its name. */
export async function deleteWorkspace(tx, id, confirmation) {
  const workspace = await getOwnedWorkspace(tx, id);
  parse(createDeletionSchema(workspace), confirmation);
  const team = await tx.select(members, `status = 'active'`);
  const owner = team.find(({ role }) => role === 'owner');

  await tx.asSystem(() => tx.query('select delete_own_workspace()'));

  // Every storage path starts with the workspace id.
  tx.enqueue('remove_file', { storagePath: id, ...WITHOUT_WORKSPACE });
  const details = { ownerName: owner.displayName, workspaceName: workspace.name };
  for (const member of team) {
    const content = composeDeletionEmail(getMemberLanguage(member), details);
    enqueueEmail(tx, { to: member.email, ...content, ...WITHOUT_WORKSPACE });
  }
  return { status: 'deleted' };
}
