import { createSelector } from '@reduxjs/toolkit';
import { getOccupancy } from '#domain/rules/occupancy.js';
import { ascending } from '#domain/rules/order.js';
import { foldText } from '#domain/rules/text.js';
import { selectRecordGroups, selectRecords } from './records';
import { LAST_RESULT_ONLY } from './where';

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

export const selectActiveApartments = createSelector(selectApartmentsByName, (apartments) =>
  apartments.filter(({ archived }) => !archived),
);

export const selectPropertiesByName = createSelector(
  (state) => selectRecords(state, 'externalProperties'),
  sortByName,
);

/** For `(state, now)`, each apartment's `getOccupancy`, by id. */
export const selectOccupancies = createSelector(
  (state) => selectRecords(state, 'apartments'),
  (state) => selectRecordGroups(state, 'bookings', 'apartmentId'),
  (_, now) => now,
  (apartments, bookingsByApartment, now) =>
    Object.fromEntries(
      apartments.map((apartment) => [
        apartment.id,
        getOccupancy(apartment, bookingsByApartment.get(apartment.id) ?? [], now),
      ]),
    ),
  LAST_RESULT_ONLY,
);
