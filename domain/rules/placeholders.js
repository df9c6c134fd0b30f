import { defineText } from '../locales/texts.js';
import { hasFallbackName } from './external-bookings.js';
import { getFirstName } from './first-name.js';
import { dateInLanguage, timeInLanguage } from './guest-dates.js';
import { STAY_LINK_MARK } from './guest-page.js';
import { chooseLanguage } from './language.js';
import { chooseListingText } from './listing-texts.js';
import { countNights } from './stays.js';
import { isolatedIn } from './text.js';

// The channel manager may withhold a guest's name, and nobody should be greeted as "Guest".
const getKnownName = (booking) => (hasFallbackName(booking) ? '' : booking.guestName);

/** Each placeholder's label, and its value for a stay: `{ booking, apartment, hostName }`. */
export const PLACEHOLDERS = {
  guest_first_name: {
    label: defineText('First name'),
    value: ({ booking }) => getFirstName(getKnownName(booking)),
  },
  door_code: { label: defineText('Door code'), value: ({ apartment }) => apartment.doorCode },
  wifi: {
    label: defineText('Wifi'),
    value: ({ apartment }) => [apartment.wifiName, apartment.wifiPassword].filter(Boolean).join(' / '),
  },
  stay_link: { label: defineText('Guest page'), value: ({ stayLink }) => stayLink ?? STAY_LINK_MARK },
  apartment_name: { label: defineText('Apartment'), value: ({ apartment }) => apartment.name },
  checkin_date: {
    label: defineText('Check-in date'),
    value: ({ booking }, language) => dateInLanguage(booking.checkIn, language),
  },
  checkin_time: {
    label: defineText('Check-in time'),
    value: ({ apartment }, language) => timeInLanguage(apartment.checkInTime, language),
  },
  checkout_date: {
    label: defineText('Check-out date'),
    value: ({ booking }, language) => dateInLanguage(booking.checkOut, language),
  },
  checkout_time: {
    label: defineText('Check-out time'),
    value: ({ apartment }, language) => timeInLanguage(apartment.checkOutTime, language),
  },
  address: { label: defineText('Address'), value: ({ apartment }) => apartment.address },
  access_instructions: {
    label: defineText('Access instructions'),
    value: ({ apartment }, language) => chooseListingText(apartment, 'accessInstructions', language).text,
  },
  nights: { label: defineText('Nights'), value: ({ booking }) => String(countNights(booking)) },
  guest_name: { label: defineText('Full name'), value: ({ booking }) => getKnownName(booking) },
  host_name: { label: defineText('Your name'), value: ({ hostName }) => hostName },
};

/** Whether the empty placeholder `name` can be filled in on the apartment's form. A guest's name can't. */
export const canHostFillIn = (name) => !name.startsWith('guest_');

const PLACEHOLDER = /\{\s*(\w+)\s*\}/g;

/** Fills a text in. Gives it with the placeholders that were `empty`, and the `unknown` ones, which stay as typed. */
export function fillIn(text, stay, language) {
  const empty = new Set();
  const unknown = new Set();
  const ownWords = text.replace(PLACEHOLDER, '');
  const filled = text.replace(PLACEHOLDER, (typed, typedName) => {
    const name = typedName.toLowerCase();
    if (!Object.hasOwn(PLACEHOLDERS, name)) {
      unknown.add(name);
      return typed;
    }
    const value = PLACEHOLDERS[name].value(stay, language) ?? '';
    if (!value) empty.add(name);
    // A phone would take an isolate's mark for part of the link.
    return name === 'stay_link' ? value : isolatedIn(ownWords, value);
  });
  return { text: filled, empty: [...empty], unknown: [...unknown] };
}

/** A template as one guest would get it: `{ language, body, subject, empty, unknown }`. */
export function renderTemplate(template, stay, preferredLanguage = stay.booking.guestLanguage) {
  const language = chooseLanguage(preferredLanguage, template.languages);
  const body = fillIn(template.bodies[language], stay, language);
  const subject = fillIn(template.subjects[language] ?? '', stay, language);
  const mergeNames = (kind) => [...new Set([...body[kind], ...subject[kind]])];
  return {
    language,
    body: body.text,
    subject: subject.text || null,
    empty: mergeNames('empty'),
    unknown: mergeNames('unknown'),
  };
}
