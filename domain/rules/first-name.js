const TITLE =
  /^(?:mr|mrs|ms|miss|mx|dr|dra|prof|sr|sra|srta|herr|frau|m|mme|mlle|sig|sig\.ra|dott|dhr|mevr)\.?$/i;
const NAME_PART = /[^-'’]+/g;
// Shorter names in capitals are initials, such as "JP".
const MIN_RECASED_LENGTH = 3;

const hasLowerCase = (name) => name !== name.toUpperCase();

const isUpperCase = (name) =>
  !hasLowerCase(name) &&
  name !== name.toLowerCase() &&
  name.length >= MIN_RECASED_LENGTH &&
  !name.includes('.');

/** A surname comes first before a comma, or in capitals: "Dubois, Camille" and "DUBOIS Camille". */
function findGivenName(names) {
  if (names.length === 2 && names[0].endsWith(',')) return names[1];
  const index = names.findIndex(hasLowerCase);
  return index > 0 && names.slice(0, index).some(isUpperCase) ? names[index] : names[0];
}

function normalizeCase(name) {
  if (!isUpperCase(name) && name !== name.toLowerCase()) return name;
  return name.replace(NAME_PART, ([initial, ...rest]) => initial.toUpperCase() + rest.join('').toLowerCase());
}

/** The name for a greeting: "Lucía" from "Lucía Ortega", "LUCÍA ORTEGA", "Sra. Lucía Ortega" or "Ortega, Lucía". */
export function getFirstName(fullName) {
  const words = fullName.trim().split(/\s+/);
  const names = words.slice(
    Math.max(
      0,
      words.findIndex((word) => !TITLE.test(word)),
    ),
  );
  // "Mrs Smith" has no first name, so the title stays.
  if (names.length === 1 && words.length > 1) return words.join(' ');
  return normalizeCase(findGivenName(names).replace(/,$/, ''));
}
