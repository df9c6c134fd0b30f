import { IMAGE_TYPES, PDF } from '../rules/files.js';
import { defineRecord } from './define.js';
import { flag, id, oneOf } from './fields.js';

export const DOCUMENT_KINDS = ['passport', 'id_card', 'contract', 'deposit', 'other'];
export const DOCUMENT_MIME_TYPES = [...IMAGE_TYPES, PDF];

/** A file on a booking. Unless it is `pinned`, it is deleted when the workspace's retention period has passed. */
export const documents = defineRecord({
  name: 'documents',
  fields: { bookingId: id, kind: oneOf(DOCUMENT_KINDS), pinned: flag },
  required: ['bookingId', 'kind'],
  fixed: ['bookingId'],
  queues: true,
});
