import * as z from 'zod';
import { attachments } from '#domain/records/attachments.js';
import { bookings } from '#domain/records/bookings.js';
import { id, language, oneOf, text } from '#domain/records/fields.js';
import {
  ATTACHMENT_TYPES,
  describeFiles,
  hasAttachments,
  MAX_CAPTION_LENGTH,
} from '#domain/rules/attachments.js';
import { CHANNELS } from '#domain/rules/fallback.js';
import { createFileReader } from '../attachments/index.js';
import { queueMessage } from './outgoing.js';

// Multipart encoding turns every line feed into CRLF.
const caption = z.preprocess(
  (value) => String(value ?? '').replaceAll('\r\n', '\n'),
  text(MAX_CAPTION_LENGTH),
);

/** Queues a message that carries the uploaded file. The message and its attachment share the upload's id. */
async function queueFileMessage(tx, { conversationId, channel, body, language: bodyLanguage, ...file }) {
  const booking = await tx.find(bookings, conversationId);
  const message = await queueMessage(tx, {
    id: file.id,
    bookingId: booking?.id,
    conversationId,
    channel,
    body,
    language: bodyLanguage,
    content: describeFiles([file]),
  });
  return tx.asSystem(() =>
    tx.create(attachments, {
      ...file,
      messageId: message.id,
      conversationId,
      bookingId: message.bookingId,
      status: 'stored',
    }),
  );
}

/** The media kind for files in a thread. */
export const messageAttachments = {
  type: attachments,
  names: ['attachment'],
  parent: 'conversationId',
  types: ATTACHMENT_TYPES,
  schema: z.object({
    conversationId: id,
    channel: oneOf(CHANNELS),
    body: caption,
    language: language.optional(),
  }),
  create: queueFileMessage,
};

const withFile = (context, sender) => async (tx, message, thread) => {
  const route = await sender(tx, message, thread);
  if (!hasAttachments(message)) return route;
  const readFile = await createFileReader(context, tx, message.id);
  return {
    ...route,
    async send(reference) {
      const file = await readFile();
      return file ? route.send(reference, file) : { outcome: 'refused', reason: 'file_deleted' };
    },
  };
};

/** Wraps `senders`, so that each one's `send(reference, file)` also gets the message's file. */
export const withFiles = (context, senders) =>
  Object.fromEntries(
    Object.entries(senders).map(([channel, sender]) => [channel, withFile(context, sender)]),
  );
