import { defineText } from '../locales/texts.js';
import { CHANNELS } from '../rules/fallback.js';
import { MAX_OFFSET_HOURS, TRIGGERS } from '../rules/schedule.js';
import { defineRecord } from './define.js';
import { flag, id, languageMap, oneOf, requiredText, setOf, wholeNumber } from './fields.js';

export const templates = defineRecord({
  name: 'templates',
  fields: {
    name: requiredText(120, defineText('Give the template a name.')),
    channels: setOf(oneOf(CHANNELS), 8).min(1, defineText('Choose at least one channel.')),
    bodies: languageMap(4000),
    subjects: languageMap(200),
    trigger: oneOf(TRIGGERS),
    offsetHours: wholeNumber(-MAX_OFFSET_HOURS, MAX_OFFSET_HOURS),
    // None means all.
    apartmentIds: setOf(id, 1000),
    active: flag,
    sendLate: flag,
  },
  required: ['name', 'bodies'],
  defaults: {
    channels: ['messenger', 'sms', 'email'],
    trigger: 'manual',
    offsetHours: 0,
    apartmentIds: [],
    active: true,
    sendLate: false,
  },
  maps: ['bodies', 'subjects'],
  // The order in which the host wrote the bodies decides the last-resort language, and jsonb forgets it.
  derive: ({ languages = [], bodies }) => ({
    languages: [...new Set([...languages, ...Object.keys(bodies)])].filter((code) => code in bodies),
  }),
  check: ({ bodies }) =>
    Object.keys(bodies).length === 0
      ? { bodies: defineText('Write the message in at least one language.') }
      : undefined,
});
