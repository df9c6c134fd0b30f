import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { formWith } from '../../dev/api-client.js';
import { createPdf, createPhoto } from '../support/attachments.js';
import { getSharedServer } from '../support/shared-server.js';
import { LUCIA, newMember, newStay, untilStatus } from '../support/workspace.js';

const server = await getSharedServer();

const photo = await createPhoto();
const pdf = createPdf('Règles.pdf');

const postFile = (member, booking, { bytes, fileName }, fields) =>
  member.call(
    'POST',
    '/media',
    formWith({ kind: 'attachment', conversationId: booking.id, ...fields }, bytes, fileName),
  );

/** Uploads `file` to the stay's thread, and returns its message after the due jobs have run. */
async function sendFile({ owner, booking }, file, fields) {
  const { body: attachment } = await postFile(owner, booking, file, fields);
  await server.settle();
  return owner.get(`/messages/${attachment.messageId}`);
}

async function createStayWithOpenWindow() {
  const stay = await newStay(server);
  await stay.messenger.guestWrites({ from: LUCIA.guestPhone, body: 'Hola' });
  await server.settle();
  return stay;
}

test('a photo reaches the guest on the messenger with its caption', async () => {
  const stay = await createStayWithOpenWindow();
  await sendFile(stay, photo, { channel: 'messenger', body: 'La puerta\nazul' });
  const [{ body, files }] = stay.messenger.sent;
  assert.deepEqual([body, files[0].mimeType], ['La puerta\nazul', 'image/jpeg']);
});

for (const channel of ['messenger', 'email']) {
  test(`a PDF with no caption arrives unchanged by ${channel}`, async () => {
    const stay = await createStayWithOpenWindow();
    await sendFile(stay, pdf, { channel });
    assert.deepEqual(stay[channel].sent[0].files, [pdf]);
  });
}

test('the server’s own mail carries a file until the workspace connects its email', async () => {
  await sendFile(await newStay(server, { channels: [] }), pdf, { channel: 'email' });
  assert.deepEqual(server.standIns.mail.serverMail.findLast(({ to }) => to === LUCIA.guestEmail).files, [
    pdf,
  ]);
});

test('a repeated upload sends one message', async () => {
  const stay = await newStay(server, { channels: ['email'] });
  const fields = { id: randomUUID(), channel: 'email' };
  await sendFile(stay, pdf, fields);
  await sendFile(stay, pdf, fields);
  assert.equal(stay.email.sent.length, 1);
});

test('SMS sends neither the file nor its bare caption', async () => {
  const stay = await newStay(server, { channels: ['sms'] });
  const { status, reason } = await sendFile(stay, pdf, { channel: 'sms', body: 'The rules' });
  assert.deepEqual([status, reason, stay.sms.sent], ['failed', 'no_files', []]);
});

test('a file over the email limit fails there and can be resent by messenger', async () => {
  const stay = await createStayWithOpenWindow();
  const message = await sendFile(stay, createPdf('guide.pdf', 15_000_000), { channel: 'email' });
  assert.equal(message.reason, 'file_too_large');

  await stay.owner.post(`/messages/${message.id}/retry`, { channel: 'messenger' });
  await untilStatus(stay.owner, message, 'delivered');
  assert.equal(stay.messenger.sent[0].files[0].fileName, 'guide.pdf');
});

test('a retry fails with a reason when the file has been deleted', async () => {
  const stay = await newStay(server, { channels: ['email'] });
  const message = await sendFile(stay, pdf, { channel: 'sms' });
  await server.db.owner.query('delete from attachments where message_id = $1', [message.id]);
  await stay.owner.post(`/messages/${message.id}/retry`, { channel: 'email' });
  assert.equal((await untilStatus(stay.owner, message, 'failed')).reason, 'file_deleted');
});

test('a provider sends a file only with the messages permission', async () => {
  const { owner, apartment, booking } = await newStay(server, { channels: ['email'] });
  const getUploadStatus = async (permissions) => {
    const provider = await newMember(server, owner, { apartmentIds: [apartment.id], ...permissions });
    return (await postFile(provider, booking, pdf, { channel: 'email' })).status;
  };
  assert.equal(await getUploadStatus({ canSeeDocuments: true }), 403);
  assert.equal(await getUploadStatus({ canSeeMessages: true }), 201);
});
