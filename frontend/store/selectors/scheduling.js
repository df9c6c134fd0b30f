import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { ascending } from '#domain/rules/order.js';
import { isOver, isScheduled, wasMissed } from '#domain/rules/schedule.js';
import { dateIn } from '#domain/rules/stays.js';
import { recordsWhere, selectApartmentsById, selectBookingsById, whoseStay } from './where';

/** `{ id, message, booking, apartment, day }` for each message that `select` gives, soonest first. */
const entriesOf = (select) =>
  createSelector(select, selectBookingsById, selectApartmentsById, (messages, bookings, apartments) => {
    // Thousands of messages share a few hundred times.
    const dayOf = weakMapMemoize(dateIn);
    return [...messages].sort(ascending('scheduledAt')).flatMap((message) => {
      const booking = bookings.get(message.bookingId);
      const apartment = apartments.get(booking?.apartmentId);
      if (!apartment) return [];
      return {
        id: message.id,
        message,
        booking,
        apartment,
        day: dayOf(apartment.timeZone, message.scheduledAt),
      };
    });
  });

export const selectQueued = entriesOf(recordsWhere('messages', isScheduled));

/** What stays that have yet to end have missed. */
export const selectMissed = entriesOf(
  whoseStay(recordsWhere('messages', wasMissed), (_, stay, now) => !isOver(stay, now)),
);
