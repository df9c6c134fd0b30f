import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSharedServer } from '../support/shared-server.js';
import { loadAll, newOwner, newStay, untilStatus } from '../support/workspace.js';

const server = await getSharedServer();

test('credentials are checked, stored encrypted, and never come back', async () => {
  const { owner, messenger, sms, email } = await newStay(server);
  const wrong = [
    ['messenger', 'accessToken', { ...messenger.credentials, accessToken: 'wrong' }],
    ['sms', 'authToken', { ...sms.credentials, authToken: 'wrong' }],
    [
      'email',
      'smtp.password',
      { ...email.credentials, smtp: { ...email.credentials.smtp, password: 'wrong' } },
    ],
  ];
  for (const [kind, field, credentials] of wrong) {
    const { status, body } = await owner.call('PUT', `/connections/${kind}`, credentials);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }

  const all = await loadAll(owner);
  assert.deepEqual(all.workspaces[0].connectedChannels, ['email', 'messenger', 'sms']);
  const { rows } = await server.db.owner.query('select * from connection_secrets');
  const visible = JSON.stringify([
    all,
    rows,
    await owner.put('/connections/messenger', messenger.credentials),
  ]);
  const { accessToken, appSecret } = messenger.credentials;
  for (const secret of [accessToken, appSecret, sms.credentials.authToken, email.credentials.smtp.password]) {
    assert.ok(!visible.includes(secret));
  }
});

test('the messenger’s handshake needs the verify token', async () => {
  const { owner } = await newStay(server, { channels: ['messenger'] });
  const { webhookUrl, verifyToken } = await owner.get('/connections/messenger');
  const shake = (token) =>
    fetch(`${webhookUrl}?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=4711`);
  assert.equal(await (await shake(verifyToken)).text(), '4711');
  assert.equal((await shake('wrong')).status, 403);
});

test('the messenger awaits its webhook until the handshake, and not again for a new token', async () => {
  const owner = await newOwner(server);
  const account = server.standIns.messenger.openAccount(owner.memberId);
  const connection = await owner.put('/connections/messenger', account.credentials);
  assert.equal(connection.awaitsWebhook, true);
  await account.pointAt(connection);
  assert.equal((await owner.get('/connections/messenger')).awaitsWebhook, false);
  assert.equal((await owner.put('/connections/messenger', account.credentials)).awaitsWebhook, false);
});

test('a test message shows when credentials stop working, and when they work again', async () => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  const sendTest = () => owner.post('/connections/sms/test', { to: '+44 (0)7700 900123' });
  sms.revoke();
  assert.equal((await untilStatus(owner, await sendTest(), 'failed')).reason, 'bad_credentials');
  assert.equal((await owner.get('/connections/sms')).status, 'failing');

  sms.restore();
  await untilStatus(owner, await sendTest(), 'delivered');
  assert.equal((await owner.get('/connections/sms')).status, 'connected');
});

test('disconnecting forgets the credentials, and reconnecting keeps the webhook’s address', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  const { id, webhookUrl } = await owner.delete('/connections/sms');
  assert.equal(
    (await server.db.owner.query('select from connection_secrets where id = $1', [id])).rowCount,
    0,
  );
  assert.equal(
    (await owner.post('/messages', { bookingId: booking.id, channel: 'sms', body: 'Hola' })).reason,
    'not_connected',
  );
  assert.equal((await owner.put('/connections/sms', sms.credentials)).webhookUrl, webhookUrl);
});

async function runJob(task) {
  await server.db.owner.query('select graphile_worker.add_job($1)', [task]);
  await server.settle();
}

/** A workspace whose mailbox refused its password once, and would now accept it. */
async function createRefusedMailbox() {
  const { owner, email } = await newStay(server, { channels: ['email'] });
  email.revoke();
  await runJob('poll_mailboxes');
  email.restore();
  return { getStatus: async () => (await owner.get('/connections/email')).status };
}

test('the poll of every minute skips a mailbox that refused its password', async () => {
  const { getStatus } = await createRefusedMailbox();
  await runJob('poll_mailboxes');
  assert.equal(await getStatus(), 'failing');
});

test('a refused mailbox recovers at the slower poll', async () => {
  const { getStatus } = await createRefusedMailbox();
  await runJob('poll_refused_mailboxes');
  assert.equal(await getStatus(), 'connected');
});
