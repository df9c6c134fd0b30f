import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { getArrivalMessageState, isActiveClean, layOutBookings } from '#domain/rules/calendar.js';
import { ascending } from '#domain/rules/order.js';
import { getCheckInInstant, getDateInZone, isActiveStay } from '#domain/rules/stays.js';
import { getReadiness } from '#domain/rules/tasks.js';
import { selectApartmentsByName } from './apartments';
import { haveSameItems } from './arrays';
import { findRecordsBy, selectPartitions, selectRecordGroups, selectRecords } from './records';
import { selectTasksByDate } from './tasks';
import { LAST_RESULT_ONLY, selectApartmentsById } from './where';

// One memoised builder per apartment, so that a changed booking lays out and renders only its own row.
const getRowBuilder = weakMapMemoize((apartment) =>
  lruMemoize((bookings) => ({ apartment, ...layOutBookings(bookings) }), haveSameItems),
);

/** `{ apartment, bars, clashes, laneCount, compactLaneCount }` for each apartment that is not archived. */
export const selectCalendarRows = createSelector(
  (state) => selectApartmentsByName(state),
  (state) => selectRecordGroups(state, 'bookings', 'apartmentId'),
  (apartments, bookingsByApartment) =>
    apartments
      .filter((apartment) => !apartment.archived)
      .map((apartment) => getRowBuilder(apartment)(bookingsByApartment.get(apartment.id) ?? [])),
);

/** The double bookings whose shared nights are not over at `now`. */
export const selectOpenClashes = createSelector(
  (state) => selectCalendarRows(state),
  (_, now) => now,
  (rows, now) =>
    rows.flatMap(({ apartment, clashes }) =>
      clashes.filter((clash) => clash.checkOut > getDateInZone(apartment.timeZone, now)),
    ),
  LAST_RESULT_ONLY,
);

/** The `arrivals`, `departures` and `cleans` of the plain `date`. */
export const selectDayOverview = createSelector(
  (state) => selectRecords(state, 'bookings'),
  (state) => selectTasksByDate(state),
  (_, date) => date,
  (bookings, tasksByDate, date) => {
    const findStays = (field) =>
      bookings
        .filter((booking) => booking[field] === date && isActiveStay(booking))
        .sort(ascending('guestName'));
    return {
      arrivals: findStays('checkIn'),
      departures: findStays('checkOut'),
      cleans: (tasksByDate.get(date) ?? []).filter(isActiveClean),
    };
  },
);

/** `(state, date)` → a Map from each arrival's booking id to `{ booking, readiness, messageState }`. */
export const selectArrivalStatuses = createSelector(
  selectDayOverview,
  (state) => selectApartmentsById(state),
  (state) => selectPartitions(state, 'tasks'),
  (state) => selectPartitions(state, 'messages'),
  ({ arrivals }, apartments, taskPartitions, messagePartitions) => {
    const statuses = new Map();
    for (const booking of arrivals.filter(({ apartmentId }) => apartments.has(apartmentId))) {
      const arrivalInstant = getCheckInInstant(booking, apartments.get(booking.apartmentId));
      const tasks = findRecordsBy(taskPartitions, 'apartmentId', booking.apartmentId);
      const messages = findRecordsBy(messagePartitions, 'conversationId', booking.id);
      statuses.set(booking.id, {
        booking,
        readiness: getReadiness(tasks, arrivalInstant),
        messageState: getArrivalMessageState(messages, arrivalInstant),
      });
    }
    return statuses;
  },
);

/** How many guests are still to arrive on `date` at an apartment that is not clean, or after a failed message. */
export const selectUnreadyArrivalCount = createSelector(
  selectArrivalStatuses,
  (statuses) =>
    [...statuses.values()].filter(
      ({ booking, readiness, messageState }) =>
        booking.status === 'confirmed' && (readiness !== 'ready' || messageState === 'failed'),
    ).length,
);
