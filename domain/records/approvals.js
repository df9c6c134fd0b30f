import { defineRecord } from './define.js';
import { id, language } from './fields.js';

/**
 * The messenger's review of one `body` in one `language`. Its `status` is `submitting`, `pending`, `approved`,
 * `paused`, `rejected`, or `failed` when the messenger did not take it for review; `detail` says why.
 */
export const approvals = defineRecord({
  name: 'approvals',
  fields: { templateId: id, language },
  required: ['templateId', 'language'],
});
