import { IMAGE_TYPES, MAX_FILE_BYTES, PDF, sanitizeFileName } from './files.js';

export const ATTACHMENT_TYPES = [...IMAGE_TYPES, PDF];

/** The messenger's limit. It applies on every channel, so that a failed message can go by another. */
export const MAX_CAPTION_LENGTH = 1024;

/** The largest stored file that each channel sends, by content type. Booking.com's mail relay takes 15 MB. */
const MAX_BYTES_BY_CHANNEL = {
  messenger: { image: 5_000_000, document: MAX_FILE_BYTES },
  email: { image: 15_000_000, document: 15_000_000 },
};

function getContentType(files) {
  if (files.length > 1) return 'attachments';
  return files[0].mimeType?.startsWith('image/') ? 'image' : 'document';
}

export const hasAttachments = ({ content }) => ['image', 'document', 'attachments'].includes(content?.type);

/** The `content` of a message that carries `files`: what its preview, search and channel limits need. */
export const describeFiles = (files) => ({
  type: getContentType(files),
  fileNames: files.flatMap(({ fileName }) => (fileName ? sanitizeFileName(fileName) : [])),
  sizeBytes: files.reduce((total, { sizeBytes = 0 }) => total + sizeBytes, 0),
});

/** Why `channel` can't send the file of `message` (a key of FAILURE_REASONS), or null. */
export function getFileFailureReason(channel, message) {
  if (!hasAttachments(message)) return null;
  const maxBytes = MAX_BYTES_BY_CHANNEL[channel]?.[message.content.type];
  if (!maxBytes) return 'no_files';
  return message.content.sizeBytes > maxBytes ? 'file_too_large' : null;
}
