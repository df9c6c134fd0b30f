import moment from 'moment-timezone';
import { ascending } from './order.js';
import { isActiveStay } from './stays.js';

function getState({ staying, leaving, arriving }) {
  if (arriving) return leaving ? 'turnover' : 'arrival';
  if (!staying) return 'free';
  return staying === leaving ? 'departure' : 'occupied';
}

/**
 * An apartment's occupancy at `now`, in its time zone: `state` (free, arrival, occupied, departure or turnover),
 * the `staying` and `next` bookings, all `stays` that have not ended, and whether it is `bookedTonight`.
 */
export function getOccupancy(apartment, bookings, now) {
  const localTime = moment.tz(now, apartment.timeZone).format('YYYY-MM-DD HH:mm');
  const today = localTime.slice(0, 10);
  const hasArrived = (stay) =>
    stay.status === 'checked_in' || `${stay.checkIn} ${apartment.checkInTime}` <= localTime;
  const hasLeft = (stay) =>
    stay.status === 'checked_out' || `${stay.checkOut} ${apartment.checkOutTime}` <= localTime;

  const activeStays = bookings.filter((stay) => isActiveStay(stay) && stay.checkOut >= today);
  const stays = activeStays.filter((stay) => !hasLeft(stay)).sort(ascending('checkIn'));
  const staying = stays.find(hasArrived);
  const next = stays.find((stay) => !hasArrived(stay));
  const leaving = activeStays.find((stay) => stay.checkOut === today);
  return {
    state: getState({ staying, leaving, arriving: next?.checkIn === today }),
    bookedTonight: stays.some((stay) => stay.checkIn <= today && today < stay.checkOut),
    today,
    staying,
    next,
    stays,
  };
}
