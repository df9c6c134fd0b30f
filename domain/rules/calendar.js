import { canRetry } from './message-status.js';
import { ascending } from './order.js';
import { isPlanned, wasMissed } from './schedule.js';
import { daysBetween, isCancelled, countNights, hasSharedNight, isDoubleBooking } from './stays.js';

/** Gives each of `sortedBookings` (ascending `checkIn`) the lowest lane index that is free for all its nights. */
function assignLanes(sortedBookings) {
  const laneEndDates = [];
  const bars = sortedBookings.map((booking) => {
    const freeLane = laneEndDates.findIndex((endDate) => endDate <= booking.checkIn);
    const lane = freeLane === -1 ? laneEndDates.length : freeLane;
    laneEndDates[lane] = booking.checkOut;
    return { booking, lane };
  });
  return { bars, laneCount: laneEndDates.length };
}

/** Every clashing pair in `sortedBookings`. A clash's `checkIn` and `checkOut` bound the shared nights. */
function findClashes(sortedBookings) {
  const clashes = [];
  let ongoing = [];
  for (const second of sortedBookings) {
    ongoing = ongoing.filter((booking) => booking.checkOut > second.checkIn);
    for (const first of ongoing.filter((booking) => isDoubleBooking(booking, second))) {
      clashes.push({
        id: `${first.id} ${second.id}`,
        apartmentId: second.apartmentId,
        checkIn: second.checkIn,
        checkOut: first.checkOut < second.checkOut ? first.checkOut : second.checkOut,
        first,
        second,
      });
    }
    ongoing.push(second);
  }
  return clashes;
}

/**
 * Lays out one apartment's `bookings` so that no bar covers another. A cancelled booking whose nights were booked
 * again is `isCompact`: its `lane` is an index into the compact lanes, which are drawn below the others.
 */
export function layOutBookings(bookings) {
  const sorted = [...bookings].sort(ascending('checkIn'));
  const active = sorted.filter((booking) => !isCancelled(booking));
  const { bars: fullBars, laneCount } = assignLanes(active);

  const replaced = [];
  for (const booking of sorted.filter(isCancelled)) {
    if (fullBars.some((bar) => hasSharedNight(bar.booking, booking))) replaced.push(booking);
    else fullBars.push({ booking, lane: 0 });
  }
  const { bars: compactBars, laneCount: compactLaneCount } = assignLanes(replaced);

  const clashes = findClashes(active);
  const clashing = new Set(clashes.flatMap(({ first, second }) => [first, second]));
  return {
    bars: [
      ...fullBars.map((bar) => ({ ...bar, isCompact: false, isClashing: clashing.has(bar.booking) })),
      ...compactBars.map((bar) => ({ ...bar, isCompact: true, isClashing: false })),
    ],
    clashes,
    laneCount: Math.max(1, laneCount),
    compactLaneCount,
  };
}

/** A stay's `start` and `length` in day columns, from midday to midday. Column 0 is `originDate`. */
export const getColumnSpan = (stay, originDate) => ({
  start: daysBetween(originDate, stay.checkIn) + 0.5,
  length: countNights(stay),
});

/** Whether any part of the stay's bar lies in the columns from `firstDate` through `lastDate`. */
export const isInDateRange = (stay, { firstDate, lastDate }) =>
  stay.checkIn <= lastDate && stay.checkOut >= firstDate;

export const isNightFree = (bookings, date) =>
  bookings.every((booking) => isCancelled(booking) || date < booking.checkIn || date >= booking.checkOut);

export const isActiveClean = (task) => task.type === 'cleaning' && task.status !== 'cancelled';

/**
 * Summarises the `messages` that a guest should have by `arrivalInstant` as 'failed', 'queued', 'sent' or 'none',
 * in that order of precedence. A skipped or unconfirmed message counts as failed until it is dismissed.
 */
export function getArrivalMessageState(messages, arrivalInstant) {
  const dueMessages = messages.filter(
    (message) =>
      message.direction === 'out' &&
      !(isPlanned(message) && Date.parse(message.scheduledAt) > arrivalInstant),
  );
  if (dueMessages.some((message) => wasMissed(message) || (canRetry(message) && !message.dismissed)))
    return 'failed';
  if (dueMessages.some(({ status }) => status === 'queued')) return 'queued';
  return dueMessages.some(({ status }) => status === 'sent' || status === 'delivered') ? 'sent' : 'none';
}
