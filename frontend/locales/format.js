import moment from 'moment';
import { formatInLanguage } from '#domain/locales/dates.js';
import { getLocaleTag } from '#domain/locales/texts.js';
import { daysBetween } from '#domain/rules/stays.js';
import { currentLanguage, t } from '.';

// Plain dates ('2027-07-15') are the same day on every device. Instants are shown in the device's zone.

/** `pattern` is moment's, as written in English. */
export const formatMoment = (date, pattern) => formatInLanguage(date, pattern, currentLanguage());

const formatNumber = (number, options) =>
  new Intl.NumberFormat(getLocaleTag(currentLanguage()), options).format(number);

// `Date` parses an ISO string many times faster than moment.
const parsePlainDate = (plainDate) => moment.utc(new Date(plainDate));
const parseInstant = (instant) => moment(new Date(instant));

const yearIfOther = (date) => (date.year() === new Date().getFullYear() ? '' : ' YYYY');

/** "Thu 15 Jul". */
export function formatDate(plainDate) {
  const date = parsePlainDate(plainDate);
  return formatMoment(date, `ddd D MMM${yearIfOther(date)}`);
}

/** "19 Jul 2028". */
export const formatFullDate = (plainDate) => formatMoment(parsePlainDate(plainDate), 'D MMM YYYY');

/** "15–19 Jul", or "30 Jul – 2 Aug". */
export function formatStayDates({ checkIn, checkOut }) {
  const [from, to] = [parsePlainDate(checkIn), parsePlainDate(checkOut)];
  const end = formatMoment(to, `D MMM${yearIfOther(to)}`);
  return from.isSame(to, 'month')
    ? `${formatMoment(from, 'D')}–${end}`
    : `${formatMoment(from, 'D MMM')} – ${end}`;
}

export const formatClock = (instant) => parseInstant(instant).format('HH:mm');

export const localDate = (instant) => parseInstant(instant).format('YYYY-MM-DD');

/** "Today", "Yesterday" or "Thu 15 Jul". */
export function formatDay(instant, now) {
  const names = { [-1]: t('Tomorrow'), 0: t('Today'), 1: t('Yesterday') };
  return names[daysBetween(localDate(instant), localDate(now))] ?? formatDate(localDate(instant));
}

/** As short as can be, for a list: "09:38", "Yesterday", "Mon" or "15 Jul". */
export function formatWhen(instant, now) {
  const daysAgo = daysBetween(localDate(instant), localDate(now));
  if (daysAgo <= 0) return formatClock(instant);
  if (daysAgo === 1) return t('Yesterday');
  return formatMoment(parseInstant(instant), daysAgo < 7 ? 'ddd' : 'D MMM');
}

/** "49 min", "3 h" or "2 days". */
export function formatSpan(ms) {
  const minutes = Math.max(1, Math.floor(ms / 60_000));
  if (minutes < 60) return t('{{minutes}} min', { minutes });
  if (minutes < 48 * 60) return t('{{hours}} h', { hours: Math.floor(minutes / 60) });
  return t('{{count}} days', { count: Math.floor(minutes / (24 * 60)) });
}

export const formatMoney = (amount, currency) => formatNumber(amount, { style: 'currency', currency });

/** "640 KB" or "1.2 MB". */
export function formatFileSize(bytes) {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  if (kilobytes < 1000) return t('{{size}} KB', { size: kilobytes });
  return t('{{size}} MB', { size: formatNumber(kilobytes / 1024, { maximumFractionDigits: 1 }) });
}

/** The parts of a line that are there, set off by dots. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
