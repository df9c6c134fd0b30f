import { formatTimestamp, generateId, serializeBooking } from './account.js';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 100;

export const createError = (status, title, detail = title) => ({ status, json: { status, title, detail } });

const NOT_FOUND = createError(404, 'Not Found', 'Entity not found');

export const FAULT_RESPONSES = {
  refuse: createError(422, 'Unprocessable Entity', 'The message could not be sent'),
  'rate-limit': createError(429, 'Too Many Requests'),
  'server-error': createError(500, 'Internal Server Error'),
  nonsense: { fault: 'nonsense' },
  hang: { fault: 'hang' },
};

function paginate(account, allRows, key, page = 1, pageSize = DEFAULT_PAGE_SIZE) {
  const rows = account.outage === 'empty' ? [] : allRows;
  return {
    page: Number(page),
    page_size: pageSize,
    page_count: Math.ceil(rows.length / pageSize),
    total_items: rows.length,
    [key]: rows.slice((page - 1) * pageSize, page * pageSize),
  };
}

const getUser = ({ account }) => ({
  json: { id: account.userId, firstName: account.name, lastName: '', email: `${account.name}@example.com` },
});

const listGuests = ({ account }) =>
  account.hasGuestDataPermission ? { json: paginate(account, [], 'guests') } : createError(403, 'Forbidden');

function listProperties({ account }) {
  const properties = account.outage === 'empty' ? [] : [...account.properties.values()];
  return { json: { apartments: properties.map(({ id, name }) => ({ id, name })) } };
}

function getProperty({ account, id }) {
  if (!account.properties.has(id)) return NOT_FOUND;
  const {
    street = null,
    city = null,
    capacity = null,
    bedrooms = null,
    ...rest
  } = account.properties.get(id);
  const rooms = { maxOccupancy: capacity, bedrooms, bathrooms: null };
  return { json: { ...rest, location: { street, zip: null, city }, rooms } };
}

function listBookings({ account, query }) {
  const rows = [...account.bookings.values()]
    .filter((booking) => !query.apartmentId || booking.propertyId === Number(query.apartmentId))
    .map((booking) => serializeBooking(account, booking))
    .filter((row) => query.showCancellation === 'true' || row.type !== 'cancellation')
    .filter((row) => !query.from || row.departure >= query.from)
    .filter((row) => !query.to || row.arrival <= query.to)
    .filter((row) => !query.modifiedFrom || row.modifiedAt >= query.modifiedFrom);
  const pageSize = query.pageSize <= MAX_PAGE_SIZE ? Number(query.pageSize) : DEFAULT_PAGE_SIZE;
  return { json: paginate(account, rows, 'bookings', query.page, pageSize) };
}

const getBooking = ({ account, id }) =>
  account.bookings.has(id) ? { json: serializeBooking(account, account.bookings.get(id)) } : NOT_FOUND;

function serializeMessage({ id, at, sender, body }) {
  const common = { id, subject: '', createdAt: formatTimestamp(at) };
  if (sender === 'guest') return { ...common, type: 1, message: body, htmlMessage: '' };
  const html = `<div>\n  <p>${body.replaceAll('\n', '<br />\n')} </p>\n</div>`;
  return { ...common, type: 2, message: html, htmlMessage: html };
}

function listMessages({ account, id, query }) {
  if (!account.bookings.has(id)) return NOT_FOUND;
  const rows = account.messages
    .filter(({ bookingId }) => bookingId === id)
    .filter(({ sender }) => sender === 'guest' || query.onlyRelatedToGuest === 'false')
    .map(serializeMessage);
  return { json: paginate(account, rows, 'messages', query.page) };
}

function listThreads({ account, query }) {
  const latestByBooking = new Map(account.messages.map((message) => [message.bookingId, message]));
  const rows = [...latestByBooking.values()]
    .sort((a, b) => b.at - a.at)
    .map(({ id, at, bookingId, body }) => ({
      booking: { id: bookingId },
      latest_message: { id, text_content: body, created_at: formatTimestamp(at) },
    }));
  const { page, total_items, ...envelope } = paginate(account, rows, 'threads', query.page_number);
  return { json: { ...envelope, page_number: page, total_threads: total_items } };
}

function sendMessage({ account, id, body }) {
  if (!account.bookings.has(id)) return NOT_FOUND;
  const fault = account.faults.shift();
  if (FAULT_RESPONSES[fault]) return FAULT_RESPONSES[fault];
  // Smoobu parses "<" as the start of a tag.
  const [text] = JSON.parse(body).messageBody.split('<');
  const message = account.storeMessage({ bookingId: id, sender: 'host', body: text });
  account.sent.push(message);
  const json = { status: 201, title: 'Created', detail: 'Resource successfully created' };
  return { status: 201, json, fault, afterwards: () => account.publishMessage(message) };
}

function addWebhook({ account, body }) {
  if (!account.acceptsWebhooks) return createError(403, 'Forbidden');
  account.webhooks.push({ id: generateId(), webhookUrl: JSON.parse(body).webhookUrl });
  return { status: 201, json: {} };
}

function removeWebhook({ account, id }) {
  account.webhooks = account.webhooks.filter((webhook) => webhook.id !== id);
  return { json: {} };
}

const ROUTES = {
  'GET /api/me': getUser,
  'GET /api/guests': listGuests,
  'GET /api/apartments': listProperties,
  'GET /api/apartments/:id': getProperty,
  'GET /api/reservations': listBookings,
  'GET /api/reservations/:id': getBooking,
  'GET /api/reservations/:id/messages': listMessages,
  'POST /api/reservations/:id/messages/send-message-to-guest': sendMessage,
  'GET /api/threads': listThreads,
  'GET /api/users/webhooks': ({ account }) => ({ json: { webhooks: account.webhooks } }),
  'POST /api/users/webhooks': addWebhook,
  'DELETE /api/users/webhooks/:id': removeWebhook,
};

export function routeRequest(account, { method, url, body }) {
  const handler = ROUTES[`${method} ${url.pathname.replace(/\d+/, ':id')}`];
  const id = Number(/\d+/.exec(url.pathname));
  return handler ? handler({ account, id, body, query: Object.fromEntries(url.searchParams) }) : NOT_FOUND;
}
