import { jpeg } from './pictures.js';
import { waitUntil } from './wait-until.js';
import { LUCIA } from './workspace.js';

export const createPhoto = async (fileName = 'door.jpg') => ({
  fileName,
  mimeType: 'image/jpeg',
  bytes: await jpeg('teal'),
});

/** A minimal PDF, padded by `paddingBytes`. */
export const createPdf = (fileName = 'rules.pdf', paddingBytes = 0) => ({
  fileName,
  mimeType: 'application/pdf',
  bytes: Buffer.from(`%PDF-1.4\n${' '.repeat(paddingBytes)}trailer<</Root<</Type/Catalog>>>>\n%%EOF\n`),
});

/** Sends `files` as the guest through a stand-in `account`, and waits for the jobs that follow. */
export async function sendFilesAsGuest(server, account, files, fields) {
  await account.guestWrites({ from: LUCIA.guestPhone, body: '', files, ...fields });
  await server.settle();
}

export const getAttachments = async (member, conversation) =>
  (await member.get(`/sync/threads/${conversation.id}`)).changes.attachments;

/** Mails `files` as the guest, and returns the thread's attachments once the mailbox has been read. */
export async function mailFilesAsGuest(server, { owner, booking, email }, files) {
  await email.guestWrites({ from: LUCIA.guestEmail, body: 'Attached', files });
  await waitUntil(async () => (await owner.call('GET', `/conversations/${booking.id}`)).status === 200);
  await server.settle();
  return getAttachments(owner, booking);
}

export const fetchMedia = async (server, member, { id }) =>
  fetch(`${server.url}/media/${id}`, { headers: { authorization: `Bearer ${await member.token()}` } });
