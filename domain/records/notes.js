import { defineText } from '../locales/texts.js';
import { defineRecord } from './define.js';
import { flag, id, requiredText } from './fields.js';

export const MAX_NOTE_LENGTH = 2000;

export const notes = defineRecord({
  name: 'notes',
  fields: {
    bookingId: id,
    text: requiredText(MAX_NOTE_LENGTH, defineText('Write the note first.')),
    sharedWithProviders: flag,
  },
  required: ['bookingId', 'text'],
  fixed: ['bookingId'],
  queues: true,
});
