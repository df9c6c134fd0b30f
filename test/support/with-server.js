// Runs Jest beside a real server, which can't be loaded into Jest's phone-like environment.
import { lastCodeFor } from '../../dev/accounts.js';
import { startServerOnRelease } from '../fixtures/restore.js';
import { createAccount } from './channel-manager.js';
import { runJest } from './run-jest.js';
import { startTestServer } from './server.js';
import { newStay } from './workspace.js';

const stays = new Map();
let releaseServer;

function addTestRoutes(app) {
  app.post('/test/stays', async ({ body }) => {
    const stay = await newStay(server, body);
    stays.set(stay.booking.id, stay);
    return {
      email: stay.owner.email,
      token: await stay.owner.token(),
      apartment: stay.apartment,
      booking: stay.booking,
    };
  });
  app.post('/test/stays/:id/guest-writes', async ({ params, body: { channel, ...message } }) => ({
    status: await stays.get(params.id)[channel].guestWrites(message),
  }));
  app.post('/test/stays/:id/make-external', async ({ params, body }) => {
    const statement = `update bookings set external_booking_id = id, source = 'platformA', blocked = $2 where id = $1`;
    await server.db.owner.query(statement, [params.id, Boolean(body.blocked)]);
    return {};
  });
  app.post('/test/channel-manager-accounts', async () => {
    const { owner, account, buildStay } = await createAccount(server);
    account.storeBooking(buildStay({ inDays: 1 }));
    return { email: owner.email, ...account.credentials };
  });
  app.post('/test/releases', async ({ body }) => {
    releaseServer = await startServerOnRelease(body.version);
    return { url: releaseServer.url };
  });
  app.delete('/test/releases', async () => {
    await releaseServer.close();
    return {};
  });
  app.post('/test/code', ({ body }) => ({ code: lastCodeFor(server, body.email) }));
}

const server = await startTestServer({ extend: addTestRoutes });
process.exitCode = await runJest(process.argv.slice(2), { TEST_SERVER_URL: server.url });
await server.close();
