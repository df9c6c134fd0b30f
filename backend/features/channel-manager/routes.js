import { CHANNEL_MANAGER_SCHEMA } from '#domain/records/connections.js';
import { IMPORT_SCHEMA } from '#domain/records/external-properties.js';
import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { CONNECTION_CHECK_RATE_LIMIT } from '../../core/http/server.js';
import { findConnection } from '../connections/index.js';
import { connectAccount, disconnectAccount, openVerifiedSession } from './connection.js';
import { startImport } from './import.js';
import { enqueueFullSync } from './sync.js';
import { getWebhookUrl } from './webhook.js';

const PATH = `/connections/${CHANNEL_MANAGER}`;

export function registerRoutes(app, context) {
  const { store, adapters } = context;

  app.addHook('preValidation', async ({ actor }) => {
    await store.read(actor, (tx) => tx.require('host'));
  });

  async function getStatus(actor) {
    const connection = await store.read(actor, (tx) => findConnection(tx, CHANNEL_MANAGER));
    const status = {
      offered: Boolean(adapters.channelManager),
      kind: CHANNEL_MANAGER,
      status: 'disconnected',
    };
    return connection ? { ...status, ...connection, webhookUrl: getWebhookUrl(context, connection) } : status;
  }

  app.get(PATH, ({ actor }) => getStatus(actor));

  const connectOptions = { schema: { body: CHANNEL_MANAGER_SCHEMA }, config: CONNECTION_CHECK_RATE_LIMIT };
  app.put(PATH, connectOptions, async ({ actor, body }) => {
    await connectAccount(context, actor, body);
    return getStatus(actor);
  });

  app.delete(PATH, async ({ actor }) => {
    await disconnectAccount(context, actor);
    return getStatus(actor);
  });

  app.post(`${PATH}/sync`, async ({ actor }) => {
    const session = await openVerifiedSession(context, actor.workspaceId);
    await session.write(enqueueFullSync);
    return getStatus(actor);
  });

  app.post(`${PATH}/import`, { schema: { body: IMPORT_SCHEMA } }, async ({ actor, body }) => {
    const session = await openVerifiedSession(context, actor.workspaceId);
    return { properties: await session.write((tx) => startImport(tx, body.mapping)) };
  });
}
