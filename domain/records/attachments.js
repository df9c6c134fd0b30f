import { defineRecord } from './define.js';

/**
 * A file of a message. `status` is `downloading`, `stored`, `failed` (the download can be retried) or `rejected`
 * (`reason` says why). Only a stored one has a file at `GET /media/:id`.
 */
export const attachments = defineRecord({ name: 'attachments' });
