// Two server processes are killed at random while messages go out and replies come in.
// `npm run test:crashes` runs it at full size. CRASH_SEED repeats a run's choices.
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import pRetry from 'p-retry';
import { connectChannels, openWorkspace } from '../../../dev/accounts.js';
import { createCluster } from '../../support/cluster.js';
import { waitUntil } from '../../support/wait-until.js';
import { addApartment, addBooking, loadAll } from '../../support/workspace.js';

const IS_FULL_SIZE = process.argv.includes('--full');
const ROUND_COUNT = IS_FULL_SIZE ? 10 : 2;
const MESSAGES_PER_ROUND = IS_FULL_SIZE ? 200 : 24;
const REPLIES_PER_ROUND = MESSAGES_PER_ROUND / 4;
const GUEST_COUNT = 8;
const POOLS_PER_PROCESS = 3;
const TAKEOVER_LIMIT_MS = 120_000;
const CHANNELS = ['messenger', 'sms', 'email'];
const SEED = Number(process.env.CRASH_SEED ?? randomInt(2 ** 31));

const KILLS = fc.sample(
  fc.record({
    processIndex: fc.nat(1),
    sendCount: fc.integer({ min: 1, max: MESSAGES_PER_ROUND / 2 }),
    delayMs: fc.nat(20),
  }),
  { seed: SEED, numRuns: ROUND_COUNT, unbiased: true },
);

const cluster = await createCluster();
after(cluster.close);

const queryRows = async (text, values) => (await cluster.db.owner.query(text, values)).rows;
const poolIdsByProcess = new Map();
const acceptedBodies = [];
const replyBodies = [];
let owner, guests, accounts, storedMessages, takeoverMs;

async function startProcess() {
  const listPoolIds = async () => (await queryRows('select id from worker_pools')).map(({ id }) => id);
  const knownIds = [...poolIdsByProcess.values()].flat();
  const serverProcess = await cluster.startProcess();
  const poolIds = await waitUntil(async () => {
    const newIds = (await listPoolIds()).filter((id) => !knownIds.includes(id));
    return newIds.length === POOLS_PER_PROCESS && newIds;
  });
  poolIdsByProcess.set(serverProcess, poolIds);
}

const expireHeartbeats = (serverProcesses) =>
  queryRows(`update worker_pools set heartbeat_at = '-infinity' where id = any ($1)`, [
    serverProcesses.flatMap((serverProcess) => poolIdsByProcess.get(serverProcess)),
  ]);

/** Calls `action` when a service accepts its `sendCount`th message from now, before the service answers. */
const runOnSend = (sendCount, action) =>
  new Promise((resolve) => {
    let remaining = sendCount;
    const unsubscribe = cluster.standIns.onActivity(({ direction, channel }) => {
      if (direction !== 'out' || !CHANNELS.includes(channel) || --remaining > 0) return;
      unsubscribe();
      resolve(action());
    });
  });

/** Repeats a request until it succeeds, as the app's outbox and the services' webhooks do. */
const retryRequest = (request) => pRetry(request, { retries: 200, minTimeout: 100, maxTimeout: 500 });

async function sendMessage(index) {
  const body = `Message ${index}`;
  const { id: bookingId } = guests[index % GUEST_COUNT];
  const message = { id: randomUUID(), bookingId, channel: CHANNELS[index % CHANNELS.length], body };
  await retryRequest(() => owner.post('/messages', message, { 'idempotency-key': message.id }));
  acceptedBodies.push(body);
}

async function sendReply(index) {
  const channel = CHANNELS[index % CHANNELS.length];
  const { guestPhone, guestEmail } = guests[index % GUEST_COUNT];
  const reply =
    channel === 'email'
      ? { from: guestEmail, body: `Reply ${index}` }
      : { from: guestPhone, body: `Reply ${index}`, id: `reply-${index}` };
  await retryRequest(async () => assert.equal(await accounts[channel].guestWrites(reply), 200));
  replyBodies.push(reply.body);
}

const sendBatch = (round, size, send) =>
  Array.from({ length: size }, (_, index) => send(round * size + index));

/** The first round kills both processes during a call, so that some outcome is certain to be unknown. */
async function runRound(round, { processIndex, sendCount, delayMs }) {
  const processesToKill = round === 0 ? [...cluster.processes] : [cluster.processes[processIndex]];
  const killed = runOnSend(sendCount, async () => {
    if (round > 0) await sleep(delayMs);
    await Promise.all(processesToKill.map((serverProcess) => cluster.stopProcess(serverProcess, 'SIGKILL')));
    return performance.now();
  });
  const traffic = [
    ...sendBatch(round, MESSAGES_PER_ROUND, sendMessage),
    ...sendBatch(round, REPLIES_PER_ROUND, (index) =>
      runOnSend(1 + 2 * (index % REPLIES_PER_ROUND), () => sendReply(index)),
    ),
  ];
  const killedAt = await killed;
  // At full size, the first round waits for the real heartbeat timeout.
  if (!IS_FULL_SIZE || round > 0) await expireHeartbeats(processesToKill);
  // The survivor finishes the last round alone.
  while (cluster.processes.length < 2 && round < ROUND_COUNT - 1) await startProcess();
  await Promise.all(traffic);
  await waitUntilIdle();
  if (round === 0) takeoverMs = performance.now() - killedAt;
}

const PENDING_WORK = `
  select from messages where status = 'queued'
  union all select from graphile_worker.jobs where run_at <= now() and attempts < max_attempts`;

const waitUntilIdle = () =>
  waitUntil(async () => (await queryRows(PENDING_WORK)).length === 0, TAKEOVER_LIMIT_MS);

const listMessages = (direction) => storedMessages.filter((message) => message.direction === direction);
const listBodies = (messages) => messages.map(({ body }) => body.trim());
const listReceivedByGuests = () => listBodies(CHANNELS.flatMap((channel) => accounts[channel].sent));

before(async () => {
  await startProcess();
  await startProcess();
  owner = await openWorkspace(cluster, {
    name: 'Ana',
    businessName: 'Casa',
    email: 'ana@example.com',
    apartmentCount: GUEST_COUNT,
  });
  accounts = await connectChannels(cluster, owner, CHANNELS);
  guests = [];
  for (let index = 0; index < GUEST_COUNT; index += 1) {
    const contact = { guestPhone: `+44770090020${index}`, guestEmail: `guest${index}@example.org` };
    const { id: apartmentId } = await addApartment(owner, { name: `Apartment ${index}` });
    guests.push(await addBooking(cluster, owner, { apartmentId, ...contact }));
    await accounts.messenger.guestWrites({ from: contact.guestPhone, body: `Hello ${index}` });
    replyBodies.push(`Hello ${index}`);
  }
  await waitUntilIdle();

  for (const [round, kill] of KILLS.entries()) await runRound(round, kill);
  // Runs the mailbox poll now, instead of at the next full minute.
  await queryRows(`select graphile_worker.add_job('poll_mailboxes')`);
  await waitUntilIdle();
  storedMessages = (await loadAll(owner)).messages;
});

test('every accepted message is stored once', (t) => {
  t.diagnostic(`CRASH_SEED=${SEED}, ${acceptedBodies.length} messages, ${replyBodies.length} replies`);
  assert.deepEqual(listBodies(listMessages('out')).sort(), acceptedBodies.sort());
});

test('every reply is stored once', () => {
  assert.deepEqual(listBodies(listMessages('in')).sort(), replyBodies.sort());
});

test('no message reaches a guest twice', () => {
  const received = listReceivedByGuests();
  assert.deepEqual(received, [...new Set(received)]);
});

test('a message either reached its guest or shows as unconfirmed', (t) => {
  const received = new Set(listReceivedByGuests());
  const confirmed = listMessages('out').filter(({ status }) => status !== 'unconfirmed');
  t.diagnostic(`${acceptedBodies.length - confirmed.length} unconfirmed, ${received.size} reached a guest`);
  const lost = confirmed.filter(
    ({ status, body }) => !received.has(body) || !['sent', 'delivered'].includes(status),
  );
  assert.deepEqual(lost, []);
});

test('no SMS stays unconfirmed, because the gateway can be asked', () => {
  const unconfirmed = listMessages('out').filter(({ status }) => status === 'unconfirmed');
  assert.ok(unconfirmed.every(({ channel }) => channel !== 'sms'));
});

test('each guest receives texts in the order of the thread', () => {
  for (const { id, guestPhone } of guests) {
    const expected = listMessages('out')
      .filter(({ bookingId, channel }) => bookingId === id && channel === 'sms')
      .sort((first, second) => first.postedAt.localeCompare(second.postedAt));
    const received = accounts.sms.sent.filter(({ to }) => to === guestPhone);
    assert.deepEqual(listBodies(received), listBodies(expected));
  }
});

test('a dead process’s jobs are finished within two minutes', { skip: !IS_FULL_SIZE }, (t) => {
  t.diagnostic(`Finished ${Math.round(takeoverMs / 1000)} s after the kill`);
  assert.ok(takeoverMs < TAKEOVER_LIMIT_MS);
});

test('SIGTERM finishes the send in progress, and exits with code 0', async () => {
  const exitCode = runOnSend(1, () => cluster.stopProcess(cluster.processes[0], 'SIGTERM'));
  const { id } = await owner.post('/messages', { bookingId: guests[0].id, channel: 'email', body: 'Last' });
  assert.equal(await exitCode, 0);
  assert.deepEqual(await queryRows('select status from messages where id = $1', [id]), [{ status: 'sent' }]);
});
