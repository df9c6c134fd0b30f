import { createSelector } from '@reduxjs/toolkit';
import { ascending, descending } from '#domain/rules/order.js';
import { stayPhase } from '#domain/rules/stays.js';
import { selectRecords } from './records';

export const selectApartmentNames = createSelector(
  (state) => selectRecords(state, 'apartments'),
  (apartments) => Object.fromEntries(apartments.map(({ id, name }) => [id, name])),
);

/** Every booking except blocked dates, which only the calendar shows. */
export const selectGuestBookings = createSelector(
  (state) => selectRecords(state, 'bookings'),
  (bookings) => bookings.filter((booking) => !booking.blocked),
);

/** `{ current, upcoming, past }`, each with the stay nearest to today first. */
export const selectBookingsByPhase = createSelector(
  selectGuestBookings,
  (_, today) => today,
  (bookings, today) => {
    const phases = { current: [], upcoming: [], past: [] };
    for (const booking of bookings) phases[stayPhase(booking, today)].push(booking);
    phases.current.sort(ascending('checkOut'));
    phases.upcoming.sort(ascending('checkIn'));
    phases.past.sort(descending('checkOut'));
    return phases;
  },
);
