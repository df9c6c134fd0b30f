import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addTemplate, automaticMessages } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, loadAll, newMember, newOwner, newStay } from '../support/workspace.js';

const server = await getSharedServer();

test('a name is enough: the rest comes from the workspace, and no room count is guessed', async () => {
  const owner = await newOwner(server);
  await owner.patch(`/workspaces/${owner.workspaceId}`, { timeZone: 'Asia/Tokyo', checkInTime: '4pm' });
  const first = await owner.post('/apartments', { name: 'One' });
  const second = await owner.post('/apartments', { name: 'Two' });
  assert.deepEqual([first.timeZone, first.checkInTime, first.bedrooms], ['Asia/Tokyo', '16:00', null]);
  assert.notEqual(first.color, second.color);
});

test('an apartment’s texts start in the owner’s language', async () => {
  const owner = await newOwner(server);
  await owner.patch(`/members/${owner.memberId}`, { language: 'pt' });
  const { accessLanguage } = await owner.post('/apartments', { name: 'Casa da Avó' });
  assert.equal(accessLanguage, 'pt');
});

test('a provider reads their own apartments’ access details and notes, and edits nothing', async () => {
  const owner = await newOwner(server);
  const own = await addApartment(owner, { teamNotes: 'Linen is in the hall' });
  const other = await addApartment(owner, { name: 'Other Place', doorCode: 'other-code' });
  const provider = await newMember(server, owner, { apartmentIds: [own.id] });

  const loaded = await loadAll(provider);
  assert.deepEqual(
    loaded.apartments.map(({ doorCode, teamNotes }) => [doorCode, teamNotes]),
    [['4821', 'Linen is in the hall']],
  );
  assert.doesNotMatch(JSON.stringify(loaded), /Other Place|other-code/);
  await assert.rejects(provider.get(`/apartments/${other.id}`), /answered 404/);
  await assert.rejects(provider.patch(`/apartments/${own.id}`, { teamNotes: '' }), /answered 403/);
  await assert.rejects(provider.post('/apartments', { name: 'Mine' }), /answered 403/);
});

test('archiving stops none of a future stay’s messages', async () => {
  const { owner, apartment } = await newStay(server, { inDays: 10 });
  await addTemplate(owner);
  await owner.patch(`/apartments/${apartment.id}`, { archived: true });
  const planned = await automaticMessages(owner);
  assert.deepEqual(
    planned.map(({ status, body }) => [status, body]),
    [['queued', 'Código 4821']],
  );
});
