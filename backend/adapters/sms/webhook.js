import { createHmac } from 'node:crypto';
import { ourReference, plain, shortDetail } from '../outcomes.js';
import { sameSignature } from '../signatures.js';
import { reasonOf } from './errors.js';
import { messageEvent, RECEIPT_STATUSES } from './events.js';
import { listWebhookMedia } from './media.js';

// Without this the gateway gives up on a webhook after one failed try.
const RETRY_FRAGMENT = 'rc=3&rp=ct,rt,5xx';

export function receiptUrl(callbackUrl, reference) {
  const url = new URL(callbackUrl);
  if (reference) url.searchParams.set('reference', reference);
  url.hash ||= RETRY_FRAGMENT;
  return url.href;
}

/** Gateways sign the address with its port or without, and never its fragment. */
function signedUrls({ protocol, hostname, port, pathname, search }) {
  const usualPort = protocol === 'https:' ? 443 : 80;
  return [`:${port || usualPort}`, ''].map(
    (suffix) => `${protocol}//${hostname}${suffix}${pathname}${search}`,
  );
}

function isSigned({ authToken, signingKey }, url, headers, form) {
  const given = headers['x-signalwire-signature'] ?? headers['x-twilio-signature'];
  const fields = new Map();
  for (const [name, value] of form) fields.set(name, (fields.get(name) ?? new Set()).add(name + value));
  const text = [...fields.keys()]
    .sort()
    .flatMap((name) => [...fields.get(name)].sort())
    .join('');
  return signedUrls(url).some((address) =>
    sameSignature(
      createHmac('sha1', signingKey || authToken)
        .update(address + text)
        .digest('base64'),
      given,
    ),
  );
}

const readMessage = (sid, fields) =>
  messageEvent({
    sid,
    from: fields.From,
    at: new Date(),
    body: fields.Body,
    optOutType: fields.OptOutType,
    attachments: listWebhookMedia(fields),
  });

function receiptEvents(sid, theirStatus, { ErrorCode, ErrorMessage }, url) {
  const status = RECEIPT_STATUSES[theirStatus];
  if (!status) return [];
  const fault = status === 'failed' && {
    reason: reasonOf(ErrorCode) ?? 'unreachable',
    detail: shortDetail([ErrorCode, ErrorMessage || theirStatus].filter(Boolean).join(': ')),
  };
  const reference = ourReference(url.searchParams.get('reference'));
  return [{ kind: 'receipt', reference, externalId: sid, status, ...fault }];
}

export function readWebhook(credentials, { url: address, headers, rawBody }) {
  const url = new URL(address);
  const form = new URLSearchParams(rawBody.toString());
  if (!isSigned(credentials, url, headers, form)) return null;

  const fields = Object.fromEntries(form);
  const sid = fields.MessageSid || fields.SmsSid;
  const status = fields.MessageStatus || fields.SmsStatus || 'received';
  if (!sid) return [];
  return plain(status === 'received' ? [readMessage(sid, fields)] : receiptEvents(sid, status, fields, url));
}
