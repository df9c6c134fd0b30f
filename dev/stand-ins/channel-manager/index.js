import { createHash, createHmac } from 'node:crypto';
import { createAccounts } from '../accounts.js';
import { startHttpService } from '../http-service.js';
import { createAccountState } from './account.js';
import { createError, FAULT_RESPONSES, routeRequest } from './routes.js';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

function computeSignature({ apiKey, apiSecret }, { method, url, headers, body }) {
  const query = url.search.slice(1).split('&').sort().join('&');
  const bodyHash = createHash('sha256').update(body).digest('hex');
  const parts = [method, url.pathname, query, headers['x-timestamp'], headers['x-nonce'], bodyHash, apiKey];
  return createHmac('sha256', apiSecret).update(parts.join('\n')).digest('base64');
}

/**
 * Smoobu's API. Besides `credentials`, `revoke`, `restore`, `sent` and `failNext`, an account has:
 * - `addProperty({ name, … })`, `storeBooking(fields)` and `storeMessage(fields)`, which push nothing.
 * - `createBooking({ propertyId, checkIn, checkOut, guestName, source, blocked, … })`, `updateBooking(id, fields)`,
 *   `cancelBooking(id)`, `deleteBooking(id)`, `writeAsGuest(bookingId, body)` and `writeAsHost(bookingId, body)`.
 * - `pushMode`: 'deliver', 'drop', 'repeat', or 'hold' until `releasePushes({ reverse })`.
 * - `outage`: null, 'server-error', 'nonsense', 'hang', or 'empty' for lists with no rows.
 * - `limitRate(durationMs)`, `hasGuestDataPermission`, `acceptsWebhooks`, and a log of `requests`.
 */
export async function startChannelManager({ port, clock, announce }) {
  const usedNonces = new Set();
  const accounts = createAccounts((account) => createAccountState(account, { clock, postWebhook, announce }));
  const service = await startHttpService(port, handleRequest);

  function postWebhook(url, push) {
    const headers = { 'content-type': 'application/json' };
    return service.callBack(url, { method: 'POST', headers, body: JSON.stringify(push) });
  }

  function authenticate(request) {
    const { 'x-api-key': apiKey, 'x-nonce': nonce, 'x-timestamp': timestamp } = request.headers;
    const isFresh =
      Math.abs(Date.parse(timestamp) - Date.now()) <= MAX_CLOCK_SKEW_MS && !usedNonces.has(nonce);
    usedNonces.add(nonce);
    const account = isFresh && accounts.signIn((credentials) => credentials.apiKey === apiKey);
    const isSigned =
      account && request.headers['x-signature'] === computeSignature(account.credentials, request);
    return isSigned ? account : null;
  }

  function handleRequest(request) {
    const account = authenticate(request);
    if (!account) return createError(401, 'Unauthorized', 'Authentication required');
    account.requests.push(`${request.method} ${request.url.pathname}`);
    const remainingMs = Math.max(0, account.rateLimitedUntil - clock.now());
    const fault = remainingMs > 0 ? 'rate-limit' : account.outage;
    const retryAt = Math.ceil((Date.now() + (remainingMs || 60_000)) / 1000);
    return {
      ...(FAULT_RESPONSES[fault] ?? routeRequest(account, request)),
      headers: { 'x-ratelimit-retry-after': retryAt },
    };
  }

  return { apiUrl: service.origin, openAccount: accounts.open, close: service.close };
}
