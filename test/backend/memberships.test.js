import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askForCode, signIn } from '../../dev/accounts.js';
import { apiClient } from '../../dev/api-client.js';
import { getSharedServer } from '../support/shared-server.js';
import { listenAs } from '../support/socket.js';
import { loadAll, newEmail, newMember, newOwner } from '../support/workspace.js';

const server = await getSharedServer();

const createClient = ({ accessToken }) => ({
  ...apiClient(server.url, () => accessToken),
  token: () => accessToken,
});

/** A provider who is signed in to one workspace, and has just been invited to a second. */
async function createSecondInvite() {
  const [firstOwner, secondOwner] = [await newOwner(server), await newOwner(server)];
  await secondOwner.patch(`/workspaces/${secondOwner.workspaceId}`, { name: 'Casa Marin' });
  const { email } = await firstOwner.post('/members', { email: newEmail('ines') });
  const grant = await server.anonymous.post('/auth/login', { email, code: await askForCode(server, email) });
  const invite = await secondOwner.post('/members', { email });
  const provider = createClient(grant);
  const switchWorkspace = () => provider.post(`/memberships/${invite.id}/switch`);
  return { firstOwner, secondOwner, email, grant, invite, provider, switchWorkspace };
}

test('an invite to a second workspace is listed while signed in', async () => {
  const { provider } = await createSecondInvite();
  const { memberships } = await provider.get('/memberships');
  assert.deepEqual(
    memberships.map(({ workspaceName, status }) => `${workspaceName}: ${status}`),
    ['Casa Marin: invited', 'Lisbon Stays: active'],
  );
});

test('after a switch, the refresh token opens only the second workspace', async () => {
  const { grant, secondOwner, switchWorkspace } = await createSecondInvite();
  await switchWorkspace();
  const { workspaces } = await loadAll(createClient(await server.anonymous.post('/auth/refresh', grant)));
  assert.deepEqual(
    workspaces.map(({ id }) => id),
    [secondOwner.workspaceId],
  );
});

test('a switch invalidates the first workspace’s access token and socket', async () => {
  const { provider, switchWorkspace } = await createSecondInvite();
  const socket = await listenAs(server, provider);
  await switchWorkspace();
  assert.equal(await socket.closed, 4401);
  await assert.rejects(provider.get('/sync'), /answered 401/);
});

test('nobody switches to, or declines, another address’s invite', async () => {
  const { firstOwner, invite } = await createSecondInvite();
  for (const action of ['switch', 'decline'])
    await assert.rejects(firstOwner.post(`/memberships/${invite.id}/${action}`), /answered 404/);
});

test('a withdrawn invite cannot be switched to', async () => {
  const { secondOwner, invite, switchWorkspace } = await createSecondInvite();
  await secondOwner.delete(`/members/${invite.id}`);
  await assert.rejects(switchWorkspace(), /answered 404/);
});

test('a switch to a suspended workspace is refused and keeps the session', async () => {
  const { secondOwner, provider, switchWorkspace } = await createSecondInvite();
  await server.operator.suspend(secondOwner.email);
  await assert.rejects(switchWorkspace(), /answered 409.*suspended/);
  assert.equal((await provider.call('GET', '/sync')).status, 200);
});

test('a revoked member’s token lists no workspace and no device', async () => {
  const { firstOwner, grant, provider } = await createSecondInvite();
  await firstOwner.delete(`/members/${grant.memberId}`);
  for (const path of ['/memberships', '/devices']) await assert.rejects(provider.get(path), /answered 401/);
});

test('declining ends the invite', async () => {
  const { secondOwner, invite, provider } = await createSecondInvite();
  await provider.post(`/memberships/${invite.id}/decline`);
  assert.equal((await secondOwner.get(`/members/${invite.id}`)).status, 'revoked');
});

test('an approved owner cannot decline their own workspace', async () => {
  const provider = await newMember(server, await newOwner(server));
  const { email } = provider;
  await server.anonymous.post('/access-requests', {
    name: 'Inês',
    businessName: 'Casa',
    email,
    apartmentCount: 1,
  });
  await server.operator.approve(email);
  const owned = (await provider.get('/memberships')).memberships.find(({ role }) => role === 'owner');
  await assert.rejects(provider.post(`/memberships/${owned.id}/decline`), /answered 409/);
});

test('the device list spans a person’s workspaces, with the current device first', async () => {
  const { email, provider } = await createSecondInvite();
  await signIn(server, email);
  const { devices } = await provider.get('/devices');
  assert.deepEqual(
    devices.map(({ isCurrent }) => isCurrent),
    [true, false],
  );
});

test('signing a device out closes its socket and refuses its token', async () => {
  const laptop = await newOwner(server);
  const phone = await signIn(server, laptop.email);
  const socket = await listenAs(server, phone);
  const { devices } = await laptop.get('/devices');
  await laptop.delete(`/devices/${devices[1].id}`);
  assert.equal(await socket.closed, 4401);
  await assert.rejects(phone.get('/sync'), /answered 401/);
});

test('nobody signs out another person’s device', async () => {
  const owner = await newOwner(server);
  const manager = await newMember(server, owner, { role: 'manager' });
  const { devices } = await owner.get('/devices');
  await assert.rejects(manager.delete(`/devices/${devices[0].id}`), /answered 404/);
});
