import { hasFallbackName } from '#domain/rules/external-bookings.js';
import { getDateInZone, daysBetween, isCancelled } from '#domain/rules/stays.js';
import { defineText, t } from '@/locales';

export const SOURCES = {
  platformA: { label: 'Airbnb', tone: 'pink' },
  platformB: { label: 'Booking.com', tone: 'blue' },
  direct: { label: defineText('Direct'), tone: 'emerald' },
  other: { label: defineText('Other'), tone: 'violet' },
};

export const STAY_STATUSES = {
  confirmed: { label: defineText('Confirmed'), tone: 'emerald' },
  checked_in: { label: defineText('Checked in'), tone: 'cyan' },
  checked_out: { label: defineText('Checked out'), tone: 'grey' },
  cancelled: { label: defineText('Cancelled'), tone: 'red' },
};

/** The action that sets each of these statuses. */
export const STATUS_ACTIONS = {
  checked_in: { label: defineText('Mark as checked in'), icon: 'log-in-outline', tone: 'emerald' },
  checked_out: { label: defineText('Mark as checked out'), icon: 'log-out-outline', tone: 'cyan' },
};

/** In the order in which the bookings list shows them. */
export const STAY_PHASES = {
  current: { label: defineText('Current') },
  upcoming: { label: defineText('Upcoming') },
  past: { label: defineText('Past') },
};

/** The name to show for `booking`. Unlike a real `guestName`, a fallback name is translated. */
export const getGuestName = (booking) =>
  hasFallbackName(booking) ? t(booking.guestName) : booking.guestName;

/** A stay relative to the date in its apartment's time zone: "arrives today", "staying", "left 3 days ago". */
export function formatStayTiming(booking, apartment, now) {
  if (isCancelled(booking)) return t('cancelled');
  const today = getDateInZone(apartment.timeZone, now);
  const daysToArrival = daysBetween(today, booking.checkIn);
  const daysToDeparture = daysBetween(today, booking.checkOut);
  if (daysToArrival > 1) return t('in {{count}} days', { count: daysToArrival });
  if (daysToArrival === 1) return t('arrives tomorrow');
  if (daysToArrival === 0 && booking.status === 'confirmed') return t('arrives today');
  if (daysToDeparture >= 0 && booking.status === 'checked_out') return t('checked out');
  if (daysToDeparture > 1) return t('staying');
  if (daysToDeparture >= 0) return daysToDeparture === 0 ? t('leaves today') : t('leaves tomorrow');
  return t('left {{count}} days ago', { count: -daysToDeparture, defaultValue_one: 'left yesterday' });
}

export const formatNights = (count) => t('{{count}} nights', { count, defaultValue_one: '1 night' });

export function formatParty({ adults, children }) {
  const adultsText = t('{{count}} adults', { count: adults, defaultValue_one: '1 adult' });
  return children > 0
    ? `${adultsText}, ${t('{{count}} children', { count: children, defaultValue_one: '1 child' })}`
    : adultsText;
}
