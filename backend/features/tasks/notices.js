import { apartments } from '#domain/records/apartments.js';
import { getMemberLanguage, isHost, members } from '#domain/records/members.js';
import { tasks } from '#domain/records/tasks.js';
import { workspaces } from '#domain/records/workspaces.js';
import { ascending } from '#domain/rules/order.js';
import { getDateInZone, daysBetween } from '#domain/rules/stays.js';
import { getDueDate } from '#domain/rules/tasks.js';
import { notifyMember } from '../alerts/index.js';
import { formatTaskNotice } from './notice-text.js';

/** A notice is debounced by this delay, so that a series of changes makes one notice. */
export const NOTICE_DELAY_MS = 30_000;

// Today and tomorrow, in any time zone, lie within this distance of now.
const NOTICE_HORIZON_MS = 50 * 3_600_000;

/** Where and when `memberId` is expected for `task`, or null when it is cancelled or not theirs. */
const getAssignment = (task, memberId) =>
  task?.assigneeId === memberId && task.status !== 'cancelled'
    ? { apartmentId: task.apartmentId, dueAt: task.dueAt }
    : null;

const isSameAssignment = (a, b) => a?.apartmentId === b?.apartmentId && a?.dueAt === b?.dueAt;

/** Stores the assignment that each affected member last knew. The job compares it with the task's final state. */
export function queueTaskNotices(tx, { before, after }) {
  const isNear = (assignment) =>
    assignment && Math.abs(Date.parse(assignment.dueAt) - tx.now) < NOTICE_HORIZON_MS;
  for (const memberId of new Set([before?.assigneeId, after?.assigneeId])) {
    if (!after || !memberId || memberId === tx.memberId) continue;
    const previous = getAssignment(before, memberId);
    const current = getAssignment(after, memberId);
    if (isSameAssignment(previous, current) || ![previous, current].some(isNear)) continue;
    tx.query(
      `insert into task_notices (member_id, task_id, apartment_id, due_at) values ($1, $2, $3, $4)
       on conflict do nothing`,
      [memberId, after.id, previous?.apartmentId, previous?.dueAt],
    );
    const at = new Date(+tx.now + NOTICE_DELAY_MS);
    tx.enqueue('send_task_notice', { memberId }, { at, key: `task notice ${memberId}` });
  }
}

function getChangeKind(task, previous, current) {
  if (current) return previous ? 'moved' : 'assigned';
  return task.status === 'cancelled' ? 'cancelled' : 'unassigned';
}

/** Removes a member's pending rows, and returns the net changes that affect today or tomorrow. */
async function claimChanges(tx, memberId) {
  const rows = await tx.query('delete from task_notices where member_id = $1 returning *', [memberId]);
  const [taskList, apartmentList] = await Promise.all([
    tx.select(tasks, `id = any ($1) and status <> 'done'`, [rows.map((row) => row.task_id)]),
    tx.select(apartments),
  ]);

  function describeAssignment(assignment) {
    if (!assignment) return null;
    const apartment = apartmentList.find(({ id }) => id === assignment.apartmentId);
    const dayOffset = daysBetween(
      getDateInZone(apartment.timeZone, tx.now),
      getDueDate(assignment, apartment),
    );
    return { ...assignment, apartment, dayOffset };
  }

  return taskList.sort(ascending('dueAt')).flatMap((task) => {
    const row = rows.find(({ task_id }) => task_id === task.id);
    const previous = describeAssignment(
      row.due_at && { apartmentId: row.apartment_id, dueAt: row.due_at.toISOString() },
    );
    const current = describeAssignment(getAssignment(task, memberId));
    const isSoon = [previous, current].some((assignment) => [0, 1].includes(assignment?.dayOffset));
    if (!isSoon || isSameAssignment(previous, current)) return [];
    return { kind: getChangeKind(task, previous, current), type: task.type, previous, current };
  });
}

export async function sendTaskNotice(tx, memberId, publicUrl) {
  const changes = await claimChanges(tx, memberId);
  if (changes.length === 0) return;
  const [member, workspace] = await Promise.all([
    tx.get(members, memberId),
    tx.get(workspaces, tx.workspaceId),
  ]);
  if (isHost(member) || member.status !== 'active' || workspace.status !== 'active') return;
  const notice = formatTaskNotice(changes, {
    workspace,
    url: `${publicUrl}/app/`,
    language: getMemberLanguage(member),
  });
  notifyMember(tx, member, member.taskNoticeChannels, notice);
}
