import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { occupancyOf } from '#domain/rules/occupancy.js';
import { ascending } from '#domain/rules/order.js';
import { foldText } from '#domain/rules/text.js';
import { selectRecords } from './records';

// "Flat 2" comes before "Flat 10".
const sortKeyOf = (name) => foldText(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'));

export const selectApartmentsByName = createSelector(
  (state) => selectRecords(state, 'apartments'),
  (apartments) =>
    apartments
      .map((apartment) => ({ apartment, id: apartment.id, key: sortKeyOf(apartment.name) }))
      .sort(ascending('key'))
      .map(({ apartment }) => apartment),
);

/** How each apartment stands at `now`, by id. */
export const selectOccupancies = createSelector(
  (state) => selectRecords(state, 'apartments'),
  (state) => selectRecords(state, 'bookings'),
  (_, now) => now,
  (apartments, bookings, now) => {
    const stays = {};
    for (const booking of bookings) (stays[booking.apartmentId] ??= []).push(booking);
    return Object.fromEntries(apartments.map((one) => [one.id, occupancyOf(one, stays[one.id] ?? [], now)]));
  },
  // The default would keep a result for every tick of the clock.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
