import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { systemOf } from '../../../backend/core/db/transaction.js';
import { MAX_CONCURRENT_SENDS } from '../../../backend/features/messages/delivery-queue.js';
import { storeReceipt } from '../../../backend/features/messages/pending-receipts.js';
import { signIn } from '../../../dev/accounts.js';
import { createPlatformStay } from '../../support/channel-manager.js';
import { startTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/wait-until.js';
import { addBooking, LUCIA, newStay, untilStatus } from '../../support/workspace.js';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
after(server.close);

const sendMessage = ({ owner, booking }, channel, body = 'Hola') =>
  owner.post('/messages', { bookingId: booking.id, channel, body });

// Fault → the message's final status, and how many copies the guest got.
const EXPECTED_BY_CHANNEL = {
  sms: {
    'rate-limit': ['sent', 1],
    'server-error': ['sent', 1],
    nonsense: ['sent', 1],
    'lose-answer': ['sent', 1],
  },
  messenger: {
    'rate-limit': ['sent', 1],
    'server-error': ['sent', 1],
    nonsense: ['unconfirmed', 0],
    'lose-answer': ['unconfirmed', 1],
  },
  email: {
    'rate-limit': ['sent', 1],
    'server-error': ['sent', 1],
    nonsense: ['unconfirmed', 0],
    'lose-answer': ['unconfirmed', 1],
  },
};

for (const [channel, expectedByFault] of Object.entries(EXPECTED_BY_CHANNEL)) {
  test(`each ${channel} fault ends as sent once or as unconfirmed`, async () => {
    const stay = await newStay(server, { channels: [channel] });
    const account = stay[channel];
    account.holdReceipts = true;
    await stay.messenger?.guestWrites({ from: LUCIA.guestPhone, body: 'Hola' });
    await server.settle();
    for (const [fault, expected] of Object.entries(expectedByFault)) {
      account.failNext(fault);
      const { id } = await sendMessage(stay, channel, fault);
      await server.pass(6000);
      await server.pass(2000);
      const { status } = await stay.owner.get(`/messages/${id}`);
      assert.deepEqual([status, account.sent.filter(({ body }) => body === fault).length], expected, fault);
    }
  });
}

test('a message whose send throws does not block the next one', async (t) => {
  const stay = await newStay(server, { channels: ['email'] });
  t.mock.method(server.adapters.email, 'send', () => Promise.reject(new Error('Bug')), { times: 1 });
  const first = await sendMessage(stay, 'email');
  const second = await sendMessage(stay, 'email');
  await server.pass(6000);
  await untilStatus(stay.owner, first, 'unconfirmed');
  await untilStatus(stay.owner, second, 'sent');
});

test('a message whose credentials can’t be decrypted fails in the end', async () => {
  const stay = await newStay(server, { channels: ['messenger'] });
  await stay.messenger.guestWrites({ from: LUCIA.guestPhone, body: 'Hola' });
  await server.settle();
  await server.db.owner.query(
    `update connection_secrets set sealed_credentials = 'a.b.c' where workspace_id = $1`,
    [stay.owner.workspaceId],
  );
  const message = await sendMessage(stay, 'messenger');
  for (let retry = 0; retry < 4; retry += 1) await server.pass(61_000);
  assert.equal((await untilStatus(stay.owner, message, 'failed')).reason, 'service_down');
});

test('a receipt that throws does not block the next one', async (t) => {
  const stay = await newStay(server, { channels: ['sms'] });
  const unreadableReceipt = { kind: 'message', externalId: 'no sender and no body' };
  await server.store.write(systemOf(stay.owner.workspaceId), (tx) =>
    storeReceipt(tx, 'sms', unreadableReceipt),
  );
  const { id } = await waitUntil(async () => {
    const { rows } = await server.db.owner.query(
      'select id from graphile_worker.jobs where last_error is not null',
    );
    return rows[0];
  });
  t.after(() => server.db.owner.query('select graphile_worker.complete_jobs($1)', [[id]]));
  await untilStatus(stay.owner, await sendMessage(stay, 'sms'), 'delivered');
});

test('a channel manager that hangs for one workspace does not delay another’s messages', async (t) => {
  const [slow, other] = [await createPlatformStay(server), await createPlatformStay(server)];
  const hang = new AbortController();
  t.after(() => hang.abort());
  const hangThenRefuse = () =>
    once(hang.signal, 'abort').then(() => ({ outcome: 'refused', reason: 'unreachable' }));
  const { mock } = t.mock.method(server.adapters.channelManager, 'send', hangThenRefuse, { times: 1 });
  await sendMessage(slow, 'platform');
  await waitUntil(() => mock.callCount() === 1);
  await untilStatus(other.owner, await sendMessage(other, 'platform'), 'sent');
});

test('while one workspace’s SMS gateway hangs', async (t) => {
  const slow = await newStay(server, { channels: ['sms', 'email'] });
  const other = await newStay(server, { channels: ['sms'] });
  const hang = new AbortController();
  const recovered = once(hang.signal, 'abort');
  t.after(() => hang.abort());
  const { send } = server.adapters.sms;
  let hangingCallCount = 0;
  t.mock.method(server.adapters.sms, 'send', async (credentials, message) => {
    if (credentials.accountId === slow.sms.credentials.accountId) {
      hangingCallCount += 1;
      await recovered;
    }
    return send(credentials, message);
  });

  const backlogSize = MAX_CONCURRENT_SENDS * 3;
  const bookings = await Promise.all(
    Array.from({ length: backlogSize }, (_, index) =>
      addBooking(server, slow.owner, { apartmentId: slow.apartment.id, inDays: 10 + 5 * index }),
    ),
  );
  await Promise.all(bookings.map((booking) => sendMessage({ ...slow, booking }, 'sms')));
  await waitUntil(() => hangingCallCount > 0);

  await t.test('another workspace’s SMS is delivered', async () => {
    await untilStatus(other.owner, await sendMessage(other, 'sms'), 'delivered');
  });
  await t.test('its own email is sent', async () => {
    await untilStatus(slow.owner, await sendMessage(slow, 'email'), 'sent');
  });
  await t.test('a sign-in code arrives', async () => {
    assert.equal((await signIn(server, slow.owner.email)).memberId, slow.owner.memberId);
  });
  await t.test('the gateway gets a bounded number of calls', () => {
    assert.ok(hangingCallCount <= MAX_CONCURRENT_SENDS, `${hangingCallCount} calls`);
  });
  await t.test('the backlog is sent once the gateway recovers', async () => {
    hang.abort();
    await server.settle();
    assert.equal(slow.sms.sent.length, backlogSize);
  });
});
