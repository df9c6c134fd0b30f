import { create as contentDisposition } from 'content-disposition';
import * as z from 'zod';
import { oneOf } from '#domain/records/fields.js';
import { IMAGE_SIZES, PDF } from '#domain/rules/files.js';
import { withId } from '../../core/http/record-routes.js';
import { bearerOf } from '../../core/http/server.js';
import { MEDIA_TOKENS } from '../../core/http/tokens.js';
import { notFound } from '../../core/refusals.js';

/** The query of a route that serves a file. */
const sizeQuery = z.object({ size: oneOf(Object.keys(IMAGE_SIZES)).default('full') });

/** Sends a record's file. The caller checks access and sets the cache headers. */
export async function sendFile(reply, files, { storagePath, mimeType }, size = 'full') {
  const { stream, length } = await files
    .read(storagePath, mimeType === PDF ? 'full' : size)
    .catch((error) => {
      throw error.code === 'ENOENT' ? notFound() : error;
    });
  return reply.type(mimeType).header('content-length', length).send(stream);
}

/** The record of any of `kinds` that has this `id`. Throws a 404 refusal when `actor` may not read it. */
export async function getFileRecord(store, actor, kinds, id) {
  const candidates = await store.read(actor, (tx) => Promise.all(kinds.map(({ type }) => tx.find(type, id))));
  const record = candidates.find((candidate) => candidate?.storagePath);
  if (!record) throw notFound();
  return record;
}

/** `GET /media/:id`, for whoever may read the file's record. */
export function registerDownloadRoute(app, { store, tokens, mediaTokens, adapters }, kinds) {
  const getActor = (request) =>
    bearerOf(request)
      ? tokens.read(bearerOf(request))
      : mediaTokens.read(request.cookies[MEDIA_TOKENS.cookie]);

  app.get('/media/:id', { schema: { params: withId, querystring: sizeQuery } }, async (request, reply) => {
    // The app keeps photos itself, where it can erase them. A browser's cache would outlast signing out.
    reply.header('cache-control', 'no-store');
    const record = await getFileRecord(store, getActor(request), kinds, request.params.id);
    reply.header('content-disposition', contentDisposition(record.fileName, { type: 'inline' }));
    return sendFile(reply, adapters.files, record, request.query.size);
  });
}
