import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getOccupancy } from '#domain/rules/occupancy.js';
import { ascending } from '#domain/rules/order.js';
import { foldText } from '#domain/rules/text.js';
import { selectRecords } from './records';

// "Flat 2" comes before "Flat 10".
const getSortKey = (name) => foldText(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'));

const sortByName = (records) =>
  records
    .map((record) => ({ record, id: record.id, key: getSortKey(record.name) }))
    .sort(ascending('key'))
    .map(({ record }) => record);

export const selectApartmentsByName = createSelector(
  (state) => selectRecords(state, 'apartments'),
  sortByName,
);

export const selectPropertiesByName = createSelector(
  (state) => selectRecords(state, 'externalProperties'),
  sortByName,
);

/** How each apartment stands at `now`, by id. */
export const selectOccupancies = createSelector(
  (state) => selectRecords(state, 'apartments'),
  (state) => selectRecords(state, 'bookings'),
  (_, now) => now,
  (apartments, bookings, now) => {
    const stays = {};
    for (const booking of bookings) (stays[booking.apartmentId] ??= []).push(booking);
    return Object.fromEntries(apartments.map((one) => [one.id, getOccupancy(one, stays[one.id] ?? [], now)]));
  },
  // The default would keep a result for every tick of the clock.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
