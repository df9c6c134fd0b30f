import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { ascending } from '#domain/rules/order.js';
import { addPhoto } from '../support/pictures.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, loadAll, newMember, newOwner } from '../support/workspace.js';

const server = await getSharedServer();

async function start(...captions) {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  const added = [];
  for (const caption of captions) added.push(await addPhoto(owner, apartment, { caption }));
  const gallery = async () =>
    (await loadAll(owner)).photos
      .filter(({ album }) => album === 'gallery')
      .sort(ascending('order'))
      .map(({ caption }) => caption);
  const fileCount = async () => (await readdir(join(server.mediaDir, owner.workspaceId))).length;
  return { owner, apartment, added, gallery, fileCount };
}

test('a gallery stops at 50 when uploads race, and team photos don’t count', async () => {
  const { owner, apartment, gallery, fileCount } = await start();
  const results = await Promise.allSettled(Array.from({ length: 54 }, () => addPhoto(owner, apartment)));
  const refusals = results.filter(({ reason }) => /409.*at most 50 photos/.test(reason?.message));
  assert.deepEqual([(await gallery()).length, refusals.length, await fileCount()], [50, 4, 50]);

  const teamPhoto = await addPhoto(owner, apartment, { album: 'team' });
  await assert.rejects(owner.patch(`/photos/${teamPhoto.id}`, { album: 'gallery' }), /at most 50 photos/);
});

test('one write orders the gallery, and a photo that it didn’t know of stays at the end', async () => {
  const { owner, added, gallery } = await start('Sofa', 'Bed', 'Bath', 'View');
  const [sofa, bed, bath] = added.map(({ id }) => id);
  const moved = await owner.post(`/photos/${bath}/arrange`, { ids: [bath, sofa, bed] });
  assert.deepEqual([moved.order, await gallery()], [0, ['Bath', 'Sofa', 'Bed', 'View']]);
});

test('a photo taken out of the bin has its old place, and one left there goes with its file', async () => {
  const { owner, added, gallery, fileCount } = await start('Sofa', 'Bed', 'Bath');
  for (const { id } of added.slice(0, 2)) await owner.patch(`/photos/${id}`, { album: 'bin' });
  await owner.patch(`/photos/${added[0].id}`, { album: 'gallery' });
  await server.pass(11 * 60_000);
  assert.deepEqual([await gallery(), await fileCount()], [['Sofa', 'Bath'], 2]);
});

test('a provider adds and changes only their own team photos, which a host can move into the gallery', async () => {
  const { owner, apartment, added, gallery } = await start('Sofa');
  const provider = await newMember(server, owner, { role: 'provider', apartmentIds: [apartment.id] });
  const hostsOwn = await addPhoto(owner, apartment, { album: 'team' });
  const { id, album, uploadedBy } = await addPhoto(provider, apartment);
  assert.deepEqual([album, uploadedBy], ['team', provider.memberId]);
  await provider.patch(`/photos/${id}`, { caption: 'Made bed' });
  await provider.delete(`/photos/${(await addPhoto(provider, apartment)).id}`);

  await assert.rejects(addPhoto(provider, apartment, { album: 'gallery' }), /403/);
  await assert.rejects(addPhoto(provider, await addApartment(owner, { name: 'Alfama Nest' })), /403/);
  await assert.rejects(provider.patch(`/photos/${id}`, { album: 'gallery' }), /403/);
  await assert.rejects(provider.post(`/photos/${id}/arrange`, { ids: [id] }), /403/);

  await owner.patch(`/photos/${id}`, { album: 'gallery' });
  for (const other of [id, added[0].id, hostsOwn.id]) {
    await assert.rejects(provider.patch(`/photos/${other}`, { album: 'bin' }), /403/);
    await assert.rejects(provider.delete(`/photos/${other}`), /403/);
  }
  assert.deepEqual(await gallery(), ['Sofa', 'Made bed']);
});
