import { ImapFlow } from 'imapflow';
import { AddressRefused } from '../address-guard.js';
import { shortDetail } from '../outcomes.js';

export const MAX_MAIL_BYTES = 25_000_000;

const TLS_PORT = 993;
const IDLE_RENEWAL_MS = 4 * 60_000;

export function imapFault(error) {
  const detail = shortDetail(error.responseText || error.message);
  if (error instanceof AddressRefused) return { reason: 'account_problem', detail };
  const isBusy = ['UNAVAILABLE', 'LIMIT', 'INUSE'].includes(error.serverResponseCode);
  const isRefused = error.authenticationFailed && error.responseStatus === 'NO' && !isBusy;
  return { reason: isRefused ? 'bad_credentials' : 'service_down', detail };
}

export function createImap({ guard, timeoutMs }) {
  const clients = new Set();
  let closed = false;

  /** The inbox is opened read-only, because the host reads it too. */
  async function openInbox({ host, port, user, password }, options) {
    const { address, servername, listed } = await guard(host);
    if (closed) throw new Error('The server is shutting down.');
    const secure = port === TLS_PORT;
    const client = new ImapFlow({
      host: address,
      port,
      servername,
      secure,
      doSTARTTLS: secure || listed ? undefined : true,
      tls: { rejectUnauthorized: secure || !listed },
      auth: { user, pass: password },
      logger: false,
      disableAutoIdle: true,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
      maxResponseSize: MAX_MAIL_BYTES * 2,
      ...options,
    });
    clients.add(client);
    client.on('close', () => clients.delete(client));
    // The command under way fails with the same fault, and is where it gets reported.
    client.on('error', () => client.close());
    try {
      await client.connect();
      await client.mailboxOpen('INBOX', { readOnly: true });
      return client;
    } catch (error) {
      client.close();
      throw error;
    }
  }

  /** `onEnd(fault)` comes once, when the watch stops by itself; never after `close()`. */
  function watch(server, { onMail, onEnd }) {
    let client;
    let stopped = false;
    const isWanted = () => !stopped && !closed;

    async function idle() {
      const socketTimeout = IDLE_RENEWAL_MS + timeoutMs;
      client = await openInbox(server, { maxIdleTime: IDLE_RENEWAL_MS, socketTimeout });
      client.on('exists', () => onMail());
      // Mail that came while connecting is announced by nobody else.
      if (isWanted()) onMail();
      if (isWanted()) await client.idle();
      throw new Error('The mail server ended the connection.');
    }

    idle().catch((error) => {
      client?.close();
      if (isWanted()) onEnd(imapFault(error));
    });

    return {
      close() {
        stopped = true;
        client?.close();
      },
    };
  }

  return {
    openInbox,
    watch,
    close() {
      closed = true;
      clients.forEach((client) => client.close());
    },
  };
}
