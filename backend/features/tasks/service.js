import { defineText } from '#domain/locales/texts.js';
import { tasks } from '#domain/records/tasks.js';
import { getStatusStamps } from '#domain/rules/tasks.js';
import { conflict, forbidden, invalid } from '../../core/refusals.js';
import { validateAssignee } from './assignment.js';

const PROVIDER_FIELDS = ['status', 'comment', 'issueText', 'checklist'];

export async function createTask(tx, values) {
  await tx.require('host');
  await validateAssignee(tx, values.assigneeId, values.apartmentId);
  const stamps = getStatusStamps(tasks.defaults, values.status ?? 'todo', tx.memberId, tx.now.toISOString());
  return tx.create(tasks, { ...values, ...stamps });
}

async function validateHostEdit(tx, edit, task) {
  const next = { ...task, ...edit };
  for (const field of ['apartmentId', 'type']) {
    if (task.automatic && next[field] !== task[field]) {
      throw invalid({ [field]: defineText('This clean follows its booking. Change the booking instead.') });
    }
  }
  if (next.assigneeId !== task.assigneeId || next.apartmentId !== task.apartmentId) {
    await validateAssignee(tx, next.assigneeId, next.apartmentId);
  }
}

/** Work that was finished offline still counts when the task was cancelled in the meantime. */
function validateProviderEdit({ status }, task) {
  if (task.status === 'cancelled' && status && status !== 'done')
    throw conflict(defineText('This job was cancelled.'));
}

export async function editTask(tx, id, fullEdit, { changedAt }) {
  const isHost = (await tx.standing()).rights.includes('host');
  if (!isHost && Object.keys(fullEdit).some((field) => !PROVIDER_FIELDS.includes(field))) throw forbidden();

  return tx.update(tasks, id, fullEdit, {
    changedAt,
    async alongside(edit, task) {
      if (isHost) await validateHostEdit(tx, edit, task);
      else validateProviderEdit(edit, task);
      if (!edit.status) return {};
      return {
        ...getStatusStamps(task, edit.status, tx.memberId, new Date(changedAt).toISOString()),
        // A provider who works on an unassigned task takes it.
        ...(!isHost && { assigneeId: tx.memberId }),
      };
    },
  });
}
