import { createSelector } from '@reduxjs/toolkit';
import { getStayPhase } from '#domain/rules/stays.js';
import { sortByField } from './arrays';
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
    for (const booking of bookings) phases[getStayPhase(booking, today)].push(booking);
    return {
      current: sortByField(phases.current, 'checkOut'),
      upcoming: sortByField(phases.upcoming, 'checkIn'),
      past: sortByField(phases.past, 'checkOut', { isDescending: true }),
    };
  },
);
