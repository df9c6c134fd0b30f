import { randomUUID } from 'node:crypto';
import { ChannelManagerError } from '#domain/rules/channel-manager.js';
import { buildQueryString, signRequest } from './signing.js';

const REASON_BY_STATUS = { 401: 'bad_credentials', 403: 'account_problem', 429: 'rate_limited' };

function getRetryAfterMs({ status, headers }) {
  // The header is a Unix time in seconds, and is present on every response.
  const retryAt = status === 429 && Number(headers['x-ratelimit-retry-after']) * 1000;
  return retryAt ? Math.max(0, retryAt - Date.now()) : 0;
}

/** The JSON body of a successful `response` that passes `isValid`. Throws ChannelManagerError for any other. */
export function parseResponse(response, isValid) {
  if (response.ok && response.json && isValid(response.json)) return response.json;
  throw new ChannelManagerError(
    REASON_BY_STATUS[response.status] ?? 'service_down',
    getRetryAfterMs(response),
  );
}

/** Gives `sendRequest(credentials, path, { method, query, json })`, which signs the request and never throws. */
export function createClient({ apiUrl, http }) {
  const baseUrl = apiUrl.replace(/\/api$/, '');

  function sendOnce(credentials, path, { method = 'GET', query = {}, json } = {}) {
    const queryString = buildQueryString(query);
    const body = json && JSON.stringify(json);
    return http.call(`${baseUrl}${path}${queryString && `?${queryString}`}`, {
      method,
      body,
      headers: {
        ...signRequest(credentials, {
          method,
          path,
          queryString,
          body,
          now: new Date(),
          nonce: randomUUID(),
        }),
        ...(body && { 'content-type': 'application/json' }),
        accept: 'application/json',
        // Smoobu's firewall rejects the default User-Agent of some libraries.
        'user-agent': 'Innlet',
      },
    });
  }

  return async function sendRequest(credentials, path, options) {
    const response = await sendOnce(credentials, path, options);
    // An expired timestamp also gives 401, so the key counts as refused only after a second signature.
    return response.status === 401 ? sendOnce(credentials, path, options) : response;
  };
}
