import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { TEST_SCHEMAS } from '#domain/records/connections.js';
import { conversations } from '#domain/records/conversations.js';
import { id, instant, oneOf, requiredText } from '#domain/records/fields.js';
import { messages } from '#domain/records/messages.js';
import { CHANNELS } from '#domain/rules/fallback.js';
import { actionRoute, recordRoutes, withId } from '../../core/http/record-routes.js';
import { writeOnce } from '../../core/http/write-once.js';
import { listAttachments } from '../attachments/index.js';
import { linkConversation, unlinkSender } from './linking.js';
import { dismissMessage, queueMessage, queueTest, retryMessage } from './outgoing.js';

const THREAD_PAGE = 100;
// A page reaches further when a search has found something far back.
const LONGEST_THREAD_PAGE = 5000;

const COUNT_SINCE = 'select count(*)::int from messages where conversation_id = $1 and posted_at >= $2';

export function messageRoutes(app, { store }) {
  recordRoutes(app, store, messages, { create: queueMessage });
  recordRoutes(app, store, conversations, { edit: true, remove: true });

  actionRoute(app, store, messages, 'retry', retryMessage, { channel: oneOf(CHANNELS).optional() });
  actionRoute(app, store, messages, 'dismiss', dismissMessage);
  actionRoute(app, store, conversations, 'link', linkConversation, { bookingId: id });
  actionRoute(app, store, conversations, 'unlink', unlinkSender, { senderHandle: requiredText(300) });

  const querystring = z.object({ before: instant.optional(), reaching: instant.optional() });
  app.get('/sync/threads/:id', { schema: { params: withId, querystring } }, ({ actor, params, query }) =>
    store.read(actor, async (tx) => {
      const conversation = await tx.get(conversations, params.id);
      const [{ count }] = await tx.query(COUNT_SINCE, [params.id, query.reaching ?? 'infinity']);
      const size = Math.min(count + THREAD_PAGE, LONGEST_THREAD_PAGE);
      const page = await tx.select(
        messages,
        'conversation_id = $1 and posted_at < $2 order by posted_at desc limit $3',
        [params.id, query.before ?? 'infinity', size],
      );
      const attachments = await listAttachments(
        tx,
        page.map((message) => message.id),
      );
      return {
        changes: { conversations: [conversation], messages: page, attachments },
        more: page.length === size,
      };
    }),
  );

  for (const [channel, body] of Object.entries(TEST_SCHEMAS)) {
    app.post(`/connections/${channel}/test`, { schema: { body } }, (request) => {
      const test = { id: randomUUID(), channel, to: request.body.to };
      return writeOnce(store, request, { type: messages, id: test.id }, (tx) => queueTest(tx, test));
    });
  }
}
