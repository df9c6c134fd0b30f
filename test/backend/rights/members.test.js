import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../../../dev/accounts.js';
import { getSharedServer } from '../../support/shared-server.js';
import { listenAs } from '../../support/socket.js';
import { LUCIA, newEmail, newMember, newOwner, newStay, untilStatus } from '../../support/workspace.js';

const server = await getSharedServer();

const { owner, apartment, booking, sms } = await newStay(server, { channels: ['sms'] });

const createProvider = (permissions) =>
  newMember(server, owner, { apartmentIds: [apartment.id], ...permissions });

test('a provider may answer a guest whose number they never see', async () => {
  const provider = await createProvider({ canSeeMessages: true });
  sms.failNext('refuse');
  const queued = await provider.post('/messages', {
    bookingId: booking.id,
    channel: 'sms',
    body: 'On my way',
  });
  const failed = await untilStatus(provider, queued, 'failed');
  const retried = await provider.post(`/messages/${queued.id}/retry`);
  const delivered = await untilStatus(provider, queued, 'delivered');
  assert.equal(sms.sent.at(-1).to, LUCIA.guestPhone);
  assert.ok(!JSON.stringify([queued, failed, retried, delivered]).includes(LUCIA.guestPhone.slice(1)));
});

test('a create that reuses the id of another workspace’s record does not return that record', async () => {
  const otherOwner = await newOwner(server);
  const { status } = await otherOwner.call('POST', '/apartments', { id: apartment.id, name: 'Mine' });
  assert.equal(status, 409);
});

test('an invite cannot name another workspace’s apartment', async () => {
  const otherOwner = await newOwner(server);
  const invite = { email: newEmail('friend'), apartmentIds: [apartment.id] };
  assert.equal((await otherOwner.call('POST', '/members', invite)).status, 400);
});

test('a manager cannot reset the owner’s rights by inviting their address', async () => {
  const manager = await newMember(server, owner, { role: 'manager' });
  assert.equal((await manager.call('POST', '/members', { email: owner.email })).status, 409);
});

test('an invite works only for its address, and revoking takes effect at once', async () => {
  const provider = await createProvider({ canSeeMessages: true });
  await server.settle();
  assert.ok(
    server.standIns.mail.serverMail.some(
      ({ to, subject }) => to === provider.email && /invites you/.test(subject),
    ),
  );
  await assert.rejects(signIn(server, `other.${provider.email}`), /pending/);

  const socket = await listenAs(server, provider);
  await owner.delete(`/members/${provider.memberId}`);
  assert.equal(await socket.closed, 4401);
  await assert.rejects(signIn(server, provider.email), /pending/);

  const again = await owner.post('/members', { email: provider.email });
  assert.deepEqual([again.id, again.canSeeMessages, again.apartmentIds], [provider.memberId, false, []]);
  await signIn(server, provider.email);
  assert.equal((await provider.call('GET', '/sync')).status, 401);
});
