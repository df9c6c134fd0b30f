import { defineText } from '../locales/texts.js';
import { isCancelled } from './stays.js';

/** Each contact field that a host may override, and the field that keeps the channel manager's value. */
const EXTERNAL_CONTACT_FIELDS = {
  guestPhone: 'externalPhone',
  guestEmail: 'externalEmail',
  guestLanguage: 'externalLanguage',
};

const DEFAULT_LANGUAGE = 'en';

const HOST_FIELDS = [...Object.keys(EXTERNAL_CONTACT_FIELDS), 'status'];

/** Whether the channel manager owns the booking. */
export const isExternal = (booking) => Boolean(booking.externalBookingId) && !booking.syncSuspended;

/** The English `guestName` that is stored while the channel manager gives none. */
export const getFallbackName = ({ blocked }) => (blocked ? defineText('Blocked') : defineText('Guest'));

export const hasFallbackName = (booking) => booking.guestName === getFallbackName(booking);

/** Whether a host may write `field`. On an external booking, `status` covers only check-in and check-out. */
const canEditField = (booking, field) =>
  !isExternal(booking) || (!booking.blocked && HOST_FIELDS.includes(field));

/** The channel manager's phone text that a host has yet to complete, or null. */
export const getPhoneToComplete = ({ invalidExternalPhone, overriddenFields }) =>
  invalidExternalPhone && !overriddenFields.includes('guestPhone') ? invalidExternalPhone : null;

function findFieldError(booking, field, value) {
  if (value === booking[field]) return undefined;
  if (booking.blocked)
    return defineText('These dates are blocked in your channel manager. Change them there.');
  if (field === 'status' && (value === 'cancelled' || isCancelled(booking))) {
    return defineText(
      'Cancel or restore this booking on its platform or in your channel manager. It then changes here too.',
    );
  }
  if (canEditField(booking, field)) return undefined;
  return defineText('This comes from your channel manager. Change it there, and it changes here too.');
}

/** `{ field: message }` for the parts of `edit` that belong to the channel manager, or undefined. */
export function findExternalEditErrors(booking, edit) {
  if (!isExternal(booking)) return undefined;
  const errors = Object.entries(edit)
    .map(([field, value]) => [field, findFieldError(booking, field, value)])
    .filter(([, message]) => message);
  return errors.length > 0 ? Object.fromEntries(errors) : undefined;
}

/**
 * The fields to write with a host's `edit` of an external booking. A changed contact field becomes an override.
 * Clearing it, or entering the channel manager's value, returns the field to the channel manager.
 */
export function deriveOverrides(edit, booking) {
  if (!booking.externalBookingId) return undefined;
  const overriddenFields = new Set(booking.overriddenFields);
  const restored = {};
  for (const [field, externalField] of Object.entries(EXTERNAL_CONTACT_FIELDS)) {
    const value = edit[field];
    if (value === undefined || value === booking[field]) continue;
    if (value === null || value === booking[externalField]) {
      overriddenFields.delete(field);
      restored[field] = booking[externalField];
    } else {
      overriddenFields.add(field);
    }
  }
  return { ...restored, overriddenFields: [...overriddenFields] };
}

function mergeStatus(stored, { cancelled }) {
  if (cancelled) return 'cancelled';
  return !stored || isCancelled(stored) ? 'confirmed' : stored.status;
}

/** The contact fields that the host has set. A booking entered by hand keeps each value that differs. */
function getOverriddenFields(stored, external) {
  if (!stored) return [];
  if (stored.externalBookingId) return stored.overriddenFields;
  return Object.keys(EXTERNAL_CONTACT_FIELDS).filter(
    (field) => ![null, DEFAULT_LANGUAGE, external.fields[field]].includes(stored[field]),
  );
}

/**
 * The fields to write so that `stored` (undefined for a new booking) follows the channel manager's `external`.
 * Fields that `external` omits, the host's overrides, and check-in and check-out are left unchanged.
 */
export function mergeExternalBooking(stored, external) {
  const overriddenFields = getOverriddenFields(stored, external);
  const values = {
    ...external.fields,
    externalBookingId: external.externalId,
    status: mergeStatus(stored, external),
    overriddenFields,
    syncSuspended: false,
    ...(external.fields.guestPhone && { invalidExternalPhone: null }),
  };
  for (const [field, externalField] of Object.entries(EXTERNAL_CONTACT_FIELDS)) {
    if (field in values) values[externalField] = values[field];
    if (overriddenFields.includes(field)) delete values[field];
  }
  return values;
}
