import moment from 'moment-timezone';
import { isOver } from './schedule.js';
import { getCheckInInstant, getCheckOutInstant, DATE_FORMAT, isActiveStay } from './stays.js';

const HOUR_MS = 3_600_000;

/** Stands for a booking's guest page in stored text, which providers may read. Only the guest gets the address. */
export const STAY_LINK_MARK = '[guest page link]';

// Of two stays that begin on one day, the guest who is already in comes first, and then the one who booked first.
const getArrivalSortKey = ({ checkIn, status, createdAt, id }) =>
  [checkIn, status === 'checked_in' ? 0 : 1, new Date(createdAt).toISOString(), id].join(' ');

/**
 * Whether a guest may see their codes, given the apartment's `stays`. The `state` is 'open', 'over',
 * 'early' (until the apartment's `date` and `time`), or 'occupied' while an earlier guest's stay has yet to end.
 */
export function getCodeWindow({ booking, apartment, stays }, now) {
  const hasEnded = (stay) => !isActiveStay(stay) || isOver({ booking: stay, apartment }, now);
  if (hasEnded(booking)) return { state: 'over' };

  const checkIn = getCheckInInstant(booking, apartment);
  const departures = stays
    .filter((other) => getArrivalSortKey(other) < getArrivalSortKey(booking) && !hasEnded(other))
    .map((other) => getCheckOutInstant(other, apartment));
  const earliestOpening = checkIn - apartment.codeLeadHours * HOUR_MS;
  // A stay that runs past this check-in is a clash for the host to settle, so its end is no promise to this guest.
  const opensAt = moment.tz(
    Math.max(earliestOpening, ...departures.filter((at) => at <= checkIn)),
    apartment.timeZone,
  );

  if (now < opensAt)
    return { state: 'early', date: opensAt.format(DATE_FORMAT), time: opensAt.format('HH:mm') };
  return { state: departures.length > 0 ? 'occupied' : 'open' };
}
