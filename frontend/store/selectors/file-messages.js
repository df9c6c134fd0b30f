import { createSelector } from '@reduxjs/toolkit';
import { describeFiles } from '#domain/rules/attachments.js';

/** The messages that the upload queue has yet to create, shaped like records. Each has its queue entry as `upload`. */
export const selectUploadingMessages = createSelector(
  (state) => state.uploads.entries,
  (state) => state.account.memberId,
  (entries, authorId) =>
    entries
      .filter(({ type, isDraft }) => type === 'attachments' && !isDraft)
      .map((upload) => ({
        ...upload.fields,
        id: upload.id,
        direction: 'out',
        status: 'queued',
        content: describeFiles([upload]),
        createdAt: new Date(upload.submittedAt).toISOString(),
        waiting: true,
        refusal: upload.refusal,
        authorId,
        upload,
      })),
);
