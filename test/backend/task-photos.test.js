import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TASK_PHOTO_LIMIT } from '#domain/rules/gallery.js';
import { addPhoto, jpeg } from '../support/pictures.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, loadAll, newMember, newOwner } from '../support/workspace.js';

const server = await getSharedServer();

const addProofPhoto = async (member, task) =>
  member.upload({ taskId: task.id, kind: 'photo' }, await jpeg('teal'));

async function getFileStatus(member, photo) {
  const headers = { authorization: `Bearer ${await member.token()}` };
  const response = await fetch(`${server.url}/media/${photo.id}`, { headers });
  await response.arrayBuffer();
  return response.status;
}

/** A task with one proof photo, assigned to `cleaner`. `colleague` works in the same apartment. */
async function createFixture() {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  const access = { role: 'provider', apartmentIds: [apartment.id] };
  const cleaner = await newMember(server, owner, access);
  const colleague = await newMember(server, owner, access);
  const task = await owner.post('/tasks', {
    apartmentId: apartment.id,
    dueAt: server.clock.now().toISOString(),
    assigneeId: cleaner.memberId,
  });
  return { owner, apartment, cleaner, colleague, task, photo: await addProofPhoto(cleaner, task) };
}

test('photoPaths lists the proof photos in upload order', async () => {
  const { owner, cleaner, task, photo } = await createFixture();
  const secondPhoto = await addProofPhoto(cleaner, task);
  const { photoPaths } = await owner.get(`/tasks/${task.id}`);
  assert.deepEqual(photoPaths, [photo.storagePath, secondPhoto.storagePath]);
});

test('a deleted proof photo leaves photoPaths, and Undo restores it', async () => {
  const { cleaner, task, photo } = await createFixture();
  await cleaner.patch(`/photos/${photo.id}`, { album: 'bin' });
  assert.deepEqual((await cleaner.get(`/tasks/${task.id}`)).photoPaths, []);
  await cleaner.patch(`/photos/${photo.id}`, { album: 'task' });
  assert.deepEqual((await cleaner.get(`/tasks/${task.id}`)).photoPaths, [photo.storagePath]);
});

test('a provider who cannot see the task gets neither the record nor the file', async () => {
  const { cleaner, colleague, task, photo } = await createFixture();
  assert.equal(await getFileStatus(cleaner, photo), 200);
  assert.equal(await getFileStatus(colleague, photo), 404);
  assert.deepEqual((await loadAll(colleague)).photos, []);
  await assert.rejects(colleague.get(`/photos/${photo.id}`), /404/);
  await assert.rejects(colleague.get(`/sync/tasks/${task.id}`), /404/);
});

test('a provider cannot add a photo to a colleague’s task', async () => {
  const { colleague, task } = await createFixture();
  await assert.rejects(addProofPhoto(colleague, task), /answered 404/);
});

test('reassigning a task moves its photos from one provider’s feed to the other’s', async () => {
  const { owner, cleaner, colleague, task, photo } = await createFixture();
  const cleanerCursor = (await loadAll(cleaner)).cursor;
  const colleagueCursor = (await loadAll(colleague)).cursor;
  await owner.patch(`/tasks/${task.id}`, { assigneeId: colleague.memberId });

  const cleanerPage = await cleaner.get(`/sync?since=${cleanerCursor}`);
  assert.deepEqual([cleanerPage.removed.photos, cleanerPage.changes.photos], [[photo.id], []]);
  const colleaguePage = await colleague.get(`/sync?since=${colleagueCursor}`);
  assert.equal(colleaguePage.changes.photos[0].id, photo.id);
});

test('taking an unassigned task hides its photos from the other providers', async () => {
  const { owner, cleaner, colleague, task, photo } = await createFixture();
  await owner.patch(`/tasks/${task.id}`, { assigneeId: null });
  await colleague.post(`/tasks/${task.id}/take`, {});
  assert.equal(await getFileStatus(colleague, photo), 200);
  assert.equal(await getFileStatus(cleaner, photo), 404);
});

test('concurrent uploads stop at the limit of one task', async () => {
  const { cleaner, task } = await createFixture();
  const uploads = Array.from({ length: TASK_PHOTO_LIMIT }, () => addProofPhoto(cleaner, task));
  const rejected = (await Promise.allSettled(uploads)).filter(({ status }) => status === 'rejected');
  assert.equal(rejected.length, 1);
  assert.match(rejected[0].reason.message, /409.*at most 20 photos/);
  assert.equal((await cleaner.get(`/tasks/${task.id}`)).photoPaths.length, TASK_PHOTO_LIMIT);
});

test('only a host moves a proof photo into the gallery, where the whole team sees it', async () => {
  const { owner, cleaner, colleague, task, photo } = await createFixture();
  await assert.rejects(cleaner.patch(`/photos/${photo.id}`, { album: 'gallery' }), /answered 403/);
  await owner.patch(`/photos/${photo.id}`, { album: 'gallery' });
  assert.equal(await getFileStatus(colleague, photo), 200);
  assert.deepEqual((await owner.get(`/tasks/${task.id}`)).photoPaths, []);
});

test('deleting a task deletes its proof photos and keeps the one in the gallery', async () => {
  const { owner, cleaner, task, photo } = await createFixture();
  await addProofPhoto(cleaner, task);
  await owner.patch(`/photos/${photo.id}`, { album: 'gallery' });
  await server.db.owner.query('delete from tasks where id = $1', [task.id]);
  assert.deepEqual(
    (await loadAll(owner)).photos.map(({ id }) => id),
    [photo.id],
  );
});

test('an apartment photo cannot be moved to the task album', async () => {
  const { owner, apartment } = await createFixture();
  const galleryPhoto = await addPhoto(owner, apartment);
  await assert.rejects(owner.patch(`/photos/${galleryPhoto.id}`, { album: 'task' }), /answered 400/);
});

test('the photos of an old task are left out of a first load and served on demand', async () => {
  const { owner, task, photo } = await createFixture();
  await owner.patch(`/tasks/${task.id}`, { dueAt: '2020-01-01T11:00:00Z', status: 'done' });
  assert.deepEqual((await loadAll(owner)).photos, []);
  assert.equal((await owner.get(`/sync/tasks/${task.id}`)).changes.photos[0].id, photo.id);
});
