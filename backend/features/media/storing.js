import { randomUUID } from 'node:crypto';
import { defineText } from '#domain/locales/texts.js';
import { MAX_FILE_BYTES, PDF, getStoredFileName, TOO_LARGE } from '#domain/rules/files.js';
import { refusalFor } from '../../core/http/errors.js';
import { invalid, Refusal } from '../../core/refusals.js';

// Far longer than any upload takes, so this only clears up after a server that died in the middle of one.
const ABANDONED_AFTER_MS = 24 * 60 * 60_000;

export const createTooLargeError = () => new Refusal(413, 'too_large', TOO_LARGE);

export const createTruncatedError = () =>
  invalid({ file: defineText('The file did not arrive whole. Try again.') });

const createDiskFullError = () =>
  new Refusal(
    507,
    'storage_full',
    defineText('The server has no room for more files. Tell whoever runs it, then try again.'),
  );

function createFaultError(fault, types) {
  const wrongTypeMessage = types.includes(PDF)
    ? defineText('This kind of file can’t be added. Choose a JPEG, PNG, HEIC or PDF file.')
    : defineText('This kind of file can’t be added. Choose a JPEG, PNG or HEIC file.');
  const [status, message] = {
    wrong_type: [415, wrongTypeMessage],
    damaged: [422, defineText('This file is damaged and can’t be opened. Try another copy of it.')],
    too_many_pixels: [
      422,
      defineText('This picture has more than 120 megapixels. Choose a smaller copy of it.'),
    ],
  }[fault];
  return new Refusal(status, fault, message);
}

/** Leaves the stream open when it stops early, so that its sender can still be answered. */
async function* limitStream(stream) {
  let length = 0;
  try {
    for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
      length += chunk.length;
      if (length > MAX_FILE_BYTES) break;
      yield chunk;
    }
  } catch {
    throw createTruncatedError();
  }
  if (length > MAX_FILE_BYTES) throw createTooLargeError();
}

/**
 * Stores `stream` as a new file, and returns the record that `work(prepare)` creates. `await prepare(name, types)`
 * validates the file and returns the fields of `holds_file`. If anything fails, nothing is left on disk.
 */
export async function storeFile({ store, adapters: { files }, log }, actor, stream, work) {
  const storagePath = `${actor.workspaceId}/${randomUUID()}`;
  await store.write(actor, (tx) => {
    const at = new Date(tx.now.getTime() + ABANDONED_AFTER_MS);
    tx.enqueue('remove_file', { storagePath }, { at, key: storagePath });
  });

  let mayHaveRecord = false;
  async function prepare(name, types) {
    const { fault, ...metadata } = await files.prepare(storagePath, types);
    if (fault) throw createFaultError(fault, types);
    mayHaveRecord = true;
    return { ...metadata, storagePath, fileName: getStoredFileName(name, metadata.mimeType) };
  }

  try {
    await files.receive(storagePath, limitStream(stream));
    const record = await work(prepare);
    // A repeated request returns the first attempt's record, which has its own file.
    if (record.storagePath !== storagePath) await files.remove(storagePath);
    return record;
  } catch (error) {
    // A commit whose response was lost may have created the record. If not, the enqueued job removes the file.
    if (!mayHaveRecord || refusalFor(error)) await files.remove(storagePath);
    if (!['ENOSPC', 'EDQUOT'].includes(error.code)) throw error;
    log.error('MEDIA_DIR is full');
    throw createDiskFullError();
  }
}
