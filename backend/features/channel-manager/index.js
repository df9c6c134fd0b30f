import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { systemOf } from '../../core/db/transaction.js';
import { importNextProperty } from './import.js';
import { createReadJobs, enqueueRead } from './queue.js';
import { registerRoutes } from './routes.js';
import { pullChanges, readBooking, reconcileNextApartment } from './sync.js';
import { pullThreads, readThread } from './threads.js';
import { registerWebhookRoute } from './webhook.js';

export { createPlatformSender } from './threads.js';
export { removeWebhookAfter } from './webhook.js';

const WORKSPACES_WITH_KEY = `
  select connections.workspace_id as id
  from connections join connection_secrets using (id) join workspaces on workspaces.id = connections.workspace_id
  where kind = $1 and workspaces.status = 'active'`;

async function enqueueForAllWorkspaces({ db, store }, task) {
  const { rows } = await db.owner.query(WORKSPACES_WITH_KEY, [CHANNEL_MANAGER]);
  for (const { id } of rows) await store.write(systemOf(id), (tx) => enqueueRead(tx, task));
}

export const channelManagerFeature = (context) => ({
  routes: (app) => registerRoutes(app, context),
  publicRoutes: (app) => registerWebhookRoute(app, context),
  schedule: { enqueue_pulls: '*/15 * * * *', enqueue_reconciliations: '40 3 * * *' },
  jobs: {
    enqueue_pulls: () => enqueueForAllWorkspaces(context, 'pull_channel_manager'),
    enqueue_reconciliations: () => enqueueForAllWorkspaces(context, 'reconcile_next_apartment'),
  },
  outsideJobs: createReadJobs(context, {
    import_next_property: importNextProperty,
    pull_channel_manager: pullChanges,
    pull_platform_threads: pullThreads,
    read_external_booking: readBooking,
    read_platform_thread: readThread,
    reconcile_next_apartment: reconcileNextApartment,
  }),
});
