import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { rightsOf } from '#domain/records/members.js';
import { isTaskOpen, isTaskOverdue } from '#domain/rules/tasks.js';
import { getTaskTitle } from '@/components/tasks/labels';
import { defineText, t } from '@/locales';
import { selectMe } from '@/store/selectors/account';
import { selectRecords } from '@/store/selectors/records';
import { LAST_RESULT_ONLY, selectApartmentsById } from '@/store/selectors/where';

const UNASSIGNED_LEAD_MS = 48 * 60 * 60_000;
const NO_TASKS = [];

// Hosts have their own task sources.
const selectProviderTasks = (state) =>
  rightsOf(selectMe(state)).host ? NO_TASKS : selectRecords(state, 'tasks');

/** Returns a selector of a provider's open tasks that satisfy `predicate(task, apartment, now)`. */
const createJobSelector = (predicate) =>
  createSelector(
    [selectProviderTasks, selectApartmentsById, (_, now) => now],
    (tasks, apartments, now) =>
      tasks.filter((task) => {
        const apartment = apartments.get(task.apartmentId);
        return apartment && isTaskOpen(task) && predicate(task, apartment, now);
      }),
    { ...LAST_RESULT_ONLY, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );

const describeJob = (task, detail) => ({ title: getTaskTitle(task), detail, to: ['task', { id: task.id }] });

export const SCHEDULE_ATTENTION_SOURCES = [
  {
    heading: defineText('Overdue jobs'),
    icon: 'time-outline',
    tone: 'red',
    select: createJobSelector(
      (task, apartment, now) => task.assigneeId && isTaskOverdue(task, apartment, now),
    ),
    at: 'dueAt',
    describe: (task) => describeJob(task, t('Mark it done, or report what holds it up.')),
  },
  {
    heading: defineText('Jobs to take'),
    icon: 'hand-right-outline',
    tone: 'amber',
    select: createJobSelector(
      (task, apartment, now) => !task.assigneeId && Date.parse(task.dueAt) <= now + UNASSIGNED_LEAD_MS,
    ),
    at: 'dueAt',
    describe: (task) => describeJob(task, t('Nobody has taken this job yet.')),
  },
];
