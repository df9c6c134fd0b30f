import { LogController } from 'fastify';

// SQLSTATE classes whose messages name only schema objects and connection states, never a value.
const VALUE_FREE_SQL_STATE = /^(08|23|25|40|42|53|57)\w{3}$/;

/** Most error messages can quote their input (a row, an address, a service's answer), so they are left out. */
function serializeError({ name, code, message = '', stack = '' }) {
  const frames = String(stack)
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at .*(:\d+|\))$/.test(line));
  return { name, code, ...(VALUE_FREE_SQL_STATE.test(code) && { message }), stack: frames.join('\n') };
}

/** Pino and Fastify use an error's message as the log text when they are given no other. */
function omitErrorMessage(args, writeLog) {
  const [subject, text] = args;
  const fields = subject instanceof Error ? { err: subject } : subject;
  const repeatsError = fields?.err && (!text || text === fields.err.message);
  writeLog.apply(this, repeatsError ? [fields, 'An error occurred'] : args);
}

/** Pino options that keep codes, tokens, credentials, message text and guests' contacts out of the log. */
export const createLoggerOptions = (level) => ({
  level,
  // A URL can hold a token, so a request is logged by its route pattern.
  serializers: {
    req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
    err: serializeError,
  },
  redact: { paths: ['path', 'url'], remove: true },
  hooks: { logMethod: omitErrorMessage },
});

/** Fastify's own text for this warning holds the request's URL. */
export class RouteLogController extends LogController {
  headersAlreadySent(err, req) {
    req.log.warn({ err, req }, 'The reply was already sent');
  }
}
