import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSharedServer } from '../support/shared-server.js';
import { loadAll, LUCIA, newMember, newStay } from '../support/workspace.js';

const server = await getSharedServer();

const PROVIDER_PHONE = '+447700900902';

async function createStayWithProvider(permissions) {
  const stay = await newStay(server, { channels: [] });
  const fields = { apartmentIds: [stay.apartment.id], phone: PROVIDER_PHONE, ...permissions };
  return { ...stay, provider: await newMember(server, stay.owner, fields) };
}

const logCall = (member, booking, fields) =>
  member.post('/call-logs', { bookingId: booking.id, number: LUCIA.guestPhone, ...fields });

const getCallLogIds = async (member) => (await loadAll(member)).callLogs.map(({ id }) => id);

test('a call log names the caller, whatever the request claims', async () => {
  const { owner, provider, booking } = await createStayWithProvider();
  const callLog = await logCall(owner, booking, { memberId: provider.memberId, calleeId: provider.memberId });
  assert.deepEqual([callLog.memberId, callLog.calleeId], [owner.memberId, null]);
});

test('a call to a provider’s number names that provider', async () => {
  const { owner, provider, booking } = await createStayWithProvider();
  assert.equal((await logCall(owner, booking, { number: PROVIDER_PHONE })).calleeId, provider.memberId);
});

test('a call logged offline keeps its start time', async () => {
  const { owner, booking } = await createStayWithProvider();
  const startedAt = new Date(server.clock.now() - 3_600_000);
  assert.deepEqual(new Date((await logCall(owner, booking, { startedAt })).startedAt), startedAt);
});

test('only hosts see the calls of others', async () => {
  const { owner, provider, booking } = await createStayWithProvider({ canSeeGuestContact: true });
  const [ownerCall, providerCall] = [await logCall(owner, booking), await logCall(provider, booking)];
  assert.deepEqual(await getCallLogIds(owner), [ownerCall.id, providerCall.id]);
  assert.deepEqual(await getCallLogIds(provider), [providerCall.id]);
});

test('a provider who loses the contact permission loses their own calls to guests', async () => {
  const { owner, provider, booking } = await createStayWithProvider({ canSeeGuestContact: true });
  await logCall(provider, booking);
  await owner.patch(`/members/${provider.memberId}`, { canSeeGuestContact: false, canSeeMessages: true });
  assert.deepEqual(await getCallLogIds(provider), []);
});

test('a provider without the contact permission cannot log a call to a guest', async () => {
  const { provider, booking } = await createStayWithProvider({ canSeeMessages: true });
  await assert.rejects(logCall(provider, booking), /403/);
});

test('a provider without permissions logs a call to the owner', async () => {
  const { owner, provider } = await createStayWithProvider();
  await owner.patch(`/members/${owner.memberId}`, { phone: '+447700900900' });
  const callLog = await provider.post('/call-logs', { number: '+44 7700 900900' });
  assert.deepEqual([callLog.bookingId, callLog.calleeId], [null, owner.memberId]);
});
