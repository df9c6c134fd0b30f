import { ascending } from '#domain/rules/order.js';
import { addDays } from '#domain/rules/stays.js';
import { invalid } from '../../backend/core/refusals.js';

function parseStay({ propertyId, checkIn, checkOut, guestName, guestLanguage, source }) {
  if (!(checkIn < checkOut)) throw invalid({ checkOut: 'Check-out must be after check-in.' });
  return { propertyId: Number(propertyId), checkIn, checkOut, guestName, guestLanguage, source };
}

/** The stand-in account's properties, and its stays that are not over. */
export const getChannelManagerState = (account, now) => ({
  properties: [...account.properties.values()],
  bookings: [...account.bookings.values()]
    .filter(({ blocked, checkOut }) => !blocked && checkOut >= addDays(now, -1))
    .sort(ascending('checkIn')),
});

/** Changes bookings in the stand-in account that `getAccount` returns, which then pushes them. */
export function registerChannelManagerRoutes(app, getAccount) {
  app.post('/bookings', ({ body }) => getAccount().createBooking({ ...parseStay(body), adults: 2 }));
  app.post('/bookings/:id', ({ params, body }) =>
    getAccount().updateBooking(Number(params.id), parseStay(body)),
  );
  app.post('/bookings/:id/cancel', ({ params }) => getAccount().cancelBooking(Number(params.id)));
  app.post('/bookings/:id/messages', async ({ params, body }) => {
    await getAccount().writeAsGuest(Number(params.id), body.body);
    return {};
  });
}
