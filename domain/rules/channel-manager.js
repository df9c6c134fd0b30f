import { defineText } from '../locales/texts.js';
import { STAY_LINK_MARK } from './guest-page.js';
import { foldText } from './text.js';

/** The connection's `kind`. */
export const CHANNEL_MANAGER = 'channel-manager';

/** Mapping targets that leave a property out: `skip` asks again at its next booking, and `ignore` never does. */
export const EXCLUDED_TARGETS = ['skip', 'ignore'];

/** Every mapping target that is not an apartment's id. */
export const KEYWORD_TARGETS = ['new', ...EXCLUDED_TARGETS];

export const OUTAGE_MESSAGE = defineText('Smoobu is not answering. Try again in a few minutes.');

// The time zone of message timestamps is undocumented, so they can be off by an hour, plus clock skew.
const TIMESTAMP_TOLERANCE_MS = 65 * 60_000;

/** A failed read. `reason` is bad_credentials, account_problem, rate_limited or service_down. */
export class ChannelManagerError extends Error {
  constructor(reason, retryAfterMs = 0) {
    super(`Channel manager request failed: reason=${reason}`);
    Object.assign(this, { reason, retryAfterMs });
  }
}

// Links are excluded because a stored message has STAY_LINK_MARK where the sent text has the URL.
const normalizeBody = (body) =>
  body
    .normalize('NFKC')
    .replaceAll(STAY_LINK_MARK, 'https://link')
    .replace(/https?:\/\/\S+|\s/g, '');

/** Whether a `message` in a platform thread is the copy of a send of `body` that began at `attemptedAt`. */
export function isEchoOf(message, { body, attemptedAt }) {
  const isOlder = Date.parse(message.sentAt) < new Date(attemptedAt) - TIMESTAMP_TOLERANCE_MS;
  return message.direction === 'out' && !isOlder && normalizeBody(message.body) === normalizeBody(body);
}

export const findLinkedApartment = (apartments, property) =>
  apartments.find(({ externalPropertyId }) => externalPropertyId === property.externalId);

/** `{ externalId: apartmentId | 'new' }`: a property's linked apartment, else an unlinked one of the same name. */
export function suggestMapping(properties, apartments) {
  const externalIds = new Set(properties.map(({ externalId }) => externalId));
  const unlinkedByName = new Map(
    apartments
      .filter(({ archived, externalPropertyId }) => !archived && !externalIds.has(externalPropertyId))
      .map((apartment) => [foldText(apartment.name), apartment]),
  );
  const mapping = {};
  for (const property of properties) {
    const name = foldText(property.name);
    const linked = findLinkedApartment(apartments, property);
    mapping[property.externalId] = (linked ?? unlinkedByName.get(name))?.id ?? 'new';
    if (!linked) unlinkedByName.delete(name);
  }
  return mapping;
}

/** `{ externalId: message }` for the properties that `mapping` assigns to the same apartment. */
export function findMappingErrors(mapping) {
  const apartmentIds = Object.values(mapping).filter((target) => !KEYWORD_TARGETS.includes(target));
  return Object.fromEntries(
    Object.entries(mapping)
      .filter(([, target]) => apartmentIds.indexOf(target) !== apartmentIds.lastIndexOf(target))
      .map(([externalId]) => [externalId, defineText('An apartment can be matched to only one property.')]),
  );
}
