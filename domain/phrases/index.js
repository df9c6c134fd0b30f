import { defineText } from '../locales/texts.js';

// The texts are model-written. A date comes with its weekday and in the nominative, so it stands after a label,
// where no language inflects it. No template starts or ends with a placeholder, which the messenger refuses.
const LOADERS = {
  en: () => import('./messages/en.js'),
  es: () => import('./messages/es.js'),
  fr: () => import('./messages/fr.js'),
  de: () => import('./messages/de.js'),
  it: () => import('./messages/it.js'),
  pt: () => import('./messages/pt.js'),
  nl: () => import('./messages/nl.js'),
  pl: () => import('./messages/pl.js'),
  ru: () => import('./messages/ru.js'),
  zh: () => import('./messages/zh.js'),
  ja: () => import('./messages/ja.js'),
  ar: () => import('./messages/ar.js'),
};

export const PHRASE_LANGUAGES = Object.keys(LOADERS);

/** One of PHRASE_LANGUAGES: `{ replies: { key: text }, templates: { key: { subject, body } } }`. */
export const loadPhrases = async (language) => (await LOADERS[language]()).default;

/** Several languages' phrases, by code. */
export const loadPhrasesIn = async (languages) =>
  Object.fromEntries(await Promise.all(languages.map(async (code) => [code, await loadPhrases(code)])));

export const REPLY_GROUPS = [
  {
    key: 'general',
    label: defineText('Everyday'),
    replies: ['welcome', 'checking', 'yes', 'no', 'sorry', 'call'],
  },
  {
    key: 'arrival',
    label: defineText('Arrival'),
    replies: [
      'arrivalTime',
      'checkInTime',
      'earlyYes',
      'earlyNo',
      'bags',
      'lateArrival',
      'address',
      'doorCode',
      'ready',
    ],
  },
  {
    key: 'stay',
    label: defineText('During the stay'),
    replies: ['wifi', 'router', 'allWell', 'photo', 'onOurWay', 'mayEnter', 'fixed', 'towels', 'quiet'],
  },
  {
    key: 'departure',
    label: defineText('Departure'),
    replies: ['checkOutTime', 'lateYes', 'lateNo', 'leftBehind', 'safeJourney', 'review'],
  },
];
