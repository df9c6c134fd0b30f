import { createSelector } from '@reduxjs/toolkit';
import { isCancelled } from '#domain/rules/stays.js';
import { selectBookingsByPhase } from './bookings';
import { selectRecords } from './records';

/** `{ booking, apartment }` for each stay that stands: those to come first, then current ones, then past ones. */
export const selectStandingStays = createSelector(
  selectBookingsByPhase,
  (state) => selectRecords(state, 'apartments'),
  ({ upcoming, current, past }, apartments) => {
    const byId = new Map(apartments.map((apartment) => [apartment.id, apartment]));
    return [...upcoming, ...current, ...past]
      .filter((booking) => !isCancelled(booking) && byId.has(booking.apartmentId))
      .map((booking) => ({ booking, apartment: byId.get(booking.apartmentId) }));
  },
);
