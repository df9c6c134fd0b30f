import { parsePhoneNumberFromString } from 'libphonenumber-js';

// Contact apps wrap copied numbers in invisible direction marks.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

const tidy = (typed) =>
  typed
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .trim()
    .replace(/^(tel:)?\(?\s*(00|\+)/i, '+');

export const hasCountryCode = (typed) => tidy(typed).startsWith('+');

/** A number as people type it, in E.164, or null. `country` (such as 'ES') places a national number. */
export function readPhone(typed, country) {
  const phone = parsePhoneNumberFromString(tidy(typed), { defaultCountry: country, extract: false });
  return phone?.isPossible() ? phone.number : null;
}

export const formatPhone = (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;

/**
 * One spelling for the forms that a number takes on the messenger: Mexico's extra 1, Argentina's extra 9,
 * and a Brazilian mobile without its ninth digit. For matching only, never for dialling.
 */
export const phoneKey = (e164) =>
  e164
    .replace(/^\+521(\d{10})$/, '+52$1')
    .replace(/^\+549(\d{10})$/, '+54$1')
    .replace(/^\+55(\d{2})([6-9]\d{7})$/, (_, area, rest) => `+55${area}9${rest}`);

/** Every E.164 spelling that has the same `phoneKey`. */
export function phoneSpellings(e164) {
  const key = phoneKey(e164);
  const other = key
    .replace(/^\+52(\d{10})$/, '+521$1')
    .replace(/^\+54(\d{10})$/, '+549$1')
    .replace(/^\+55(\d{2})9([6-9]\d{7})$/, '+55$1$2');
  return other === key ? [key] : [key, other];
}
