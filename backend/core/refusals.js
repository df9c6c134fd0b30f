import { defineText, SOURCE_LANGUAGE } from '#domain/locales/texts.js';
import { createTranslator } from './translation.js';

/** A request that is turned down for a reason that its sender may know. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

/** `fields` says what is wrong with each: `{ checkOut: 'Check-out must be after check-in.' }`. */
export const invalid = (fields) => new Refusal(400, 'invalid', Object.values(fields)[0], fields);

/** Like `invalid`, for messages that are not catalogue keys. `getFields(language)` renders them. */
export const createLocalizedRefusal = (getFields) =>
  Object.assign(invalid(getFields(SOURCE_LANGUAGE)), { getFields });

/** The `message` and `fields` of `refusal` in `language`. */
export function translateRefusal(refusal, language) {
  const t = createTranslator(language);
  const { message, fields } =
    refusal.getFields && language !== SOURCE_LANGUAGE ? invalid(refusal.getFields(language)) : refusal;
  return {
    message: t(message),
    fields: fields && Object.fromEntries(Object.entries(fields).map(([name, text]) => [name, t(text)])),
  };
}

export const signedOut = () => new Refusal(401, 'signed_out', defineText('Sign in again to continue.'));

export const forbidden = (message = defineText('You don’t have permission to do this.')) =>
  new Refusal(403, 'forbidden', message);

export const notFound = () =>
  new Refusal(404, 'not_found', defineText('This no longer exists, or is not shared with you.'));

export const conflict = (message, fields) => new Refusal(409, 'conflict', message, fields);

export const limitReached = (message) => new Refusal(409, 'limit_reached', message);

export function tooMany(waitMs) {
  const message = defineText('Too many tries. Try again in {{count}} minutes.', {
    count: Math.max(1, Math.ceil(waitMs / 60_000)),
    defaultValue_one: 'Too many tries. Try again in a minute.',
  });
  const refusal = new Refusal(429, 'too_many', message);
  return Object.assign(refusal, { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

const SHUT_OUT = {
  pending: defineText('Your access has not been approved yet.'),
  rejected: defineText('Your request for access was declined.'),
  suspended: defineText('This workspace is suspended.'),
};

export const shutOut = (standing) => new Refusal(403, standing, SHUT_OUT[standing]);
