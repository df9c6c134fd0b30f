import moment from 'moment';
import 'moment/min/locales.js';

// moment's pt capitalises weekdays, which is wrong inside a sentence. Its pt-br writes the same date without.
const LOCALE_ALIASES = { no: 'nb', pt: 'pt-br' };

/** moment's locale for an ISO 639-1 code: some exist only with a region, such as zh-cn. */
function localeOf(language) {
  const code = LOCALE_ALIASES[language] ?? language;
  const known = moment.locales();
  return known.includes(code) ? code : (known.find((name) => name.startsWith(`${code}-`)) ?? 'en');
}

/** A locale's longest form without its time, which puts the weekday where that language does. */
function weekdayAndDate(locale) {
  const date = moment.localeData(locale).longDateFormat('LL');
  const full = moment.localeData(locale).longDateFormat('LLLL');
  if (!full.includes(date) || !full.includes('dddd')) return date;
  return full.slice(0, Math.max(full.indexOf(date) + date.length, full.indexOf('dddd') + 'dddd'.length));
}

/** A plain date in a guest's language: "jueves, 15 de julio de 2027". */
export function dateInLanguage(date, language) {
  const locale = localeOf(language);
  return moment.utc(date).locale(locale).format(weekdayAndDate(locale));
}

export const timeInLanguage = (time, language) =>
  moment.utc(time, 'HH:mm', 'en').locale(localeOf(language)).format('LT');
