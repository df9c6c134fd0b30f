import { createSelector } from '@reduxjs/toolkit';
import { ascending } from '#domain/rules/order.js';
import { getDueDate, getReadiness, isArrivalImminent, isTaskOpen } from '#domain/rules/tasks.js';
import { selectRecord, selectRecords, selectRecordsBy } from './records';
import { filterByTime, LAST_RESULT_ONLY, recordsWhere, selectApartmentsById } from './where';

// Every selector here includes cancelled tasks.

export const selectTasksOfApartment = (state, apartmentId) =>
  selectRecordsBy(state, 'tasks', 'apartmentId', apartmentId);

/** A `memberId` of null selects the unassigned tasks. */
export const selectTasksOfAssignee = (state, memberId) =>
  selectRecordsBy(state, 'tasks', 'assigneeId', memberId);

// An edit replaces one task record, so the dates of all the others can be reused.
const dueDateCache = new WeakMap();

function getCachedDueDate(task, apartment) {
  const cached = dueDateCache.get(task);
  if (cached?.timeZone === apartment.timeZone) return cached.date;
  const date = getDueDate(task, apartment);
  dueDateCache.set(task, { timeZone: apartment.timeZone, date });
  return date;
}

/** A Map from a plain date, in each apartment's own time zone, to that day's tasks ordered by `dueAt`. */
export const selectTasksByDate = createSelector(
  (state) => selectRecords(state, 'tasks'),
  selectApartmentsById,
  (tasks, apartments) => {
    const tasksByDate = new Map();
    for (const task of tasks) {
      const apartment = apartments.get(task.apartmentId);
      if (!apartment) continue;
      const date = getCachedDueDate(task, apartment);
      if (!tasksByDate.has(date)) tasksByDate.set(date, []);
      tasksByDate.get(date).push(task);
    }
    for (const dayTasks of tasksByDate.values()) dayTasks.sort(ascending('dueAt'));
    return tasksByDate;
  },
);

/** 'dirty', 'cleaning' or 'ready' at `instant`: now, or the instant of an arrival. */
export function selectReadiness(state, apartmentId, instant) {
  const hasCheckedOut = (clean) => selectRecord(state, 'bookings', clean.bookingId)?.status === 'checked_out';
  return getReadiness(selectTasksOfApartment(state, apartmentId), instant, hasCheckedOut);
}

/** For `(state, now)`, the open cleans of apartments that are not ready although guests are due within two hours. */
export const selectUrgentCleans = createSelector(
  filterByTime(recordsWhere('tasks', isTaskOpen), isArrivalImminent),
  (state) => selectRecords(state, 'tasks'),
  (cleans, tasks) => {
    const apartmentIds = new Set(cleans.map(({ apartmentId }) => apartmentId));
    const doneTasks = tasks.filter((task) => task.status === 'done' && apartmentIds.has(task.apartmentId));
    return cleans.filter((clean) => {
      const apartmentTasks = [
        clean,
        ...doneTasks.filter(({ apartmentId }) => apartmentId === clean.apartmentId),
      ];
      return getReadiness(apartmentTasks, Date.parse(clean.nextArrivalAt)) !== 'ready';
    });
  },
  LAST_RESULT_ONLY,
);
