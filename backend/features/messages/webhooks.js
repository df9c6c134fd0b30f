import * as z from 'zod';
import { systemOf } from '../../core/db/transaction.js';
import { withId } from '../../core/http/record-routes.js';
import { forbidden, notFound } from '../../core/refusals.js';
import { confirmWebhook, connectionAt } from '../connections/index.js';
import { enqueueEvents } from './incoming.js';

// The messenger batches up to 3 MB.
const MAX_BODY_BYTES = 4_000_000;

const handshake = z.object({ 'hub.verify_token': z.string(), 'hub.challenge': z.string().max(200) });

export function webhookRoutes(app, context) {
  const { store, adapters, config } = context;

  // Signatures are over the bytes as they came.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_, body) => body);

  async function connectionFor(channel, request) {
    const connection = adapters[channel] && (await connectionAt(context, channel, request.params.id));
    if (!connection) throw notFound();
    return connection;
  }

  app.get(
    '/webhooks/messenger/:id',
    { schema: { params: withId, querystring: handshake } },
    async (request, reply) => {
      const connection = await connectionFor('messenger', request);
      if (request.query['hub.verify_token'] !== connection.verifyToken)
        throw forbidden('The verify token is wrong.');
      await confirmWebhook(context, connection);
      return reply.type('text/plain').send(request.query['hub.challenge']);
    },
  );

  for (const channel of ['messenger', 'sms']) {
    const options = { schema: { params: withId }, bodyLimit: MAX_BODY_BYTES };
    app.post(`/webhooks/${channel}/:id`, options, async (request, reply) => {
      const connection = await connectionFor(channel, request);
      const { credentials, workspaceId } = connection;
      const events = adapters[channel].readWebhook(credentials, {
        url: config.publicUrl + request.url,
        headers: request.headers,
        rawBody: request.body ?? Buffer.alloc(0),
      });
      if (!events) throw forbidden('The signature is wrong.');
      await store.write(systemOf(workspaceId), (tx) => enqueueEvents(tx, channel, events));
      await confirmWebhook(context, connection);
      const { type, body } = adapters[channel].webhookAnswer;
      return reply.type(type).send(body);
    });
  }
}
