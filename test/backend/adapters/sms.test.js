import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { waitUntil, listenTo, serve, startRig, verdictOf } from './rig.js';

const { standIns, sms, adaptersWith } = await startRig();
const GUEST = '+34600000001';

async function open(t) {
  const account = standIns.sms.openAccount(t.name);
  const { credentials } = account;
  const { events, webhookUrl: callbackUrl } = await listenTo(t, sms, account);
  const send = (fields) =>
    sms.send(credentials, { to: GUEST, body: 'Olá 1+1', reference: randomUUID(), callbackUrl, ...fields });
  return { account, credentials, events, send };
}

test('the check names the wrong field', async (t) => {
  const { credentials } = await open(t);
  assert.deepEqual(await sms.check(credentials), { ok: true, sender: credentials.from });
  assert.equal((await sms.check({ ...credentials, authToken: 'wrong' })).field, 'authToken');
  assert.equal((await sms.check({ ...credentials, url: `${credentials.url}/v2` })).field, 'url');
});

test('an unlisted private gateway is never called', async (t) => {
  const { account, credentials } = await open(t);
  const guarded = adaptersWith({ allowedPrivateHosts: [] }).sms;
  assert.match((await guarded.check(credentials)).message, /private network/);
  assert.equal(
    verdictOf(await guarded.send(credentials, { to: GUEST, body: 'Hi' })),
    'refused account_problem',
  );
  assert.deepEqual(account.sent, []);
});

test('receipts name their attempt, and a late failure its reason', async (t) => {
  const { account, send, events } = await open(t);
  const reference = randomUUID();
  const { externalId } = await send({ reference });
  assert.equal(account.sent[0].body, 'Olá 1+1');
  assert.ok(account.sent[0].callbackUrl.endsWith(`?workspace=1&reference=${reference}#rc=3&rp=all`));
  assert.deepEqual(await waitUntil(() => events[1]), {
    kind: 'receipt',
    reference,
    externalId,
    status: 'delivered',
  });

  account.failNext('late');
  await send();
  assert.equal((await waitUntil(() => events[3])).reason, 'unreachable');
});

test('only a whole STOP word opts out, until START', async (t) => {
  const { account, send, events } = await open(t);
  await account.guestWrites({ from: GUEST, body: 'Which bus stop?' });
  await account.guestWrites({ from: GUEST, body: ' Stop ' });
  assert.equal(verdictOf(await send()), 'refused opted_out');
  await account.guestWrites({ from: GUEST, body: 'start' });
  assert.deepEqual(
    events.map(({ optOut }) => optOut),
    [undefined, true, false],
  );
  assert.equal((await send({ callbackUrl: undefined })).outcome, 'accepted');
});

test('each fault says whether a repeat is safe', async (t) => {
  const { account, send } = await open(t);
  for (const [fault, expected] of Object.entries({
    refuse: 'refused bad_address',
    'rate-limit': 'retry service_down',
    'server-error': 'unknown no_answer',
    nonsense: 'unknown no_answer',
  })) {
    account.failNext(fault);
    assert.equal(verdictOf(await send()), expected, fault);
  }
  assert.equal(verdictOf(await send({ body: 'a'.repeat(1601) })), 'refused too_long');
  account.revoke();
  assert.equal(verdictOf(await send()), 'refused bad_credentials');
});

test('a gateway that answers 422 with a code in quotes is understood', async (t) => {
  const url = await serve(t, (_, response) =>
    response.writeHead(422).end('{"code":"21606","message":"Bad sender"}'),
  );
  assert.deepEqual(
    await sms.send({ url, accountId: 'a', authToken: 'b', from: 'Casa' }, { to: GUEST, body: 'Hi' }),
    {
      outcome: 'refused',
      reason: 'account_problem',
      detail: '21606: Bad sender',
    },
  );
});

test('a send whose answer was lost is found in the list', async (t) => {
  const { account, credentials, send } = await open(t);
  const query = { to: GUEST, body: 'Olá 1+1', since: new Date().toISOString() };
  account.holdReceipts = true;
  await send();
  account.sent[0].at = new Date(Date.now() - 3600_000).toISOString();
  await send({ body: 'Another text' });
  assert.deepEqual(await sms.findSent(credentials, query), []);

  account.failNext('lose-answer');
  assert.equal((await send()).outcome, 'unknown');
  assert.deepEqual(await sms.findSent(credentials, query), [
    { externalId: account.sent[2].id, status: 'sent' },
  ]);
  account.revoke();
  assert.equal(await sms.findSent(credentials, query), null);
});

test('missed messages are recovered across pages, oldest first', async (t) => {
  const { account, credentials } = await open(t);
  const since = new Date();
  const bodies = Array.from({ length: 130 }, (_, n) => `Text ${n}`);
  await account.guestWrites({ from: GUEST, body: 'Old', at: since - 3600_000, missed: true });
  for (const body of bodies) await account.guestWrites({ from: GUEST, body, missed: true });
  const events = await sms.listReceived(credentials, { since });
  assert.deepEqual(
    events.map(({ body }) => body),
    bodies,
  );
  assert.deepEqual([events[0].address, events[0].externalId], [GUEST, account.received[1].id]);
});

test('a signature covers the address and every field, with or without the port', () => {
  const fields = 'From+34600000001MediaContentType0image/pngMediaUrl0https://m.example/1MessageSidSM1';
  const form = 'MessageSid=SM1&From=%2B34600000001&MediaUrl0=https://m.example/1&MediaContentType0=image/png';
  const read = (
    signedUrl,
    { body = form, header = 'x-twilio-signature', credentials = { authToken: 'key' } } = {},
  ) =>
    sms.readWebhook(credentials, {
      url: 'https://app.example/hook?w=1',
      headers: {
        [header]: createHmac('sha1', 'key')
          .update(signedUrl + fields)
          .digest('base64'),
      },
      rawBody: Buffer.from(body),
    });

  const url = 'https://app.example/hook?w=1';
  assert.deepEqual(read(url)[0].attachments, [
    { source: { url: 'https://m.example/1' }, mimeType: 'image/png' },
  ]);
  assert.equal(read('https://app.example:443/hook?w=1').length, 1);
  const credentials = { authToken: 'other', signingKey: 'key' };
  assert.equal(read(url, { header: 'x-signalwire-signature', credentials }).length, 1);
  assert.equal(read('https://app.example/hook?w=2'), null);
  assert.equal(read(url, { body: `${form}&Body=Hi` }), null);
  assert.equal(read(url, { header: 'x-other' }), null);
});
