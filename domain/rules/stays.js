import moment from 'moment-timezone';

export const DATE_FORMAT = 'YYYY-MM-DD';

/** Stays that ended longer ago than this are fetched on demand, not kept on the device. */
export const WORKING_SET_DAYS = 60;

/** The plain date in `timeZone` at `instant`. It builds no moment, because lists call it for thousands of records. */
export function getDateInZone(timeZone, instant) {
  const epochMs = +new Date(instant);
  const offsetMs = moment.tz.zone(timeZone).utcOffset(epochMs) * 60_000;
  return new Date(epochMs - offsetMs).toISOString().slice(0, DATE_FORMAT.length);
}

export const addDays = (date, days) => moment.utc(new Date(date)).add(days, 'days').format(DATE_FORMAT);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;

export const countNights = ({ checkIn, checkOut }) => daysBetween(checkIn, checkOut);

const toInstant = (date, time, timeZone) => moment.tz(`${date} ${time}`, timeZone).toDate();

export const getCheckInInstant = (booking, apartment) =>
  toInstant(booking.checkIn, apartment.checkInTime, apartment.timeZone);

export const getCheckOutInstant = (booking, apartment) =>
  toInstant(booking.checkOut, apartment.checkOutTime, apartment.timeZone);

export const isCancelled = (booking) => booking.status === 'cancelled';

/** Whether a guest is expected: the booking is neither cancelled nor blocked dates. */
export const isActiveStay = (booking) => !isCancelled(booking) && !booking.blocked;

/** 'upcoming', 'current' (from the day of arrival through the day of departure) or 'past'. */
export function getStayPhase({ checkIn, checkOut }, today) {
  if (today < checkIn) return 'upcoming';
  return today > checkOut ? 'past' : 'current';
}

/** The status that a host is expected to set `today`: 'checked_in', 'checked_out', or null for neither. */
export function getDueStatus({ status, checkIn, checkOut }, today) {
  if (status === 'checked_in') return today >= checkOut ? 'checked_out' : null;
  if (status !== 'confirmed' || today < checkIn || today > checkOut) return null;
  return today === checkOut ? 'checked_out' : 'checked_in';
}

export const hasSharedNight = (a, b) => a.checkIn < b.checkOut && b.checkIn < a.checkOut;

/** Whether two active stays share a night in one apartment. A same-day turnover shares none. */
export const isDoubleBooking = (a, b) =>
  a.id !== b.id &&
  a.apartmentId === b.apartmentId &&
  isActiveStay(a) &&
  isActiveStay(b) &&
  hasSharedNight(a, b);

/**
 * Which of one guest's stays a message is about: the current one, else the nearest, and null for a tie.
 * Cancelled stays count only when the guest has no other. Each stay brings its apartment's `timeZone`.
 */
export function findStayForMessage(stays, instant) {
  const uncancelled = stays.filter((stay) => !isCancelled(stay));
  const [nearest, next] = (uncancelled.length > 0 ? uncancelled : stays)
    .map((stay) => {
      const today = getDateInZone(stay.timeZone, instant);
      return { stay, days: Math.max(0, daysBetween(today, stay.checkIn), daysBetween(stay.checkOut, today)) };
    })
    .sort((a, b) => a.days - b.days);
  return nearest && nearest.days !== next?.days ? nearest.stay : null;
}
