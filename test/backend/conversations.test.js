import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detectLanguage } from '../../backend/features/messages/detect-language.js';
import { getSharedServer } from '../support/shared-server.js';
import { loadAll, LUCIA, newMember, newStay, threadOf, untilStatus } from '../support/workspace.js';

const server = await getSharedServer();

const STRANGER = '+447700900555';
const bodies = async (member, conversation) => (await threadOf(member, conversation)).map(({ body }) => body);
const strangerIn = async (host) => (await loadAll(host)).conversations.find(({ bookingId }) => !bookingId);

async function writes(account, body, sender = { from: LUCIA.guestPhone }) {
  await account.guestWrites({ body, ...sender });
  await server.settle();
}

async function linkStranger(stayFields, sender = { from: STRANGER }) {
  const stay = await newStay(server, { channels: ['messenger'], ...stayFields });
  await writes(stay.messenger, 'Hello', { ...sender, name: 'Pablo' });
  const { id, senderHandle } = await strangerIn(stay.owner);
  await stay.owner.post(`/conversations/${id}/link`, { bookingId: stay.booking.id });
  return { ...stay, senderHandle, path: `/conversations/${stay.booking.id}` };
}

for (const [kind, guestPhone, sender] of [
  ['that gave the booking its number', null, { from: STRANGER }],
  ['beside the guest’s own number', LUCIA.guestPhone, { from: STRANGER }],
  ['of a sender with no number', null, { userId: 'ES.123456' }],
]) {
  test(`undoing a link ${kind} leaves the stay as it was`, async () => {
    const { owner, booking, messenger, senderHandle, path } = await linkStranger({ guestPhone }, sender);
    const send = (channel, body) => owner.post('/messages', { bookingId: booking.id, channel, body });
    await untilStatus(owner, await send('email', 'To Lucía'), 'sent');
    await untilStatus(owner, await send('messenger', 'To Pablo'), 'delivered');
    await writes(messenger, 'Who?', sender);

    const apart = await owner.post(`${path}/unlink`, { senderHandle });
    await writes(messenger, 'Still me', { ...sender, name: 'Pablo' });
    assert.equal(apart.senderName, 'Pablo');
    assert.deepEqual(await bodies(owner, apart), ['Hello', 'To Pablo', 'Who?', 'Still me']);
    const left = await owner.get(path);
    assert.deepEqual(
      [left.messageCount, left.lastMessage.body, left.waitingSince, left.messengerOpenUntil],
      [1, 'To Lucía', null, null],
    );
    assert.equal((await owner.get(`/bookings/${booking.id}`)).guestPhone, guestPhone);
    assert.equal((await owner.call('POST', `${path}/unlink`, { senderHandle })).status, 409);
  });
}

test('a provider neither learns a linked sender’s number nor undoes the link', async () => {
  const { owner, apartment, senderHandle, path } = await linkStranger();
  const provider = await newMember(server, owner, { apartmentIds: [apartment.id], canSeeMessages: true });
  assert.doesNotMatch(JSON.stringify(await loadAll(provider)), /7700900555/);
  assert.equal((await provider.call('POST', `${path}/unlink`, { senderHandle })).status, 403);
});

test('correcting a number that a link gave stops messages going to it', async () => {
  const { owner, booking, path } = await linkStranger({ guestPhone: null });
  await owner.patch(`/bookings/${booking.id}`, { guestPhone: LUCIA.guestPhone });
  assert.equal((await owner.get(path)).messengerOpenUntil, null);
});

test('a removed conversation does not come back from the gateway’s list', async () => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  await writes(sms, 'Cheap loans', { from: STRANGER });
  await owner.delete(`/conversations/${(await strangerIn(owner)).id}`);
  await server.db.owner.query(`select graphile_worker.add_job('poll_sms_lists')`);
  await server.settle();
  assert.equal(await strangerIn(owner), undefined);
});

test('STOP and START are labelled and need no answer, but a plain yes or cancel does', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  const path = `/conversations/${booking.id}`;
  for (const [word, type, waits] of [
    ['Yes', null, true],
    ['stop', 'opt_out', false],
    ['START', 'opt_in', false],
    ['Cancel', 'opt_out', true],
  ]) {
    await writes(sms, word);
    const { lastMessage, lastMessageAt, waitingSince } = await owner.get(path);
    assert.deepEqual([lastMessage.contentType, Boolean(waitingSince)], [type, waits], word);
    await owner.patch(path, { handledUpTo: lastMessageAt });
  }
});

test('a guest’s new number is told in the thread, to those who may see numbers', async () => {
  const { owner, apartment, booking, messenger } = await newStay(server, { channels: ['messenger'] });
  const content = { type: 'system', system: { type: 'user_changed_number', wa_id: '447700900999' } };
  await writes(messenger, '', { from: LUCIA.guestPhone, content });
  const [notice] = await threadOf(owner, booking);
  assert.deepEqual([notice.content.type, notice.address], ['new_number', '+447700900999']);
  assert.equal((await owner.get(`/conversations/${booking.id}`)).messengerOpenUntil, null);
  const provider = await newMember(server, owner, { apartmentIds: [apartment.id], canSeeMessages: true });
  assert.doesNotMatch(JSON.stringify(await loadAll(provider)), /7700900999/);
});

test('a conversation keeps the language that its guest last clearly wrote in', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  for (const [body, language] of [
    ['Ok super', null],
    ['Wir kommen leider erst gegen 22 Uhr an, ist das in Ordnung?', 'de'],
    ['Perfect, thanks', 'de'],
  ]) {
    await writes(sms, body);
    assert.equal((await owner.get(`/conversations/${booking.id}`)).writesIn, language, body);
  }
});

test('a language is named only when the text leaves no doubt', () => {
  for (const [text, language, expected = 'en'] of [
    ['Hi, what time can we check in tomorrow?', 'en', 'es'],
    ['Bonjour, nous arrivons vers 18h, est-ce que ça vous convient ?', 'fr'],
    ['空港からの行き方を教えていただけますか？', 'ja'],
    ['请问我们几点可以入住？', 'zh'],
    ['هل يمكن تأخير المغادرة ساعة؟', 'ar'],
    ['Здравствуйте, во сколько можно заехать?', 'ru'],
    ['Доброго дня, о котрій годині можна заселитися?', null],
    ['Здравейте, в колко часа можем да се настаним?', null, 'bg'],
    ['سلام، ساعت چند می‌توانیم وارد شویم؟', null],
    ['Rua da Misericórdia 14, Bairro Alto, Lisboa', null],
    ['https://example.org/what/time/can/we/check/in', null],
    ['Muito obrigada!', null],
    ['谢谢', null],
    ['', null],
  ]) {
    assert.equal(detectLanguage(text, expected), language, text);
  }
});
