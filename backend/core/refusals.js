/** A request that is turned down for a reason that its sender may know. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

/** `fields` says what is wrong with each: `{ checkOut: 'Check-out must be after check-in.' }`. */
export const invalid = (fields) => new Refusal(400, 'invalid', Object.values(fields)[0], fields);

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in again to continue.');

export const forbidden = (message = 'You don’t have permission to do this.') =>
  new Refusal(403, 'forbidden', message);

export const notFound = () =>
  new Refusal(404, 'not_found', 'This no longer exists, or is not shared with you.');

export const conflict = (message, fields) => new Refusal(409, 'conflict', message, fields);

export function tooMany(waitMs) {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  const refusal = new Refusal(429, 'too_many', `Too many tries. Try again in ${wait}.`);
  return Object.assign(refusal, { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

const SHUT_OUT = {
  pending: 'Your access has not been approved yet.',
  rejected: 'Your request for access was declined.',
  suspended: 'This workspace is suspended.',
};

export const shutOut = (standing) => new Refusal(403, standing, SHUT_OUT[standing]);
