import { addDays } from '#domain/rules/stays.js';
import { loadAll, newOwner } from './workspace.js';

export const CONNECTION_PATH = '/connections/channel-manager';

/** A new workspace and its channel manager account, which has one property and is not connected yet. */
export async function createAccount(server) {
  const owner = await newOwner(server);
  const account = server.standIns.channelManager.openAccount(owner.email.split('@')[0]);
  const property = account.addProperty({ name: 'Harbour Loft' });

  /** An Airbnb stay of four nights that begins `inDays` from the server's today. */
  function buildStay({ inDays = 5, ...fields } = {}) {
    const checkIn = addDays(server.clock.now(), inDays);
    const guest = { guestName: 'Lucía Ortega', guestLanguage: 'es' };
    return { propertyId: property.id, ...guest, checkIn, checkOut: addDays(checkIn, 4), ...fields };
  }

  async function connect() {
    await owner.put(CONNECTION_PATH, account.credentials);
    await server.settle();
  }

  async function runImport(mapping) {
    await owner.post(`${CONNECTION_PATH}/import`, { mapping });
    await server.settle();
  }

  /** Runs one of the periodic jobs for this workspace only. */
  async function runJob(task) {
    await server.db.owner.query('select graphile_worker.add_job($1, $2)', [
      task,
      { workspaceId: owner.workspaceId },
    ]);
    await server.settle();
  }

  async function listRecords(type) {
    await server.settle();
    return (await loadAll(owner))[type] ?? [];
  }

  return {
    ...{ owner, account, property, buildStay, connect, runImport, listRecords },
    runPull: () => runJob('pull_channel_manager'),
    runReconciliation: () => runJob('reconcile_next_apartment'),
    getBooking: async ({ id }) =>
      (await listRecords('bookings')).find(({ externalBookingId }) => externalBookingId === String(id)),
  };
}

/** `createAccount`, connected and imported. */
export async function createConnectedAccount(server) {
  const fixture = await createAccount(server);
  await fixture.connect();
  await fixture.runImport();
  return fixture;
}

/** `createConnectedAccount` with one pushed stay: `external` in the channel manager, `booking` in Innlet. */
export async function createPlatformStay(server, fields) {
  const fixture = await createConnectedAccount(server);
  const external = await fixture.account.createBooking(fixture.buildStay(fields));
  return { ...fixture, external, booking: await fixture.getBooking(external) };
}
