import { members } from '#domain/records/members.js';
import { tasks } from '#domain/records/tasks.js';
import { canBeAssigned, isTaskOpen } from '#domain/rules/tasks.js';
import { conflict, invalid, notFound } from '../../core/refusals.js';

export const IS_OPEN = `status not in ('done', 'cancelled')`;

/** Refuses, as an error of `field`, a `memberId` that cannot see `apartmentId`. Null is always valid. */
export async function validateAssignee(tx, memberId, apartmentId, field = 'assigneeId') {
  if (!memberId) return;
  const member = await tx.find(members, memberId);
  if (!member || !canBeAssigned(member, apartmentId)) {
    throw invalid({ [field]: 'This person has no access to this apartment. Choose someone else.' });
  }
}

/** Assigns an unassigned task to the acting member. Writes are serialised, so a second taker gets 409. */
export async function takeTask(tx, id) {
  // A task that someone else took is hidden from a provider, who must get 409 rather than 404.
  const task = await tx.asSystem(() => tx.get(tasks, id));
  const [apartment] = await tx.query('select id from apartments where id = $1', [task.apartmentId]);
  if (!apartment) throw notFound();
  if (task.assigneeId === tx.memberId) return task;
  if (task.assigneeId) throw conflict('Someone else has already taken this job.');
  if (!isTaskOpen(task)) throw conflict('This job is no longer open.');
  return tx.update(tasks, id, { assigneeId: tx.memberId }, { changedAt: +tx.now });
}

/**
 * Hands the open tasks of `fromMemberId` to `toMemberId`, or to nobody when that is null.
 * A task in an apartment that the successor cannot see becomes unassigned.
 */
export async function reassignOpenTasks(tx, fromMemberId, toMemberId) {
  await tx.require('host');
  const successor = toMemberId && (await tx.get(members, toMemberId));
  const openTasks = await tx.select(tasks, `assignee_id = $1 and ${IS_OPEN}`, [fromMemberId]);
  for (const { id, apartmentId } of openTasks) {
    const assigneeId = successor && canBeAssigned(successor, apartmentId) ? successor.id : null;
    await tx.update(tasks, id, { assigneeId });
  }
}
