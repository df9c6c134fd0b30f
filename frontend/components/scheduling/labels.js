import moment from 'moment-timezone';
import { getDateInZone } from '#domain/rules/stays.js';
import { zoneCity } from '@/components/forms/TimeZoneField';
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

/** "13:00", or "13:00 in Lisbon" on a device whose clock differs. */
export function formatSendClock({ scheduledAt }, { timeZone }) {
  const deviceTime = moment(new Date(scheduledAt));
  const apartmentTime = deviceTime.clone().tz(timeZone);
  const time = apartmentTime.format('HH:mm');
  if (apartmentTime.utcOffset() === deviceTime.utcOffset()) return time;
  return t('{{time}} in {{place}}', { time, place: zoneCity(timeZone) });
}

/** "Queued for 13:00", "Queued for Thu 15 Jul, 13:00", "Paused" or "Skipped". */
export function formatPlannedStatus(message, apartment, { now, isPaused }) {
  const day = getDateInZone(apartment.timeZone, message.scheduledAt);
  const clock = formatSendClock(message, apartment);
  const when = day === getDateInZone(apartment.timeZone, now) ? clock : `${formatDate(day)}, ${clock}`;
  if (message.status === 'skipped') return t('Skipped, was due {{when}}', { when });
  return isPaused ? t('Paused, due {{when}}', { when }) : t('Queued for {{when}}', { when });
}
