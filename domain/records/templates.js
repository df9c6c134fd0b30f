import { CHANNELS } from '../rules/fallback.js';
import { defineRecord } from './define.js';
import { languageMap, oneOf, requiredText, setOf } from './fields.js';

export const templates = defineRecord({
  name: 'templates',
  fields: {
    name: requiredText(120, 'Give the template a name.'),
    channels: setOf(oneOf(CHANNELS), 8).min(1, 'Choose at least one channel.'),
    bodies: languageMap(4000),
    subjects: languageMap(200),
  },
  required: ['name', 'bodies'],
  defaults: { channels: ['messenger', 'sms', 'email'] },
  maps: ['bodies', 'subjects'],
  // The order in which the host wrote the bodies decides the last-resort language, and jsonb forgets it.
  derive: ({ languages = [], bodies }) => ({
    languages: [...new Set([...languages, ...Object.keys(bodies)])].filter((code) => code in bodies),
  }),
  check: ({ bodies }) =>
    Object.keys(bodies).length === 0 ? { bodies: 'Write the message in at least one language.' } : undefined,
});
