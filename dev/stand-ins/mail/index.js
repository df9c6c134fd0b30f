import { simpleParser } from 'mailparser';
import { createAccounts, hexFor, isoTime } from '../accounts.js';
import { startImap } from './imap.js';
import { deliveryReport, guestLetter } from './letters.js';
import { startSmtp } from './smtp.js';

const SERVER_ACCOUNT = 'Innlet server';

const domainFor = (name) =>
  `${(name.toLowerCase().match(/[a-z\d]+/g) ?? ['host']).join('').slice(0, 60)}.example`;

/** A mail provider: SMTP out, and an IMAP inbox for each account. */
export async function startMail({ ports, announce }) {
  const accounts = createAccounts(furnish);
  const signIn = (user, password) =>
    accounts.signIn(({ smtp }) => smtp.user === user && smtp.password === password);
  const [smtp, imap] = await Promise.all([
    startSmtp({ port: ports.smtp, signIn, onMail }),
    startImap({ port: ports.imap, signIn }),
  ]);

  function tell({ name }, direction, { to, from, subject, body, files, at }) {
    const channel = name === SERVER_ACCOUNT ? 'server-mail' : 'email';
    announce({ channel, account: name, direction, to, from, subject, body, files, at });
  }

  function furnish(account) {
    const address = `stay@${domainFor(account.name)}`;
    const login = { host: '127.0.0.1', user: address, password: hexFor('mail password', account.name) };
    const inbox = imap.createInbox(hexFor('inbox', account.name));
    return {
      credentials: {
        from: `${account.name} <${address}>`,
        smtp: { ...login, port: smtp.port },
        imap: { ...login, port: imap.port },
      },
      inbox,

      async guestWrites({ raw, ...fields }) {
        const letter = { ...fields, to: address, at: isoTime(fields.at) };
        const original = account.sent.findLast(({ to }) => to.toLowerCase() === letter.from?.toLowerCase());
        const source = typeof raw === 'string' ? raw.replace(/\r?\n/g, '\r\n') : raw;
        imap.deliver(inbox, source ?? (await guestLetter(letter, original)), letter.at);
        tell(account, 'in', { subject: original?.subject, ...letter });
        return 200;
      },

      async report(id, status) {
        const original = account.sent.find((sent) => sent.id === id);
        original.status = status;
        imap.deliver(inbox, deliveryReport(original, status), isoTime());
      },
    };
  }

  async function onMail(account, { raw, to, bounces }) {
    const mail = await simpleParser(raw);
    const message = {
      id: mail.messageId,
      to,
      from: mail.from.value[0].address,
      fromName: mail.from.value[0].name,
      replyTo: mail.replyTo?.value[0].address,
      references: [mail.references ?? []].flat(),
      subject: mail.subject ?? '',
      body: (mail.text ?? '').trimEnd(),
      html: mail.html,
      files: mail.attachments.map(({ filename, contentType, content }) => ({
        fileName: filename,
        mimeType: contentType,
        bytes: content,
      })),
      raw: raw.toString(),
      at: isoTime(),
      status: 'sent',
    };
    account.sent.push(message);
    tell(account, 'out', message);
    if (bounces) await account.report(message.id, 'failed');
  }

  const server = accounts.open(SERVER_ACCOUNT);
  const { user, password } = server.credentials.smtp;
  return {
    openAccount: accounts.open,
    smtpUrl: `smtp://${encodeURIComponent(user)}:${password}@127.0.0.1:${smtp.port}`,
    serverSender: 'Innlet <hello@innlet.example>',
    serverMail: server.sent,
    failNextServerMail: server.failNext,
    dropImapConnections: imap.dropConnections,
    close: () => Promise.all([smtp.close(), imap.close()]),
  };
}
