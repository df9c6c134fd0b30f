import { defineText } from '#domain/locales/texts.js';
import { CHANNEL_MANAGER_SCHEMA, connections } from '#domain/records/connections.js';
import { IMPORT_SCHEMA } from '#domain/records/external-properties.js';
import { CHANNEL_MANAGER, ChannelManagerError } from '#domain/rules/channel-manager.js';
import { systemOf } from '../../core/db/transaction.js';
import { CONNECTION_CHECK_RATE_LIMIT } from '../../core/http/server.js';
import { conflict, invalid, notFound, Refusal } from '../../core/refusals.js';
import { connect, disconnect, findConnection } from '../connections/index.js';
import { startImport } from './import.js';
import { refreshProperties, saveProperties } from './properties.js';
import { enqueueRead } from './queue.js';
import { openSession, setConnectionFault } from './session.js';
import { suspendBookingSync } from './sync.js';
import { getWebhookUrl, removeWebhookAfter } from './webhook.js';

const PATH = `/connections/${CHANNEL_MANAGER}`;

/** Refreshes the property list during a host's request, so that a refused key or an outage is reported at once. */
async function verifyConnection(session) {
  if (!session) throw conflict(defineText('Connect Smoobu first.'));
  const saveFault = (reason) => session.write((tx) => setConnectionFault(tx, session.connection, reason));
  try {
    await refreshProperties(session);
    await saveFault(null);
  } catch (error) {
    if (!(error instanceof ChannelManagerError)) throw error;
    if (error.reason !== 'bad_credentials') {
      throw new Refusal(
        503,
        'service_down',
        defineText('Smoobu is not answering. Try again in a few minutes.'),
      );
    }
    await saveFault(error.reason);
    throw conflict(defineText('Smoobu no longer accepts your API key.'));
  }
}

function enqueueFullSync(tx) {
  enqueueRead(tx, 'pull_channel_manager');
  enqueueRead(tx, 'reconcile_next_apartment');
}

export function registerRoutes(app, context) {
  const { store } = context;
  const adapter = context.adapters.channelManager;

  app.addHook('preValidation', async ({ actor }) => {
    await store.read(actor, (tx) => tx.require('host'));
  });

  async function getStatus(actor) {
    const connection = await store.read(actor, (tx) => findConnection(tx, CHANNEL_MANAGER));
    const status = { offered: Boolean(adapter), kind: CHANNEL_MANAGER, status: 'disconnected' };
    return connection ? { ...status, ...connection, webhookUrl: getWebhookUrl(context, connection) } : status;
  }

  app.get(PATH, ({ actor }) => getStatus(actor));

  const connectOptions = { schema: { body: CHANNEL_MANAGER_SCHEMA }, config: CONNECTION_CHECK_RATE_LIMIT };
  app.put(PATH, connectOptions, async ({ actor, body: credentials }) => {
    if (!adapter)
      throw new Refusal(404, 'not_offered', defineText('This server is not set up for a channel manager.'));
    const { ok, sender, properties, field, message } = await adapter.check(credentials);
    if (!ok) throw invalid({ [field]: message });
    const connection = await store.write(actor, async (tx) => {
      const fields = { credentials, sender, readsReplies: true, awaitsWebhook: false };
      const connected = await connect(context, tx, CHANNEL_MANAGER, fields);
      await tx.asSystem(() => saveProperties(tx, properties));
      enqueueFullSync(tx);
      return connected;
    });
    if (!(await adapter.registerWebhook(credentials, getWebhookUrl(context, connection)))) {
      await store.write(systemOf(actor.workspaceId), (tx) =>
        tx.update(connections, connection.id, { awaitsWebhook: true }),
      );
    }
    return getStatus(actor);
  });

  app.delete(PATH, async ({ actor }) => {
    const connection = await store.read(actor, (tx) => findConnection(tx, CHANNEL_MANAGER));
    if (!connection) throw notFound();
    await removeWebhookAfter(context, actor.workspaceId, () =>
      store.write(actor, (tx) => {
        suspendBookingSync(tx);
        return disconnect(tx, connection);
      }),
    );
    return getStatus(actor);
  });

  app.post(`${PATH}/sync`, async ({ actor }) => {
    const session = await openSession(context, actor.workspaceId);
    await verifyConnection(session);
    await session.write(enqueueFullSync);
    return getStatus(actor);
  });

  app.post(`${PATH}/import`, { schema: { body: IMPORT_SCHEMA } }, async ({ actor, body }) => {
    const session = await openSession(context, actor.workspaceId);
    await verifyConnection(session);
    return { properties: await session.write((tx) => startImport(tx, body.mapping)) };
  });
}
