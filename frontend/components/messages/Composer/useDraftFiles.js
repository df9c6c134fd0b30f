import { describeFiles } from '#domain/rules/attachments.js';
import { descending } from '#domain/rules/order.js';
import { useServer } from '@/contexts/WorkspaceContext';
import { useUploads } from '@/hooks/useUploads';

/** The message `content` that decides which channels can carry `files`. Photos shrink to fit every channel. */
function getLargestContent(files) {
  if (files.length === 0) return undefined;
  const documents = files.map((file) => describeFiles([file])).filter(({ type }) => type === 'document');
  return documents.sort(descending('sizeBytes'))[0] ?? { type: 'image' };
}

/** The files that are attached in a conversation's composer and not yet sent. */
export function useDraftFiles(conversationId) {
  const { uploads } = useServer();
  const { waiting, refused } = useUploads('attachments', { conversationId });
  const attached = waiting.filter(({ isDraft }) => isDraft);
  const target = {
    type: 'attachments',
    fields: { kind: 'attachment', conversationId },
    options: { isDraft: true, changesOthers: true },
  };

  return {
    target,
    attached,
    refused: refused.filter(({ isDraft }) => isDraft),
    content: getLargestContent(attached),
    add: (files) => uploads.add(target.type, target.fields, files, target.options),

    /** Sends each file as its own message. The first one carries `caption`. */
    send({ caption, ...fields }) {
      attached.forEach(({ id }, index) =>
        uploads.submit(id, { ...fields, body: index === 0 ? caption : '' }),
      );
    },
  };
}
