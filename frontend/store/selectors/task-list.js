import { createSelector } from '@reduxjs/toolkit';
import { isTaskOpen, isTaskOverdue } from '#domain/rules/tasks.js';
import { selectTasksByDate } from './tasks';
import { LAST_RESULT_ONLY, selectApartmentsById } from './where';

/** Above today's tasks, only this many of earlier days' overdue ones are listed. */
const OVERDUE_PREVIEW_COUNT = 3;

/** `view` is 'upcoming', 'unassigned', 'overdue' or 'past'. */
export const DEFAULT_TASK_FILTERS = { view: 'upcoming', assigneeId: null, apartmentId: null, status: null };

const isUnassigned = (task) => isTaskOpen(task) && !task.assigneeId;

const filterSections = (sections, predicate) =>
  sections
    .map((section) => ({ ...section, tasks: section.tasks.filter(predicate) }))
    .filter(({ tasks }) => tasks.length > 0);

const countTasks = (sections) => sections.reduce((sum, { tasks }) => sum + tasks.length, 0);

const selectFilteredDays = createSelector(
  selectTasksByDate,
  (_, filters) => filters.assigneeId,
  (_, filters) => filters.apartmentId,
  (_, filters) => filters.status,
  (tasksByDate, assigneeId, apartmentId, status) =>
    filterSections(
      [...tasksByDate.keys()].sort().map((date) => ({ id: date, date, tasks: tasksByDate.get(date) })),
      (task) =>
        (!assigneeId || task.assigneeId === assigneeId) &&
        (!apartmentId || task.apartmentId === apartmentId) &&
        (!status || task.status === status),
    ),
  LAST_RESULT_ONLY,
);

function getOverduePreview(overdueDays, today) {
  const tasks = overdueDays.filter(({ date }) => date < today).flatMap((day) => day.tasks);
  if (tasks.length === 0) return [];
  return [
    {
      id: 'overdue',
      tasks: tasks.slice(-OVERDUE_PREVIEW_COUNT),
      hasMore: tasks.length > OVERDUE_PREVIEW_COUNT,
    },
  ];
}

/**
 * The hosts' list for `(state, filters, today, now)`. `rows` holds each section (`{ id, date, tasks }`; the overdue
 * preview has no `date`) followed by its tasks. The counts are those of the two views under the same filters.
 */
export const selectTaskList = createSelector(
  selectFilteredDays,
  selectApartmentsById,
  (_, filters) => filters.view,
  (_, filters, today) => today,
  (_, filters, today, now) => now,
  (days, apartments, view, today, now) => {
    const nowIso = new Date(now).toISOString();
    // The string comparison rejects future tasks without parsing their dates.
    const isOverdue = (task) =>
      task.dueAt <= nowIso && isTaskOverdue(task, apartments.get(task.apartmentId), now);
    const overdue = filterSections(days, isOverdue);
    const unassigned = filterSections(days, isUnassigned);
    const earlierDays = days.filter(({ date }) => date < today);
    // West of the workspace's time zone, the previous date may still be today.
    const stillCurrent = filterSections(
      earlierDays.slice(-1),
      (task) => isTaskOpen(task) && !isOverdue(task),
    );
    const sections = {
      upcoming: [...getOverduePreview(overdue, today), ...stillCurrent, ...days.slice(earlierDays.length)],
      past: days.filter(({ date }) => date <= today).reverse(),
      unassigned,
      overdue,
    }[view];
    return {
      rows: [].concat(...sections.flatMap((section) => [section, section.tasks])),
      unassignedCount: countTasks(unassigned),
      overdueCount: countTasks(overdue),
    };
  },
  LAST_RESULT_ONLY,
);
