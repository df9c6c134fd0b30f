import moment from 'moment-timezone';
import { digitsFor, hexFor } from '../accounts.js';

const CHANNELS = {
  platformA: { id: 880001, channel_id: 74, name: 'Airbnb' },
  platformB: { id: 880002, channel_id: 14, name: 'Booking.com' },
  direct: { id: 880003, channel_id: 13, name: 'Direct booking' },
  other: { id: 880004, name: 'FeWo-direkt' },
  blocked: { id: 880005, channel_id: 11, name: 'Blocked channel' },
};

// Starts from the current time, so ids never collide with those that a database kept from an earlier run.
let lastId = Date.now();
export const generateId = () => (lastId += 1);

export const formatTimestamp = (instant, format = 'YYYY-MM-DD HH:mm:ss') =>
  moment.tz(instant, 'Europe/Berlin').format(format);

/** A booking in Smoobu's wire format. */
export function serializeBooking(account, booking) {
  const redact = (value) => (account.hasGuestDataPermission ? (value ?? null) : '');
  return {
    id: booking.id,
    'reference-id': booking.reference ?? null,
    type: booking.type,
    arrival: booking.checkIn,
    departure: booking.checkOut,
    'created-at': formatTimestamp(booking.bookedAt, 'YYYY-MM-DD HH:mm'),
    modifiedAt: formatTimestamp(booking.modifiedAt),
    apartment: { id: booking.propertyId, name: account.properties.get(booking.propertyId)?.name },
    channel: CHANNELS[booking.blocked ? 'blocked' : booking.source],
    'guest-name': redact(booking.guestName),
    email: redact(booking.guestEmail),
    phone: redact(booking.guestPhone),
    adults: booking.adults ?? null,
    children: booking.children ?? null,
    'check-in': '',
    'check-out': null,
    price: booking.price ?? null,
    'price-paid': 'No',
    language: booking.guestLanguage ?? '',
    'is-blocked-booking': Boolean(booking.blocked),
    notice: booking.notice ?? '',
  };
}

/** An account's state, and what its host and guests can do. Each action resolves after its push was answered. */
export function createAccountState(account, { clock, postWebhook, announce }) {
  async function deliverPush(push) {
    for (const { webhookUrl } of account.webhooks) await postWebhook(webhookUrl, push);
  }

  async function emitPush(action, data) {
    const push = { action, user: account.userId, data };
    if (account.pushMode === 'hold') account.heldPushes.push(push);
    if (['deliver', 'repeat'].includes(account.pushMode)) await deliverPush(push);
    if (account.pushMode === 'repeat') await deliverPush(push);
  }

  function storeBooking({ id = generateId(), bookedAt = clock.now(), ...fields }) {
    const booking = {
      id,
      bookedAt,
      modifiedAt: bookedAt,
      type: 'reservation',
      source: 'platformA',
      ...fields,
    };
    account.bookings.set(id, booking);
    return booking;
  }

  async function changeBooking(action, id, fields) {
    const booking = Object.assign(account.bookings.get(id), fields, { modifiedAt: clock.now() });
    await emitPush(action, serializeBooking(account, booking));
    return booking;
  }

  function storeMessage({ id = generateId(), at = clock.now(), bookingId, sender, body }) {
    const message = { id, at, bookingId, sender, body };
    account.messages.push(message);
    return message;
  }

  function publishMessage({ id, at, bookingId, sender, body }) {
    const { guestName } = account.bookings.get(bookingId);
    const party =
      sender === 'guest' ? { direction: 'in', from: guestName } : { direction: 'out', to: guestName };
    announce({ channel: 'platform', account: account.name, ...party, body, at });
    return emitPush('newMessage', { id, sender, booking: { id: bookingId } });
  }

  return {
    credentials: {
      apiKey: hexFor('channel manager key', account.name),
      apiSecret: hexFor('channel manager secret', account.name),
    },
    userId: Number(digitsFor(6, 'channel manager user', account.name)),
    properties: new Map(),
    bookings: new Map(),
    messages: [],
    webhooks: [],
    requests: [],
    heldPushes: [],
    pushMode: 'deliver',
    outage: null,
    rateLimitedUntil: 0,
    hasGuestDataPermission: true,
    acceptsWebhooks: true,
    storeBooking,
    storeMessage,
    publishMessage,

    addProperty({ id = generateId(), ...fields }) {
      const property = { id, timeZone: 'Europe/Lisbon', currency: 'EUR', ...fields };
      account.properties.set(id, property);
      return property;
    },
    createBooking: (fields) => changeBooking('newReservation', storeBooking(fields).id),
    updateBooking: (id, fields) =>
      changeBooking('updateReservation', id, { ...fields, type: 'modification of booking' }),
    cancelBooking: (id) => changeBooking('cancelReservation', id, { type: 'cancellation' }),
    deleteBooking(id) {
      const data = serializeBooking(account, account.bookings.get(id));
      account.bookings.delete(id);
      return emitPush('deleteReservation', data);
    },
    writeAsGuest: (bookingId, body) => publishMessage(storeMessage({ bookingId, body, sender: 'guest' })),
    writeAsHost: (bookingId, body) => publishMessage(storeMessage({ bookingId, body, sender: 'host' })),

    async releasePushes({ reverse = false } = {}) {
      const pushes = account.heldPushes.splice(0);
      for (const push of reverse ? pushes.reverse() : pushes) await deliverPush(push);
    },
    limitRate(durationMs) {
      account.rateLimitedUntil = +clock.now() + durationMs;
    },
  };
}
