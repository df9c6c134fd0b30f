import { listOf } from '../http-client.js';

const MAX_MEDIA_COUNT = 10;

/** The attachments that an inbound webhook's form `fields` name. */
export const listWebhookMedia = (fields) =>
  Object.keys(fields)
    .filter((name) => /^MediaUrl\d$/.test(name))
    .sort()
    .map((name) => ({ source: { url: fields[name] }, mimeType: fields[name.replace('Url', 'ContentType')] }));

/** The attachments of a row in the gateway's message list, which only counts them. */
export const listRowMedia = ({ sid, num_media: mediaCount }) =>
  Array.from({ length: Math.min(Number(mediaCount) || 0, MAX_MEDIA_COUNT) }, (_, index) => ({
    source: { messageSid: sid, index },
  }));

export const getAuthHeaders = ({ accountId, authToken }) => ({
  authorization: `Basic ${Buffer.from(`${accountId}:${authToken}`).toString('base64')}`,
});

async function findMediaUrl(http, credentials, { messageSid, index }) {
  const { url, accountId } = credentials;
  const mediaUrl = `${url}/Accounts/${accountId}/Messages/${encodeURIComponent(messageSid)}/Media`;
  const { json } = await http.call(`${mediaUrl}.json`, { headers: getAuthHeaders(credentials) });
  const media = listOf(json?.media_list)[index];
  return media && `${mediaUrl}/${encodeURIComponent(media.sid)}`;
}

/** Downloads one MMS file. The credentials go only to the gateway's own origin. */
export async function downloadMedia({ http, downloader }, credentials, source) {
  const url = source.url ?? (await findMediaUrl(http, credentials, source));
  if (!URL.canParse(url)) return { fault: 'unavailable' };
  const isGatewayOrigin = new URL(url).origin === new URL(credentials.url).origin;
  return downloader.download(url, isGatewayOrigin ? getAuthHeaders(credentials) : {});
}
