import { createSelector } from '@reduxjs/toolkit';
import { ascending } from '#domain/rules/order.js';
import { isOver, isScheduled, wasMissed } from '#domain/rules/schedule.js';
import { dateIn } from '#domain/rules/stays.js';
import { selectRecords } from './records';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** `{ id, message, booking, apartment, day }` for what is `queued`, and for what stays still to end have `missed`. */
export const selectSchedule = createSelector(
  (state) => selectRecords(state, 'messages'),
  (state) => selectRecords(state, 'bookings'),
  (state) => selectRecords(state, 'apartments'),
  (_, now) => now,
  (messages, bookings, apartments, now) => {
    const [bookingsById, apartmentsById] = [byId(bookings), byId(apartments)];
    const entriesOf = (test) =>
      messages
        .filter(test)
        .sort(ascending('scheduledAt'))
        .flatMap((message) => {
          const booking = bookingsById.get(message.bookingId);
          const apartment = apartmentsById.get(booking?.apartmentId);
          if (!apartment) return [];
          return {
            id: message.id,
            message,
            booking,
            apartment,
            day: dateIn(apartment.timeZone, message.scheduledAt),
          };
        });
    return {
      queued: entriesOf(isScheduled),
      missed: entriesOf(wasMissed).filter((stay) => !isOver(stay, now)),
    };
  },
);
