import { DOCUMENT_KINDS, DOCUMENT_MIME_TYPES, documents } from '#domain/records/documents.js';
import { recordRoutes } from '../../core/http/record-routes.js';
import { registerFilingRoute } from './filing.js';
import { deleteExpiredFiles } from './retention.js';

export const bookingDocuments = {
  type: documents,
  names: DOCUMENT_KINDS,
  parent: 'bookingId',
  types: DOCUMENT_MIME_TYPES,
  schema: documents.createSchema.omit({ pinned: true }),
  create: (tx, values) => tx.create(documents, values),
};

export const documentsFeature = (context) => ({
  routes(app) {
    recordRoutes(app, context.store, documents, { edit: true, remove: true });
    registerFilingRoute(app, context);
  },
  schedule: { delete_expired_files: '40 3 * * *' },
  jobs: { delete_expired_files: () => deleteExpiredFiles(context) },
});
