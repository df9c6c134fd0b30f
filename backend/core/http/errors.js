import { defineText } from '#domain/locales/texts.js';
import { camelCase } from '../names.js';
import { conflict, forbidden, invalid, Refusal, shutOut, signedOut, translateRefusal } from '../refusals.js';
import { getRequestLanguage } from '../translation.js';

const BY_SQL_STATE = {
  IN401: signedOut,
  IN403: () => shutOut('suspended'),
  42501: () => forbidden(),
  23503: ({ constraint }) =>
    invalid({ [camelCase(constraint)]: defineText('This no longer exists. Choose another.') }),
  23505: () => conflict(defineText('This exists already.')),
};

const BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'wrong_type' };

/** The refusal that an error amounts to, or undefined when the fault is the server's own. */
export function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, BY_STATUS[error.statusCode] ?? 'invalid', error.message);
  }
  return BY_SQL_STATE[error.code]?.(error);
}

export function answerError(error, request, reply) {
  let refusal = refusalFor(error);
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    refusal = new Refusal(500, 'server_error', defineText('Something went wrong on our side. Try again.'));
  }
  const { status, code, retryAfterSeconds } = refusal;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.code(status).send({ code, ...translateRefusal(refusal, getRequestLanguage(request)) });
}
