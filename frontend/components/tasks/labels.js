import moment from 'moment-timezone';
import { daysBetween } from '#domain/rules/stays.js';
import { defineText, t } from '@/locales';
import { formatDate } from '@/locales/format';

export const TASK_TYPE_STYLES = {
  cleaning: { label: defineText('Cleaning'), icon: 'sparkles-outline', tone: 'blue' },
  maintenance: { label: defineText('Maintenance'), icon: 'construct-outline', tone: 'violet' },
  check_in: { label: defineText('Check-in'), icon: 'key-outline', tone: 'pink' },
};

export const TASK_STATUS_STYLES = {
  todo: { label: defineText('To do'), tone: 'grey' },
  in_progress: { label: defineText('In progress'), tone: 'cyan' },
  done: { label: defineText('Done|task'), tone: 'emerald', icon: 'checkmark' },
  issue: { label: defineText('Issue'), tone: 'red', icon: 'warning-outline' },
  cancelled: { label: defineText('Cancelled'), tone: 'grey' },
};

export const getTaskTypeLabel = (type) => t(TASK_TYPE_STYLES[type].label);

export const getTaskTitle = (task) => task.title || getTaskTypeLabel(task.type);

/** "11:00" in the apartment's time zone, whatever the device's is. */
export const formatApartmentTime = (instant, apartment) =>
  moment.tz(Date.parse(instant), apartment.timeZone).format('HH:mm');

/** "Yesterday", "Today" or "Tomorrow" for a plain `date` next to `today`, otherwise undefined. */
export const getRelativeDayName = (date, today) =>
  ({ [-1]: t('Yesterday'), 0: t('Today'), 1: t('Tomorrow') })[daysBetween(today, date)];

/** "Today" or "Thu 15 Jul". */
export const formatRelativeDate = (date, today) => getRelativeDayName(date, today) ?? formatDate(date);

export const EXTRA_CLEAN_REASONS = {
  cancelled: defineText('The stay was cancelled after it began, so it has no clean.'),
  extended: defineText('This clean is done, but the guests have not left yet.'),
};

/** Stored in English, so that each member reads them in their own language. */
export const STANDARD_CLEANING_STEPS = [
  defineText('Change the beds'),
  defineText('Clean the bathroom'),
  defineText('Put out fresh towels'),
  defineText('Clean the kitchen'),
  defineText('Vacuum and mop'),
  defineText('Take out the rubbish'),
  defineText('Count the supplies'),
  defineText('Close windows and lock up'),
];

/** Translates a standard step. Any other step is the team's own text. */
export const translateChecklistStep = ({ text }) => (STANDARD_CLEANING_STEPS.includes(text) ? t(text) : text);
