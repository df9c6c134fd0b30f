import { readPhone } from '#domain/rules/phone.js';

const STOP_WORDS = ['STOP', 'STOPALL', 'UNSUBSCRIBE', 'CANCEL', 'END', 'QUIT', 'REVOKE', 'OPTOUT'];
const START_WORDS = ['START', 'UNSTOP', 'YES'];

export const RECEIPT_STATUSES = {
  sent: 'sent',
  delivered: 'delivered',
  read: 'delivered',
  failed: 'failed',
  undelivered: 'failed',
  canceled: 'failed',
};

function optOutOf(text) {
  const word = text.trim().toUpperCase();
  if (STOP_WORDS.includes(word)) return true;
  return START_WORDS.includes(word) ? false : undefined;
}

export function messageEvent({ sid, from, body, at, optOutType, attachments }) {
  const address = readPhone(from ?? '');
  return {
    kind: 'message',
    externalId: sid,
    address,
    // A short code or a sender's name is no number that can be answered.
    senderName: address ? undefined : from,
    body: body ?? '',
    at,
    attachments: attachments.length > 0 ? attachments : undefined,
    optOut: optOutOf(optOutType || body || ''),
  };
}
