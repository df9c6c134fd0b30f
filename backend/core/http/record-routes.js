import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { id, instant } from '#domain/records/fields.js';
import { writeOnce } from './write-once.js';

export const withId = z.object({ id });

/** When an edit was made, in epoch milliseconds. A device's clock can't put it in the future. */
export const editTime = (tx, changedAt) =>
  Math.max(1, Math.min(changedAt ? Date.parse(changedAt) : Infinity, tx.now));

/**
 * A record type's routes: GET always, and POST, PATCH and DELETE for the verbs given. Each verb is `true` for
 * the plain write, or the feature's own: `create(tx, values)`, `edit(tx, id, edit, { changedAt })`, `remove(tx, id)`.
 */
export function recordRoutes(app, store, type, verbs) {
  const verb = (name, method) =>
    verbs[name] === true ? (tx, ...rest) => tx[method](type, ...rest) : verbs[name];
  const create = verb('create', 'createAndFinish');
  const edit = verb('edit', 'update');
  const remove = verb('remove', 'remove');
  const one = `/${type.path}/:id`;

  app.get(one, { schema: { params: withId } }, ({ actor, params }) =>
    store.read(actor, (tx) => tx.get(type, params.id)),
  );

  if (create) {
    const body = type.createSchema.extend({ id: id.optional() });
    app.post(`/${type.path}`, { schema: { body } }, async (request, reply) => {
      const values = { ...request.body, id: request.body.id ?? randomUUID() };
      try {
        const record = await writeOnce(store, request, { type, id: values.id }, (tx) => create(tx, values));
        reply.code(201);
        return record;
      } catch (error) {
        // A create that brings its own id is a repeat when that record exists.
        const isTaken = error.constraint === `${type.table}_pkey`;
        const existing = isTaken && (await store.read(request.actor, (tx) => tx.find(type, values.id)));
        if (!existing) throw error;
        return existing;
      }
    });
  }

  if (edit) {
    const body = type.editSchema.extend({ changedAt: instant.optional() });
    app.patch(one, { schema: { params: withId, body } }, (request) => {
      const { changedAt, ...fields } = request.body;
      return writeOnce(store, request, { type, ...request.params }, (tx) =>
        edit(tx, request.params.id, fields, { changedAt: editTime(tx, changedAt) }),
      );
    });
  }

  if (remove) {
    app.delete(one, { schema: { params: withId } }, (request) =>
      writeOnce(store, request, { type, ...request.params }, (tx) => remove(tx, request.params.id)),
    );
  }
}

/** `POST /x/:id/name`, for what is done to a record without being an edit: `work(tx, id, body)`. */
export function actionRoute(app, store, type, name, work, fields = {}) {
  app.post(`/${type.path}/:id/${name}`, { schema: { params: withId, body: z.object(fields) } }, (request) =>
    writeOnce(store, request, { type, ...request.params }, (tx) => work(tx, request.params.id, request.body)),
  );
}
