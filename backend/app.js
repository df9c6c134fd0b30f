import { createStore } from './core/db/store.js';
import { addCommonPlugins, createHttpServer, limitPublicRate, requireSignIn } from './core/http/server.js';
import { ACCESS_TOKENS, createTokens, MEDIA_TOKENS } from './core/http/tokens.js';
import { serveWebApp } from './core/http/web-app.js';
import { housekeeping } from './core/jobs/housekeeping.js';
import { startJobs } from './core/jobs/runner.js';
import { createSecrets } from './core/secrets.js';
import { listenForChanges } from './core/sync/changes.js';
import { syncRoutes } from './core/sync/routes.js';
import { serveSockets } from './core/sync/sockets.js';
import { accessFeature } from './features/access/index.js';
import { alertsFeature } from './features/alerts/index.js';
import { apartmentsFeature } from './features/apartments/index.js';
import { approvalsFeature } from './features/approvals/index.js';
import { attachmentsFeature } from './features/attachments/index.js';
import { bookingsFeature } from './features/bookings/index.js';
import { callsFeature } from './features/calls/index.js';
import { channelManagerFeature, createPlatformSender } from './features/channel-manager/index.js';
import { connectionsFeature } from './features/connections/index.js';
import { bookingDocuments, documentsFeature } from './features/documents/index.js';
import { guestPagesFeature, withStayLinks } from './features/guest-pages/index.js';
import { mediaFeature } from './features/media/index.js';
import { membersFeature } from './features/members/index.js';
import { createSenders, messageAttachments, messagesFeature, withFiles } from './features/messages/index.js';
import { notesFeature } from './features/notes/index.js';
import { schedulingFeature } from './features/scheduling/index.js';
import { searchFeature } from './features/search/index.js';
import { apartmentPhotos, photosFeature, taskPhotos } from './features/photos/index.js';
import { shoppingFeature } from './features/shopping/index.js';
import { stockFeature } from './features/stock/index.js';
import { tasksFeature } from './features/tasks/index.js';
import { templatesFeature } from './features/templates/index.js';
import { workspacesFeature } from './features/workspaces/index.js';
import { REACTIONS } from './reactions.js';

/**
 * A feature may have `routes` (signed in), `publicRoutes`, `jobs`, `outsideJobs` (those that wait on another
 * service), `deliveryJobs` (sends to guests), a `schedule` for them, and `start`, which gives the function that
 * stops what it started.
 */
const createFeatures = (context) => [
  accessFeature(context),
  alertsFeature(context),
  apartmentsFeature(context),
  approvalsFeature(context),
  attachmentsFeature(context),
  bookingsFeature(context),
  callsFeature(context),
  channelManagerFeature(context),
  connectionsFeature(context),
  documentsFeature(context),
  guestPagesFeature(context),
  housekeeping(context),
  mediaFeature(context, [apartmentPhotos, taskPhotos, bookingDocuments, messageAttachments]),
  membersFeature(context),
  messagesFeature(
    context,
    withStayLinks(
      context,
      withFiles(context, { ...createSenders(context), platform: createPlatformSender(context) }),
    ),
  ),
  notesFeature(context),
  schedulingFeature(context),
  photosFeature(context),
  searchFeature(context),
  shoppingFeature(context),
  stockFeature(context),
  tasksFeature(context),
  templatesFeature(context),
  workspacesFeature(context),
];

/** Builds the server. Its jobs start when it is ready, and closing it finishes the work in hand. */
export async function buildServer({ config, db, clock, adapters, webRoot, logStream }) {
  const app = createHttpServer(config, logStream);
  const secrets = createSecrets(config.appSecret);
  const context = {
    config,
    db,
    clock,
    adapters,
    secrets,
    log: app.log,
    tokens: createTokens({ secrets, clock }, ACCESS_TOKENS),
    mediaTokens: createTokens({ secrets, clock }, MEDIA_TOKENS),
    store: createStore({ db, clock, reactions: REACTIONS }),
    changes: await listenForChanges(db, app.log),
  };
  const features = createFeatures(context);
  const mount = (parent, kind) =>
    features.forEach((feature) => parent.register(async (scope) => feature[kind]?.(scope)));

  app.register(async (site) => {
    await addCommonPlugins(site, config);
    site.get('/', (_, reply) => reply.redirect('/app/'));
    if (webRoot) serveWebApp(site, webRoot);

    site.register(async (anonymous) => {
      await limitPublicRate(anonymous, context);
      anonymous.get('/health', () => db.owner.query('select').then(() => ({ status: 'ok' })));
      serveSockets(anonymous, context);
      mount(anonymous, 'publicRoutes');
    });

    site.register(async (signedIn) => {
      await requireSignIn(signedIn, context);
      syncRoutes(signedIn, context);
      mount(signedIn, 'routes');
    });
  });

  const stoppers = [context.changes.stop];
  app.addHook('onReady', async () => {
    stoppers.push((await startJobs({ ...context, features })).stop);
    for (const { start } of features) if (start) stoppers.push(await start());
  });
  app.addHook('onClose', () => Promise.all(stoppers.map((stop) => stop())));
  return app;
}
