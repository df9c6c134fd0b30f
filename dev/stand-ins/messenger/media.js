import { randomUUID } from 'node:crypto';
import { Response } from 'undici';
import { digitsFor } from '../accounts.js';
import { graphError } from './errors.js';

const MAX_BYTES_BY_TYPE = {
  'image/jpeg': 5 * 1024 * 1024,
  'image/png': 5 * 1024 * 1024,
  'application/pdf': 100 * 1024 * 1024,
};

/** Stores `file` (`{ fileName, mimeType, bytes }`) in the account, and returns its media id. */
function storeMedia(account, file) {
  const id = digitsFor(15, randomUUID());
  account.media.set(id, file);
  return id;
}

/** The part of an inbound webhook's message that announces `file`. */
export function describeInboundFile(account, file, caption) {
  const media = { id: storeMedia(account, file), mime_type: file.mimeType, caption: caption || undefined };
  return /^image\/(jpeg|png)$/.test(file.mimeType)
    ? { type: 'image', image: media }
    : { type: 'document', document: { ...media, filename: file.fileName } };
}

export async function receiveUpload(account, { headers, bytes }) {
  const form = await new Response(bytes, { headers: { 'content-type': headers['content-type'] } }).formData();
  const file = form.get('file');
  if (form.get('messaging_product') !== 'whatsapp' || !file) return graphError(100);
  if (file.size > (MAX_BYTES_BY_TYPE[file.type] ?? 0)) return graphError(131053);
  const stored = { fileName: file.name, mimeType: file.type, bytes: Buffer.from(await file.arrayBuffer()) };
  return { json: { id: storeMedia(account, stored) } };
}

/** Responds to `GET /{version}/{id}` with the download URL, and to that URL with the file. */
export function serveMedia(account, id, { origin, pathname }) {
  const { mimeType, bytes } = account.media.get(id);
  const downloadPath = `/attachments/${id}`;
  if (pathname !== downloadPath) {
    return { json: { id, url: origin + downloadPath, mime_type: mimeType, file_size: bytes.length } };
  }
  return account.failsDownloads ? graphError(131000) : { headers: { 'content-type': mimeType }, bytes };
}
