import { defineText } from '#domain/locales/texts.js';
import { apartments } from '#domain/records/apartments.js';
import { members } from '#domain/records/members.js';
import { tasks } from '#domain/records/tasks.js';
import { canBeAssigned, isTaskOpen } from '#domain/rules/tasks.js';
import { conflict, invalid } from '../../core/refusals.js';
import { queueTaskNotices } from './notices.js';

export const selectOpenTasks = (tx, condition, values) =>
  tx.select(tasks, `status not in ('done', 'cancelled') and ${condition}`, values);

export async function isAssignable(tx, memberId, apartmentId) {
  const member = memberId && (await tx.find(members, memberId));
  return Boolean(member) && canBeAssigned(member, apartmentId);
}

/** Refuses, as an error of `field`, a `memberId` that cannot see `apartmentId`. Null is always valid. */
export async function validateAssignee(tx, memberId, apartmentId, field = 'assigneeId') {
  if (memberId && !(await isAssignable(tx, memberId, apartmentId))) {
    throw invalid({
      [field]: defineText('This person has no access to this apartment. Choose someone else.'),
    });
  }
}

/** Assigns any number of tasks in one statement. It must run as the system, and triggers no reactions. */
export function assignTasks(tx, taskList, assigneeId) {
  const ids = taskList.map(({ id }) => id);
  tx.query('update tasks set assignee_id = $1 where id = any ($2)', [assigneeId, ids]);
  for (const task of taskList) queueTaskNotices(tx, { before: task, after: { ...task, assigneeId } });
}

/** Assigns an unassigned task to the acting member. Writes are serialised, so a second taker gets 409. */
export async function takeTask(tx, id) {
  // A task that someone else took is hidden from a provider, so the 404 depends on the apartment instead.
  const task = await tx.asSystem(() => tx.get(tasks, id));
  await tx.get(apartments, task.apartmentId);
  if (task.assigneeId === tx.memberId) return task;
  if (task.assigneeId) throw conflict(defineText('Someone else has already taken this job.'));
  if (!isTaskOpen(task)) throw conflict(defineText('This job is no longer open.'));
  return tx.update(tasks, id, { assigneeId: tx.memberId }, { changedAt: +tx.now });
}

/**
 * Hands the open tasks of `fromMemberId` to `toMemberId`, or to nobody when that is null.
 * A task in an apartment that the successor cannot see becomes unassigned.
 */
export async function reassignOpenTasks(tx, fromMemberId, toMemberId) {
  await tx.require('host');
  const successor = toMemberId && (await tx.get(members, toMemberId));
  const openTasks = await selectOpenTasks(tx, 'assignee_id = $1', [fromMemberId]);
  const isTransferable = (task) => Boolean(successor) && canBeAssigned(successor, task.apartmentId);
  const remainder = openTasks.filter((task) => !isTransferable(task));
  await tx.asSystem(() => {
    assignTasks(tx, openTasks.filter(isTransferable), toMemberId);
    assignTasks(tx, remainder, null);
  });
}

/** Removes `member` as assignee and as default cleaner wherever they can no longer see the apartment. */
export async function releaseInvalidAssignments(tx, member) {
  const [openTasks, defaultApartments] = await Promise.all([
    selectOpenTasks(tx, 'assignee_id = $1', [member.id]),
    tx.select(apartments, 'default_cleaner_id = $1', [member.id]),
  ]);
  const hiddenTasks = openTasks.filter((task) => !canBeAssigned(member, task.apartmentId));
  assignTasks(tx, hiddenTasks, null);
  for (const { id } of defaultApartments) {
    if (!canBeAssigned(member, id)) await tx.update(apartments, id, { defaultCleanerId: null });
  }
}
