import { buffer } from 'node:stream/consumers';
import { attachments } from '#domain/records/attachments.js';
import { MAX_FILE_BYTES, sanitizeFileName } from '#domain/rules/files.js';

// Bounds the write that stores one message.
const MAX_ATTACHMENTS_PER_MESSAGE = 50;

export const listAttachments = (tx, messageIds) =>
  tx.select(attachments, 'message_id = any ($1) order by "order"', [messageIds]);

/** A workspace downloads one file at a time, which bounds the memory that its guests can occupy. */
export function queueDownload(tx, id, { failureCount = 0, at } = {}) {
  tx.enqueue(
    'download_attachment',
    { id, failureCount },
    { at, key: `download ${id}`, queue: `download ${tx.workspaceId}` },
  );
}

/** Mail programs mislabel photos and PDFs, so every other declared type is downloaded and judged by content. */
function getDeclaredFault({ mimeType, sizeBytes }) {
  if (/^(audio|video)\//.test(mimeType)) return 'wrong_type';
  return sizeBytes > MAX_FILE_BYTES ? 'too_large' : null;
}

/** Records an incoming message's `files`, each `{ source, fileName?, mimeType?, sizeBytes? }`, for download. */
export async function addIncomingAttachments(tx, message, files = []) {
  const { id: messageId, conversationId, bookingId, channel } = message;
  for (const [order, file] of files.slice(0, MAX_ATTACHMENTS_PER_MESSAGE).entries()) {
    const reason = getDeclaredFault(file);
    const { id } = await tx.create(attachments, {
      messageId,
      conversationId,
      bookingId,
      order,
      status: reason ? 'rejected' : 'downloading',
      reason,
      fileName: sanitizeFileName(file.fileName ?? '') || null,
      mimeType: file.mimeType,
      sizeBytes: file.sizeBytes,
    });
    if (reason) continue;
    tx.query('insert into attachment_sources (id, channel, source) values ($1, $2, $3)', [
      id,
      channel,
      file.source,
    ]);
    queueDownload(tx, id);
  }
}

export async function retryDownload(tx, id) {
  const attachment = await tx.get(attachments, id);
  if (attachment.status !== 'failed') return attachment;
  queueDownload(tx, id);
  return tx.asSystem(() => tx.update(attachments, id, { status: 'downloading' }));
}

/**
 * Returns `readFile()`, to be called outside the transaction. It resolves to the outgoing message's
 * `{ fileName, mimeType, bytes }`, or to null when the file has been deleted.
 */
export async function createFileReader({ adapters }, tx, messageId) {
  const [attachment] = await listAttachments(tx, [messageId]);
  return async function readFile() {
    if (!attachment) return null;
    const { storagePath, fileName, mimeType } = attachment;
    try {
      const { stream } = await adapters.files.read(storagePath, 'full');
      return { fileName, mimeType, bytes: await buffer(stream) };
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      throw error;
    }
  };
}
