import { defineText } from '../locales/texts.js';
import { CHANNELS } from '../rules/fallback.js';
import { defineRecord } from './define.js';
import { id, language, oneOf, requiredText, text } from './fields.js';

export const messageBody = requiredText(10_000, defineText('Write the message first.'));

export const messages = defineRecord({
  name: 'messages',
  fields: {
    bookingId: id,
    conversationId: id,
    templateId: id,
    channel: oneOf(CHANNELS),
    body: messageBody,
    subject: text(200),
    language,
    // What an everyday reply says in the host's own language. The thread shows it and the guest never gets it.
    hostBody: text(10_000),
  },
  queues: true,
  event: 'message.status',
  eventBy: { field: 'direction', events: { in: 'message.received' } },
});
