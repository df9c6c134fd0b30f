import { defineRecord } from './define.js';
import { flag, id, requiredText } from './fields.js';

export const notes = defineRecord({
  name: 'notes',
  fields: {
    bookingId: id,
    text: requiredText(2000, 'Write the note first.'),
    sharedWithProviders: flag,
  },
  required: ['bookingId', 'text'],
  fixed: ['bookingId'],
  queues: true,
});
