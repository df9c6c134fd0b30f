const TITLE =
  /^(?:mr|mrs|ms|miss|mx|dr|dra|prof|sr|sra|srta|herr|frau|m|mme|mlle|sig|sig\.ra|dott|dhr|mevr)\.?$/i;
const NAME_PART = /[^-'’]+/g;
// Shorter names in capitals are initials, such as "JP".
const MIN_RECASED_LENGTH = 3;

function normalizeCase(name) {
  const isUpperCase = name === name.toUpperCase() && name.length >= MIN_RECASED_LENGTH && !name.includes('.');
  if (!isUpperCase && name !== name.toLowerCase()) return name;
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
  const isSurnameFirst = names.length === 2 && names[0].endsWith(',');
  return normalizeCase(names[isSurnameFirst ? 1 : 0].replace(/,$/, ''));
}
