import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RETRY_DELAYS_MS } from '../../backend/features/channel-manager/queue.js';
import { CONNECTION_PATH, createConnectedAccount, createPlatformStay } from '../support/channel-manager.js';
import { jpeg } from '../support/pictures.js';
import { addTemplate } from '../support/scheduling.js';
import { loadAll, LUCIA, newMember } from '../support/workspace.js';
import { getSharedServer } from '../support/shared-server.js';

const server = await getSharedServer({ startsAt: '2027-05-10T09:00:00Z' });

const CONFIRMATION = { trigger: 'booking_confirmed', offsetHours: 0, channels: ['platform'] };

test('a pushed booking is stored with its source and details', async () => {
  const { booking } = await createPlatformStay(server, { source: 'platformB', adults: 2, reference: '4417' });
  const expected = {
    source: 'platformB',
    status: 'confirmed',
    checkIn: '2027-05-15',
    adults: 2,
    externalReference: '4417',
  };
  assert.deepEqual(booking, { ...booking, ...expected });
});

test('the channel manager’s note reaches hosts, and no provider', async () => {
  const { owner, booking } = await createPlatformStay(server, {
    notice: ' Baby cot, please.\nPaid 480 EUR ',
  });
  const provider = await newMember(server, owner, {
    apartmentIds: [booking.apartmentId],
    canSeeGuestContact: true,
  });
  assert.equal(booking.externalNote, 'Baby cot, please.\nPaid 480 EUR');
  assert.equal((await provider.get(`/bookings/${booking.id}`)).externalNote, null);
});

test('a repeated push makes one booking and one confirmation', async () => {
  const { owner, account, buildStay, listRecords } = await createConnectedAccount(server);
  await addTemplate(owner, CONFIRMATION);
  account.pushMode = 'repeat';
  await account.createBooking(buildStay());
  assert.equal((await listRecords('bookings')).length, 1);
  assert.equal(account.sent.length, 1);
});

test('a push with a wrong token is refused', async () => {
  const { owner } = await createConnectedAccount(server);
  const path = new URL((await owner.get(CONNECTION_PATH)).webhookUrl).pathname.replace(/.{4}$/, '0000');
  assert.equal((await server.anonymous.call('POST', path, { action: 'updateRates' })).status, 404);
});

test('a stale push revives no cancelled stay', async () => {
  const { account, external, getBooking } = await createPlatformStay(server);
  account.pushMode = 'hold';
  await account.updateBooking(external.id, { adults: 3 });
  await account.cancelBooking(external.id);
  await account.releasePushes({ reverse: true });
  assert.equal((await getBooking(external)).status, 'cancelled');
});

test('a dropped push is caught by the periodic pull', async () => {
  const { account, external, buildStay, getBooking } = await createPlatformStay(server);
  account.pushMode = 'drop';
  await account.cancelBooking(external.id);
  const added = await account.createBooking(buildStay({ inDays: 20 }));
  await server.db.owner.query(`select graphile_worker.add_job('enqueue_pulls')`);
  assert.equal((await getBooking(external)).status, 'cancelled');
  assert.equal((await getBooking(added)).status, 'confirmed');
});

test('three identical pulls change no record, except the workspace’s time of last sync', async () => {
  const { owner, account, external, buildStay, runPull } = await createPlatformStay(server, {
    ...LUCIA,
    price: 612.5,
  });
  await addTemplate(owner);
  await account.writeAsGuest(external.id, 'Hola');
  await account.createBooking(buildStay({ inDays: 20, blocked: true }));
  await account.createBooking(buildStay({ propertyId: account.addProperty({ name: 'Tile House' }).id }));
  await server.settle();
  const before = await loadAll(owner);

  for (let count = 0; count < 3; count += 1) await runPull();
  const { changes, removed } = await owner.get(`/sync?since=${before.cursor}`);
  const { cmLastSync, version, updatedAt } = changes.workspaces[0];
  assert.deepEqual(Object.values(changes).flat(), [
    { ...before.workspaces[0], cmLastSync, version, updatedAt },
  ]);
  assert.deepEqual(Object.values(removed).flat(), []);
});

test('notes and documents outlive every change', async () => {
  const { owner, account, external, booking, runImport, listRecords } = await createPlatformStay(server);
  const note = await owner.post('/notes', { bookingId: booking.id, text: 'Needs the cot' });
  const document = await owner.upload({ bookingId: booking.id, kind: 'passport' }, await jpeg('teal'));
  const tileHouse = account.addProperty({ name: 'Tile House' });
  const changes = [
    runImport,
    () => account.updateBooking(external.id, { propertyId: tileHouse.id, checkOut: '2027-05-25' }),
    () => account.cancelBooking(external.id),
    () => account.updateBooking(external.id, { guestName: 'Lucía Ortega Ruiz' }),
    () => account.deleteBooking(external.id),
  ];
  for (const applyChange of changes) {
    await applyChange();
    const children = [...(await listRecords('notes')), ...(await listRecords('documents'))];
    assert.deepEqual(
      children.map(({ id }) => id),
      [note.id, document.id],
    );
  }
});

test('a reinstated stay gets its task and its messages back', async () => {
  const { owner, account, external, listRecords } = await createPlatformStay(server);
  await addTemplate(owner, { channels: ['platform'] });
  const getStatuses = async () =>
    [...(await listRecords('tasks')), ...(await listRecords('messages'))].map(({ status }) => status);
  await account.cancelBooking(external.id);
  assert.deepEqual(await getStatuses(), ['cancelled']);
  await account.updateBooking(external.id, {});
  assert.deepEqual(await getStatuses(), ['todo', 'queued']);
});

test('a deletion whose push was dropped is found by the daily reconciliation, not by the pull', async () => {
  const { account, external, buildStay, runPull, runReconciliation, getBooking } =
    await createPlatformStay(server);
  await account.createBooking(buildStay({ inDays: 20 }));
  account.pushMode = 'drop';
  await account.deleteBooking(external.id);
  await runPull();
  assert.equal((await getBooking(external)).status, 'confirmed');
  await runReconciliation();
  assert.equal((await getBooking(external)).status, 'cancelled');
});

function connectOtherAccount(owner) {
  const otherAccount = server.standIns.channelManager.openAccount(`other ${owner.email}`);
  otherAccount.addProperty({ name: 'Elsewhere' });
  return owner.put(CONNECTION_PATH, otherAccount.credentials);
}

test('a key for another account cancels no stay, and only suspends its sync', async () => {
  const { owner, external, booking, getBooking } = await createPlatformStay(server);
  const { webhookUrl } = await connectOtherAccount(owner);
  await server.anonymous.post(new URL(webhookUrl).pathname, { action: 'updateReservation', data: external });
  const actual = await getBooking(external);
  const { version, updatedAt } = actual;
  assert.deepEqual(actual, { ...booking, syncSuspended: true, version, updatedAt });
});

test('a key for another account removes the previous account’s webhook', async () => {
  const { owner, account } = await createConnectedAccount(server);
  await connectOtherAccount(owner);
  assert.deepEqual(account.webhooks, []);
});

for (const outage of ['server-error', 'nonsense', 'empty']) {
  test(`the outage "${outage}" changes no booking or property`, async () => {
    const { owner, account, runPull, runReconciliation } = await createPlatformStay(server);
    const before = await loadAll(owner);
    account.outage = outage;
    await runPull();
    await runReconciliation();
    const { bookings, externalProperties } = await loadAll(owner);
    account.outage = null;
    assert.deepEqual([bookings, externalProperties], [before.bookings, before.externalProperties]);
  });
}

test('a long outage marks the connection as failing until a pull succeeds', async () => {
  const { owner, account, runPull } = await createConnectedAccount(server);
  account.outage = 'server-error';
  await runPull();
  // Twice the delays, because the periodic pull follows the real clock and restarts the backoff when it fires.
  for (const delayMs of [...RETRY_DELAYS_MS, ...RETRY_DELAYS_MS]) await server.pass(delayMs);
  assert.equal((await owner.get(CONNECTION_PATH)).status, 'failing');
  account.outage = null;
  await runPull();
  assert.equal((await owner.get(CONNECTION_PATH)).status, 'connected');
});

test('after a 429, no read is made until the rate limit ends', async () => {
  const { account, buildStay, listRecords } = await createConnectedAccount(server);
  account.limitRate(40_000);
  account.requests = [];
  await account.createBooking(buildStay());
  await account.createBooking(buildStay({ inDays: 20 }));
  await server.pass(20_000);
  assert.equal(account.requests.length, 1);
  await server.pass(22_000);
  assert.equal((await listRecords('bookings')).length, 2);
});

test('a refused key disconnects the workspace', async () => {
  const { account, runPull, listRecords } = await createConnectedAccount(server);
  account.revoke();
  await runPull();
  const [{ status, fault }] = await listRecords('connections');
  const [{ cmConnected }] = await listRecords('workspaces');
  assert.deepEqual([status, fault.reason, cmConnected], ['disconnected', 'bad_credentials', false]);
});

test('reconnecting catches up on the days that were missed', async () => {
  const { owner, account, buildStay, connect, getBooking } = await createConnectedAccount(server);
  await owner.delete(CONNECTION_PATH);
  const external = await account.createBooking(buildStay({ inDays: 20 }));
  await server.pass(5 * 86_400_000);
  await connect();
  assert.equal((await getBooking(external)).status, 'confirmed');
});
