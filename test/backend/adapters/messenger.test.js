import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { waitUntil, listenTo, startRig, verdictOf } from './rig.js';

const { standIns, messenger, adaptersWith } = await startRig();
const GUEST = '+34600000001';

async function open(t) {
  const account = standIns.messenger.openAccount(t.name);
  const { credentials } = account;
  const send = (fields) =>
    messenger.send(credentials, { to: GUEST, body: 'Hola', reference: randomUUID(), ...fields });
  return { account, credentials, send, ...(await listenTo(t, messenger, account)) };
}

function readSigned(entry) {
  const rawBody = Buffer.from(JSON.stringify({ entry }));
  const headers = {
    'x-hub-signature-256': `sha256=${createHmac('sha256', 's').update(rawBody).digest('hex')}`,
  };
  return messenger.readWebhook(
    { appSecret: 's', phoneNumberId: '1', businessAccountId: '9' },
    { headers, rawBody },
  );
}
const change = (value, number = '1') => ({
  field: 'messages',
  value: { metadata: { phone_number_id: number }, ...value },
});
const said = (type, part) => ({ id: type, from: '34600000001', timestamp: '1800000000', type, [type]: part });

test('there is no messenger without its address', () => {
  assert.equal(adaptersWith({ messengerApiUrl: undefined }).messenger, null);
});

test('the check names each wrong field, and subscribes the app', async (t) => {
  const { account, credentials } = await open(t);
  for (const field of Object.keys(credentials)) {
    assert.equal((await messenger.check({ ...credentials, [field]: '404' })).field, field);
  }
  assert.equal(account.subscribed, false);
  assert.deepEqual(await messenger.check(credentials), { ok: true, sender: account.phone });
  assert.equal(account.subscribed, true);
});

test('a guest writes, and the answer gets receipts that name its attempt', async (t) => {
  const { account, send, events } = await open(t);
  assert.equal(await account.guestWrites({ from: GUEST, name: 'Lucía', body: '¿Qué tal? 👋' }), 200);
  const { address, senderName, body } = events.shift();
  assert.deepEqual([address, senderName, body], [GUEST, 'Lucía', '¿Qué tal? 👋']);

  const reference = randomUUID();
  const sent = await send({ reference });
  assert.deepEqual(sent, { outcome: 'accepted', externalId: account.sent[0].id, address: GUEST });
  await waitUntil(() => events.length === 2);
  assert.deepEqual(
    events.map((event) => `${event.status} ${event.reference}`),
    [`sent ${reference}`, `delivered ${reference}`],
  );
});

test('a guest who hides their number is answered by user id', async (t) => {
  const { account, send, events } = await open(t);
  await account.guestWrites({ userId: 'ES.77', body: 'Hola' });
  assert.deepEqual([events[0].address, events[0].userId], [null, 'ES.77']);
  assert.equal((await send({ to: null, userId: 'ES.77' })).userId, 'ES.77');
  await waitUntil(() => events.some(({ status }) => status === 'delivered'));
});

test('a shut window fails late, or in the reply', async (t) => {
  const { account, send, events } = await open(t);
  account.openWindow(GUEST, Date.now() - 25 * 3600_000);
  assert.equal((await send()).outcome, 'accepted');
  assert.equal((await waitUntil(() => events[0])).reason, 'window_shut');
  account.refusesInReply = true;
  assert.equal(verdictOf(await send()), 'refused window_shut');
});

test('each fault says whether a repeat is safe', async (t) => {
  const { account, send } = await open(t);
  for (const [fault, expected] of Object.entries({
    refuse: 'refused unreachable',
    'rate-limit': 'retry service_down',
    'server-error': 'retry service_down',
    nonsense: 'unknown no_answer',
    'lose-answer': 'unknown no_answer',
  })) {
    account.failNext(fault);
    assert.equal(verdictOf(await send()), expected, fault);
  }
  assert.equal(account.sent.length, 1);
  assert.equal(verdictOf(await send({ body: 'a'.repeat(4097) })), 'refused too_long');
  account.revoke();
  assert.equal(verdictOf(await send()), 'refused bad_credentials');
});

test('an approved template goes outside the window, whatever its values hold', async (t) => {
  const { account, credentials, send, events } = await open(t);
  const template = { name: 'arrival', language: 'pt' };
  const submission = {
    ...template,
    text: 'Olá {{name}}, a morada é {{address}}. Até já!',
    examples: { name: 'Ana' },
  };
  assert.deepEqual(await messenger.submitTemplate(credentials, submission), {
    outcome: 'accepted',
    status: 'pending',
  });
  assert.deepEqual(await waitUntil(() => events[0]), { kind: 'verdict', ...template, status: 'approved' });
  assert.equal((await messenger.submitTemplate(credentials, submission)).status, 'approved');

  await send({
    template: { ...template, parameters: { name: '', address: 'Rua\tNova      4\r\n\r\nPorto' } },
  });
  assert.equal(account.sent[0].body, 'Olá -, a morada é Rua Nova 4 · Porto. Até já!');
  await waitUntil(() => events.some(({ status }) => status === 'delivered'));
});

test('a refused or rejected template is explained to the host', async (t) => {
  const { credentials, events } = await open(t);
  const submit = (text, language = 'en') =>
    messenger.submitTemplate(credentials, { name: 'door', language, text });
  assert.match((await submit('Welcome, {{name}}')).detail, /start or end with a placeholder/);
  assert.match((await submit('Velkomin', 'is')).detail, /no templates in this language/);
  await submit('The door opens with {{door_code}} today.');
  const { status, detail } = await waitUntil(() => events[0]);
  assert.equal(status, 'rejected');
  assert.match(detail, /Door codes/);
});

test('a refusal with no specific explanation has a fixed, translatable detail', async (t) => {
  const { credentials } = await open(t);
  const { detail } = await messenger.submitTemplate(
    { ...credentials, accessToken: 'expired' },
    { name: 'welcome', language: 'en', text: 'Welcome.' },
  );
  assert.equal(detail, 'WhatsApp refused this template. Check its text and your WhatsApp connection.');
});

test('templates are listed across pages, in ISO languages', async (t) => {
  const { account, credentials } = await open(t);
  for (let n = 0; n < 120; n += 1)
    account.templates.push({ name: `t${n}`, language: 'zh_CN', status: 'APPROVED' });
  account.templates.push({ name: 'last', language: 'fil', status: 'PAUSED' });
  const verdicts = await messenger.listTemplates(credentials);
  assert.deepEqual([verdicts.length, verdicts[0].language], [121, 'zh']);
  assert.deepEqual([verdicts[120].language, verdicts[120].status], ['tl', 'paused']);
  account.revoke();
  assert.equal(await messenger.listTemplates(credentials), null);
});

test('a wrong or missing signature is refused', () => {
  for (const headers of [{}, { 'x-hub-signature-256': `sha256=${'0'.repeat(64)}` }]) {
    assert.equal(messenger.readWebhook({ appSecret: 's' }, { headers, rawBody: Buffer.from('{}') }), null);
  }
});

test('a batch is read to its end, without what belongs to another number or tool', () => {
  const statuses = [
    { id: 'a', status: 'read', biz_opaque_callback_data: 'campaign-7' },
    { status: 'warning' },
  ];
  const events = readSigned([
    {
      changes: [change({ messages: [said('text', { body: 'not ours' })] }, '2'), null, change({ statuses })],
    },
    { changes: 'odd' },
    { changes: [change({ messages: [said('text', { body: 'o\0ne' }), said('button', { text: 'two' })] })] },
  ]);
  assert.deepEqual(events.shift(), { kind: 'receipt', externalId: 'a', status: 'delivered' });
  assert.deepEqual(
    events.map(({ body }) => body),
    ['one', 'two'],
  );
  assert.equal(events[0].at, '2027-01-15T08:00:00.000Z');
});

test('every kind of message shows what it was', () => {
  const messages = [
    said('location', { latitude: 41.1, longitude: -8.6, name: 'Café' }),
    said('document', { id: '5', mime_type: 'application/pdf', filename: 'id.pdf', caption: 'Mine' }),
    said('audio', { id: '6', mime_type: 'audio/ogg; codecs=opus' }),
    said('reaction', { emoji: '👍' }),
    said('reaction', { emoji: '' }),
    said('contacts', [{ name: { formatted_name: 'Taxi' }, phones: [{ phone: '+351 1' }] }]),
    said('order', { text: 'Two breakfasts' }),
    said('unsupported', { type: 'poll' }),
    said('system', { type: 'user_changed_user_id', user_id: 'PT.2' }),
    said('hologram', {}),
  ];
  assert.deepEqual(
    readSigned([{ changes: [change({ messages })] }]).map(({ body, content, attachments }) => [
      body,
      content ?? attachments,
    ]),
    [
      ['', { type: 'location', latitude: 41.1, longitude: -8.6, name: 'Café' }],
      ['Mine', [{ source: { mediaId: '5' }, mimeType: 'application/pdf', fileName: 'id.pdf' }]],
      ['', { type: 'audio' }],
      ['', { type: 'reaction', emoji: '👍' }],
      ['Taxi, +351 1', { type: 'contacts' }],
      ['Two breakfasts', { type: 'order' }],
      ['', { type: 'poll' }],
      ['', { type: 'unsupported' }],
    ],
  );
});
