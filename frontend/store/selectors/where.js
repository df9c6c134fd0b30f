import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { concatArrays, haveSameItems } from './arrays';
import { selectPartitions, selectRecords } from './records';

/** For selectors that take the time. The default memoizer would keep a result for every tick of the clock. */
export const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

const SAME_WHILE_EQUAL = { ...LAST_RESULT_ONLY, memoizeOptions: { resultEqualityCheck: haveSameItems } };

const selectNow = (_, now) => now;

/** Returns a selector of the records of type `name` that pass `predicate`: the same array while they are the same. */
export function recordsWhere(name, predicate) {
  const filterPartition = weakMapMemoize((partition) => partition.filter((record) => predicate(record)));
  return createSelector(
    (state) => selectPartitions(state, name),
    (partitions) => concatArrays(partitions.map((partition) => filterPartition(partition))),
    SAME_WHILE_EQUAL,
  );
}

/** Returns `(state, now)` → the records of `select` that pass `predicate(record, now)`. It runs on every clock tick. */
export const filterByTime = (select, predicate) =>
  createSelector(
    [select, selectNow],
    (records, now) => records.filter((record) => predicate(record, now)),
    SAME_WHILE_EQUAL,
  );

const byId = (name) =>
  createSelector(
    (state) => selectRecords(state, name),
    (records) => new Map(records.map((record) => [record.id, record])),
  );
export const selectBookingsById = byId('bookings');
export const selectApartmentsById = byId('apartments');

/** Narrows what `select` gives to the records whose stay passes `test(record, { booking, apartment }, now)`. */
export const whoseStay = (select, test) =>
  createSelector(
    [select, selectBookingsById, selectApartmentsById, selectNow],
    (records, bookings, apartments, now) =>
      records.filter((record) => {
        const booking = bookings.get(record.bookingId);
        const apartment = apartments.get(booking?.apartmentId);
        return apartment && test(record, { booking, apartment }, now);
      }),
    SAME_WHILE_EQUAL,
  );
