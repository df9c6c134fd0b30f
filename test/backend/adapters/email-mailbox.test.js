import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readInbox } from '../../../backend/adapters/email/inbox.js';
import { waitUntil, startRig } from './rig.js';

const { standIns, email } = await startRig();
const GUEST = 'ana@guest.example';

async function open(t) {
  const account = standIns.mail.openAccount(t.name);
  const { credentials } = account;
  let cursor = null;
  async function read(wants = () => true) {
    const page = await email.readMailbox(credentials, cursor, { wants });
    cursor = page.cursor;
    return page;
  }
  async function send(thread) {
    const reference = randomUUID();
    const message = { to: GUEST, subject: 'Your stay', body: 'The code is 4821.', reference, thread };
    return { reference, ...(await email.send(credentials, message)) };
  }
  await account.guestWrites({ from: GUEST, body: 'From long ago', at: Date.now() - 30 * 24 * 3600_000 });
  assert.deepEqual((await read()).events, []);
  return { account, credentials, read, send };
}

const bodiesOf = ({ events }) => events.map(({ body }) => body);

test('a reply leads back to our mails, comes once, and stays unread', async (t) => {
  const { account, read, send } = await open(t);
  const first = await send();
  const second = await send([first.externalId]);
  const at = '2027-01-05T10:00:00.000Z';
  await account.guestWrites({
    from: 'Ana@Guest.example',
    name: 'Ana Pérez',
    body: '¡Gracias! ありがとう',
    id: 'one',
    at,
  });

  const [{ quoted, ...event }] = (await read()).events;
  assert.deepEqual(event, {
    kind: 'message',
    externalId: '<one@guest.example>',
    address: GUEST,
    senderName: 'Ana Pérez',
    at,
    subject: 'Re: Your stay',
    body: '¡Gracias! ありがとう',
    automatic: false,
    references: [second.reference, first.reference],
    attachments: [],
  });
  assert.match(quoted, /wrote:\n\n> The code is 4821\.$/);
  assert.deepEqual((await read()).events, []);
  assert.ok(account.inbox.messages.every(({ flags }) => !flags.includes('\\Seen')));
});

test('unwanted mail is left alone, but a bounce is always read', async (t) => {
  const { account, read, send } = await open(t);
  await account.guestWrites({ from: 'bank@bank.example', body: 'Your statement' });
  account.failNext('late');
  const { reference, externalId } = await send();
  const asked = [];
  const { events } = await read(async (mail) => asked.push(mail) && false);
  assert.deepEqual(asked, [{ address: 'bank@bank.example', references: [] }]);
  const detail = 'smtp; 550 5.1.1 No such user here';
  assert.deepEqual(events, [
    { kind: 'receipt', reference, externalId, status: 'failed', reason: 'bounced', address: GUEST, detail },
  ]);
});

test('a backlog comes in pages', async (t) => {
  const { account, read } = await open(t);
  const bodies = Array.from({ length: 55 }, (_, n) => `Mail ${n}`);
  for (const body of bodies) await account.guestWrites({ from: GUEST, body });
  const pages = [await read(), await read()];
  assert.deepEqual(
    pages.map(({ more }) => more),
    [true, false],
  );
  assert.deepEqual(pages.flatMap(bodiesOf), bodies);
});

test('a changed UIDVALIDITY rescans recent days under the same ids', async (t) => {
  const { account, read } = await open(t);
  await account.guestWrites({ raw: `From: ${GUEST}\n\nThis has no Message-ID` });
  const before = await read();
  account.inbox.uidvalidity += 1;
  assert.deepEqual(bodiesOf(before), ['This has no Message-ID']);
  assert.deepEqual((await read()).events, before.events);
  assert.deepEqual((await read()).events, []);
});

test('a broken mail is shown as such and blocks no other', async (t) => {
  const { account, read } = await open(t);
  const parts = '--b\n\nx\n'.repeat(3000);
  await account.guestWrites({ raw: `From: ${GUEST}\nContent-Type: multipart/mixed; boundary=b\n\n${parts}` });
  await account.guestWrites({ raw: Buffer.from([0xff, 0xfe, 1, 2]) });
  await account.guestWrites({ from: GUEST, body: 'Still here' });
  const { events } = await read(({ address }) => address === GUEST);
  assert.deepEqual(
    events.map(({ body, content }) => content?.type ?? body),
    ['unsupported', 'Still here'],
  );
});

test('a mail that the server will not hand over is tried again, then stepped past', async () => {
  const client = {
    mailbox: { uidValidity: 1n, uidNext: 3, exists: 2 },
    search: async () => [1, 2],
    async fetchOne(uid, { source }) {
      if (source && uid === '1') throw new Error('Command failed');
      const headers = `From: ${GUEST}\r\nMessage-ID: <${uid}@guest.example>\r\n\r\n`;
      return {
        headers: Buffer.from(headers),
        source: Buffer.from(`${headers}Hello`),
        bodyStructure: { type: 'text/plain' },
      };
    },
  };
  const seen = [];
  let page = { cursor: { uidValidity: '1', lastUid: 0 } };
  for (let call = 0; call < 3; call += 1) {
    page = await readInbox(client, page.cursor, () => true);
    seen.push(page.events.map(({ body, content }) => content?.type ?? body));
  }
  assert.deepEqual(seen, [[], [], ['unsupported', 'Hello']]);
  assert.deepEqual(page.cursor, { uidValidity: '1', lastUid: 2 });
});

test('a fault of our own is thrown, and one of the service is returned', async (t) => {
  const { account, read } = await open(t);
  await account.guestWrites({ from: GUEST, body: 'Hello' });
  await assert.rejects(
    read(() => Promise.reject(new Error('No database'))),
    /No database/,
  );
  assert.deepEqual(bodiesOf(await read()), ['Hello']);
  account.revoke();
  assert.equal((await read()).fault.reason, 'bad_credentials');
});

test('a watch wakes when it starts and on each mail, and says when it ends', async (t) => {
  const { account, credentials } = await open(t);
  const [onMail, onEnd, neverCalled] = [t.mock.fn(), t.mock.fn(), t.mock.fn()];
  email.watchMailbox(credentials, { onMail: neverCalled, onEnd: neverCalled }).close();
  email.watchMailbox(credentials, { onMail, onEnd });
  for (const wakes of [1, 2]) {
    await waitUntil(() => onMail.mock.callCount() === wakes);
    await account.guestWrites({ from: GUEST, body: 'Hello' });
  }
  await waitUntil(() => onMail.mock.callCount() === 3);
  assert.equal(onEnd.mock.callCount(), 0);
  standIns.mail.dropImapConnections();
  await waitUntil(() => onEnd.mock.callCount() === 1);
  assert.equal(neverCalled.mock.callCount(), 0);
});
