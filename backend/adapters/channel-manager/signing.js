import { createHash, createHmac } from 'node:crypto';

const encodeRfc3986 = (value) =>
  encodeURIComponent(value).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** The canonical query string, sorted by name. The request must send exactly what was signed. */
export const buildQueryString = (query) =>
  Object.keys(query)
    .sort()
    .map((name) => `${encodeRfc3986(name)}=${encodeRfc3986(query[name])}`)
    .join('&');

/** The four authentication headers of one request. Smoobu accepts each `nonce` once. */
export function signRequest({ apiKey, apiSecret }, { method, path, queryString, body = '', now, nonce }) {
  const timestamp = now.toISOString().replace(/\.\d+Z$/, 'Z');
  const bodyHash = createHash('sha256').update(body).digest('hex');
  const stringToSign = [method, path, queryString, timestamp, nonce, bodyHash, apiKey].join('\n');
  return {
    'x-api-key': apiKey,
    'x-timestamp': timestamp,
    'x-nonce': nonce,
    'x-signature': createHmac('sha256', apiSecret).update(stringToSign).digest('base64'),
  };
}
