import * as z from 'zod';
import { RECORD_TYPES } from '#domain/records/index.js';
import { withId } from '../http/record-routes.js';
import { readCursor } from './cursor.js';
import { readPage } from './feed.js';

const { bookings, messages } = RECORD_TYPES;

export function syncRoutes(app, { store, db }) {
  const querystring = z.object({ since: z.string().optional() });
  app.get('/sync', { schema: { querystring } }, async (request, reply) => {
    const cursor = readCursor(request.query.since);
    const page = await readPage({ store, db }, request.actor, cursor);
    return reply.type('application/json; charset=utf-8').send(page);
  });

  // Messages are left out: a thread is paged.
  const partsOfAStay = Object.values(RECORD_TYPES).filter(
    (type) => type !== messages && db.catalogue[type.name].columns.some(({ name }) => name === 'booking_id'),
  );
  app.get('/sync/stays/:id', { schema: { params: withId } }, ({ actor, params }) =>
    store.read(actor, async (tx) => {
      const changes = { bookings: [await tx.get(bookings, params.id)] };
      for (const type of partsOfAStay)
        changes[type.name] = await tx.select(type, 'booking_id = $1', [params.id]);
      return { changes };
    }),
  );
}
