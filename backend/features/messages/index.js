import { systemOf } from '../../core/db/transaction.js';
import { collectingJobs, queueForConnections } from './collecting.js';
import { createDeliveryJob } from './delivery-queue.js';
import { createDelivery } from './delivery.js';
import { receiveEvent } from './incoming.js';
import { watchMailboxes } from './mailbox-watch.js';
import { createReceiptsJob } from './pending-receipts.js';
import { messageRoutes } from './routes.js';
import { webhookRoutes } from './webhooks.js';

export { enqueueDelivery } from './delivery-queue.js';
export { messageAttachments, withFiles } from './file-messages.js';
export { isKnownMessage } from './incoming.js';
export { followGuestContact } from './linking.js';
export { dispatch } from './outgoing.js';
export { storePlatformMessage } from './platform.js';
export { holdOverdueMessages } from './restore.js';
export { createSenders } from './senders.js';
export { updateSummaryOnMark, updateSummaryOnMessage } from './summary.js';
export { loadThread, nextPostedAt } from './threads.js';
export { renderWording } from './wording.js';

export function messagesFeature(context, senders) {
  const { db, store } = context;
  return {
    routes: (app) => messageRoutes(app, context),
    publicRoutes: (app) => webhookRoutes(app, context),
    start: () => watchMailboxes(context),
    schedule: {
      poll_mailboxes: '* * * * *',
      poll_refused_mailboxes: '*/20 * * * *',
      poll_sms_lists: '*/5 * * * *',
    },
    jobs: {
      receive_event: ({ workspaceId, channel, event }) =>
        store.write(systemOf(workspaceId), (tx) => receiveEvent(tx, channel, event)),
      apply_receipts: createReceiptsJob(context, receiveEvent),
      poll_mailboxes: () => queueForConnections(db, 'read_mailbox', 'email'),
      // A refused sign-in every minute could lock the host out of their own mail.
      poll_refused_mailboxes: () => queueForConnections(db, 'read_mailbox', 'email', { hasReadFault: true }),
      poll_sms_lists: () => queueForConnections(db, 'read_sms_list', 'sms'),
    },
    outsideJobs: collectingJobs(context),
    deliveryJobs: { deliver_messages: createDeliveryJob(context, createDelivery(context, senders)) },
  };
}
