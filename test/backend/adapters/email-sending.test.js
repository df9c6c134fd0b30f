import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { createEmail } from '../../../backend/adapters/email/index.js';
import { startRig, verdictOf } from './rig.js';

const { standIns, email, serverMail, adaptersWith } = await startRig();
const LETTER = { to: 'ana@guest.example', subject: 'Your stay', body: 'Welcome!' };

function open(t) {
  const account = standIns.mail.openAccount(t.name);
  const { credentials } = account;
  const send = (fields) => email.send(credentials, { ...LETTER, reference: randomUUID(), ...fields });
  return { account, credentials, send };
}

test('the check names the wrong field', async (t) => {
  const { credentials } = open(t);
  assert.deepEqual(await email.check(credentials), { ok: true, sender: credentials.smtp.user });
  for (const server of ['smtp', 'imap']) {
    const wrong = { ...credentials, [server]: { ...credentials[server], password: 'wrong' } };
    assert.equal((await email.check(wrong)).field, `${server}.password`);
  }
});

test('an unlisted private server is never used', async (t) => {
  const { account, credentials } = open(t);
  const guarded = adaptersWith({ allowedPrivateHosts: [] }).email;
  assert.equal((await guarded.check(credentials)).field, 'smtp.host');
  assert.equal(verdictOf(await guarded.send(credentials, LETTER)), 'refused account_problem');
  assert.equal((await guarded.readMailbox(credentials, null, {})).fault.reason, 'account_problem');
  assert.deepEqual(account.sent, []);
});

test('a public server that offers no TLS is not signed in to', async (t) => {
  const { account, credentials } = open(t);
  const strict = createEmail({
    guard: async () => ({ address: '127.0.0.1', listed: false }),
    timeoutMs: 10_000,
  });
  assert.equal((await strict.check(credentials)).field, 'smtp.port');
  assert.match((await strict.send(credentials, LETTER)).detail, /STARTTLS/);
  assert.match((await strict.readMailbox(credentials, null, {})).fault.detail, /STARTTLS/);
  assert.deepEqual(account.sent, []);
});

test('a mail threads, and what people typed stays text', async (t) => {
  const { account, send } = open(t);
  const reference = randomUUID();
  const body = 'Hi <b>Ana</b> & co,\nsee https://casa.example/a?b=1&c=2.\n\nBye';
  const { externalId } = await send({
    reference,
    body,
    language: 'en',
    toName: 'Ana "(la" <jefa>',
    subject: 'Hello\r\nBcc: other@guest.example',
    thread: ['<first@guest.example>', '<second@guest.example>'],
  });
  const [mail] = account.sent;
  assert.ok(externalId.includes(reference));
  assert.deepEqual([mail.id, mail.to, mail.body], [externalId, LETTER.to, body]);
  assert.deepEqual(mail.references, ['<first@guest.example>', '<second@guest.example>', externalId]);
  assert.match(mail.raw, /^In-Reply-To: <second@guest.example>/m);
  assert.doesNotMatch(mail.raw.split('\r\n\r\n')[0], /^(Bcc|Auto-Submitted):/im);
  assert.match(mail.html, /Hi &lt;b&gt;Ana&lt;\/b&gt; &amp; co,<br>/);
  assert.match(mail.html, /href="https:\/\/casa.example\/a\?b=1&amp;c=2"/);
});

test('right-to-left mail keeps codes and numbers intact', async (t) => {
  const { account, send } = open(t);
  await send({ language: 'ar', automatic: true, body: 'رمز الباب: 4821#. الهاتف +34 600 11 22 33' });
  await send({ language: 'ar', body: 'See you soon!' });
  const [arabic, english] = account.sent;
  assert.match(arabic.html, /<html lang="ar" dir="rtl">/);
  assert.match(arabic.html, /<span dir="ltr">4821#<\/span>\..*<span dir="ltr">\+34 600 11 22 33<\/span>/);
  assert.match(arabic.raw, /^Auto-Submitted: auto-generated/m);
  assert.doesNotMatch(english.html, /rtl/);
});

test('each fault says whether a repeat is safe', async (t) => {
  const { account, send } = open(t);
  for (const [fault, expected] of Object.entries({
    refuse: 'refused bad_address',
    'rate-limit': 'retry service_down',
    nonsense: 'unknown no_answer',
    'lose-answer': 'unknown no_answer',
  })) {
    account.failNext(fault);
    assert.equal(verdictOf(await send()), expected, fault);
  }
  assert.equal(account.sent.length, 1);
  assert.equal(verdictOf(await send({ to: 'ana at home' })), 'refused bad_address');
  account.revoke();
  assert.equal(verdictOf(await send()), 'refused bad_credentials');
});

test('a cut before the text was asked for is safe to repeat', async (t) => {
  const server = createServer((socket) => {
    socket.write('220 Ready\r\n');
    socket.on('data', (line) => (line.includes('RCPT') ? socket.destroy() : socket.write('250 OK\r\n')));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  const { credentials } = open(t);
  const smtp = { ...credentials.smtp, port: server.address().port };
  assert.equal(verdictOf(await email.send({ ...credentials, smtp }, LETTER)), 'retry service_down');
});

test('a branded mail has its code and link in both parts', async () => {
  const action = { label: 'Open Innlet', url: 'https://app.example/?a=1&b=2' };
  await serverMail.send({ ...LETTER, branded: true, highlight: '482193', action });
  const { body, html, fromName } = standIns.mail.serverMail.at(-1);
  assert.equal(body, 'Welcome!\n\n482193\n\nOpen Innlet: https://app.example/?a=1&b=2');
  assert.match(html, />482193<.*href="https:\/\/app.example\/\?a=1&amp;b=2"/s);
  assert.equal(fromName, 'Innlet');
});

test('shared guest mail is from the host, and is not repeated after a lost answer', async () => {
  const to = 'once@guest.example';
  standIns.mail.failNextServerMail('lose-answer');
  const result = await serverMail.send({
    ...LETTER,
    to,
    fromName: 'Casa (Azul',
    replyTo: 'marta@host.example',
  });
  assert.equal(verdictOf(result), 'unknown no_answer');
  const sent = standIns.mail.serverMail.filter((mail) => mail.to === to);
  assert.deepEqual(
    sent.map(({ fromName, replyTo }) => [fromName, replyTo]),
    [['Casa (Azul', 'marta@host.example']],
  );
  assert.doesNotMatch(sent[0].html, /Innlet/);
});

test('a sign-in code overtakes a queue of guest mail', async () => {
  const busy = adaptersWith();
  let settled = 0;
  const queue = Array.from({ length: 500 }, () => busy.serverMail.send(LETTER).then(() => (settled += 1)));
  assert.equal((await busy.serverMail.send({ ...LETTER, branded: true })).outcome, 'accepted');
  assert.ok(settled < 450, `${settled} guest mails went first`);
  await busy.close();
  await Promise.all(queue);
});
