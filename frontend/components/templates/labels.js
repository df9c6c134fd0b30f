import moment from 'moment-timezone';
import { PLACEHOLDERS } from '#domain/rules/placeholders.js';
import { zoneCity } from '@/components/forms/TimeZoneField';
import { getChannelName } from '@/components/messages/labels';
import { defineText, t } from '@/locales';
import { formatMoment } from '@/locales/format';

/** `sign` is the direction in which each trigger's offset runs. */
export const TRIGGER_STYLES = {
  manual: { label: defineText('By hand'), icon: 'hand-left-outline', tone: 'grey', sign: 0 },
  booking_confirmed: { label: defineText('After booking'), icon: 'calendar-outline', tone: 'blue', sign: 1 },
  before_checkin: { label: defineText('Before check-in'), icon: 'key-outline', tone: 'emerald', sign: -1 },
  after_checkin: { label: defineText('After check-in'), icon: 'sunny-outline', tone: 'amber', sign: 1 },
  before_checkout: { label: defineText('Before check-out'), icon: 'exit-outline', tone: 'violet', sign: -1 },
  after_checkout: { label: defineText('After check-out'), icon: 'heart-outline', tone: 'pink', sign: 1 },
};

const formatHours = (count) => t('{{count}} hours', { count, defaultValue_one: '1 hour' });

function formatOffset(hours) {
  if (hours < 48) return formatHours(hours);
  const days = t('{{count}} days', { count: Math.floor(hours / 24) });
  return hours % 24 ? t('{{days}} and {{hours}}', { days, hours: formatHours(hours % 24) }) : days;
}

/** "24 hours before check-in". */
export function formatTiming({ trigger, offsetHours }) {
  const span = formatOffset(Math.abs(offsetHours));
  if (trigger === 'manual') return t('Sent by hand');
  if (trigger === 'booking_confirmed')
    return offsetHours > 0 ? t('{{span}} after booking', { span }) : t('As soon as they book');
  const [before, at, after] = trigger.endsWith('checkin')
    ? [t('{{span}} before check-in', { span }), t('At check-in time'), t('{{span}} after check-in', { span })]
    : [
        t('{{span}} before check-out', { span }),
        t('At check-out time'),
        t('{{span}} after check-out', { span }),
      ];
  if (offsetHours === 0) return at;
  return offsetHours < 0 ? before : after;
}

export const formatChannels = (channels) => channels.map((channel) => getChannelName(channel)).join(' → ');

/** "Wed 14 Jul, 15:00 in Lisbon". */
export const formatSendTime = (at, { timeZone }) =>
  t('{{time}} in {{place}}', {
    time: formatMoment(moment.tz(at, timeZone), 'ddd D MMM, HH:mm'),
    place: zoneCity(timeZone),
  });

const MAX_NAMED_APARTMENTS = 3;

function formatApartmentNames(apartments) {
  const names = apartments
    .slice(0, MAX_NAMED_APARTMENTS)
    .map(({ name }) => name)
    .join(', ');
  const omittedCount = apartments.length - MAX_NAMED_APARTMENTS;
  return omittedCount > 0 ? `${names} ${t('and {{count}} more', { count: omittedCount })}` : names;
}

/** A warning for one result of `findEmptyPlaceholders`. */
export const formatEmptyPlaceholder = ({ name, apartments }) =>
  t('“{{detail}}” is not filled in for {{apartments}}. Guests there would get a blank.', {
    detail: t(PLACEHOLDERS[name].label),
    apartments: formatApartmentNames(apartments),
  });

/** `queued` is the result of `wouldQueue`. */
export function formatQueueSummary(queued) {
  if (queued.length === 0)
    return t('Nothing is queued for the bookings you have now. New bookings will get it.');
  return t('This queues {{count}} messages. The first goes {{when}}.', {
    count: queued.length,
    when: formatSendTime(queued[0].at, queued[0].apartment),
    defaultValue_one: 'This queues 1 message. It goes {{when}}.',
  });
}
