import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { databaseUrl } from '../../../dev/local-database.js';
import { startTestServer } from '../../support/server.js';
import { listenAs } from '../../support/socket.js';
import { waitUntil } from '../../support/wait-until.js';
import { addApartment, loadAll, newOwner, newStay, untilStatus } from '../../support/workspace.js';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
const testClient = new pg.Client(server.db.connectionString);
// A database's connections can only be disallowed from another database.
const maintenanceClient = new pg.Client(databaseUrl('postgres'));
await Promise.all([testClient.connect(), maintenanceClient.connect()]);
after(async () => {
  await Promise.all([testClient.end(), maintenanceClient.end()]);
  await server.close();
});

/** Terminates the server's connections that meet `condition`, and returns the queries that they were running. */
async function terminateConnections(condition = 'true') {
  const { rows } = await maintenanceClient.query(
    `select query, pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and pid <> $2 and backend_type = 'client backend' and ${condition}`,
    [testClient.database, testClient.processID],
  );
  return rows.map(({ query }) => query);
}

const allowConnections = (isAllowed) =>
  maintenanceClient.query(`alter database ${testClient.database} allow_connections ${isAllowed}`);

const getHealthStatus = async () => (await server.anonymous.call('GET', '/health')).status;

async function beginOutage() {
  await allowConnections(false);
  await waitUntil(async () => (await terminateConnections()).length === 0);
}

async function endOutage() {
  await allowConnections(true);
  await waitUntil(async () => (await getHealthStatus()) === 200);
}

const sendEmail = ({ owner, booking }, body) =>
  owner.post('/messages', { bookingId: booking.id, channel: 'email', body });

/** Runs `action` after the mail server has accepted the next email, and before the job learns of it. */
function runAfterNextEmail(t, action) {
  const { send } = server.adapters.email;
  return new Promise((resolve) => {
    const sendThenAct = async (...args) => {
      const result = await send(...args);
      resolve(await action());
      return result;
    };
    t.mock.method(server.adapters.email, 'send', sendThenAct, { times: 1 });
  });
}

test('an open socket gets a change that was committed while LISTEN was disconnected', async () => {
  const owner = await newOwner(server);
  const { events } = await listenAs(server, owner);
  assert.equal((await terminateConnections(`query = 'listen changes'`)).length, 1);
  const { id } = await addApartment(owner);
  await waitUntil(() => events.some((event) => event.id === id));
});

test('a socket stays usable across an outage', async () => {
  const owner = await newOwner(server);
  const { events } = await listenAs(server, owner, (await loadAll(owner)).cursor);
  await beginOutage();
  await endOutage();
  const { id } = await addApartment(owner);
  await waitUntil(() => events.some((event) => event.id === id));
});

test('/health fails during an outage', async (t) => {
  t.after(endOutage);
  await beginOutage();
  assert.equal(await getHealthStatus(), 500);
});

test('an email that was accepted as an outage began is recorded as sent, and goes once', async (t) => {
  const stay = await newStay(server, { channels: ['email'] });
  const outage = runAfterNextEmail(t, beginOutage);
  const message = await sendEmail(stay, 'Hola');
  await outage;
  assert.equal(await getHealthStatus(), 500);
  await endOutage();
  await untilStatus(stay.owner, message, 'sent');
  assert.equal(stay.email.sent.length, 1);
});

test('a queue is unlocked when the query that completes its job is cut off', async (t) => {
  const stay = await newStay(server, { channels: ['email'] });
  // With the queue's row locked, the query that would release it waits, and can be singled out.
  const locked = runAfterNextEmail(t, async () => {
    await testClient.query('begin');
    await testClient.query(
      'select from graphile_worker._private_job_queues where queue_name = $1 for update',
      [`deliver ${stay.owner.workspaceId} email`],
    );
  });
  await sendEmail(stay, 'First');
  await locked;
  const isBlocked = `${testClient.processID} = any (pg_blocking_pids(pid))`;
  await waitUntil(async () => (await terminateConnections(isBlocked)).length > 0);
  await testClient.query('rollback');

  await untilStatus(stay.owner, await sendEmail(stay, 'Second'), 'sent');
  assert.deepEqual(
    stay.email.sent.map(({ body }) => body),
    ['First', 'Second'],
  );
});
