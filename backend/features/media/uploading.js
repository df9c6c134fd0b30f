import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import * as z from 'zod';
import { defineText } from '#domain/locales/texts.js';
import { id, oneOf } from '#domain/records/fields.js';
import { MAX_FILE_BYTES } from '#domain/rules/files.js';
import { parse } from '../../core/http/validation.js';
import { writeOnce } from '../../core/http/write-once.js';
import { invalid } from '../../core/refusals.js';
import { createTruncatedError, storeFile, createTooLargeError } from './storing.js';

// One byte over, so that a file which the parser cut short is still seen to be too large.
const LIMITS = { fileSize: MAX_FILE_BYTES + 1, fields: 12, fieldSize: 4096 };
const MAX_REQUEST_BYTES = MAX_FILE_BYTES + 64 * 1024;

/** Reads a form's text into `fields` as far as its next file, and gives that file. */
async function readUpToFile(parts, fields) {
  const next = () => parts.next().catch(() => Promise.reject(createTruncatedError()));
  for (let step = await next(); !step.done; step = await next()) {
    if (step.value.type === 'file') return step.value;
    fields[step.value.fieldname] = step.value.value;
  }
  return null;
}

/** `POST /media`. Its fields may come before or after the file. */
export async function registerUploadRoute(app, context, kinds) {
  const { store } = context;
  const envelope = z.object({
    kind: oneOf([...new Set(kinds.flatMap(({ names }) => names))]),
    id: id.optional(),
    fileName: z.string().optional(),
  });

  async function createRecord(request, fields, prepare) {
    const { kind: name, id: recordId = randomUUID(), fileName = '' } = parse(envelope, fields);
    const matchingKinds = kinds.filter(({ names }) => names.includes(name));
    const { type, schema, types, create } =
      matchingKinds.find(({ parent }) => fields[parent]) ?? matchingKinds[0];
    const values = { ...parse(schema, fields), id: recordId };

    const file = await prepare(fileName, types);
    return writeOnce(
      store,
      request,
      { type, id: recordId },
      async (tx) => (await tx.find(type, recordId)) ?? create(tx, { ...values, ...file }),
    );
  }

  await app.register(multipart, { limits: LIMITS, throwFileSizeLimit: false });

  app.post('/media', async (request, reply) => {
    if (request.headers['content-length'] > MAX_REQUEST_BYTES) throw createTooLargeError();
    const parts = request.parts();
    const fields = {};
    const part = request.isMultipart() && (await readUpToFile(parts, fields));
    if (!part) throw invalid({ file: defineText('Choose a file.') });
    try {
      const record = await storeFile(context, request.actor, part.file, async (prepare) => {
        if (await readUpToFile(parts, fields))
          throw invalid({ file: defineText('Send one file at a time.') });
        return createRecord(request, { fileName: part.filename, ...fields }, prepare);
      });
      reply.code(201);
      return record;
    } finally {
      // A client reads the response only after the rest of its request has been consumed.
      request.raw.unpipe().resume();
    }
  });
}
