import { createHash } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { referencesIn } from '../message-ids.js';
import { isAutomatic } from './automatic.js';
import { textOfHtml } from './html-text.js';
import { isDeliveryReport, reportEvents } from './reports.js';
import { splitReply } from './split-reply.js';

const PARSING = {
  skipHtmlToText: true,
  skipTextLinks: true,
  skipImageLinks: true,
  keepCidLinks: true,
  keepDeliveryStatus: true,
  ignoreEmbedded: true,
};

/** What a mail's headers say, or null for one that is never a message: a read receipt or a copy of our own. */
export async function readHeading(rawHeaders, receivedAt) {
  const mail = await simpleParser(rawHeaders, PARSING).catch(() => null);
  if (!mail) return null;
  const header = (name) =>
    mail.headerLines
      .find(({ key }) => key === name)
      ?.line.replace(/^[^:]*:/, '')
      .trim();
  const isReadReceipt = /disposition-notification/i.test(header('content-type'));
  if (isReadReceipt || referencesIn(mail.messageId).length) return null;

  const sender = mail.from?.value[0];
  const address = sender?.address?.toLowerCase() || null;
  const [parent] = referencesIn(header('in-reply-to')).reverse();
  const subject = mail.subject ?? '';
  return {
    externalId: mail.messageId ?? createHash('sha256').update(rawHeaders).digest('hex'),
    address,
    senderName: sender?.name || undefined,
    // The Date header is only as right as the sender's clock.
    at: new Date(receivedAt).toJSON() ?? new Date().toJSON(),
    subject,
    automatic: isAutomatic(header, subject),
    references: [...new Set([parent, ...referencesIn(header('references')).reverse()])].filter(Boolean),
    isReport: isDeliveryReport(header),
  };
}

const messageEvent = ({ isReport, ...heading }, fields) => ({
  kind: 'message',
  ...heading,
  body: '',
  quoted: '',
  attachments: [],
  ...fields,
});

/** The host still learns that the guest wrote, and can look in the mailbox. */
export const unreadableMail = (heading) =>
  heading.isReport ? [] : [messageEvent(heading, { content: { type: 'unsupported' } })];

/** The HTML part is what the guest saw, with no forced line breaks. The text part may mark the history better. */
function readText({ html, text }) {
  const readings = [textOfHtml(html), text].filter((part) => part?.trim()).map(splitReply);
  return (
    readings.find(({ body, quoted }) => body && quoted) ?? readings.find(({ body }) => body) ?? readings[0]
  );
}

/** `attachments` come from the mail's IMAP structure, which is complete even when `source` is truncated. */
export async function readMail(heading, source, attachments = []) {
  const mail = await simpleParser(source, PARSING).catch(() => null);
  if (!mail) return unreadableMail(heading);
  if (heading.isReport) return reportEvents(mail, source);

  const text = readText(mail);
  if (!text && mail.html && !attachments.length) return unreadableMail(heading);
  // Some people write all that they have to say in the subject.
  const { body, quoted = '' } = text ?? { body: attachments.length ? '' : heading.subject };
  return [messageEvent(heading, { body, quoted, attachments })];
}
