import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_FILE_BYTES } from '#domain/rules/files.js';
import {
  createPdf,
  createPhoto,
  fetchMedia,
  getAttachments,
  mailFilesAsGuest,
  sendFilesAsGuest,
} from '../support/attachments.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, loadAll, newMember, newStay, threadOf } from '../support/workspace.js';

const server = await getSharedServer();

const STRANGER = '+447700900555';
const photo = await createPhoto();

const listStoredFiles = (owner) => readdir(join(server.mediaDir, owner.workspaceId)).catch(() => []);
const getStatuses = async (owner, booking) =>
  (await getAttachments(owner, booking)).map(({ status }) => status);
const addReader = (owner, apartment) =>
  newMember(server, owner, { apartmentIds: [apartment.id], canSeeMessages: true });

/** A stay, and the attachment that `file` became after arriving by messenger. */
async function receiveByMessenger(file, fields) {
  const stay = await newStay(server, { channels: ['messenger'] });
  await sendFilesAsGuest(server, stay.messenger, [file], fields);
  return { ...stay, attachment: (await loadAll(stay.owner)).attachments[0] };
}

async function receiveWithFailingDownload() {
  const stay = await newStay(server, { channels: ['messenger'] });
  stay.messenger.failsDownloads = true;
  await sendFilesAsGuest(server, stay.messenger, [photo], { body: 'Is this the door?' });
  return stay;
}

async function exhaustRetries() {
  for (const delayMs of [5000, 30_000, 120_000]) await server.pass(delayMs);
}

test('a messenger PDF is stored unchanged under its own name', async () => {
  const pdf = createPdf('护照.pdf');
  const { owner, attachment } = await receiveByMessenger(pdf);
  const response = await fetchMedia(server, owner, attachment);
  assert.equal(attachment.fileName, '护照.pdf');
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), pdf.bytes);
});

test('a messenger photo, which has no file name, is named after the guest', async () => {
  const { attachment } = await receiveByMessenger(photo);
  assert.equal(attachment.fileName, 'Lucía Ortega.jpg');
});

test('a search finds a message by its file name', async () => {
  const { owner, attachment } = await receiveByMessenger(createPdf('Billete.pdf'));
  const { found } = await owner.get('/search/messages?q=billete');
  assert.deepEqual(
    found.map(({ id }) => id),
    [attachment.messageId],
  );
});

test('an attachment is served with no-store', async () => {
  const { owner, attachment } = await receiveByMessenger(photo);
  const { headers } = await fetchMedia(server, owner, attachment);
  assert.deepEqual([headers.get('content-type'), headers.get('cache-control')], ['image/jpeg', 'no-store']);
});

test('a repeated webhook adds no second attachment', async () => {
  const { owner, booking, messenger } = await receiveByMessenger(photo, { id: 'same-id' });
  await sendFilesAsGuest(server, messenger, [photo], { id: 'same-id' });
  assert.deepEqual(await getStatuses(owner, booking), ['stored']);
});

test('a download that fails once is retried automatically', async () => {
  const { owner, booking, messenger } = await receiveWithFailingDownload();
  assert.deepEqual(await getStatuses(owner, booking), ['downloading']);
  messenger.failsDownloads = false;
  await server.pass(5000);
  assert.deepEqual(await getStatuses(owner, booking), ['stored']);
});

test('a download that keeps failing leaves the message and its caption', async () => {
  const { owner, booking } = await receiveWithFailingDownload();
  await exhaustRetries();
  assert.deepEqual(await getStatuses(owner, booking), ['failed']);
  assert.equal((await threadOf(owner, booking))[0].body, 'Is this the door?');
});

test('a member can retry a failed download', async () => {
  const { owner, booking, messenger } = await receiveWithFailingDownload();
  await exhaustRetries();
  messenger.failsDownloads = false;
  const [{ id }] = await getAttachments(owner, booking);
  await owner.post(`/attachments/${id}/retry`, {});
  await server.settle();
  assert.deepEqual(await getStatuses(owner, booking), ['stored']);
});

const REJECTED_FILES = {
  wrong_type: { fileName: 'guests.pdf', mimeType: 'application/pdf', bytes: Buffer.from('<html></html>') },
  damaged: { ...createPdf('cut.pdf'), bytes: createPdf().bytes.subarray(0, 20) },
  too_large: createPdf('scan.pdf', MAX_FILE_BYTES),
};
for (const [reason, file] of Object.entries(REJECTED_FILES)) {
  test(`a file rejected as ${reason} keeps its name and leaves nothing on disk`, async () => {
    const { owner, attachment } = await receiveByMessenger(file);
    assert.deepEqual(
      [attachment.status, attachment.reason, attachment.fileName],
      ['rejected', reason, file.fileName],
    );
    assert.equal((await fetchMedia(server, owner, attachment)).status, 404);
    assert.deepEqual(await listStoredFiles(owner), []);
  });
}

test('an MMS with several files is one message', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  const video = { mimeType: 'video/3gpp', bytes: Buffer.from('video') };
  await sendFilesAsGuest(server, sms, [photo, video, createPdf()]);
  assert.equal((await threadOf(owner, booking)).length, 1);
  assert.deepEqual(await getStatuses(owner, booking), ['stored', 'rejected', 'stored']);
});

test('a mail’s attachments are stored in order, without the signature logo', async () => {
  const stay = await newStay(server, { channels: ['email'] });
  const logo = { ...(await createPhoto('logo.jpg')), cid: 'logo@guest.example' };
  const mislabelledPdf = { ...createPdf('Fiche signée.pdf'), mimeType: 'application/octet-stream' };
  const attachments = await mailFilesAsGuest(server, stay, [logo, photo, mislabelledPdf]);
  assert.deepEqual(
    attachments.map(({ fileName, status }) => [fileName, status]),
    [
      ['door.jpg', 'stored'],
      ['Fiche signée.pdf', 'stored'],
    ],
  );
});

test('a photo that is pasted into a mail is not mistaken for a logo', async () => {
  const stay = await newStay(server, { channels: ['email'] });
  const raw = { width: 400, height: 400, channels: 3 };
  const bytes = await sharp(randomBytes(400 * 400 * 3), { raw })
    .jpeg()
    .toBuffer();
  const [attachment] = await mailFilesAsGuest(server, stay, [
    { ...photo, bytes, cid: 'photo@guest.example' },
  ]);
  assert.deepEqual([attachment.status, attachment.width], ['stored', 400]);
});

test('only the messages permission grants an attachment', async () => {
  const { owner, apartment, attachment } = await receiveByMessenger(photo);
  const reader = await addReader(owner, apartment);
  const other = await newMember(server, owner, {
    apartmentIds: [apartment.id],
    canSeeDocuments: true,
    canSeeGuestContact: true,
  });
  assert.equal((await fetchMedia(server, reader, attachment)).status, 200);
  assert.equal((await fetchMedia(server, other, attachment)).status, 404);
  assert.equal((await other.call('POST', `/attachments/${attachment.id}/retry`, {})).status, 404);
  assert.deepEqual((await loadAll(other)).attachments, []);
});

test('an attachment follows its message when a sender is linked and unlinked', async () => {
  const { owner, apartment, booking, attachment } = await receiveByMessenger(photo, { from: STRANGER });
  const reader = await addReader(owner, apartment);
  const getReaderStatus = async () => (await fetchMedia(server, reader, attachment)).status;
  assert.equal(await getReaderStatus(), 404);

  await owner.post(`/conversations/${attachment.conversationId}/link`, { bookingId: booking.id });
  await server.settle();
  assert.equal(await getReaderStatus(), 200);

  await owner.post(`/conversations/${booking.id}/unlink`, { senderHandle: STRANGER });
  assert.equal(await getReaderStatus(), 404);
  assert.equal((await fetchMedia(server, owner, attachment)).status, 200);
});

test('moving a booking removes its attachments from the old apartment’s providers', async () => {
  const { owner, apartment, booking, attachment } = await receiveByMessenger(photo);
  const reader = await addReader(owner, apartment);
  const { cursor } = await loadAll(reader);
  const otherApartment = await addApartment(owner, { name: 'Tile House' });
  await owner.patch(`/bookings/${booking.id}`, { apartmentId: otherApartment.id });
  assert.deepEqual((await reader.get(`/sync?since=${cursor}`)).removed.attachments, [attachment.id]);
  assert.equal((await fetchMedia(server, reader, attachment)).status, 404);
});

test('deleting a conversation removes its files from disk', async () => {
  const { owner, messenger, attachment } = await receiveByMessenger(photo, { from: STRANGER });
  await sendFilesAsGuest(server, messenger, [REJECTED_FILES.wrong_type], { from: STRANGER });
  assert.equal((await listStoredFiles(owner)).length, 1);
  await owner.delete(`/conversations/${attachment.conversationId}`);
  await server.settle();
  assert.deepEqual(await listStoredFiles(owner), []);
});

test('a downloaded file outlasts the clean-up of abandoned uploads', async () => {
  const { owner, attachment } = await receiveByMessenger(photo);
  await server.pass(25 * 3600_000);
  assert.equal((await fetchMedia(server, owner, attachment)).status, 200);
});
