import { defineText } from '../locales/texts.js';
import { defineRecord } from './define.js';
import { language, requiredText } from './fields.js';

/**
 * The messenger's review of one `body` in one `language`. Its `status` is `submitting`, `pending`, `approved`,
 * `paused`, `rejected`, or `failed` when the messenger does not have it; `detail` says why.
 */
export const approvals = defineRecord({
  name: 'approvals',
  fields: {
    name: requiredText(120, defineText('Give the template a name.')),
    language,
    body: requiredText(4000, defineText('Write the message first.')),
  },
  required: ['name', 'language', 'body'],
});
