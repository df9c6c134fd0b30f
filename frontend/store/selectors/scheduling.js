import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isOver, isScheduled, wasMissed } from '#domain/rules/schedule.js';
import { getDateInZone } from '#domain/rules/stays.js';
import { sortByField } from './arrays';
import { recordsWhere, selectApartmentsById, selectBookingsById, whoseStay } from './where';

/** `{ id, message, booking, apartment, day }` for each message that `select` gives, soonest first. */
const entriesOf = (select) =>
  createSelector(select, selectBookingsById, selectApartmentsById, (messages, bookings, apartments) => {
    // Thousands of messages share a few hundred times.
    const getDay = weakMapMemoize(getDateInZone);
    const entries = [];
    for (const message of sortByField(messages, 'scheduledAt')) {
      const booking = bookings.get(message.bookingId);
      const apartment = apartments.get(booking?.apartmentId);
      if (!apartment) continue;
      const day = getDay(apartment.timeZone, message.scheduledAt);
      entries.push({ id: message.id, message, booking, apartment, day });
    }
    return entries;
  });

export const selectQueued = entriesOf(recordsWhere('messages', isScheduled));

/** What stays that have yet to end have missed. */
export const selectMissed = entriesOf(
  whoseStay(recordsWhere('messages', wasMissed), (_, stay, now) => !isOver(stay, now)),
);
