import { defineText } from '#domain/locales/texts.js';
import { readMailbox as readSender } from '#domain/records/connections.js';
import { AddressRefused } from '../address-guard.js';
import { failedCheck, plain, refused } from '../outcomes.js';
import { downloadMailPart } from './attachments.js';
import { createImap, imapFault } from './imap.js';
import { readInbox } from './inbox.js';
import { openSmtp, sendDeadline, smtpFailure } from './smtp.js';
import { composeMail } from './writing/compose.js';

const SMTP_TLS_PORTS = [465, 2465];
const MAX_READING_MS = 5 * 60_000;

function explainCheck(server, error, { reason }) {
  if (error instanceof AddressRefused) return failedCheck(`${server}.host`, error.message);
  if (reason === 'bad_credentials') {
    return failedCheck(
      `${server}.password`,
      defineText(
        'The server does not accept this user name and password. Gmail and some others need an app password.',
      ),
    );
  }
  if (error.syscall === 'getaddrinfo') {
    return failedCheck(
      `${server}.host`,
      defineText('No server with this name was found. Check the spelling.'),
    );
  }
  if (/tls|ssl|cert/i.test(`${error.code} ${error.message}`)) {
    return failedCheck(
      `${server}.port`,
      defineText('No secure connection could be made. Check the server’s name and port.'),
    );
  }
  return failedCheck(`${server}.host`, defineText('The server is not answering. Check its name and port.'));
}

/** Runs `read`, and closes the IMAP `client` when it ends or times out. */
async function readAndClose(client, read) {
  const deadline = setTimeout(() => client.close(), MAX_READING_MS);
  try {
    return await read();
  } finally {
    clearTimeout(deadline);
    client.close();
  }
}

/** A workspace's own mail account: out by SMTP, in by IMAP. */
export function createEmail({ guard, timeoutMs }) {
  const imap = createImap({ guard, timeoutMs });

  async function smtpOf({ host, port, user, password }, options) {
    const { address, servername, listed } = await guard(host);
    const secure = SMTP_TLS_PORTS.includes(port);
    // Where the operator allows no TLS at all, a home-made certificate is no worse.
    const security = {
      secure,
      servername,
      requireTLS: !listed,
      tls: { rejectUnauthorized: secure || !listed },
    };
    return openSmtp(
      { host: address, port, auth: { user, pass: password }, ...security, ...options },
      timeoutMs,
    );
  }

  return {
    async check(credentials) {
      try {
        await (await smtpOf(credentials.smtp, { socketTimeout: timeoutMs })).verify();
      } catch (error) {
        return explainCheck('smtp', error, smtpFailure(error));
      }
      try {
        if (credentials.imap) (await imap.openInbox(credentials.imap)).close();
      } catch (error) {
        return explainCheck('imap', error, imapFault(error));
      }
      return { ok: true, sender: readSender(credentials.from).address };
    },

    async send(credentials, message) {
      if (!message.to) return refused('no_email', 'There is no address to write to.');
      const { name, address } = readSender(credentials.from);
      const mail = composeMail({ name: name || message.fromName || '', address }, message);
      return smtpOf(credentials.smtp).then(
        (smtp) => smtp.send({ ...mail, signal: sendDeadline(timeoutMs) }),
        smtpFailure,
      );
    },

    async readMailbox(credentials, cursor, { wants }) {
      let client;
      try {
        client = await imap.openInbox(credentials.imap);
      } catch (error) {
        return { fault: imapFault(error) };
      }
      return plain(await readAndClose(client, () => readInbox(client, cursor, wants)));
    },

    async downloadFile(credentials, source) {
      try {
        const client = await imap.openInbox(credentials.imap);
        return await readAndClose(client, () => downloadMailPart(client, source));
      } catch {
        return { fault: 'unavailable' };
      }
    },

    watchMailbox: (credentials, listeners) => imap.watch(credentials.imap, listeners),
    close: imap.close,
  };
}
