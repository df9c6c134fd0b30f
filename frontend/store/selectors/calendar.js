import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { layOutBookings } from '#domain/rules/calendar.js';
import { dateIn } from '#domain/rules/stays.js';
import { selectApartmentsByName } from './apartments';
import { selectRecordGroups } from './records';
import { LAST_RESULT_ONLY } from './where';

// One memoised builder per apartment, so that a changed booking lays out and renders only its own row.
const getRowBuilder = weakMapMemoize((apartment) =>
  lruMemoize((bookings = []) => ({ apartment, ...layOutBookings(bookings) }), shallowEqual),
);

/** `{ apartment, bars, clashes, laneCount, compactLaneCount }` for each apartment that is not archived. */
export const selectCalendarRows = createSelector(
  (state) => selectApartmentsByName(state),
  (state) => selectRecordGroups(state, 'bookings', 'apartmentId'),
  (apartments, bookingsByApartment) =>
    apartments
      .filter((apartment) => !apartment.archived)
      .map((apartment) => getRowBuilder(apartment)(bookingsByApartment.get(apartment.id))),
);

/** The double bookings whose shared nights are not over at `now`. */
export const selectOpenClashes = createSelector(
  (state) => selectCalendarRows(state),
  (_, now) => now,
  (rows, now) =>
    rows.flatMap(({ apartment, clashes }) =>
      clashes.filter((clash) => clash.checkOut > dateIn(apartment.timeZone, now)),
    ),
  LAST_RESULT_ONLY,
);
