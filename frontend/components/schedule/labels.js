import { getDueDate } from '#domain/rules/tasks.js';
import { formatApartmentTime, formatRelativeDate, getTaskTitle } from '@/components/tasks/labels';
import { t } from '@/locales';
import { dotted } from '@/locales/format';

export const formatPartySize = ({ type, nextGuestCount: count }) =>
  type !== 'maintenance' && count > 0 ? t('{{count}} guests', { count, defaultValue_one: '1 guest' }) : null;

/** "Cleaning · 11:00". A job that is listed on another `date` than its own also shows its due date. */
export function formatJobSummary(task, apartment, { date, today }) {
  const dueDate = getDueDate(task, apartment);
  return dotted(
    getTaskTitle(task),
    dueDate !== date && formatRelativeDate(dueDate, today),
    formatApartmentTime(task.dueAt, apartment),
  );
}
