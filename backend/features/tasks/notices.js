import { apartments } from '#domain/records/apartments.js';
import { getMemberLanguage, isHost, members } from '#domain/records/members.js';
import { tasks } from '#domain/records/tasks.js';
import { workspaces } from '#domain/records/workspaces.js';
import { ascending } from '#domain/rules/order.js';
import { getDateInZone, daysBetween } from '#domain/rules/stays.js';
import { notifyMember } from '../alerts/index.js';
import { formatTaskNotice } from './notice-text.js';

/** A notice is debounced by this delay, so that a series of changes makes one notice. */
export const NOTICE_DELAY_MS = 30_000;

// Tomorrow, in any time zone, ends within this time from now.
const NOTICE_HORIZON_MS = 50 * 3_600_000;

/** Where and when `memberId` is expected for `task`, or null when it is cancelled or not theirs. */
const getAssignment = (task, memberId) =>
  task?.assigneeId === memberId && task.status !== 'cancelled'
    ? { apartmentId: task.apartmentId, dueAt: task.dueAt, nextArrivalAt: task.nextArrivalAt }
    : null;

const isSameAssignment = (a, b) => a?.apartmentId === b?.apartmentId && a?.dueAt === b?.dueAt;

/** Whether a change of assignment concerns a time for which `isSoon(instant, assignment)` holds. */
function needsNotice(previous, current, isSoon) {
  if (!isSameAssignment(previous, current)) {
    return [previous, current].some((assignment) => assignment && isSoon(assignment.dueAt, assignment));
  }
  if (!current?.nextArrivalAt) return false;
  // A last-minute booking does not move the task, but it brings the deadline forward.
  const isEarlier = !previous.nextArrivalAt || current.nextArrivalAt < previous.nextArrivalAt;
  return isEarlier && isSoon(current.nextArrivalAt, current);
}

/** Stores the assignment that each affected member last knew. The job compares it with the task's final state. */
export function queueTaskNotices(tx, { before, after }) {
  const isNear = (instant) => Date.parse(instant) - tx.now < NOTICE_HORIZON_MS;
  for (const memberId of new Set([before?.assigneeId, after?.assigneeId])) {
    if (!after || !memberId || memberId === tx.memberId) continue;
    const previous = getAssignment(before, memberId);
    const current = getAssignment(after, memberId);
    if (!needsNotice(previous, current, isNear)) continue;
    tx.query(
      `insert into task_notices (member_id, task_id, apartment_id, due_at, next_arrival_at)
       values ($1, $2, $3, $4, $5) on conflict do nothing`,
      [memberId, after.id, previous?.apartmentId, previous?.dueAt, previous?.nextArrivalAt],
    );
    const at = new Date(+tx.now + NOTICE_DELAY_MS);
    tx.enqueue('send_task_notice', { memberId }, { at, key: `task notice ${memberId}` });
  }
}

function getChangeKind(task, previous, current) {
  if (isSameAssignment(previous, current)) return 'earlierArrival';
  if (current) return previous ? 'moved' : 'assigned';
  return task.status === 'cancelled' ? 'cancelled' : 'unassigned';
}

const readAssignment = (row) =>
  row.due_at && {
    apartmentId: row.apartment_id,
    dueAt: row.due_at.toISOString(),
    nextArrivalAt: row.next_arrival_at?.toISOString(),
  };

/** Removes a member's pending rows, and returns the net changes that affect today or tomorrow. */
async function claimChanges(tx, memberId) {
  const rows = await tx.query('delete from task_notices where member_id = $1 returning *', [memberId]);
  const [taskList, apartmentList] = await Promise.all([
    tx.select(tasks, `id = any ($1) and status <> 'done'`, [rows.map((row) => row.task_id)]),
    tx.select(apartments),
  ]);

  const addApartment = (assignment) =>
    assignment && { ...assignment, apartment: apartmentList.find(({ id }) => id === assignment.apartmentId) };
  // An overdue task is on today's schedule, so past days count too.
  const isByTomorrow = (instant, { apartment: { timeZone } }) =>
    daysBetween(getDateInZone(timeZone, tx.now), getDateInZone(timeZone, Date.parse(instant))) <= 1;

  return taskList.sort(ascending('dueAt')).flatMap((task) => {
    const row = rows.find(({ task_id }) => task_id === task.id);
    const previous = addApartment(readAssignment(row));
    const current = addApartment(getAssignment(task, memberId));
    if (!needsNotice(previous, current, isByTomorrow)) return [];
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
