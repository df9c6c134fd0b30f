import { attachments } from '#domain/records/attachments.js';
import { actionRoute, recordRoutes } from '../../core/http/record-routes.js';
import { downloadAttachment } from './download.js';
import { retryDownload } from './service.js';

export { addIncomingAttachments, createFileReader, listAttachments } from './service.js';

export const attachmentsFeature = (context) => ({
  routes(app) {
    recordRoutes(app, context.store, attachments, {});
    actionRoute(app, context.store, attachments, 'retry', retryDownload);
  },
  outsideJobs: { download_attachment: (job) => downloadAttachment(context, job) },
});
