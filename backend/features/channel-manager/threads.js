import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { systemOf } from '../../core/db/transaction.js';
import { openConnection } from '../connections/index.js';
import { isKnownMessage, storePlatformMessage } from '../messages/index.js';
import { enqueueRead } from './queue.js';
import { setConnectionFault } from './session.js';
import { readBooking } from './sync.js';
import { findBooking } from './upsert.js';

async function storeThread({ adapter, credentials, write }, booking) {
  if (!booking || booking.blocked) return;
  for (const message of await adapter.listMessages(credentials, booking.externalBookingId)) {
    await write((tx) => storePlatformMessage(tx, booking, message));
  }
}

export async function readThread(session, { externalBookingId }) {
  const findStored = () => session.read((tx) => findBooking(tx, externalBookingId));
  // A message's push can arrive before its booking's.
  if (!(await findStored())) await readBooking(session, { externalBookingId });
  await storeThread(session, await findStored());
}

/** Reads the threads on one `page` that have an unknown message since `sinceDate`. The list is newest first. */
export async function pullThreads(session, { sinceDate, page }) {
  const { threads, hasNextPage } = await session.adapter.listThreads(session.credentials, page);
  const recent = threads.filter(({ latestMessageAt }) => !latestMessageAt || latestMessageAt >= sinceDate);
  for (const { externalBookingId, latestMessageId } of recent) {
    const [booking, isUpToDate] = await session.read((tx) =>
      Promise.all([findBooking(tx, externalBookingId), isKnownMessage(tx, 'platform', latestMessageId)]),
    );
    if (!isUpToDate) await storeThread(session, booking);
  }
  if (hasNextPage && recent.length > 0) {
    await session.write((tx) => enqueueRead(tx, 'pull_platform_threads', { sinceDate, page: page + 1 }));
  }
}

/** The platform channel's entry in the table of senders. */
export function createPlatformSender(context) {
  const { store, adapters } = context;

  return async function prepareSend(tx, { body }, { booking: { externalBookingId } }) {
    const connection = adapters.channelManager && (await openConnection(context, tx, CHANNEL_MANAGER));
    if (!connection) return { address: null, send: () => ({ outcome: 'refused', reason: 'not_connected' }) };
    const { credentials, workspaceId } = connection;
    return {
      address: null,
      async send() {
        const result = await adapters.channelManager.send(credentials, { externalBookingId, body });
        if (result.reason === 'bad_credentials') {
          await store.write(systemOf(workspaceId), (next) =>
            setConnectionFault(next, connection, result.reason),
          );
        }
        return result;
      },
      async findSent(since) {
        // A match makes the thread's newest message known, so `pullThreads` would skip the unread ones before it.
        await store.write(systemOf(workspaceId), (next) =>
          enqueueRead(next, 'read_platform_thread', { externalBookingId }),
        );
        return adapters.channelManager.findSent(credentials, { externalBookingId, body, since });
      },
    };
  };
}
