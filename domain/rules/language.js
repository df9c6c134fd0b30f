import ISO6391 from 'iso-639-1';

export const LANGUAGE_CODES = ISO6391.getAllCodes();

/** The ISO 639-1 code in a tag such as `pt-BR`, or null. */
export function readLanguage(tag) {
  const code = tag.trim().toLowerCase().split(/[-_]/)[0];
  return ISO6391.validate(code) ? code : null;
}

/** The ISO 639-1 codes that an Accept-Language header accepts, most preferred first. */
export const parseAcceptLanguage = (header = '') =>
  header
    .split(',')
    .map((range) => range.split(/;\s*q=/i))
    .map(([tag, weight = '1']) => ({ code: readLanguage(tag), weight: Number(weight) }))
    .filter(({ code, weight }) => code && weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .map(({ code }) => code);

/** The language as its speakers write it: "Español". */
export function nativeLanguageName(code) {
  const name = ISO6391.getNativeName(code);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export const englishLanguageName = (code) => ISO6391.getName(code);

/** The guest's language if it is written, else English, else the first that the host wrote. */
export const chooseLanguage = (wanted, written) =>
  [wanted && readLanguage(wanted), 'en'].find((code) => written.includes(code)) ?? written[0];
