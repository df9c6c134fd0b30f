import { Agent, buildConnector, errors, interceptors, request } from 'undici';
import { defineText } from '#domain/locales/texts.js';
import { AddressRefused } from './address-guard.js';
import { refused, retry, unknown } from './outcomes.js';

// A kept connection that the other side has dropped looks like a lost answer, so none is kept for long.
const KEEP_ALIVE_MS = 4000;

const MAX_DOWNLOAD_REDIRECTS = 3;

class NeverConnected extends Error {}

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The objects in what a service should have sent as an array. */
export const listOf = (value) => (Array.isArray(value) ? value.filter(Boolean) : []);

function createConnector(guard, timeout) {
  const open = buildConnector({ timeout });

  async function aim(target) {
    if (!guard) return target;
    const { address, servername, listed } = await guard(target.hostname);
    if (!listed && target.protocol !== 'https:') {
      throw new AddressRefused(defineText('The address must start with https://.'));
    }
    return { ...target, hostname: address, servername };
  }

  return (target, done) => {
    const fail = (cause) => done(new NeverConnected(cause.message || cause.code, { cause }), null);
    aim(target)
      .then((aimed) => open(aimed, (error, socket) => (error ? fail(error) : done(null, socket))))
      .catch(fail);
  };
}

function failureOf(error) {
  if (error.cause instanceof AddressRefused) return refused('account_problem', error.message);
  return error instanceof NeverConnected ? retry(error.message) : unknown(error.message);
}

/**
 * `call` follows no redirect and never throws. It gives `{ ok, status, headers, text, json }`, or `{ failure }`
 * when no whole answer came: 'refused' by the guard, 'retry' if nothing left, else 'unknown'.
 */
export function createHttpClient({ guard, timeoutMs, maxAnswerBytes = 5_000_000 }) {
  const dispatcher = new Agent({
    connect: createConnector(guard, timeoutMs / 2),
    maxResponseSize: maxAnswerBytes,
    keepAliveMaxTimeout: KEEP_ALIVE_MS,
  });

  return {
    async call(url, { method = 'GET', headers, body } = {}) {
      try {
        const signal = AbortSignal.timeout(timeoutMs);
        const answer = await request(url, { dispatcher, method, headers, body, signal });
        const text = await answer.body.text();
        const status = answer.statusCode;
        return { ok: status < 300, status, headers: answer.headers, text, json: parseJson(text) };
      } catch (error) {
        return { failure: failureOf(error) };
      }
    },
    close: () => dispatcher.destroy(),
  };
}

/**
 * `download(url, headers)` never throws. It returns `{ bytes }`, or `{ fault }`: 'too_large' past `maxBytes`, else
 * 'unavailable'. Every hop passes `guard`, and a redirect to another origin drops the authorization header.
 */
export function createDownloader({ guard, timeoutMs, maxBytes }) {
  const agent = new Agent({ connect: createConnector(guard, timeoutMs / 2), maxResponseSize: maxBytes });
  const dispatcher = agent.compose(interceptors.redirect({ maxRedirections: MAX_DOWNLOAD_REDIRECTS }));

  return {
    async download(url, headers) {
      try {
        const { statusCode, body } = await request(url, {
          dispatcher,
          // undici sends no user agent, and media hosts commonly require one.
          headers: { 'user-agent': 'Innlet', ...headers },
          signal: AbortSignal.timeout(timeoutMs),
        });
        const bytes = Buffer.from(await body.arrayBuffer());
        return statusCode === 200 ? { bytes } : { fault: 'unavailable' };
      } catch (error) {
        return { fault: error instanceof errors.ResponseExceededMaxSizeError ? 'too_large' : 'unavailable' };
      }
    },
    close: () => agent.destroy(),
  };
}
