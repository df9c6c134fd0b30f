import { timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { systemOf } from '../../core/db/transaction.js';
import { withId } from '../../core/http/record-routes.js';
import { notFound } from '../../core/refusals.js';
import { confirmWebhook, connectionAt } from '../connections/index.js';
import { enqueueRead } from './queue.js';
import { openSession } from './session.js';

const PATH = `/webhooks/${CHANNEL_MANAGER}`;

// Rate updates go to the same URL, and list every day's price.
const MAX_BODY_BYTES = 4_000_000;

const TASK_BY_KIND = { booking: 'read_external_booking', thread: 'read_platform_thread' };

const getToken = ({ secrets }, connectionId) => secrets.digest('channel manager webhooks', connectionId);

/** Pushes are unsigned, so the URL carries a secret token. It stays the same after reconnecting. */
export const getWebhookUrl = (context, { id }) =>
  `${context.config.publicUrl}${PATH}/${id}/${getToken(context, id)}`;

export const removeWebhook = (context, { adapter, credentials, connection }) =>
  adapter.removeWebhook(credentials, getWebhookUrl(context, connection));

/** Runs `eraseKey()`, a write that deletes the stored key, and then unregisters the webhook with that key. */
export async function removeWebhookAfter(context, workspaceId, eraseKey) {
  const session = await openSession(context, workspaceId);
  const result = await eraseKey();
  if (session) await removeWebhook(context, session);
  return result;
}

function hasValidToken(context, { id, token }) {
  const [expected, actual] = [Buffer.from(getToken(context, id)), Buffer.from(token)];
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}

export function registerWebhookRoute(app, context) {
  const adapter = context.adapters.channelManager;
  if (!adapter) return;
  const options = { schema: { params: withId.extend({ token: z.string() }) }, bodyLimit: MAX_BODY_BYTES };

  app.post(`${PATH}/:id/:token`, options, async ({ params, body }) => {
    const connection =
      hasValidToken(context, params) && (await connectionAt(context, CHANNEL_MANAGER, params.id));
    if (!connection) throw notFound();
    const push = adapter.parseWebhook(body);
    if (push) {
      await context.store.write(systemOf(connection.workspaceId), (tx) =>
        enqueueRead(tx, TASK_BY_KIND[push.kind], { externalBookingId: push.externalBookingId }),
      );
    }
    await confirmWebhook(context, connection);
    return { status: 'ok' };
  });
}
