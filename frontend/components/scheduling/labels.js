import moment from 'moment-timezone';
import { getDateInZone, daysBetween } from '#domain/rules/stays.js';
import { defineText, t } from '@/locales';
import { formatDate } from '@/locales/format';

// A message goes by its apartment's clock, so that is the one shown, whatever the device's says.

const DETAIL_LABELS = {
  checkIn: defineText('Check-in date'),
  checkOut: defineText('Check-out date'),
  apartment: defineText('Apartment'),
  doorCode: defineText('Door code'),
};

export const formatDetailNames = (details) => details.map((detail) => t(DETAIL_LABELS[detail])).join(', ');

/** "Today", "Tomorrow" or "Thu 15 Jul". */
export function dayName(day, today) {
  const names = { [-1]: t('Yesterday'), 0: t('Today'), 1: t('Tomorrow') };
  return names[daysBetween(today, day)] ?? formatDate(day);
}

/** "13:00", or "13:00 in Lisbon" on a device whose clock differs. */
export function formatSendClock({ scheduledAt }, { timeZone }) {
  const there = moment.tz(scheduledAt, timeZone);
  const time = there.format('HH:mm');
  if (there.utcOffset() === moment(scheduledAt).utcOffset()) return time;
  return t('{{time}} in {{place}}', { time, place: timeZone.split('/').pop().replaceAll('_', ' ') });
}

/** "Queued for 13:00", "Queued for Thu 15 Jul, 13:00", "Paused" or "Skipped". */
export function formatPlannedStatus(message, apartment, { now, paused }) {
  const day = getDateInZone(apartment.timeZone, message.scheduledAt);
  const clock = formatSendClock(message, apartment);
  const when = day === getDateInZone(apartment.timeZone, now) ? clock : `${formatDate(day)}, ${clock}`;
  if (message.status === 'skipped') return t('Skipped, was due {{when}}', { when });
  return paused ? t('Paused, due {{when}}', { when }) : t('Queued for {{when}}', { when });
}
