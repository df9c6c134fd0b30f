import { defineText } from '../locales/texts.js';
import { countNights } from '../rules/stays.js';
import { defineRecord } from './define.js';
import {
  currency,
  email,
  id,
  language,
  money,
  oneOf,
  orBlank,
  phone,
  plainDate,
  requiredText,
  wholeNumber,
} from './fields.js';

export const BOOKING_SOURCES = ['platformA', 'platformB', 'direct', 'other'];
export const BOOKING_STATUSES = ['confirmed', 'cancelled', 'checked_in', 'checked_out'];

const MAX_NIGHTS = 730;

export const bookings = defineRecord({
  name: 'bookings',
  fields: {
    apartmentId: id,
    guestName: requiredText(200, defineText('Enter the guest’s name.')),
    guestPhone: orBlank(phone),
    guestEmail: orBlank(email),
    guestLanguage: language,
    checkIn: plainDate,
    checkOut: plainDate,
    adults: wholeNumber(1, 100),
    children: wholeNumber(0, 100),
    price: orBlank(money),
    currency,
    source: oneOf(BOOKING_SOURCES),
    status: oneOf(BOOKING_STATUSES),
  },
  required: ['apartmentId', 'guestName', 'checkIn', 'checkOut'],
  derive: (_, { guestPhone, guestEmail }) => ({
    ...(guestPhone !== undefined && { hasPhone: guestPhone !== null }),
    ...(guestEmail !== undefined && { hasEmail: guestEmail !== null }),
  }),
  check(booking) {
    if (countNights(booking) < 1) return { checkOut: defineText('Check-out must be after check-in.') };
    // The limit catches typing errors. A longer booking from the channel manager is real.
    if (countNights(booking) > MAX_NIGHTS && !booking.externalBookingId)
      return { checkOut: defineText('A stay can last two years at most.') };
  },
  event: 'booking.upserted',
  eventBy: { field: 'status', events: { cancelled: 'booking.cancelled' } },
});
