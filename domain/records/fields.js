import moment from 'moment-timezone';
import * as z from 'zod';
import { defineText } from '../locales/texts.js';
import { readAmount } from '../rules/amount.js';
import { readLanguage } from '../rules/language.js';
import { hasCountryCode, readPhone } from '../rules/phone.js';

const REQUIRED = defineText('Fill this in.');

const string = () =>
  z.string({ error: ({ input }) => (input == null ? REQUIRED : defineText('This must be text.')) });

/** Text that `read` turns into its clean form. Where `read` gives null, `explain` says what is wrong. */
const typed = (read, explain) =>
  string()
    .max(200, { error: defineText('This is too long.'), abort: true })
    .transform((value, context) => {
      const clean = read(value.trim());
      if (clean == null) context.issues.push({ code: 'custom', input: value, message: explain(value) });
      return clean;
    });

export const id = z.guid(defineText('Choose one from the list.')).toLowerCase();

export const text = (max) =>
  string()
    .trim()
    .max(max, defineText('Use at most {{max}} characters.', { max }))
    // PostgreSQL stores neither NUL nor half of a surrogate pair.
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), defineText('Remove the unreadable character.'));

export const requiredText = (max, message = REQUIRED) => text(max).min(1, message);

/** Lets a field be left blank, which is stored as null. */
export const orBlank = (schema) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), schema.nullable());

export const flag = z.boolean(defineText('Choose yes or no.'));

export const oneOf = (values) =>
  z.enum(values, defineText('Choose one of: {{choices}}.', { choices: values.join(', ') }));

/** A list with no repeats, in the order given. */
export const setOf = (item, max) =>
  z
    .array(item, defineText('This must be a list.'))
    .max(max, defineText('Choose at most {{max}}.', { max }))
    .overwrite((items) => [...new Set(items)]);

export function wholeNumber(min, max) {
  const message = defineText('Enter a whole number from {{min}} to {{max}}.', { min, max });
  const fromText = (value) =>
    typeof value === 'string' && /^\s*[-+]?\d+\s*$/.test(value) ? Number(value) : value;
  return z.preprocess(fromText, z.int(message).min(min, message).max(max, message));
}

// Mail apps copy an address as "Name <address>" or "mailto:address".
const extractAddress = (value) => value.replace(/^[^<>@]*<([^<>]+)>$/, '$1').replace(/^mailto:/, '');

export const email = text(254)
  .toLowerCase()
  .overwrite(extractAddress)
  .pipe(z.email(defineText('Enter an email address, like name@example.com.')));

export const phone = typed(readPhone, (value) =>
  hasCountryCode(value) || !/\d/.test(value)
    ? defineText('This is not a complete phone number.')
    : defineText('Start with the country code, like +34 600 11 22 33.'),
);

export const language = typed(readLanguage, () => defineText('Use a two-letter language code, like es.'));

export const timeZone = typed(
  (name) => moment.tz.zone(name)?.name,
  () => defineText('Choose a time zone, like Europe/Lisbon.'),
);

export const plainDate = typed(
  (value) => (/^2\d{3}-/.test(value) && moment.utc(value, 'YYYY-MM-DD', 'en', true).isValid() ? value : null),
  (value) =>
    value
      ? defineText('Enter a real date as year-month-day, like 2027-05-11.')
      : defineText('Choose a date.'),
);

const TIME_SPELLINGS = ['HH:mm', 'H:mm', 'HH:mm:ss', 'HH.mm', 'H.mm', 'H[h]mm', 'H[h]', 'H', 'h:mma', 'ha'];

export const timeOfDay = typed(
  (value) => {
    const time = moment.utc(value.replace(/\s/g, ''), TIME_SPELLINGS, 'en', true);
    return time.isValid() ? time.format('HH:mm') : null;
  },
  () => defineText('Enter a time, like 15:00.'),
);

const INVALID_INSTANT = defineText('Enter a date and time in ISO 8601.');
// PostgreSQL rejects the year 0 and offsets of 16 hours or more.
const STORABLE_INSTANT = /^[12].{15,30}(Z|[+-](0\d|1[0-5]):\d\d)$/;

export const instant = z.iso
  .datetime({ offset: true, error: INVALID_INSTANT })
  .refine((value) => STORABLE_INSTANT.test(value), INVALID_INSTANT);

const AMOUNT_FAULTS = {
  ambiguous: defineText('This could be thousands or cents. Write it like 1234 or 1234.50.'),
  unreadable: defineText('Enter an amount, like 612.50.'),
};

export const money = z.preprocess(
  (value) => (typeof value === 'number' ? value.toFixed(2) : value),
  typed(
    (value) => readAmount(value).amount,
    (value) => AMOUNT_FAULTS[readAmount(value).fault],
  ).pipe(z.number().max(9_999_999_999, defineText('This amount is too large.'))),
);

export const currency = string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, defineText('Use a three-letter currency code, like EUR.'));

/** Text per language. A blank or null text removes its language. */
export const languageMap = (max) =>
  z.record(
    language,
    orBlank(text(max)),
    defineText('Give each text under a two-letter language code, like es.'),
  );
