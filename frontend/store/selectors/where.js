import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { concatArrays, haveSameItems } from './arrays';
import { selectPartitions, selectRecords } from './records';

/** For selectors that take the time. The default memoizer would keep a result for every tick of the clock. */
export const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

const SAME_WHILE_EQUAL = { ...LAST_RESULT_ONLY, memoizeOptions: { resultEqualityCheck: haveSameItems } };

const selectNow = (_, now) => now;

/** Gives `(state, now)` → the records of a type that pass `test(record, now)`: the same array while they are the same. */
export function recordsWhere(name, test) {
  const getPartitionFilter = lruMemoize((now) =>
    weakMapMemoize((partition) => partition.filter((record) => test(record, now))),
  );
  return createSelector(
    (state) => selectPartitions(state, name),
    selectNow,
    (partitions, now) => concatArrays(partitions.map((partition) => getPartitionFilter(now)(partition))),
    SAME_WHILE_EQUAL,
  );
}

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
