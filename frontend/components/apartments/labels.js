import moment from 'moment';
import { getFirstName } from '#domain/rules/first-name.js';
import { nativeLanguageName } from '#domain/rules/language.js';
import { daysBetween } from '#domain/rules/stays.js';
import { getGuestName } from '@/components/bookings/labels';
import { defineText, t } from '@/locales';
import { dotted, formatDate, formatMoment } from '@/locales/format';

const OCCUPANCY_STYLES = {
  free: { label: defineText('Free tonight'), tone: 'grey' },
  arrival: { label: defineText('Arrival today'), tone: 'blue' },
  occupied: { label: defineText('Occupied'), tone: 'emerald' },
  departure: { label: defineText('Check-out today'), tone: 'cyan' },
  turnover: { label: defineText('Turnover today'), tone: 'amber' },
};

/** Today's state, as a pill's `{ label, tone }`. */
export function getOccupancyPill(occupancy) {
  const { label, tone } = OCCUPANCY_STYLES[occupancy.state];
  return { label: t(label), tone };
}

export const TEXT_LABELS = {
  title: defineText('Title'),
  description: defineText('Description'),
  houseRules: defineText('House rules'),
  accessInstructions: defineText('Access instructions'),
};

/** "Lucía arrives 15:00", "Yuki arrives Saturday", or that nobody does. */
export function formatNextArrival(apartment, { next, today }) {
  if (!next) return t('no arrival booked');
  const name = getFirstName(getGuestName(next));
  const days = daysBetween(today, next.checkIn);
  if (days === 0) return t('{{name}} arrives {{time}}', { name, time: apartment.checkInTime });
  if (days === 1) return t('{{name}} arrives tomorrow', { name });
  const day = days < 7 ? formatMoment(moment.utc(next.checkIn), 'dddd') : formatDate(next.checkIn);
  return t('{{name}} arrives {{day}}', { name, day });
}

export const formatCapacity = ({ capacity }) => t('Sleeps {{count}}', { count: capacity });

export const formatRooms = ({ capacity, bedrooms, beds, baths }) =>
  dotted(
    formatCapacity({ capacity }),
    bedrooms === 0 && t('Studio'),
    bedrooms && t('{{count}} bedrooms', { count: bedrooms, defaultValue_one: '1 bedroom' }),
    beds && t('{{count}} beds', { count: beds, defaultValue_one: '1 bed' }),
    baths && t('{{count}} baths', { count: baths, defaultValue_one: '1 bath' }),
  );

/** A reminder that a text has changed, while the same text in these `languages` has not. */
export function formatStaleTranslations(languages) {
  if (languages.length === 0) return undefined;
  return t('Check whether this also needs changing in: {{languages}}.', {
    languages: languages.map(nativeLanguageName).join(', '),
  });
}
