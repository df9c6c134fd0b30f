import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getDateInZone } from '#domain/rules/stays.js';
import { getReadiness, isArrivalImminent, isTaskOpen } from '#domain/rules/tasks.js';
import { sortByField } from './arrays';
import { findRecordsBy, selectPartitions, selectRecord, selectRecords, selectRecordsBy } from './records';
import { filterByTime, LAST_RESULT_ONLY, recordsWhere, selectApartmentsById } from './where';

// Every selector here includes cancelled tasks.

/** A `memberId` of null selects the unassigned tasks. */
export const selectTasksOfAssignee = (state, memberId) =>
  selectRecordsBy(state, 'tasks', 'assigneeId', memberId);

// Thousands of tasks share a few hundred due times.
const getMemoizedDate = weakMapMemoize(getDateInZone);

/** A Map from a plain date, in each apartment's own time zone, to that day's tasks ordered by `dueAt`. */
export const selectTasksByDate = createSelector(
  (state) => selectRecords(state, 'tasks'),
  selectApartmentsById,
  (tasks, apartments) => {
    const tasksByDate = new Map();
    for (const task of sortByField(tasks, 'dueAt')) {
      const apartment = apartments.get(task.apartmentId);
      if (!apartment) continue;
      const date = getMemoizedDate(apartment.timeZone, task.dueAt);
      if (!tasksByDate.has(date)) tasksByDate.set(date, []);
      tasksByDate.get(date).push(task);
    }
    return tasksByDate;
  },
);

/** 'dirty', 'cleaning' or 'ready' at `instant`: now, or the instant of an arrival. */
export function selectReadiness(state, apartmentId, instant) {
  const hasCheckedOut = (clean) => selectRecord(state, 'bookings', clean.bookingId)?.status === 'checked_out';
  return getReadiness(selectRecordsBy(state, 'tasks', 'apartmentId', apartmentId), instant, hasCheckedOut);
}

/** For `(state, now)`, the open cleans of apartments that are not ready although guests are due within two hours. */
export const selectUrgentCleans = createSelector(
  filterByTime(recordsWhere('tasks', isTaskOpen), isArrivalImminent),
  (state) => selectPartitions(state, 'tasks'),
  (cleans, partitions) =>
    cleans.filter((clean) => {
      const apartmentTasks = findRecordsBy(partitions, 'apartmentId', clean.apartmentId);
      const doneTasks = apartmentTasks.filter(({ status }) => status === 'done');
      return getReadiness([clean, ...doneTasks], Date.parse(clean.nextArrivalAt)) !== 'ready';
    }),
  LAST_RESULT_ONLY,
);
