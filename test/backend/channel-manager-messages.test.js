import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAY_LINK_MARK } from '#domain/rules/guest-page.js';
import { createAccount, createConnectedAccount, createPlatformStay } from '../support/channel-manager.js';
import { HOUR } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';

const server = await getSharedServer();

const LOOKUP_DELAY_MS = 6000;

async function sendMessage({ owner, booking }, body) {
  await owner.post('/messages', { bookingId: booking.id, channel: 'platform', body });
  await server.settle();
}

const getTimeline = async ({ listRecords }) =>
  (await listRecords('messages'))
    .sort((a, b) => a.postedAt.localeCompare(b.postedAt))
    .map(({ status, body }) => `${status}: ${body}`);

test('a guest’s platform message is received once, however often it is pushed and pulled', async () => {
  const stay = await createPlatformStay(server);
  stay.account.pushMode = 'repeat';
  await stay.account.writeAsGuest(stay.external.id, '¿Hay parking?');
  await stay.runPull();
  assert.deepEqual(await getTimeline(stay), ['received: ¿Hay parking?']);
});

test('messages whose pushes were dropped are caught by the pull, in order and across pages', async () => {
  const stay = await createPlatformStay(server);
  stay.account.pushMode = 'drop';
  const bodies = Array.from({ length: 27 }, (_, index) => `Message ${index}`);
  for (const body of bodies) await stay.account.writeAsGuest(stay.external.id, body);
  await stay.runPull();
  assert.deepEqual(
    await getTimeline(stay),
    bodies.map((body) => `received: ${body}`),
  );
});

test('a message that is pushed before its booking is not lost', async () => {
  const fixture = await createConnectedAccount(server);
  const { id } = fixture.account.storeBooking(fixture.buildStay());
  await fixture.account.writeAsGuest(id, 'Hola');
  assert.deepEqual(await getTimeline(fixture), ['received: Hola']);
});

test('a photo, which arrives without text, is shown as a file on the platform', async () => {
  const { account, external, listRecords } = await createPlatformStay(server);
  await account.writeAsGuest(external.id, '');
  assert.deepEqual((await listRecords('messages'))[0].content, { type: 'platform_file' });
});

test('a reply typed on the platform appears, and ends the guest’s wait', async () => {
  const stay = await createPlatformStay(server);
  await stay.account.writeAsGuest(stay.external.id, '¿Hay parking?');
  await stay.account.writeAsHost(stay.external.id, 'Sí,\nen la plaza.');
  assert.deepEqual(await getTimeline(stay), ['received: ¿Hay parking?', 'sent: Sí,\nen la plaza.']);
  assert.equal((await stay.listRecords('conversations'))[0].waitingSince, null);
});

test('the guest receives the address of their page in place of its mark', async () => {
  const stay = await createPlatformStay(server);
  await sendMessage(stay, `Tu página: ${STAY_LINK_MARK}`);
  assert.match(stay.account.sent[0].body, /^Tu página: http:.+\/stay\/[0-9a-f]{32}$/);
});

test('the echo of our own message is dropped', async () => {
  const stay = await createPlatformStay(server);
  const body = `Hola Lucía,\n\ntaxi < 20 € & metro.  Más: ${STAY_LINK_MARK}. 👋`;
  await sendMessage(stay, body);
  await stay.runPull();
  assert.deepEqual(await getTimeline(stay), [`sent: ${body}`]);
});

test('a reply typed on the platform is kept when it repeats the text of our own message', async () => {
  const stay = await createPlatformStay(server);
  await sendMessage(stay, 'Gracias');
  await stay.account.writeAsHost(stay.external.id, 'Gracias');
  assert.deepEqual(await getTimeline(stay), ['sent: Gracias', 'sent: Gracias']);
});

for (const fault of ['lose-answer', 'server-error']) {
  test(`after the fault "${fault}", the thread is looked up and the guest gets the message once`, async () => {
    const stay = await createPlatformStay(server);
    stay.account.pushMode = 'drop';
    stay.account.failNext(fault);
    await sendMessage(stay, 'Código 4821');
    await server.pass(LOOKUP_DELAY_MS);
    await server.pass(LOOKUP_DELAY_MS);
    assert.deepEqual(await getTimeline(stay), ['sent: Código 4821']);
    assert.equal(stay.account.sent.length, 1);
  });
}

test('a guest’s message whose push was dropped is not hidden by a later send that had to be looked up', async () => {
  const stay = await createPlatformStay(server);
  stay.account.pushMode = 'drop';
  await stay.account.writeAsGuest(stay.external.id, '¿Hay parking?');
  stay.account.failNext('lose-answer');
  await sendMessage(stay, 'Código 4821');
  await server.pass(LOOKUP_DELAY_MS);
  await stay.runPull();
  assert.deepEqual(await getTimeline(stay), ['sent: Código 4821', 'received: ¿Hay parking?']);
});

test('a key that is refused during a send disconnects the workspace', async () => {
  const stay = await createPlatformStay(server);
  stay.account.revoke();
  await sendMessage(stay, 'Hola');
  assert.equal((await stay.listRecords('messages'))[0].reason, 'bad_credentials');
  assert.equal((await stay.listRecords('workspaces'))[0].cmConnected, false);
});

async function importConversation(ageMs) {
  const { account, buildStay, connect, runImport, listRecords } = await createAccount(server);
  const { id: bookingId } = account.storeBooking(buildStay());
  account.storeMessage({
    bookingId,
    sender: 'guest',
    body: 'Hola',
    at: new Date(server.clock.now() - ageMs),
  });
  await connect();
  await runImport();
  return (await listRecords('conversations'))[0];
}

test('an old imported message is neither unread nor waiting', async () => {
  const { messageCount, unreadCount, waitingSince } = await importConversation(72 * HOUR);
  assert.deepEqual([messageCount, unreadCount, waitingSince], [1, 0, null]);
});

test('a recent imported message has been waiting since it was written', async () => {
  const { waitingSince } = await importConversation(2 * HOUR);
  assert.equal(Math.round((server.clock.now() - Date.parse(waitingSince)) / HOUR), 2);
});
