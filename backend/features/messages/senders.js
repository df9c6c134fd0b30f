import { approvedFormOf } from '#domain/rules/approvals.js';
import { isWindowOpen } from '#domain/rules/fallback.js';
import { dateInLanguage } from '#domain/rules/guest-dates.js';
import { asMessengerTemplate } from '../approvals/index.js';
import { openConnection } from '../connections/index.js';

/** Guest mails that a workspace may send in 24 hours through the server's own mail. */
export const SERVER_MAIL_PER_DAY = 100;

const EARLIER_MAIL = `
  select external_id, subject from messages join message_details using (id)
  where conversation_id = $1 and channel = 'email' and external_id is not null
    and status in ('sent', 'delivered', 'received')
  order by posted_at desc limit 10`;

const SENT_BY_SERVER_MAIL = `
  select count(*)::int from deliveries where by_server_mail and created_at > $1::timestamptz - interval '24 hours'`;

async function composeMail(tx, message, { booking, apartment, workspace, conversation, recipient }) {
  const earlier = await tx.query(EARLIER_MAIL, [message.conversationId]);
  const topic = booking
    ? `${apartment.name} · ${dateInLanguage(booking.checkIn, message.language)}`
    : workspace.name;
  const lastSubject = earlier.find(({ subject }) => subject)?.subject;
  return {
    to: recipient.email,
    toName: booking?.guestName ?? conversation.senderName,
    subject: message.subject || (lastSubject ? `Re: ${lastSubject.replace(/^re:\s*/i, '')}` : topic),
    body: message.body,
    language: message.language,
    automatic: message.automatic,
    thread: earlier.map((mail) => mail.external_id).reverse(),
  };
}

/**
 * A sender per channel. Each reads what it needs inside the transaction that claims the attempt, and gives
 * `{ address, send(reference, file?), findSent?(since) }`, which are called outside it.
 */
export function createSenders(context) {
  const { adapters } = context;

  return {
    async messenger(tx, message, thread) {
      const { credentials } = await openConnection(context, tx, 'messenger');
      const { messengerAddress: to, messengerUserId: userId } = thread.recipient;
      // Inside the window plain text is better: it keeps a value's line breaks.
      const approval = !isWindowOpen(thread.reach, tx.now) && approvedFormOf(message, thread);
      const content = approval ? { template: asMessengerTemplate(approval, thread) } : { body: message.body };
      return {
        address: to,
        send: (reference, file) =>
          adapters.messenger.send(credentials, { ...content, to, userId, file, reference }),
      };
    },

    async sms(tx, { body }, { recipient: { phone: to } }) {
      const { credentials, webhookUrl: callbackUrl } = await openConnection(context, tx, 'sms');
      return {
        address: to,
        send: (reference) => adapters.sms.send(credentials, { to, body, reference, callbackUrl }),
        findSent: (since) => adapters.sms.findSent(credentials, { to, body, since }),
      };
    },

    async email(tx, message, thread) {
      const connection = await openConnection(context, tx, 'email');
      const mail = { ...(await composeMail(tx, message, thread)), fromName: thread.workspace.name };
      if (connection) {
        return {
          address: mail.to,
          send: (reference, file) =>
            adapters.email.send(connection.credentials, { ...mail, file, reference }),
        };
      }

      const [{ count }] = await tx.query(SENT_BY_SERVER_MAIL, [tx.now]);
      if (count >= SERVER_MAIL_PER_DAY) {
        return { address: mail.to, send: () => ({ outcome: 'refused', reason: 'daily_limit' }) };
      }
      return {
        address: mail.to,
        byServerMail: true,
        send: (reference, file) =>
          adapters.serverMail.send({ ...mail, file, reference, replyTo: thread.owner.email }),
      };
    },
  };
}
