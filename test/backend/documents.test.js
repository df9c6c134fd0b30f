import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { getDeletionDate, MAX_RETENTION_MONTHS } from '#domain/rules/retention.js';
import { addDays } from '#domain/rules/stays.js';
import { formWith } from '../../dev/api-client.js';
import { createTextPdf } from '../../dev/seed/specimens.js';
import { createPdf, fetchMedia, sendFilesAsGuest } from '../support/attachments.js';
import { jpeg } from '../support/pictures.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, loadAll, newMember, newOwner, newStay } from '../support/workspace.js';

const server = await getSharedServer({ startsAt: '2027-07-15T09:00:00Z' });

const UNKNOWN_NUMBER = '+447700900555';
const IMAGE = await jpeg('teal');
const TWO_PAGE_PDF = createTextPdf([['Contract'], ['House rules']]);

const uploadDocument = (member, booking, bytes = IMAGE, fields) =>
  member.upload({ bookingId: booking.id, kind: 'passport', ...fields }, bytes, 'scan');

const fetchAs = async (member, path) =>
  fetch(server.url + path, { headers: { authorization: `Bearer ${await member.token()}` } });

const getStatus = async (member, ...request) => (await member.call(...request)).status;

const isOnDisk = ({ storagePath }) => existsSync(join(server.mediaDir, storagePath));

async function createStayWithDocument({ bytes, ...bookingFields } = {}) {
  const stay = await newStay(server, { channels: [], ...bookingFields });
  return { ...stay, document: await uploadDocument(stay.owner, stay.booking, bytes) };
}

const createProvider = ({ owner, apartment }, permissions) =>
  newMember(server, owner, { apartmentIds: [apartment.id], ...permissions });

async function createStayWithAttachment({ from, ...bookingFields } = {}) {
  const stay = await newStay(server, { channels: ['messenger'], ...bookingFields });
  await sendFilesAsGuest(server, stay.messenger, [createPdf()], from && { from });
  return { ...stay, attachment: (await loadAll(stay.owner)).attachments[0] };
}

const fileAttachment = (member, attachment, fields) =>
  member.post('/documents', { attachmentId: attachment.id, kind: 'contract', ...fields });

const setArrivalDate = (attachment, date) =>
  server.db.owner.query('update attachments set created_at = $2 where id = $1', [
    attachment.id,
    `${date}T12:00Z`,
  ]);

async function runRetentionJob() {
  await server.db.owner.query(`select graphile_worker.add_job('delete_expired_files')`);
  await server.settle();
}

test('a document is served with no-store', async () => {
  const { owner, document } = await createStayWithDocument({ bytes: TWO_PAGE_PDF });
  for (const suffix of ['', '/pages', '/pages/1']) {
    const response = await fetchAs(owner, `/media/${document.id}${suffix}`);
    await response.arrayBuffer();
    assert.deepEqual([response.status, response.headers.get('cache-control')], [200, 'no-store']);
  }
});

test('a PDF is served page by page as images', async () => {
  const { owner, document } = await createStayWithDocument({ bytes: TWO_PAGE_PDF });
  assert.deepEqual(await owner.get(`/media/${document.id}/pages`), { pageCount: 2 });
  const response = await fetchAs(owner, `/media/${document.id}/pages/2`);
  const { data, info } = await sharp(await response.arrayBuffer())
    .raw()
    .toBuffer({ resolveWithObject: true });
  assert.ok(info.height >= 1999 && info.height <= 2000);
  const [red, green, blue] = data;
  assert.ok(
    red < 20 && green > blue && blue > 50,
    `expected the green heading band, got ${[red, green, blue]}`,
  );
  assert.equal(await getStatus(owner, 'GET', `/media/${document.id}/pages/3`), 404);
});

test('the pages of an unreadable PDF are refused with the cause', async () => {
  const { owner, document } = await createStayWithDocument({
    bytes: Buffer.from('%PDF-1.4\nnothing\n%%EOF'),
  });
  const { status, body } = await owner.call('GET', `/media/${document.id}/pages`);
  assert.deepEqual([status, body.code], [422, 'unreadable_pdf']);
});

test('deleting a document removes its file', async () => {
  const { owner, document } = await createStayWithDocument();
  await owner.delete(`/documents/${document.id}`);
  await server.settle();
  assert.equal(isOnDisk(document), false);
});

test('a provider with the documents permission views and adds', async () => {
  const stay = await createStayWithDocument();
  const provider = await createProvider(stay, { canSeeDocuments: true });
  await uploadDocument(provider, stay.booking);
  assert.equal((await loadAll(provider)).documents.length, 2);
  assert.equal((await fetchAs(provider, `/media/${stay.document.id}`)).status, 200);
});

test('a provider never deletes or pins, not even their own upload', async () => {
  const stay = await createStayWithDocument();
  const provider = await createProvider(stay, { canSeeDocuments: true });
  const { id, pinned } = await uploadDocument(provider, stay.booking, IMAGE, { pinned: true });
  assert.equal(pinned, false);
  assert.equal(await getStatus(provider, 'PATCH', `/documents/${id}`, { pinned: true }), 403);
  assert.equal(await getStatus(provider, 'DELETE', `/documents/${id}`), 403);
});

test('documents are closed without the permission, the apartment or the workspace', async () => {
  const stay = await createStayWithDocument({ bytes: TWO_PAGE_PDF });
  const outsiders = [
    await createProvider(stay, { canSeeGuestContact: true, canSeeMessages: true }),
    await createProvider(stay, { canSeeDocuments: true, apartmentIds: [] }),
    await newOwner(server),
  ];
  const { id } = stay.document;
  for (const member of outsiders) {
    assert.deepEqual((await loadAll(member)).documents, []);
    for (const path of [`/documents/${id}`, `/media/${id}`, `/media/${id}/pages`, `/media/${id}/pages/1`]) {
      assert.equal(await getStatus(member, 'GET', path), 404, path);
    }
    const form = formWith({ bookingId: stay.booking.id, kind: 'other' }, IMAGE);
    assert.ok([400, 403].includes(await getStatus(member, 'POST', '/media', form)));
  }
});

test('a provider loses the documents of a booking that moves to another apartment', async () => {
  const stay = await createStayWithDocument();
  const provider = await createProvider(stay, { canSeeDocuments: true });
  const { cursor } = await loadAll(provider);
  const otherApartment = await addApartment(stay.owner, { name: 'Tile House' });
  await stay.owner.patch(`/bookings/${stay.booking.id}`, { apartmentId: otherApartment.id });
  assert.deepEqual((await provider.get(`/sync?since=${cursor}`)).removed.documents, [stay.document.id]);
});

test('a filed attachment becomes a document with its own copy of the file', async () => {
  const { owner, booking, attachment } = await createStayWithAttachment();
  const document = await fileAttachment(owner, attachment);
  assert.deepEqual([document.bookingId, document.fileName], [booking.id, attachment.fileName]);
  assert.notEqual(document.storagePath, attachment.storagePath);
  const response = await fetchMedia(server, owner, document);
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), createPdf().bytes);
});

test('repeating a filing with the same id makes one document', async () => {
  const { owner, attachment } = await createStayWithAttachment();
  const id = randomUUID();
  await fileAttachment(owner, attachment, { id });
  await fileAttachment(owner, attachment, { id });
  assert.equal((await loadAll(owner)).documents.length, 1);
});

test('filing needs both the messages and the documents permission', async () => {
  const stay = await createStayWithAttachment();
  const postDocumentWithPermissions = async (permissions) =>
    fileAttachment(await createProvider(stay, permissions), stay.attachment);
  await assert.rejects(postDocumentWithPermissions({ canSeeMessages: true }), /403/);
  await assert.rejects(postDocumentWithPermissions({ canSeeDocuments: true }), /404/);
  await assert.doesNotReject(postDocumentWithPermissions({ canSeeMessages: true, canSeeDocuments: true }));
});

test('an attachment with no booking cannot be filed', async () => {
  const { owner, attachment } = await createStayWithAttachment({ from: UNKNOWN_NUMBER });
  await assert.rejects(fileAttachment(owner, attachment), /Link this conversation to a booking first/);
});

test('retention deletes the attachments of an expired stay', async () => {
  const { attachment } = await createStayWithAttachment({ checkIn: '2026-07-10', checkOut: '2026-07-15' });
  await setArrivalDate(attachment, '2026-07-09');
  await runRetentionJob();
  assert.equal(isOnDisk(attachment), false);
});

test('retention keeps a recent attachment of an expired stay', async () => {
  const { attachment } = await createStayWithAttachment({ checkIn: '2026-07-10', checkOut: '2026-07-15' });
  await runRetentionJob();
  assert.equal(isOnDisk(attachment), true);
});

test('retention counts from arrival for an attachment with no booking', async () => {
  const { attachment } = await createStayWithAttachment({ from: UNKNOWN_NUMBER });
  for (const [arrivalDate, expected] of [
    ['2026-07-16', true],
    ['2026-07-15', false],
  ]) {
    await setArrivalDate(attachment, arrivalDate);
    await runRetentionJob();
    assert.equal(isOnDisk(attachment), expected, arrivalDate);
  }
});

test('retention deletes a document and its file 12 months after check-out', async () => {
  const { owner, document } = await createStayWithDocument({ checkIn: '2026-07-10', checkOut: '2026-07-15' });
  const { cursor } = await loadAll(owner);
  await runRetentionJob();
  assert.deepEqual((await owner.get(`/sync?since=${cursor}`)).removed.documents, [document.id]);
  assert.equal(isOnDisk(document), false);
});

test('retention keeps a document until its deletion date', async () => {
  const { document } = await createStayWithDocument({ checkIn: '2026-07-10', checkOut: '2026-07-16' });
  await runRetentionJob();
  assert.equal(isOnDisk(document), true);
});

test('retention keeps a pinned document', async () => {
  const { owner, document } = await createStayWithDocument({ checkIn: '2025-07-10', checkOut: '2025-07-15' });
  await owner.patch(`/documents/${document.id}`, { pinned: true });
  await runRetentionJob();
  assert.equal(isOnDisk(document), true);
});

test('retention follows the setting of each workspace', async () => {
  const dates = { checkIn: '2027-04-01', checkOut: '2027-04-05' };
  const [shortened, unchanged] = [await createStayWithDocument(dates), await createStayWithDocument(dates)];
  await shortened.owner.patch(`/workspaces/${shortened.owner.workspaceId}`, { documentRetentionMonths: 3 });
  await runRetentionJob();
  assert.deepEqual([isOnDisk(shortened.document), isOnDisk(unchanged.document)], [false, true]);
});

test('the deletion date that the app shows is the one that PostgreSQL computes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(1500),
      fc.integer({ min: 1, max: MAX_RETENTION_MONTHS }),
      async (days, months) => {
        const checkOut = addDays('2027-01-31', days);
        const { rows } = await server.db.owner.query(
          'select ($1::date + make_interval(months => $2))::date::text as expected',
          [checkOut, months],
        );
        assert.equal(getDeletionDate(checkOut, months), rows[0].expected);
      },
    ),
    { seed: 15 },
  ));
