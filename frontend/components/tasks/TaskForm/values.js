import moment from 'moment-timezone';
import { plainDate, timeOfDay } from '#domain/records/fields.js';
import { TASK_TYPES, tasks } from '#domain/records/tasks.js';
import { getDueDate } from '#domain/rules/tasks.js';
import { formatApartmentTime } from '../labels';

const DEFAULT_HOUR = 12;
const LAST_HOUR = 23;
const MAX_DERIVED_TITLE_LENGTH = 60;

/** The form edits `dueAt` as a `date` and a `time` in the apartment's time zone. */
export const taskFormSchema = tasks.createSchema
  .pick({
    type: true,
    apartmentId: true,
    title: true,
    instructions: true,
    assigneeId: true,
    checklistItems: true,
  })
  .extend({ date: plainDate, time: timeOfDay });

export const getDueAt = ({ date, time }, apartment) =>
  moment.tz(`${date} ${time}`, apartment.timeZone).toISOString();

/** Noon, or the next full hour when noon has passed at `now`. */
export function getDefaultTime(timeZone, now) {
  const nextHour = moment.tz(now, timeZone).hour() + 1;
  return `${Math.min(LAST_HOUR, Math.max(DEFAULT_HOUR, nextHour))}:00`;
}

/** The values that a new task of `type` takes from its `apartment`, which may not be chosen yet. */
export function getSuggestedValues(type, apartment, defaultTime) {
  const isClean = type === 'cleaning' && Boolean(apartment);
  return {
    time: { cleaning: apartment?.checkOutTime, check_in: apartment?.checkInTime }[type] ?? defaultTime,
    assigneeId: isClean ? apartment.defaultCleanerId : null,
    checklistItems: isClean ? apartment.cleaningChecklist : [],
  };
}

export const getEditValues = (task, apartment) => ({
  ...task,
  date: getDueDate(task, apartment),
  time: formatApartmentTime(task.dueAt, apartment),
});

/** The report's first sentence becomes the title, when it is short enough for one. */
export function getIssuePrefill({ apartmentId, issueText }) {
  const [firstSentence, ...otherSentences] = issueText.split(/[.!?](?:\s|$)|\n/);
  const title = firstSentence.length <= MAX_DERIVED_TITLE_LENGTH ? firstSentence : '';
  const isTitleComplete = Boolean(title) && !otherSentences.some(Boolean);
  return { type: 'maintenance', apartmentId, title, instructions: isTitleComplete ? '' : issueText };
}

export function getNewValues(prefill, apartments, { today, defaultTime }) {
  const type = TASK_TYPES.includes(prefill.type) ? prefill.type : 'cleaning';
  const apartment =
    apartments.length === 1 ? apartments[0] : apartments.find(({ id }) => id === prefill.apartmentId);
  return {
    type,
    apartmentId: apartment?.id ?? null,
    date: prefill.date ?? today,
    title: prefill.title ?? '',
    instructions: prefill.instructions ?? '',
    ...getSuggestedValues(type, apartment, defaultTime),
  };
}
