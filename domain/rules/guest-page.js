import { checkInInstant, checkOutInstant, isCancelled } from './stays.js';

const HOUR_MS = 3_600_000;

/** Stands for a booking's guest page in stored text, which providers may read. Only the guest gets the address. */
export const STAY_LINK_MARK = '[guest page link]';

/** A stay is over at its check-out time, or sooner if it is cancelled or the guest is marked as gone. */
export const stayIsOver = (booking, apartment, now) =>
  isCancelled(booking) || booking.status === 'checked_out' || now >= checkOutInstant(booking, apartment);

// Of two stays that begin on one day, the guest who is already in comes first, and then the one who booked first.
const arrivalOrder = ({ checkIn, status, createdAt, id }) =>
  [checkIn, status === 'checked_in' ? 0 : 1, new Date(createdAt).toISOString(), id].join(' ');

/**
 * Whether a guest may see their codes, given the apartment's `otherStays`. The `state` is 'open', 'over',
 * 'early' (until `opensAt`), or 'occupied' while an earlier guest's stay has yet to end.
 */
export function codeWindow({ booking, apartment, otherStays }, now) {
  if (stayIsOver(booking, apartment, now)) return { state: 'over' };

  const checkIn = checkInInstant(booking, apartment);
  const departures = otherStays
    .filter((other) => arrivalOrder(other) < arrivalOrder(booking) && !stayIsOver(other, apartment, now))
    .map((other) => checkOutInstant(other, apartment));
  const usual = checkIn - apartment.codeLeadHours * HOUR_MS;
  // A stay that runs past this check-in is a clash for the host to settle, so its end is no promise to this guest.
  const opensAt = new Date(Math.max(usual, ...departures.filter((departure) => departure <= checkIn)));

  if (now < opensAt) return { state: 'early', opensAt };
  return { state: departures.length > 0 ? 'occupied' : 'open' };
}
