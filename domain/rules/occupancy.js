import moment from 'moment-timezone';
import { ascending } from './order.js';
import { isActiveStay } from './stays.js';

function stateOf({ staying, leaving, arriving }) {
  if (arriving) return leaving ? 'turnover' : 'arrival';
  if (!staying) return 'free';
  return staying === leaving ? 'departure' : 'occupied';
}

/**
 * How an apartment stands at `now`, on its own clock: `state` (free, arrival, occupied, departure or turnover),
 * who is `staying`, who comes `next`, all `stays` that are not over, and whether it is `bookedTonight`.
 */
export function occupancyOf(apartment, bookings, now) {
  const clock = moment.tz(now, apartment.timeZone).format('YYYY-MM-DD HH:mm');
  const today = clock.slice(0, 10);
  const hasCome = (stay) =>
    stay.status === 'checked_in' || `${stay.checkIn} ${apartment.checkInTime}` <= clock;
  const hasLeft = (stay) =>
    stay.status === 'checked_out' || `${stay.checkOut} ${apartment.checkOutTime}` <= clock;

  const standing = bookings.filter((stay) => isActiveStay(stay) && stay.checkOut >= today);
  const stays = standing.filter((stay) => !hasLeft(stay)).sort(ascending('checkIn'));
  const staying = stays.find(hasCome);
  const next = stays.find((stay) => !hasCome(stay));
  const leaving = standing.find((stay) => stay.checkOut === today);
  return {
    state: stateOf({ staying, leaving, arriving: next?.checkIn === today }),
    bookedTonight: stays.some((stay) => stay.checkIn <= today && today < stay.checkOut),
    today,
    staying,
    next,
    stays,
  };
}
