import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { defineText } from '#domain/locales/texts.js';
import { attachments } from '#domain/records/attachments.js';
import { DOCUMENT_KINDS, DOCUMENT_MIME_TYPES, documents } from '#domain/records/documents.js';
import { id, oneOf } from '#domain/records/fields.js';
import { writeOnce } from '../../core/http/write-once.js';
import { conflict } from '../../core/refusals.js';
import { storeFile } from '../media/index.js';

const body = z.object({ attachmentId: id, kind: oneOf(DOCUMENT_KINDS), id: id.optional() });

async function getSourceAttachment(tx, attachmentId) {
  await tx.require('documents');
  const attachment = await tx.get(attachments, attachmentId);
  if (!attachment.bookingId) throw conflict(defineText('Link this conversation to a booking first.'));
  if (attachment.status !== 'stored')
    throw conflict(defineText('This file has not arrived, so it can’t be filed.'));
  return attachment;
}

/** `POST /documents` files a message attachment on its booking. The document gets its own copy of the file. */
export function registerFilingRoute(app, context) {
  const { store, adapters } = context;

  app.post('/documents', { schema: { body } }, async (request, reply) => {
    const { attachmentId, kind, id: documentId = randomUUID() } = request.body;
    const { bookingId, storagePath, fileName } = await store.read(request.actor, (tx) =>
      getSourceAttachment(tx, attachmentId),
    );
    const { stream } = await adapters.files.read(storagePath, 'full');

    async function createDocument(prepareFile) {
      const file = await prepareFile(fileName, DOCUMENT_MIME_TYPES);
      const values = { id: documentId, bookingId, kind, attachmentId, ...file };
      return writeOnce(
        store,
        request,
        { type: documents, id: documentId },
        async (tx) => (await tx.find(documents, documentId)) ?? tx.create(documents, values),
      );
    }

    const document = await storeFile(context, request.actor, stream, createDocument).finally(() =>
      stream.destroy(),
    );
    reply.code(201);
    return document;
  });
}
