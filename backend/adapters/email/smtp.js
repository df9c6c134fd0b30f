import { createTransport } from 'nodemailer';
import { AddressRefused } from '../address-guard.js';
import { accepted, refused, retry, unknown } from '../outcomes.js';

// A server may check a mail at length before it answers, and giving up early leaves its fate unknown.
const SOCKET_TIMEOUT_FACTOR = 6;

function getRefusalReason({ code, command, response, responseCode }) {
  if (code === 'EAUTH' || [530, 534, 535].includes(responseCode)) return 'bad_credentials';
  if (command === 'DATA') return responseCode === 552 ? 'too_long' : 'content_refused';
  // Many servers judge the sender only once they have heard the recipient.
  if (command !== 'RCPT TO' || /\b5\.7\.\d+\b.*(sender|relay)/i.test(response)) return 'account_problem';
  return responseCode === 552 || /\b5\.[27]\.\d/.test(response) ? 'unreachable' : 'bad_address';
}

export function smtpFailure(error, handedOver = false) {
  if (error instanceof AddressRefused) return refused('account_problem', error.message);
  if (error.permanent) return refused(getRefusalReason(error), error.message);
  if (error.code === 'EENVELOPE' && !error.responseCode) return refused('bad_address', error.message);
  const askedToWait = error.responseCode >= 400;
  return handedOver && !askedToWait ? unknown(error.message) : retry(error.message);
}

export function openSmtp(options, timeoutMs) {
  const transport = createTransport({
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs * SOCKET_TIMEOUT_FACTOR,
    ...options,
  });

  // The mail's text is read only once the server has asked for it. A cut before that has sent nothing.
  transport.use('stream', (mail, next) => {
    mail.message.processFunc((text) => text.once('end', mail.data.onHandedOver));
    next();
  });

  return {
    async send(mail) {
      let handedOver = false;
      try {
        const sent = await transport.sendMail({ ...mail, onHandedOver: () => (handedOver = true) });
        return accepted({ externalId: sent.serverMessageId ?? sent.messageId });
      } catch (error) {
        return smtpFailure(error, handedOver);
      }
    },
    verify: () => transport.verify(),
    close: () => transport.close(),
  };
}

/** A deadline for a whole send, since a server that trickles its answers never trips the other timeouts. */
export const sendDeadline = (timeoutMs) => AbortSignal.timeout(timeoutMs * (SOCKET_TIMEOUT_FACTOR + 2));
