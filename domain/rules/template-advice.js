import { distance } from 'fastest-levenshtein';
import { SOURCE_LANGUAGE } from '../locales/texts.js';
import { chooseLanguage } from './language.js';
import { descending } from './order.js';
import { PLACEHOLDERS } from './placeholders.js';
import { isAutomatic } from './schedule.js';
import { foldText } from './text.js';

// Wider than what is filled in, so that {door code} and {{door_code}} are noticed too.
const BRACED = /([{｛]+[^{}｛｝\n]{1,40}[}｝]+)/;

const nameIn = (braced) => /^\{\s*(\w+)\s*\}$/.exec(braced)?.[1].toLowerCase();

/** A text in parts: plain `{ text }`, a `{ text, placeholder }` that is filled in, or a `{ text, unknown }` one. */
export const splitAtPlaceholders = (whole) =>
  whole.split(BRACED).map((text, index) => {
    if (index % 2 === 0) return { text };
    const name = nameIn(text);
    return Object.hasOwn(PLACEHOLDERS, name) ? { text, placeholder: name } : { text, unknown: true };
  });

export const placeholdersOf = (text) => [
  ...new Set(splitAtPlaceholders(text).flatMap((part) => part.placeholder ?? [])),
];

function likeness(...texts) {
  const [a, b] = texts.map((text) => foldText(text).replace(/[^a-z]/g, ''));
  return 1 - distance(a, b) / Math.max(a.length, b.length);
}

const nearestPlaceholder = (typed) =>
  Object.entries(PLACEHOLDERS)
    .map(([name, { label }]) => ({ name, score: Math.max(likeness(typed, name), likeness(typed, label)) }))
    .reduce((best, next) => (next.score > best.score ? next : best)).name;

/** What looks like a placeholder and would reach the guest as typed: `{ typed, nearest }`. */
export function unknownPlaceholders(text) {
  const typed = splitAtPlaceholders(text).flatMap((part) => (part.unknown ? part.text : []));
  return [...new Set(typed)].map((each) => ({ typed: each, nearest: `{${nearestPlaceholder(each)}}` }));
}

/** Languages that these guests speak and a template lacks, commonest first: `{ language, count, instead }`. */
export function missingLanguages({ languages }, bookings) {
  const counts = {};
  for (const { guestLanguage } of bookings) {
    if (guestLanguage && !languages.includes(guestLanguage))
      counts[guestLanguage] = (counts[guestLanguage] ?? 0) + 1;
  }
  return Object.entries(counts)
    .map(([language, count]) => ({ language, count, instead: chooseLanguage(language, languages) }))
    .sort(descending('count'));
}

/**
 * The `older` bodies that may lack a change made to the `edited` one, saved or still in the `draft`.
 * Once the first language has been edited, later edits to the others count as catching up with it.
 */
export function olderBodies(saved, draft) {
  const kept = saved.languages.filter((code) => draft.languages.includes(code));
  const isRewritten = (code) => draft.bodies[code] !== saved.bodies[code];
  const timeOf = (code) =>
    isRewritten(code) ? Infinity : Date.parse(saved.bodiesEditedAt[code] ?? saved.createdAt);
  const before = (edited) => kept.filter((code) => timeOf(code) < timeOf(edited));
  const [first] = kept;
  const edited =
    timeOf(first) > Date.parse(saved.createdAt)
      ? first
      : kept.find((code) => kept.every((other) => timeOf(other) <= timeOf(code)));
  return { edited, older: before(edited) };
}

const OPTIONAL_APARTMENT_PLACEHOLDERS = ['door_code', 'wifi', 'address', 'access_instructions'];

/** `{ name, apartments }` for each placeholder of `template` that is empty in some of the apartments it is for. */
export function findEmptyPlaceholders({ bodies, apartmentIds }, allApartments) {
  const usedNames = Object.values(bodies).flatMap((body) => placeholdersOf(body ?? ''));
  const apartments = allApartments.filter(({ id }) => apartmentIds.length === 0 || apartmentIds.includes(id));
  return OPTIONAL_APARTMENT_PLACEHOLDERS.filter((name) => usedNames.includes(name))
    .map((name) => ({
      name,
      apartments: apartments.filter((apartment) => !PLACEHOLDERS[name].value({ apartment }, SOURCE_LANGUAGE)),
    }))
    .filter((placeholder) => placeholder.apartments.length > 0);
}

const WAYS_IN = ['door_code', 'access_instructions'];

/** Whether a guest who books at the last minute could be left outside because this template is skipped. */
export const shouldSendLate = (template) =>
  isAutomatic(template) &&
  !template.sendLate &&
  (template.trigger === 'before_checkin' ||
    Object.values(template.bodies)
      .flatMap(placeholdersOf)
      .some((name) => WAYS_IN.includes(name)));
