import * as z from 'zod';
import { conversations } from '#domain/records/conversations.js';
import { id, plainDate, text } from '#domain/records/fields.js';
import { messageBody, messages } from '#domain/records/messages.js';
import { systemOf } from '../../core/db/transaction.js';
import { actionRoute } from '../../core/http/record-routes.js';
import { putBack, reword, sendNow, skip, waiveDetails } from './actions.js';
import { planInBatches } from './batches.js';
import { releaseDue, enqueueOverdueReleases } from './release.js';

export * from './reactions.js';

const details = z.object({ checkIn: plainDate, checkOut: plainDate, apartment: id, doorCode: text(100) });

export const schedulingFeature = ({ db, clock, store }) => ({
  routes(app) {
    actionRoute(app, store, messages, 'send-now', sendNow);
    actionRoute(app, store, messages, 'skip', skip);
    actionRoute(app, store, messages, 'put-back', putBack);
    actionRoute(app, store, messages, 'reword', reword, { body: messageBody.nullable() });
    actionRoute(app, store, conversations, 'waive', waiveDetails, { details });
  },
  schedule: { wake_overdue: '*/5 * * * *' },
  jobs: {
    plan_stays: ({ workspaceId, ...batch }) =>
      store.write(systemOf(workspaceId), (tx) => planInBatches(tx, batch)),
    release_due: ({ workspaceId }) => store.write(systemOf(workspaceId), releaseDue),
    wake_overdue: () => enqueueOverdueReleases(db, clock.now()),
  },
});
