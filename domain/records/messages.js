import { CHANNELS } from '../rules/fallback.js';
import { defineRecord } from './define.js';
import { id, language, oneOf, requiredText, text } from './fields.js';

export const messages = defineRecord({
  name: 'messages',
  fields: {
    bookingId: id,
    conversationId: id,
    templateId: id,
    channel: oneOf(CHANNELS),
    body: requiredText(10_000, 'Write the message first.'),
    subject: text(200),
    language,
    // What an everyday reply says in the host's own language. The thread shows it and the guest never gets it.
    hostBody: text(10_000),
  },
  check(message) {
    if (!message.bookingId && !message.conversationId) return { bookingId: 'Choose the guest to write to.' };
    if (message.templateId) return undefined;
    if (!message.body) return { body: 'Write the message first.' };
    if (!message.channel) return { channel: 'Choose a channel.' };
  },
  queues: true,
  event: 'message.status',
  eventBy: { field: 'direction', events: { in: 'message.received' } },
});
