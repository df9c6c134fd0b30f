import { defineText } from '../locales/texts.js';

/** The library's automatic templates, in the order of a stay. The offsets suit check-in at 15:00 and out at 11:00. */
export const STARTERS = {
  confirmation: { name: defineText('Booking confirmation'), trigger: 'booking_confirmed', offsetHours: 0 },
  arrival: { name: defineText('Arrival details'), trigger: 'before_checkin', offsetHours: -24 },
  doorCode: { name: defineText('Door code'), trigger: 'before_checkin', offsetHours: -2 },
  firstMorning: { name: defineText('First morning'), trigger: 'after_checkin', offsetHours: 19 },
  checkOut: { name: defineText('Check-out reminder'), trigger: 'before_checkout', offsetHours: -17 },
  thanks: { name: defineText('Thank you'), trigger: 'after_checkout', offsetHours: 4 },
};

/** A starter as a new template's fields, in each language of `phrases`. */
export function starterTemplate(key, phrases) {
  const inEachLanguage = (part) =>
    Object.fromEntries(Object.entries(phrases).map(([code, { templates }]) => [code, templates[key][part]]));
  return {
    ...STARTERS[key],
    // A platform often gives no number or address, so its own chat is the last resort.
    channels: ['messenger', 'sms', 'email', 'platform'],
    bodies: inEachLanguage('body'),
    subjects: inEachLanguage('subject'),
  };
}
