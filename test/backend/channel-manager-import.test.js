import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CONNECTION_PATH,
  createAccount,
  createConnectedAccount,
  createPlatformStay,
} from '../support/channel-manager.js';
import { addTemplate } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';
import { waitUntil } from '../support/wait-until.js';
import { addApartment, addBooking, LUCIA, newMember } from '../support/workspace.js';

const server = await getSharedServer({ startsAt: '2027-05-10T09:00:00Z' });

const IMPORT_PATH = `${CONNECTION_PATH}/import`;

test('connecting registers the webhook once, and marks the workspace connected', async () => {
  const { owner, account, connect, listRecords } = await createAccount(server);
  await connect();
  const { status, webhookUrl } = await owner.put(CONNECTION_PATH, account.credentials);
  assert.equal(status, 'connected');
  assert.deepEqual(
    account.webhooks.map((webhook) => webhook.webhookUrl),
    [webhookUrl],
  );
  const [{ cmConnected, connectedChannels }] = await listRecords('workspaces');
  assert.deepEqual([cmConnected, connectedChannels], [true, ['platform']]);
});

test('a wrong secret is refused, and nothing is stored', async () => {
  const { owner, account, listRecords } = await createAccount(server);
  const { body } = await owner.call('PUT', CONNECTION_PATH, { ...account.credentials, apiSecret: 'wrong' });
  assert.match(body.fields.apiKey, /does not accept this key and secret/);
  assert.deepEqual(await listRecords('connections'), []);
});

test('a webhook that could not be registered is awaited until its first push', async () => {
  const { owner, account, buildStay } = await createAccount(server);
  account.acceptsWebhooks = false;
  const { awaitsWebhook, webhookUrl } = await owner.put(CONNECTION_PATH, account.credentials);
  assert.equal(awaitsWebhook, true);
  account.webhooks.push({ webhookUrl });
  await account.createBooking(buildStay());
  assert.equal((await owner.get(CONNECTION_PATH)).awaitsWebhook, false);
});

test('disconnecting removes the webhook', async () => {
  const { owner, account } = await createConnectedAccount(server);
  assert.equal((await owner.delete(CONNECTION_PATH)).status, 'disconnected');
  assert.deepEqual(account.webhooks, []);
});

test('deleting the workspace removes the webhook', async () => {
  const { owner, account } = await createConnectedAccount(server);
  const path = `/workspaces/${owner.workspaceId}`;
  await owner.delete(`${path}?name=${encodeURIComponent((await owner.get(path)).name)}`);
  assert.deepEqual(account.webhooks, []);
});

test('a refused deletion of the workspace keeps the webhook', async () => {
  const { owner, account } = await createConnectedAccount(server);
  await assert.rejects(owner.delete(`/workspaces/${owner.workspaceId}?name=wrong`));
  assert.equal(account.webhooks.length, 1);
});

test('after disconnecting a host edits a stay by hand, until the channel manager is connected again', async () => {
  const { owner, external, booking, connect, getBooking } = await createPlatformStay(server);
  const cancelBooking = async () => (await owner.call('DELETE', `/bookings/${booking.id}`)).status;
  await owner.delete(CONNECTION_PATH);
  assert.equal(await cancelBooking(), 200);
  await connect();
  assert.equal((await getBooking(external)).status, 'confirmed');
  assert.equal(await cancelBooking(), 400);
});

test('a provider is refused on every channel manager route', async () => {
  const { owner, account } = await createConnectedAccount(server);
  const provider = await newMember(server, owner, { role: 'provider' });
  const responses = await Promise.all([
    provider.call('GET', CONNECTION_PATH),
    provider.call('PUT', CONNECTION_PATH, account.credentials),
    provider.call('DELETE', CONNECTION_PATH),
    provider.call('POST', `${CONNECTION_PATH}/sync`, {}),
    provider.call('POST', IMPORT_PATH, {}),
  ]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [403, 403, 403, 403, 403],
  );
});

test('a first import of 400 bookings with templates on', async (t) => {
  const { owner, account, buildStay, connect, listRecords } = await createAccount(server);
  const channels = ['platform'];
  await addTemplate(owner, { name: 'Confirmation', trigger: 'booking_confirmed', offsetHours: 0, channels });
  await addTemplate(owner, { sendLate: true, channels });
  for (let index = 0; index < 400; index += 1) account.storeBooking(buildStay({ inDays: index - 300 }));
  await connect();
  await owner.post(IMPORT_PATH, {});
  const selectDone = `select from external_properties where import_status = 'done' and workspace_id = $1`;
  await waitUntil(
    async () => (await server.db.owner.query(selectDone, [owner.workspaceId])).rowCount,
    90_000,
  );
  const now = server.clock.now().toISOString();

  await t.test('stores every booking', async () => {
    const { rowCount } = await server.db.owner.query('select from bookings where workspace_id = $1', [
      owner.workspaceId,
    ]);
    assert.equal(rowCount, 400);
  });

  await t.test('sends nothing at once, and queues only future messages', async () => {
    const messages = await listRecords('messages');
    assert.deepEqual(account.sent, []);
    assert.equal(messages.length, 99);
    assert.ok(messages.every(({ status, scheduledAt }) => status === 'queued' && scheduledAt > now));
  });

  await t.test('makes a task for each future checkout only', async () => {
    const { rows } = await server.db.owner.query(
      'select due_at > $2 as future, count(*)::int from tasks where workspace_id = $1 group by 1',
      [owner.workspaceId, now],
    );
    assert.deepEqual(rows, [{ future: true, count: 104 }]);
  });
});

test('a new apartment takes the property’s details, and its bookings the property’s currency', async () => {
  const { account, property, buildStay, connect, runImport, listRecords } = await createAccount(server);
  Object.assign(property, { timeZone: 'Europe/Warsaw', currency: 'PLN', street: 'Długa 4', city: 'Gdańsk' });
  account.storeBooking(buildStay({ price: 900 }));
  await connect();
  await runImport();
  const [{ name, timeZone, address }] = await listRecords('apartments');
  const [{ price, currency }] = await listRecords('bookings');
  assert.deepEqual([name, timeZone, address], ['Harbour Loft', 'Europe/Warsaw', 'Długa 4, Gdańsk']);
  assert.deepEqual([price, currency], [900, 'PLN']);
});

test('a repeated import keeps the host’s text and duplicates nothing', async () => {
  const { owner, property, booking, runImport, listRecords } = await createPlatformStay(server);
  const apartment = await owner.patch(`/apartments/${booking.apartmentId}`, {
    name: 'Loft',
    address: 'Ours',
  });
  property.street = 'Theirs';
  await runImport();
  assert.deepEqual(await listRecords('apartments'), [apartment]);
  assert.deepEqual(await listRecords('bookings'), [booking]);
});

test('without a mapping, a property is linked to the apartment of the same name', async () => {
  const { owner, property, connect, runImport, listRecords } = await createAccount(server);
  const { id } = await addApartment(owner, { name: 'harbour loft' });
  await connect();
  await runImport();
  const links = (await listRecords('apartments')).map((apartment) => [
    apartment.id,
    apartment.externalPropertyId,
  ]);
  assert.deepEqual(links, [[id, String(property.id)]]);
});

test('a mapping imports only the properties that it names', async () => {
  const { account, connect, runImport, listRecords } = await createAccount(server);
  const tileHouse = account.addProperty({ name: 'Tile House' });
  await connect();
  await runImport({ [tileHouse.id]: 'new' });
  assert.deepEqual(
    (await listRecords('apartments')).map(({ name }) => name),
    ['Tile House'],
  );
});

test('two properties cannot be mapped to one apartment', async () => {
  const { owner, account, booking } = await createPlatformStay(server);
  const { id } = account.addProperty({ name: 'Tile House' });
  const { body } = await owner.call('POST', IMPORT_PATH, { mapping: { [id]: booking.apartmentId } });
  assert.match(body.fields[`mapping.${id}`], /only one property/);
});

test('mapping a property to another apartment moves its bookings there', async () => {
  const { owner, property, external, runImport, getBooking } = await createPlatformStay(server);
  const { id } = await addApartment(owner, { name: 'Tile House' });
  await runImport({ [property.id]: id });
  assert.equal((await getBooking(external)).apartmentId, id);
});

test('a stay that was entered by hand is linked instead of duplicated, and keeps its phone', async () => {
  const { owner, account, buildStay, connect, runImport, listRecords } = await createAccount(server);
  const { id } = await addBooking(server, owner, { apartmentId: (await addApartment(owner)).id, inDays: 5 });
  account.storeBooking(buildStay({ guestName: 'LUCIA ORTEGA', guestPhone: '+447700900999' }));
  await connect();
  await runImport();
  const stored = (await listRecords('bookings')).map((booking) => [
    booking.id,
    booking.source,
    booking.guestPhone,
  ]);
  assert.deepEqual(stored, [[id, 'platformA', LUCIA.guestPhone]]);
});

async function createUnimportedBooking() {
  const fixture = await createConnectedAccount(server);
  const { id: propertyId } = fixture.account.addProperty({ name: 'Tile House' });
  const createBooking = () => fixture.account.createBooking(fixture.buildStay({ propertyId }));
  const getPendingCount = async () =>
    (await fixture.listRecords('externalProperties')).flatMap((property) => property.pendingBookingIds)
      .length;
  const external = await createBooking();
  await server.settle();
  return { ...fixture, propertyId, createBooking, getPendingCount, external };
}

test('a booking for a property that is not imported is pending until the host imports it', async () => {
  const { propertyId, external, runImport, getBooking, getPendingCount } = await createUnimportedBooking();
  assert.deepEqual([await getPendingCount(), await getBooking(external)], [1, undefined]);
  await runImport({ [propertyId]: 'new' });
  assert.deepEqual([await getPendingCount(), (await getBooking(external)).status], [0, 'confirmed']);
});

test('a skipped property asks again only at its next booking', async () => {
  const { propertyId, runImport, runPull, createBooking, getPendingCount } = await createUnimportedBooking();
  await runImport({ [propertyId]: 'skip' });
  await runPull();
  assert.equal(await getPendingCount(), 0);
  await createBooking();
  assert.equal(await getPendingCount(), 1);
});

test('an ignored property never asks again', async () => {
  const { propertyId, runImport, createBooking, getPendingCount } = await createUnimportedBooking();
  await runImport({ [propertyId]: 'ignore' });
  await createBooking();
  assert.equal(await getPendingCount(), 0);
});

test('a pending booking that is cancelled no longer asks', async () => {
  const { account, external, getPendingCount } = await createUnimportedBooking();
  assert.equal(await getPendingCount(), 1);
  await account.cancelBooking(external.id);
  assert.equal(await getPendingCount(), 0);
});

test('a stay that moves to a property that is not imported leaves its apartment until the import', async () => {
  const { account, external, booking, runImport, getBooking } = await createPlatformStay(server);
  await account.updateBooking(external.id, { propertyId: account.addProperty({ name: 'Tile House' }).id });
  assert.equal((await getBooking(external)).status, 'cancelled');
  await runImport();
  const { status, apartmentId } = await getBooking(external);
  assert.equal(status, 'confirmed');
  assert.notEqual(apartmentId, booking.apartmentId);
});
