import { hexFor } from './accounts.js';

const getMediaSid = (message, index) => `ME${hexFor(message.id, index)}`;

/** The form fields that announce an inbound message's files. */
export function getMediaFields({ credentials: { url, accountId } }, message) {
  const mediaUrl = `${url}/Accounts/${accountId}/Messages/${message.id}/Media`;
  const fields = message.files.flatMap(({ mimeType }, index) => [
    [`MediaUrl${index}`, `${mediaUrl}/${getMediaSid(message, index)}`],
    [`MediaContentType${index}`, mimeType],
  ]);
  return { NumMedia: message.files.length, ...Object.fromEntries(fields) };
}

/** Responds with a received message's media list, or with the file `mediaSid`. Returns null if there is none. */
export function serveMedia(account, messageSid, mediaSid) {
  const message = account.received.find(({ id }) => id === messageSid);
  if (!message || account.failsDownloads) return null;
  const sids = message.files.map((_, index) => getMediaSid(message, index));
  if (!mediaSid) return { json: { media_list: sids.map((sid) => ({ sid })) } };
  const file = message.files[sids.indexOf(mediaSid)];
  return file ? { headers: { 'content-type': file.mimeType }, bytes: file.bytes } : null;
}
