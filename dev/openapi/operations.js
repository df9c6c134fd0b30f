import { DOCUMENT_KINDS } from '#domain/records/documents.js';
import { RECORD_TYPES } from '#domain/records/index.js';
import { CHANNELS } from '#domain/rules/fallback.js';
import { ACTION_SUMMARIES, OTHER_SUMMARIES } from './summaries.js';

const VERB_BY_METHOD = { GET: 'Read', POST: 'Create', PATCH: 'Edit', DELETE: 'Delete' };

const describeId = (description) => ({ type: 'string', format: 'uuid', description });

// POST /media validates its fields while it streams the file, so the route declares no body schema.
const UPLOAD_OPERATION = {
  consumes: ['multipart/form-data'],
  body: {
    type: 'object',
    required: ['kind', 'file'],
    properties: {
      kind: { type: 'string', enum: ['photo', 'attachment', ...DOCUMENT_KINDS] },
      file: { type: 'string', format: 'binary' },
      id: describeId('The id of the new record'),
      apartmentId: describeId('The parent of an apartment’s photo'),
      taskId: describeId('The parent of a proof photo'),
      bookingId: describeId('The parent of a document'),
      conversationId: describeId('The parent of an attachment'),
      album: { type: 'string', enum: ['gallery', 'team'], description: 'For an apartment’s photo' },
      caption: { type: 'string', description: 'For a photo' },
      channel: { type: 'string', enum: CHANNELS, description: 'Required for an attachment' },
      body: { type: 'string', description: 'The text that is sent with an attachment' },
    },
  },
};

const describeJson = (description, schemaName) => ({
  description,
  content: { 'application/json': { schema: { $ref: `${schemaName}#` } } },
});

function getSummaryAndResponse({ key, method, url }) {
  if (OTHER_SUMMARIES[key]) {
    const [summary, description] = OTHER_SUMMARIES[key];
    // For the type `null`, @fastify/swagger emits a description without a content schema.
    return { summary, response: { description, type: 'null' } };
  }
  const [, path, , action] = url.split('/');
  const type = Object.values(RECORD_TYPES).find((candidate) => candidate.path === path);
  if (!type || (action && !ACTION_SUMMARIES[key])) throw new Error(`dev/openapi/summaries.js lacks ${key}`);
  return {
    summary: ACTION_SUMMARIES[key] ?? `${VERB_BY_METHOD[method]} a record in ${type.name}`,
    response: describeJson('The record', type.name),
  };
}

/** The parts of `route`'s operation that its zod schemas do not give, in @fastify/swagger's schema format. */
export function describeOperation(route) {
  const { summary, response } = getSummaryAndResponse(route);
  // GET /media/:id checks the token itself, because it also accepts a cookie.
  const needsToken = route.requiresSignIn || route.key === 'GET /media/:id';
  return {
    summary,
    tags: [route.url.split('/')[1] || 'app'],
    security: needsToken ? [{ accessToken: [] }] : [],
    response: { '2xx': response, '4xx': describeJson('A refusal', 'error') },
    ...(route.key === 'POST /media' && UPLOAD_OPERATION),
  };
}
