import { buffer } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '#domain/rules/files.js';

// A photo that is pasted into a mail is embedded like a signature's logo, so only its size tells them apart.
const MAX_LOGO_BYTES = 40_000;

// Each chunk costs a round trip.
const CHUNK_BYTES = 1024 * 1024;

const BODY_TYPES = /^text\/(plain|html|x-amp-html|watch-html)$/;
const SIGNATURE_TYPES = /^application\/(x-)?(pkcs7|pgp)-signature$/;

const listLeafParts = (node) =>
  node.type.startsWith('multipart/') ? (node.childNodes ?? []).flatMap(listLeafParts) : [node];

// Base64 writes 57 bytes as a line of 78.
const getDecodedSize = ({ encoding, size = 0 }) =>
  encoding === 'base64' ? Math.round((size * 57) / 78) : size;

function isAttachment(part) {
  if (SIGNATURE_TYPES.test(part.type)) return false;
  if (part.disposition === 'attachment') return true;
  const isLogo = part.type.startsWith('image/') && Boolean(part.id) && getDecodedSize(part) <= MAX_LOGO_BYTES;
  return !isLogo && !BODY_TYPES.test(part.type);
}

/** The files in a mail's IMAP `bodyStructure`. `mailId` is `{ uidValidity, uid, messageId }`. */
export const listMailAttachments = (bodyStructure, mailId) =>
  listLeafParts(bodyStructure)
    .filter(isAttachment)
    .map((part) => ({
      // The only part of a mail that is not multipart has no number of its own.
      source: { ...mailId, part: part.part ?? '1' },
      fileName: part.dispositionParameters?.filename ?? part.parameters?.name,
      mimeType: part.type,
      sizeBytes: getDecodedSize(part),
    }));

/** Downloads one part of a mail through an open IMAP `client`. */
export async function downloadMailPart(client, { uidValidity, uid, part, messageId }) {
  if (String(client.mailbox.uidValidity) !== uidValidity) return { fault: 'unavailable' };
  // Two mailboxes can share a UIDVALIDITY, and the host may have connected another one since.
  const mail = await client.fetchOne(String(uid), { envelope: true }, { uid: true });
  if (!mail || mail.envelope.messageId !== messageId) return { fault: 'unavailable' };
  const { content } = await client.download(String(uid), part, {
    uid: true,
    maxBytes: MAX_FILE_BYTES + 1,
    chunkSize: CHUNK_BYTES,
  });
  return content ? { bytes: await buffer(content) } : { fault: 'unavailable' };
}
