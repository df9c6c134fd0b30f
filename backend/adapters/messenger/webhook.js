import { createHmac } from 'node:crypto';
import { listOf, parseJson } from '../http-client.js';
import { ourReference, plain, shortDetail } from '../outcomes.js';
import { sameSignature } from '../signatures.js';
import { describeError, reasonOf } from './errors.js';
import { verdictEvents } from './templates.js';

const RECEIPT_STATUSES = {
  sent: 'sent',
  delivered: 'delivered',
  read: 'delivered',
  played: 'delivered',
  failed: 'failed',
};

export const phoneOf = (waId) => (/^\+?\d+$/.test(waId) ? String(waId).replace(/^\+?/, '+') : undefined);

const timeOf = (seconds) => new Date(seconds * 1000).toJSON() ?? new Date().toJSON();

const contactLine = ({ name, phones }) =>
  [name?.formatted_name, ...listOf(phones).map(({ phone }) => phone)].filter(Boolean).join(', ');

function readContent(message) {
  const { type } = message;
  const part = message[type] ?? {};
  switch (type) {
    case 'text':
      return { body: part.body };
    case 'button':
      return { body: part.text };
    case 'interactive':
      return part[part.type]?.title ? { body: part[part.type].title } : { content: { type: 'unsupported' } };
    case 'image':
    case 'document': {
      const mimeType = part.mime_type?.split(';')[0];
      return {
        body: part.caption,
        attachments: [{ source: { mediaId: part.id }, mimeType, fileName: part.filename }],
      };
    }
    case 'audio':
    case 'video':
    case 'sticker':
      return { body: part.caption, content: { type } };
    case 'location': {
      const { latitude, longitude, name, address } = part;
      return { content: { type, latitude, longitude, name, address } };
    }
    case 'reaction':
      return { content: { type, emoji: part.emoji } };
    case 'contacts':
      return { body: listOf(part).map(contactLine).join('\n'), content: { type } };
    case 'order':
      return { body: part.text, content: { type } };
    case 'system':
      return { content: { type: 'new_number' }, newAddress: phoneOf(part.wa_id) };
    default:
      return { content: { type: /^poll/.test(part.type) ? 'poll' : 'unsupported' } };
  }
}

// A withdrawn reaction says nothing, and of the service's own notices only a new number concerns a host.
const isFromGuest = ({ id, type, reaction, system }) =>
  id && (type !== 'system' || system?.wa_id) && (type !== 'reaction' || reaction?.emoji);

function messageEvent(message, contacts) {
  const ids = [message.from, message.from_user_id].filter(Boolean);
  const contact = contacts.find(({ wa_id, user_id }) => ids.includes(wa_id) || ids.includes(user_id));
  const { body, content, attachments, newAddress } = readContent(message);
  return {
    kind: 'message',
    externalId: message.id,
    address: phoneOf(message.from ?? contact?.wa_id) ?? null,
    userId: message.from_user_id ?? contact?.user_id,
    senderName: contact?.profile?.name ?? contact?.profile?.username,
    body: body ?? '',
    at: timeOf(message.timestamp),
    content,
    attachments,
    newAddress,
  };
}

function receiptEvent(receipt) {
  const status = RECEIPT_STATUSES[receipt.status];
  const [error = { title: 'Not delivered' }] = listOf(receipt.errors);
  return {
    kind: 'receipt',
    reference: ourReference(receipt.biz_opaque_callback_data),
    externalId: receipt.id,
    status,
    address: phoneOf(receipt.recipient_id),
    userId: receipt.recipient_user_id,
    ...(status === 'failed' && {
      reason: reasonOf(error.code) ?? 'unreachable',
      detail: shortDetail(describeError(error)),
    }),
  };
}

function eventsOf({ field, value }, entry, { phoneNumberId, businessAccountId }) {
  if (field === 'message_template_status_update' && String(entry.id) === businessAccountId) {
    return verdictEvents({
      name: value?.message_template_name,
      language: value?.message_template_language,
      status: value?.event,
      reason: value?.reason,
    });
  }
  if (field !== 'messages' || String(value?.metadata?.phone_number_id) !== phoneNumberId) return [];
  return [
    ...listOf(value.messages)
      .filter(isFromGuest)
      .map((message) => messageEvent(message, listOf(value.contacts))),
    ...listOf(value.statuses)
      .map(receiptEvent)
      .filter(({ status }) => status),
  ];
}

export function readWebhook(credentials, { headers, rawBody }) {
  const signature = createHmac('sha256', credentials.appSecret).update(rawBody).digest('hex');
  if (!sameSignature(`sha256=${signature}`, headers['x-hub-signature-256'])) return null;
  return plain(
    listOf(parseJson(rawBody.toString())?.entry).flatMap((entry) =>
      listOf(entry.changes).flatMap((change) => eventsOf(change, entry, credentials)),
    ),
  );
}
