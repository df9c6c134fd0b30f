import { createHmac, randomUUID } from 'node:crypto';
import { phoneKey } from '#domain/rules/phone.js';
import { digitsFor, hexFor, isoTime, phoneFor } from '../accounts.js';
import { ERROR_TITLES } from './errors.js';
import { describeInboundFile } from './media.js';
import { findTemplate } from './templates.js';

const WINDOW_MS = 24 * 3600_000;

export const newMessageId = () => `wamid.${btoa(randomUUID())}`;

const secondsOf = (at) => String(Math.floor(Date.parse(isoTime(at)) / 1000));

// The service signs JSON whose other characters are escaped, which is what breaks a careless signature check.
const asciiJson = (value) =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** A business account: its guests, their windows, and the webhooks that it sends. */
export function furnishAccount(account, { service, announce }) {
  const phone = phoneFor('messenger', account.name);
  const credentials = {
    accessToken: `EAA${hexFor('messenger token', account.name)}`,
    phoneNumberId: digitsFor(15, 'number', account.name),
    businessAccountId: digitsFor(15, 'business', account.name),
    appSecret: hexFor('app secret', account.name),
  };
  const metadata = { display_phone_number: phone.slice(1), phone_number_id: credentials.phoneNumberId };
  const userIds = new Map();
  const lastHeard = new Map();

  /** A guest is named by a number or by a user id. */
  function userIdOf(guest) {
    if (!guest.startsWith('+')) return guest;
    return userIds.get(phoneKey(guest)) ?? `ZZ.${digitsFor(16, account.name, phoneKey(guest))}`;
  }

  async function post(field, value) {
    if (!account.webhookUrl) return null;
    const entry = [{ id: credentials.businessAccountId, changes: [{ field, value }] }];
    const body = asciiJson({ object: 'whatsapp_business_account', entry });
    const headers = {
      'content-type': 'application/json',
      'x-hub-signature-256': `sha256=${createHmac('sha256', credentials.appSecret).update(body).digest('hex')}`,
    };
    return (await service.callBack(account.webhookUrl, { method: 'POST', headers, body })).status;
  }

  const postUpdate = (update) => post('messages', { messaging_product: 'whatsapp', metadata, ...update });

  return {
    credentials,
    phone,
    templates: [],
    media: new Map(),
    failsDownloads: false,
    subscribed: false,
    refusesInReply: false,
    holdVerdicts: false,

    async pointAt({ webhookUrl, verifyToken }) {
      const url = new URL(webhookUrl);
      const challenge = digitsFor(9, randomUUID());
      url.searchParams.set('hub.mode', 'subscribe');
      url.searchParams.set('hub.verify_token', verifyToken);
      url.searchParams.set('hub.challenge', challenge);
      const { status, text } = await service.callBack(url.href);
      if (status !== 200 || text !== challenge)
        throw new Error(`The webhook failed the handshake (${status}).`);
      account.webhookUrl = webhookUrl;
    },

    openWindow(guest, at) {
      lastHeard.set(userIdOf(guest), Date.parse(isoTime(at)));
    },

    isWindowOpen: (guest) => Date.now() - lastHeard.get(userIdOf(guest)) < WINDOW_MS,

    guestWrites({
      from,
      userId = userIdOf(from),
      body,
      name = 'Guest',
      id = newMessageId(),
      at,
      content,
      files = [],
    }) {
      const time = isoTime(at);
      if (from) userIds.set(phoneKey(from), userId);
      lastHeard.set(userId, Math.max(Date.parse(time), lastHeard.get(userId) ?? 0));
      const activity = { direction: 'in', to: phone, from: from ?? userId, body, files, at: time };
      announce({ channel: 'messenger', account: account.name, ...activity });

      const waId = from?.slice(1);
      const said = files[0]
        ? describeInboundFile(account, files[0], body)
        : (content ?? { type: 'text', text: { body } });
      return postUpdate({
        contacts: [{ profile: { name }, wa_id: waId, user_id: userId }],
        messages: [{ from: waId, from_user_id: userId, id, timestamp: secondsOf(time), ...said }],
      });
    },

    report(id, status, code = 131026) {
      const message = account.sent.find((sent) => sent.id === id);
      message.status = status;
      const receipt = {
        id,
        status,
        timestamp: secondsOf(),
        recipient_id: message.to.startsWith('+') ? message.to.slice(1) : undefined,
        biz_opaque_callback_data: message.reference,
        ...(status === 'failed'
          ? { errors: [{ code, title: ERROR_TITLES[code], message: ERROR_TITLES[code] }] }
          : { recipient_user_id: userIdOf(message.to) }),
      };
      return postUpdate({ statuses: [receipt] });
    },

    judge(name, language, status, reason = 'NONE') {
      const template = Object.assign(findTemplate(account, name, language), { status, reason });
      return post('message_template_status_update', {
        event: status,
        message_template_id: Number(template.id),
        message_template_name: name,
        message_template_language: template.language.replace('_', '-'),
        reason,
      });
    },
  };
}
