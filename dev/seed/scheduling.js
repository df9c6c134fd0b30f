import { dateInLanguage } from '#domain/rules/guest-dates.js';
import { addDays } from '#domain/rules/stays.js';

/** A guest whose arrival moves after he was told its date, so that his thread offers the update. */
export async function seedScheduling(_, { owner, bookings }) {
  const { id, checkIn } = bookings['Oliver Hughes'];
  const body = `Hello Oliver, the travel cot is yours. See you on ${dateInLanguage(checkIn, 'en')}!`;
  await owner.post('/messages', { bookingId: id, channel: 'sms', body });
  await owner.patch(`/bookings/${id}`, { checkIn: addDays(checkIn, 1) });
}
