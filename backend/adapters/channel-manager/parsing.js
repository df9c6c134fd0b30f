import moment from 'moment-timezone';
import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { currency } from '#domain/records/fields.js';
import { MAX_NOTE_LENGTH } from '#domain/records/notes.js';
import { textOfHtml } from '../email/reading/html-text.js';
import { plain } from '../outcomes.js';

/** Smoobu's timestamps carry no offset. */
export const SERVICE_TIME_ZONE = 'Europe/Berlin';

const MAX_NAME_LENGTH = 120;
const HTML_MARKUP = /<\/(p|div|span|td|body|html)>|<br\s*\/?>/i;

const SOURCES = [
  { source: 'platformA', channelId: 74, namePattern: /airbnb/i },
  { source: 'platformB', channelId: 14, namePattern: /booking\.com/i },
  { source: 'direct', channelId: 13, namePattern: /^(direct booking|website|homepage)$/i },
];

const WEBHOOK_KINDS = new Map([
  ['newReservation', 'booking'],
  ['updateReservation', 'booking'],
  ['cancelReservation', 'booking'],
  ['deleteReservation', 'booking'],
  ['newMessage', 'thread'],
]);

const parseText = (value) => (typeof value === 'string' ? plain(value).trim() : '');

const parseName = (value) => parseText(value).replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH).toWellFormed();

const joinTexts = (values, separator) => values.map(parseText).filter(Boolean).join(separator);

function parseTimestamp(value) {
  const time = moment.tz(parseText(value), moment.ISO_8601, SERVICE_TIME_ZONE);
  return time.isValid() ? time.toISOString() : undefined;
}

/** The `values` that are present and valid for the record `type`, in their clean form. */
function pickValidFields(type, values) {
  const entries = Object.entries(values).map(([field, value]) => [
    field,
    type.editSchema.shape[field].safeParse(value).data,
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value != null && value !== ''));
}

function parseSource(channel) {
  if (!channel) return undefined;
  const match =
    SOURCES.find(({ channelId }) => channelId === Number(channel.channel_id)) ??
    SOURCES.find(({ namePattern }) => namePattern.test(channel.name));
  return match?.source ?? 'other';
}

export const parseProperty = ({ id, name }) => ({
  externalId: String(id),
  name: parseName(name) || String(id),
});

export const parsePropertyDetails = (row) => ({
  currency: currency.safeParse(row.currency).data,
  apartmentFields: pickValidFields(apartments, {
    timeZone: row.timeZone,
    address: joinTexts([row.location?.street, joinTexts([row.location?.zip, row.location?.city], ' ')], ', '),
    capacity: row.rooms?.maxOccupancy,
    bedrooms: row.rooms?.bedrooms,
    baths: row.rooms?.bathrooms,
  }),
});

export function parseBooking(row) {
  const blocked = row['is-blocked-booking'] === true;
  const guestName = parseText(row['guest-name']) || joinTexts([row.firstname, row.lastname], ' ');
  const { checkIn, checkOut, ...fields } = pickValidFields(bookings, {
    source: parseSource(row.channel),
    checkIn: row.arrival,
    checkOut: row.departure,
    guestName: parseName(blocked ? row.notice : guestName),
    adults: row.adults,
    children: row.children,
    price: row.price,
    ...(!blocked && { guestPhone: row.phone, guestEmail: row.email, guestLanguage: row.language }),
  });
  // The guest's country is unknown, and a guessed country code could send a door code to a stranger.
  const hasInvalidPhone = !blocked && !fields.guestPhone && /\d/.test(parseText(row.phone));
  return {
    externalId: String(row.id),
    externalPropertyId: row.apartment?.id?.toString(),
    cancelled: row.type === 'cancellation',
    bookedAt: parseTimestamp(row['created-at']),
    fields: plain({
      ...fields,
      ...(checkIn < checkOut && { checkIn, checkOut }),
      ...(hasInvalidPhone && { invalidExternalPhone: parseName(row.phone) }),
      ...(!blocked && { externalNote: parseText(row.notice).slice(0, MAX_NOTE_LENGTH) || undefined }),
      externalReference: parseName(row['reference-id']) || undefined,
      blocked,
    }),
  };
}

function parseMessageBody(row) {
  const text = parseText(row.message);
  if (text && !HTML_MARKUP.test(text)) return text;
  return parseText(textOfHtml(text || parseText(row.htmlMessage ?? row.messageHtml)));
}

export const parseMessage = (row) => ({
  externalId: String(row.id),
  direction: Number(row.type) === 1 ? 'in' : 'out',
  body: parseMessageBody(row),
  sentAt: parseTimestamp(row.createdAt),
});

export const parseThread = ({ booking, latest_message: latestMessage }) => ({
  externalBookingId: booking?.id?.toString(),
  latestMessageId: String(latestMessage?.id),
  latestMessageAt: parseTimestamp(latestMessage?.created_at),
});

/** `{ kind: 'booking' | 'thread', externalBookingId }` for a webhook's JSON body, or null if it is irrelevant. */
export function parseWebhook(body) {
  const kind = WEBHOOK_KINDS.get(body?.action);
  const id = kind === 'thread' ? body.data?.booking?.id : body?.data?.id;
  const isValidId = ['number', 'string'].includes(typeof id) && /^\d{1,20}$/.test(id);
  return kind && isValidId ? { kind, externalBookingId: String(id) } : null;
}
