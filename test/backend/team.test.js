import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../../dev/accounts.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, newEmail, newMember, newOwner } from '../support/workspace.js';

const server = await getSharedServer();

const RESEND_INTERVAL_MS = 5 * 60_000;

async function createTeam() {
  const owner = await newOwner(server);
  const loft = await addApartment(owner);
  const studio = await addApartment(owner, { name: 'Garden Studio', doorCode: '7310' });
  const provider = await newMember(server, owner, { apartmentIds: [loft.id] });
  return { owner, loft, studio, provider, providerPath: `/members/${provider.memberId}` };
}

async function countInvites(email) {
  await server.settle();
  return server.standIns.mail.serverMail.filter(
    ({ to, subject }) => to === email && /invites you/.test(subject),
  ).length;
}

test('an invite can be resent after five minutes', async () => {
  const owner = await newOwner(server);
  const { id, email } = await owner.post('/members', { email: newEmail('ana') });
  await server.pass(RESEND_INTERVAL_MS);
  await owner.post(`/members/${id}/resend`, {});
  assert.equal(await countInvites(email), 2);
});

test('a second resend within five minutes is refused and mails nothing', async () => {
  const owner = await newOwner(server);
  const { id, email } = await owner.post('/members', { email: newEmail('ana') });
  await server.pass(RESEND_INTERVAL_MS);
  await owner.post(`/members/${id}/resend`, {});
  await assert.rejects(owner.post(`/members/${id}/resend`, {}), /answered 429.*Try again in 5 minutes/);
  assert.equal(await countInvites(email), 2);
});

test('a withdrawn invite cannot be resent', async () => {
  const owner = await newOwner(server);
  const { id } = await owner.post('/members', { email: newEmail('ana') });
  await owner.post(`/members/${id}/revoke`, {});
  await assert.rejects(owner.post(`/members/${id}/resend`, {}), /answered 409.*no longer open/);
});

test('a withdrawn invite does not sign in', async () => {
  const owner = await newOwner(server);
  const { id, email } = await owner.post('/members', { email: newEmail('ana') });
  await owner.post(`/members/${id}/revoke`, {});
  await assert.rejects(signIn(server, email), /answered 403.*pending/);
});

test('invites stop at the daily limit', async () => {
  const owner = await newOwner(server);
  await owner.post('/members', { email: newEmail('first') });
  await server.db.owner.query('update throttles set count = 200 where key = $1', [
    `invitesPerMember ${owner.memberId}`,
  ]);
  await assert.rejects(owner.post('/members', { email: newEmail('last') }), /answered 429/);
});

test('a provider edits their own name and phone', async () => {
  const { provider, providerPath } = await createTeam();
  const edited = await provider.patch(providerPath, { displayName: 'Inês', phone: '+44 7700 900902' });
  assert.deepEqual([edited.displayName, edited.phone], ['Inês', '+447700900902']);
});

test('a provider chooses their own task notice channels', async () => {
  const { provider, providerPath } = await createTeam();
  const edited = await provider.patch(providerPath, { taskNoticeChannels: ['sms'] });
  assert.deepEqual(edited.taskNoticeChannels, ['sms']);
});

test('a provider cannot edit their own rights', async () => {
  const { provider, providerPath, loft } = await createTeam();
  const edits = [
    { role: 'manager' },
    { apartmentIds: [loft.id] },
    { canSeeGuestContact: true },
    { canSeeDocuments: true },
    { canSeeMessages: true },
  ];
  for (const edit of edits) await assert.rejects(provider.patch(providerPath, edit), /answered 403/);
});

test('a provider cannot edit a colleague’s profile', async () => {
  const { owner, provider } = await createTeam();
  const colleague = await newMember(server, owner);
  await assert.rejects(
    provider.patch(`/members/${colleague.memberId}`, { displayName: 'Other' }),
    /answered 403/,
  );
});

test('the database refuses a provider’s writes beyond their own profile', async () => {
  const { owner, provider } = await createTeam();
  const colleague = await newMember(server, owner);
  const { devices } = await provider.get('/devices');
  const actor = { ...provider, sessionId: devices[0].id };
  const statements = [
    `update members set role = 'manager' where id = actor_member()`,
    `update members set status = 'invited' where id = actor_member()`,
    `update members set user_id = null where id = actor_member()`,
    `update member_access set can_see_messages = true where id = actor_member()`,
    `update members set phone = null where id = '${colleague.memberId}'`,
    'select delete_own_workspace()',
  ];
  for (const statement of statements)
    await assert.rejects(
      server.store.write(actor, (tx) => tx.query(statement)),
      { code: '42501' },
      statement,
    );
});

test('a manager cannot revoke the owner', async () => {
  const owner = await newOwner(server);
  const manager = await newMember(server, owner, { role: 'manager' });
  await assert.rejects(manager.post(`/members/${owner.memberId}/revoke`, {}), /answered 403/);
});

test('revoking a provider lists the door codes of their apartments', async () => {
  const { owner, loft, providerPath } = await createTeam();
  assert.deepEqual((await owner.post(`${providerPath}/revoke`, {})).knownCodeApartmentIds, [loft.id]);
});

test('revoking a manager lists every apartment that has a door code', async () => {
  const { owner, loft, studio } = await createTeam();
  await addApartment(owner, { name: 'Tile House', doorCode: '' });
  const manager = await newMember(server, owner, { role: 'manager' });
  const revoked = await owner.delete(`/members/${manager.memberId}`);
  assert.deepEqual(revoked.knownCodeApartmentIds, [loft.id, studio.id].sort());
});

test('the known door codes include an apartment that was taken away earlier', async () => {
  const { owner, loft, studio, providerPath } = await createTeam();
  await owner.patch(providerPath, { apartmentIds: [studio.id] });
  assert.deepEqual((await owner.delete(providerPath)).knownCodeApartmentIds, [loft.id, studio.id].sort());
});

test('changing a door code removes it from the known ones', async () => {
  const { owner, loft, providerPath } = await createTeam();
  await owner.delete(providerPath);
  await owner.patch(`/apartments/${loft.id}`, { doorCode: '9055' });
  assert.deepEqual((await owner.get(providerPath)).knownCodeApartmentIds, []);
});

test('an invitee who never signed in knows no door code', async () => {
  const { owner, loft } = await createTeam();
  const { id } = await owner.post('/members', { email: newEmail('ana'), apartmentIds: [loft.id] });
  assert.equal((await owner.delete(`/members/${id}`)).knownCodeApartmentIds, null);
});

async function createAssignedTask() {
  const team = await createTeam();
  const { id } = await team.owner.post('/tasks', {
    apartmentId: team.loft.id,
    type: 'cleaning',
    dueAt: new Date(+server.clock.now() + 3_600_000).toISOString(),
    assigneeId: team.provider.memberId,
  });
  return { ...team, getAssigneeId: async () => (await team.owner.get(`/tasks/${id}`)).assigneeId };
}

test('revoking reassigns open tasks to the chosen member', async () => {
  const { owner, providerPath, getAssigneeId } = await createAssignedTask();
  await owner.post(`${providerPath}/revoke`, { assigneeId: owner.memberId });
  assert.equal(await getAssigneeId(), owner.memberId);
});

test('revoking without an assignee unassigns open tasks', async () => {
  const { owner, providerPath, getAssigneeId } = await createAssignedTask();
  await owner.delete(providerPath);
  assert.equal(await getAssigneeId(), null);
});

test('revoking with an invalid assignee changes nothing', async () => {
  const { owner, provider, providerPath, getAssigneeId } = await createAssignedTask();
  await assert.rejects(
    owner.post(`${providerPath}/revoke`, { assigneeId: provider.memberId }),
    /answered 400/,
  );
  assert.deepEqual(
    [(await owner.get(providerPath)).status, await getAssigneeId()],
    ['active', provider.memberId],
  );
});
