import { readMailbox } from '#domain/records/connections.js';
import { openSmtp, sendDeadline } from './smtp.js';
import { composeMail } from './writing/compose.js';

/** The operator's own mail account. */
export function createServerMail({ smtpUrl, mailFrom, timeoutMs }) {
  const { name, address } = readMailbox(mailFrom);
  // Guest mail queues for two connections, while Innlet's own never queues: a sign-in code waits for nothing.
  const ownLane = openSmtp({ url: smtpUrl }, timeoutMs);
  const guestLane = openSmtp({ url: smtpUrl, pool: true, maxConnections: 2, maxRequeues: 0 }, timeoutMs);

  return {
    send(message) {
      const mail = composeMail({ name: message.fromName || name || 'Innlet', address }, message);
      return (message.branded ? ownLane : guestLane).send({ ...mail, signal: sendDeadline(timeoutMs) });
    },
    close() {
      ownLane.close();
      guestLane.close();
    },
  };
}
