import { isHost } from '../records/members.js';
import { getDateInZone } from './stays.js';

const MINUTE_MS = 60_000;

/** An apartment that is not clean this long before an arrival is flagged. */
const READY_LEAD_MS = 120 * MINUTE_MS;

/** This long after the arrival the flag expires, and the clean is only overdue. */
const FLAG_EXPIRY_MS = 12 * 60 * MINUTE_MS;

export const isTaskOpen = ({ status }) => status !== 'done' && status !== 'cancelled';

/** The plain date on which `task` is due in its apartment's time zone. */
export const getDueDate = (task, apartment) => getDateInZone(apartment.timeZone, task.dueAt);

/**
 * `dueAt` is when the work can start, so an open task is overdue once its day is over or the next guests
 * are due. A check-in is an appointment, and is overdue as soon as it has not started on time.
 */
export function isTaskOverdue(task, apartment, now) {
  if (!isTaskOpen(task) || Date.parse(task.dueAt) > now) return false;
  if (getDueDate(task, apartment) < getDateInZone(apartment.timeZone, now)) return true;
  if (task.type === 'check_in') return task.status === 'todo';
  return Boolean(task.nextArrivalAt) && Date.parse(task.nextArrivalAt) <= now;
}

/** Whether `task` is open work that must be finished for guests who arrive on its due date. */
export const isSameDayTurnover = (task, apartment) =>
  isTaskOpen(task) &&
  task.type !== 'check_in' &&
  Boolean(task.nextArrivalAt) &&
  getDateInZone(apartment.timeZone, task.nextArrivalAt) === getDueDate(task, apartment);

/** The instant by which `task` must be done, or null. A repair is not postponed to an arrival on a later day. */
export function getReadyByInstant(task, apartment) {
  const hasDeadline = task.type === 'cleaning' || isSameDayTurnover(task, apartment);
  return hasDeadline ? (task.nextArrivalAt ?? null) : null;
}

/** Whether the next step of `task` is to start it. A check-in is an appointment, so there is nothing to start. */
export const canStartTask = ({ status, type }) => status === 'todo' && type !== 'check_in';

/** The status that `task` returns to when it is reopened, or its issue is closed. */
export const getResumedStatus = (task) => (task.startedAt ? 'in_progress' : 'todo');

export const getChecklistProgress = ({ checklistItems, checklist }) => ({
  tickedCount: checklistItems.filter((item) => checklist[item.id]).length,
  itemCount: checklistItems.length,
});

/** Invited members count, so that a host can plan before the invite is accepted. */
export const canBeAssigned = (member, apartmentId) =>
  member.status !== 'revoked' && (isHost(member) || Boolean(member.apartmentIds?.includes(apartmentId)));

/** The fields that follow when `memberId` sets `task` to `status` at the ISO instant `changedAt`. */
export function getStatusStamps(task, status, memberId, changedAt) {
  if (status === task.status) return {};
  const isDone = status === 'done';
  return {
    finishedAt: isDone ? changedAt : null,
    finishedBy: isDone ? memberId : null,
    ...(status === 'todo' && { startedAt: null }),
    ...(status === 'in_progress' && { startedAt: task.startedAt ?? changedAt }),
    ...(status === 'issue' && { issueOpen: true, issueReportedAt: changedAt, issueReportedBy: memberId }),
  };
}

/**
 * An apartment's readiness at `instant` (a Date or epoch milliseconds), from all of its tasks: 'dirty',
 * 'cleaning' or 'ready'. With an arrival's instant, cleans that fall due before that arrival count too.
 * A clean that was never closed is superseded by a later one that is done. `hasCheckedOut(clean)` says whether
 * the guests of a check-out clean have left ahead of time.
 */
export function getReadiness(apartmentTasks, instant, hasCheckedOut = () => false) {
  const isCancelledMidStay = (task) => task.extraCleanReason === 'cancelled';
  const getDirtySince = (task) =>
    isCancelledMidStay(task) ? task.updatedAt : (task.checkOutAt ?? task.dueAt);
  const instantIso = new Date(instant).toISOString();
  const isDue = (task) =>
    getDirtySince(task) <= instantIso ||
    task.status === 'in_progress' ||
    (task.status === 'issue' && Boolean(task.startedAt)) ||
    (task.automatic && task.status === 'todo' && hasCheckedOut(task));

  const cleans = apartmentTasks.filter((task) => task.type === 'cleaning' && isDue(task));
  const cleanedUpTo =
    cleans
      .filter((task) => task.status === 'done')
      .map(getDirtySince)
      .sort()
      .at(-1) ?? '';
  const pending = cleans.filter(
    (task) => (isTaskOpen(task) || isCancelledMidStay(task)) && getDirtySince(task) >= cleanedUpTo,
  );
  if (pending.length === 0) return 'ready';
  return pending.some((task) => task.status === 'in_progress') ? 'cleaning' : 'dirty';
}

/** Whether `task` is an open clean whose next guests are due within READY_LEAD_MS, or have recently arrived. */
export function isArrivalImminent(task, now) {
  if (task.type !== 'cleaning' || !task.nextArrivalAt || !isTaskOpen(task)) return false;
  const remainingMs = Date.parse(task.nextArrivalAt) - now;
  return remainingMs <= READY_LEAD_MS && remainingMs > -FLAG_EXPIRY_MS;
}
