import { defineText } from '#domain/locales/texts.js';
import { connections } from '#domain/records/connections.js';
import { CHANNEL_MANAGER, ChannelManagerError, OUTAGE_MESSAGE } from '#domain/rules/channel-manager.js';
import { systemOf } from '../../core/db/transaction.js';
import { conflict, invalid, notFound, Refusal } from '../../core/refusals.js';
import { connect, disconnect, findConnection } from '../connections/index.js';
import { refreshProperties, saveProperties } from './properties.js';
import { openSession, setConnectionFault } from './session.js';
import { enqueueFullSync, suspendBookingSync } from './sync.js';
import { getWebhookUrl, removeWebhook, removeWebhookAfter } from './webhook.js';

/** Checks and stores `credentials`. A key for another account also disconnects the previous account. */
export async function connectAccount(context, actor, credentials) {
  const { store } = context;
  const adapter = context.adapters.channelManager;
  if (!adapter)
    throw new Refusal(404, 'not_offered', defineText('This server is not set up for a channel manager.'));
  const { ok, sender, properties, field, message } = await adapter.check(credentials);
  if (!ok) throw invalid({ [field]: message });

  const previousSession = await openSession(context, actor.workspaceId);
  const changesAccount = previousSession && previousSession.connection.sender !== sender;
  const connection = await store.write(actor, async (tx) => {
    if (changesAccount) suspendBookingSync(tx);
    const fields = { credentials, sender, readsReplies: true, awaitsWebhook: false };
    const connected = await connect(context, tx, CHANNEL_MANAGER, fields);
    await tx.asSystem(() => saveProperties(tx, properties));
    enqueueFullSync(tx);
    return connected;
  });

  // Removal comes first: `sender` is an email address, so both keys may belong to one account that changed it.
  if (changesAccount) await removeWebhook(context, previousSession);
  if (await adapter.registerWebhook(credentials, getWebhookUrl(context, connection))) return;
  await store.write(systemOf(actor.workspaceId), (tx) =>
    tx.update(connections, connection.id, { awaitsWebhook: true }),
  );
}

export async function disconnectAccount(context, actor) {
  const connection = await context.store.read(actor, (tx) => findConnection(tx, CHANNEL_MANAGER));
  if (!connection) throw notFound();
  await removeWebhookAfter(context, actor.workspaceId, () =>
    context.store.write(actor, (tx) => {
      suspendBookingSync(tx);
      return disconnect(tx, connection);
    }),
  );
}

/** Opens a session and refreshes the property list, so that a host's request reports a refused key or an outage. */
export async function openVerifiedSession(context, workspaceId) {
  const session = await openSession(context, workspaceId);
  if (!session) throw conflict(defineText('Connect Smoobu first.'));
  const saveFault = (reason) => session.write((tx) => setConnectionFault(tx, session.connection, reason));
  try {
    await refreshProperties(session);
  } catch (error) {
    if (!(error instanceof ChannelManagerError)) throw error;
    if (error.reason !== 'bad_credentials') throw new Refusal(503, 'service_down', OUTAGE_MESSAGE);
    await saveFault(error.reason);
    throw conflict(defineText('Smoobu no longer accepts your API key.'));
  }
  await saveFault(null);
  return session;
}
