import { randomUUID } from 'node:crypto';
import { envelopeIdOf, messageIdOf, messageIdsIn } from '../message-ids.js';
import { renderBrandedHtml, renderGuestHtml } from './html.js';

const MAX_RECENT_IDS = 15;

function renderPlainText({ body, highlight, action }) {
  const code = highlight && !body.includes(highlight) && highlight;
  const link = action && !body.includes(action.url) && `${action.label}: ${action.url}`;
  return [body, code, link].filter(Boolean).join('\n\n');
}

/** The mail as nodemailer takes it. `from` is `{ name, address }`. */
export function composeMail(from, message) {
  const { to, toName, subject, replyTo, automatic, branded, language, thread, file } = message;
  const reference = message.reference ?? randomUUID();
  const messageId = messageIdOf(reference, from.address);
  const [first, ...later] = messageIdsIn(thread?.join(' '));
  const earlier = first ? [first, ...later.slice(-MAX_RECENT_IDS)] : [];

  return {
    from,
    to: { name: toName ?? '', address: to },
    replyTo,
    subject,
    text: renderPlainText(message),
    html: branded ? renderBrandedHtml(message) : renderGuestHtml(message),
    attachments: file ? [{ filename: file.fileName, contentType: file.mimeType, content: file.bytes }] : [],
    messageId,
    inReplyTo: earlier.at(-1),
    // Some providers replace the Message-ID but leave References alone, so our id goes there too.
    references: [...earlier, messageId],
    dsn: { id: envelopeIdOf(reference), return: 'headers', notify: 'failure' },
    headers: {
      ...((automatic || branded) && { 'Auto-Submitted': 'auto-generated' }),
      ...(language && { 'Content-Language': language }),
    },
  };
}
