import { ascending } from './order.js';
import { getDateInZone } from './stays.js';
import { isTaskOpen, isTaskOverdue } from './tasks.js';

/** A task that is due within this time counts as ready to start, which allows for the journey. */
export const START_LEAD_MS = 60 * 60_000;

const NO_DEADLINE = Number.MAX_SAFE_INTEGER;

export const isTaskStarted = (task) => isTaskOpen(task) && Boolean(task.startedAt);

function getDeadline(task) {
  if (task.type === 'check_in') return Date.parse(task.dueAt);
  return task.nextArrivalAt ? Date.parse(task.nextArrivalAt) : NO_DEADLINE;
}

/** Started tasks first, then by the earliest possible start, then by the earliest deadline. */
function sortByUrgency(tasks, now) {
  const getEarliestStart = (task) => Math.max(Date.parse(task.dueAt), now + START_LEAD_MS);
  return [...tasks].sort(
    (a, b) =>
      isTaskStarted(b) - isTaskStarted(a) ||
      getEarliestStart(a) - getEarliestStart(b) ||
      getDeadline(a) - getDeadline(b) ||
      ascending('dueAt')(a, b),
  );
}

/**
 * A provider's tasks on `date`, in four groups: `planned` (their open tasks, most urgent first), `overdue`,
 * `unassigned` and `closed`. The plan of `today` also holds the open tasks of every earlier date.
 * `tasksByDate` and `apartmentsById` are Maps.
 */
export function buildDayPlan({ tasksByDate, apartmentsById, date, today, now }) {
  const dayTasks = tasksByDate.get(date) ?? [];
  const earlierTasks =
    date === today
      ? [...tasksByDate].flatMap(([dueDate, tasks]) => (dueDate < today ? tasks.filter(isTaskOpen) : []))
      : [];
  const isAssignedAndOpen = (task) => Boolean(task.assigneeId) && isTaskOpen(task);
  const carriedOver = earlierTasks.filter(isAssignedAndOpen);

  // A carried-over task is ranked with today's tasks only while it is urgent, so that an old one cannot displace them.
  function isUrgent(task) {
    const apartment = apartmentsById.get(task.apartmentId);
    const hasArrivalToday =
      task.nextArrivalAt && getDateInZone(apartment.timeZone, task.nextArrivalAt) === today;
    return task.status === 'in_progress' || hasArrivalToday || !isTaskOverdue(task, apartment, now);
  }

  return {
    planned: sortByUrgency([...carriedOver.filter(isUrgent), ...dayTasks.filter(isAssignedAndOpen)], now),
    overdue: carriedOver.filter((task) => !isUrgent(task)).sort(ascending('dueAt')),
    unassigned: [...sortByUrgency(dayTasks, now), ...earlierTasks.sort(ascending('dueAt'))].filter(
      (task) => !task.assigneeId && isTaskOpen(task),
    ),
    closed: dayTasks.filter((task) => task.assigneeId && !isTaskOpen(task)),
  };
}
