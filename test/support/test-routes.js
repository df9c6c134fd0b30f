// The routes by which Jest arranges and inspects its server. Their client is test/frontend/support/server.js.
// All tests share that server and its real clock, so no route resets data or moves the clock.
import { lastCodeFor } from '../../dev/accounts.js';
import { startServerOnRelease } from '../fixtures/restore.js';
import { createPhoto, sendFilesAsGuest } from './attachments.js';
import { createAccount, createConnectedAccount } from './channel-manager.js';
import { addPhoto } from './pictures.js';
import { startTestServer } from './server.js';
import { newOwner, newStay } from './workspace.js';

const STAND_IN_METHODS = ['failNext', 'revoke', 'addProperty', 'storeBooking', 'createBooking'];

function addStayRoutes(app, getServer) {
  const stays = new Map();
  app.post('/test/stays', async ({ body }) => {
    const stay = await newStay(getServer(), body);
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
  app.post('/test/stays/:id/guest-photos', async ({ params, body }) => {
    await sendFilesAsGuest(getServer(), stays.get(params.id).messenger, [await createPhoto()], body);
    return {};
  });
  app.post('/test/stays/:id/apartment-photos', ({ params, body }) => {
    const { owner, apartment } = stays.get(params.id);
    return addPhoto(owner, apartment, body);
  });
  app.post('/test/stays/:id/make-external', async ({ params, body }) => {
    const statement = `update bookings set external_booking_id = id, source = 'platformA', blocked = $2 where id = $1`;
    await getServer().db.owner.query(statement, [params.id, Boolean(body.blocked)]);
    return {};
  });
}

function addStandInRoutes(app, getServer) {
  const path = '/test/stand-ins/:service/:name';
  const openAccount = ({ service, name }) => getServer().standIns[service].openAccount(name);
  app.get(`${path}/sent`, async ({ params }) => openAccount(params).sent);
  app.get(`${path}/credentials`, async ({ params }) => openAccount(params).credentials);
  app.put(`${path}/credentials`, async ({ params, body }) => {
    openAccount(params).credentials = body;
    return {};
  });
  for (const method of STAND_IN_METHODS) {
    app.post(
      `${path}/${method}`,
      async ({ params, body }) => (await openAccount(params)[method](body.argument)) ?? {},
    );
  }
}

function addSecondServerRoutes(app) {
  let secondServer;
  app.post('/test/releases', async ({ body }) => {
    secondServer = await startServerOnRelease(body.version);
    return { url: secondServer.url };
  });
  app.post('/test/second-server', async ({ body }) => {
    secondServer = await startTestServer({ settings: body });
    const { getRefreshToken, memberId, workspaceId } = await newOwner(secondServer);
    return { url: secondServer.url, grant: { refreshToken: getRefreshToken(), memberId, workspaceId } };
  });
  app.delete('/test/second-server', async () => {
    await secondServer.close();
    return {};
  });
}

/** `getServer` is a function because the routes are added before the server has started. */
export function addTestRoutes(app, getServer) {
  addStayRoutes(app, getServer);
  addStandInRoutes(app, getServer);
  addSecondServerRoutes(app);
  app.post('/test/owners', async () => ({ email: (await newOwner(getServer())).email }));
  app.post('/test/channel-manager-accounts', async ({ body }) => {
    const createFixture = body.isConnected ? createConnectedAccount : createAccount;
    const { owner, account, buildStay } = await createFixture(getServer());
    return { email: owner.email, credentials: account.credentials, stayFields: buildStay({ inDays: 1 }) };
  });
  app.post('/test/code', ({ body }) => ({ code: lastCodeFor(getServer(), body.email) }));
  app.post('/test/settle', async () => {
    await getServer().settle();
    return {};
  });
}
