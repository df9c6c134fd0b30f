import { createSelector } from '@reduxjs/toolkit';
import { ascending } from '#domain/rules/order.js';
import { getDueDate, getReadiness } from '#domain/rules/tasks.js';
import { selectRecords, selectRecordsBy } from './records';
import { selectApartmentsById } from './where';

// Every selector here includes cancelled tasks.

export const selectTasksOfApartment = (state, apartmentId) =>
  selectRecordsBy(state, 'tasks', 'apartmentId', apartmentId);

export const selectTasksOfBooking = (state, bookingId) =>
  selectRecordsBy(state, 'tasks', 'bookingId', bookingId);

/** A `memberId` of null selects the unassigned tasks. */
export const selectTasksOfAssignee = (state, memberId) =>
  selectRecordsBy(state, 'tasks', 'assigneeId', memberId);

/** A Map from a plain date, in each apartment's own time zone, to that day's tasks ordered by `dueAt`. */
export const selectTasksByDate = createSelector(
  (state) => selectRecords(state, 'tasks'),
  selectApartmentsById,
  (tasks, apartments) => {
    const tasksByDate = new Map();
    for (const task of tasks) {
      const apartment = apartments.get(task.apartmentId);
      if (!apartment) continue;
      const date = getDueDate(task, apartment);
      if (!tasksByDate.has(date)) tasksByDate.set(date, []);
      tasksByDate.get(date).push(task);
    }
    for (const dayTasks of tasksByDate.values()) dayTasks.sort(ascending('dueAt'));
    return tasksByDate;
  },
);

/** 'dirty', 'cleaning' or 'ready' at `instant`: now, or the instant of an arrival. */
export const selectReadiness = (state, apartmentId, instant) =>
  getReadiness(selectTasksOfApartment(state, apartmentId), instant);
