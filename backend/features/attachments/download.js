import { Readable } from 'node:stream';
import { attachments } from '#domain/records/attachments.js';
import { bookings } from '#domain/records/bookings.js';
import { ATTACHMENT_TYPES } from '#domain/rules/attachments.js';
import { systemOf } from '../../core/db/transaction.js';
import { Refusal } from '../../core/refusals.js';
import { openConnection } from '../connections/index.js';
import { storeFile } from '../media/index.js';
import { queueDownload } from './service.js';

const RETRY_DELAYS_MS = [5000, 30_000, 120_000];

/** Faults of the file itself, which another download would repeat. */
const PERMANENT_FAULTS = ['too_large', 'wrong_type', 'damaged', 'too_many_pixels'];

async function findPendingDownload(context, tx, id) {
  const attachment = await tx.find(attachments, id);
  if (attachment?.status !== 'downloading') return null;
  const [{ channel, source }] = await tx.query(
    'select channel, source from attachment_sources where id = $1',
    [id],
  );
  // A photo from the messenger or an MMS has no file name, so it takes the guest's.
  const fileName =
    attachment.fileName ?? (await tx.find(bookings, attachment.conversationId))?.guestName ?? '';
  return { attachment, fileName, channel, source, connection: await openConnection(context, tx, channel) };
}

/** Returns the fault that prevented storing the file, or null. */
async function fetchAndStore(context, system, { attachment, fileName, channel, source, connection }) {
  if (!connection) return 'unavailable';
  const { bytes, fault } = await context.adapters[channel].downloadFile(connection.credentials, source);
  if (fault) return fault;
  try {
    await storeFile(context, system, Readable.from([bytes]), async (prepare) => {
      const file = await prepare(fileName, ATTACHMENT_TYPES);
      return context.store.write(system, (tx) => {
        tx.query('delete from attachment_sources where id = $1', [attachment.id]);
        return tx.update(attachments, attachment.id, { ...file, status: 'stored' });
      });
    });
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    context.log.error({ err: error }, 'Storing a downloaded attachment failed');
    return 'unavailable';
  }
}

async function recordFault(tx, { id, failureCount }, fault) {
  if ((await tx.find(attachments, id))?.status !== 'downloading') return;
  const delayMs = RETRY_DELAYS_MS[failureCount];
  if (PERMANENT_FAULTS.includes(fault)) {
    await tx.update(attachments, id, { status: 'rejected', reason: fault });
  } else if (delayMs) {
    queueDownload(tx, id, { failureCount: failureCount + 1, at: new Date(tx.now.getTime() + delayMs) });
  } else {
    await tx.update(attachments, id, { status: 'failed' });
  }
}

/** The job that downloads one incoming file. Its message is already stored, whatever happens here. */
export async function downloadAttachment(context, job) {
  const system = systemOf(job.workspaceId);
  const pending = await context.store.read(system, (tx) => findPendingDownload(context, tx, job.id));
  if (!pending) return;
  const fault = await fetchAndStore(context, system, pending);
  if (fault) await context.store.write(system, (tx) => recordFault(tx, job, fault));
}
