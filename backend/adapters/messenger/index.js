import { createHmac } from 'node:crypto';
import { FormData } from 'undici';
import { defineText } from '#domain/locales/texts.js';
import { accepted, failedCheck, refused } from '../outcomes.js';
import { failureOf } from './errors.js';
import { createMedia } from './media.js';
import { createTemplates, templateContent } from './templates.js';
import { phoneOf, readWebhook } from './webhook.js';

const MAX_TEXT_LENGTH = 4096;

function explainCheck(answer, idField) {
  const { outcome, reason, detail } = failureOf(answer);
  if (outcome !== 'refused' || reason === 'service_down') {
    return failedCheck('accessToken', defineText('WhatsApp is not answering. Try again in a few minutes.'));
  }
  if (detail.includes('appsecret_proof')) {
    return failedCheck(
      'appSecret',
      defineText('This is not the secret of the app that the access token belongs to.'),
    );
  }
  if (reason === 'bad_credentials') {
    return failedCheck(
      'accessToken',
      defineText('WhatsApp does not accept this access token. It may have expired.'),
    );
  }
  if (reason === 'account_problem') {
    return failedCheck(
      'accessToken',
      defineText('This token may not manage that WhatsApp account. Check its permissions.'),
    );
  }
  return failedCheck(
    idField,
    defineText('WhatsApp does not know this ID. Copy it again from the API Setup page.'),
  );
}

/** The WhatsApp Cloud protocol. */
export function createMessenger({ apiUrl, http, downloader }) {
  function call({ accessToken }, path, body) {
    const isJson = body && !(body instanceof FormData);
    return http.call(`${apiUrl.replace(/\/$/, '')}/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${accessToken}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  const { uploadFile, downloadFile } = createMedia({ call, downloader });

  /** Returns the message's `{ content }`, or the `{ failure }` of its file's upload. */
  function prepareContent(credentials, { body, template, file }) {
    if (file) return uploadFile(credentials, file, body);
    if (template) return { content: { type: 'template', template: templateContent(template) } };
    return { content: { type: 'text', text: { body, preview_url: false } } };
  }

  async function check(credentials) {
    // The proof finds a wrong app secret now. Later it would only show as guests' replies never arriving.
    const query = new URLSearchParams({
      fields: 'display_phone_number,verified_name',
      appsecret_proof: createHmac('sha256', credentials.appSecret)
        .update(credentials.accessToken)
        .digest('hex'),
    });
    const number = await call(credentials, `${credentials.phoneNumberId}?${query}`);
    if (!number.ok || !number.json) return explainCheck(number, 'phoneNumberId');

    const subscription = await call(credentials, `${credentials.businessAccountId}/subscribed_apps`, {});
    if (!subscription.ok) return explainCheck(subscription, 'businessAccountId');
    return { ok: true, sender: number.json.display_phone_number ?? number.json.verified_name };
  }

  async function send(credentials, { to, userId, body, template, file, reference }) {
    if (!to && !userId) return refused('no_phone', 'There is no number or user id to write to.');
    if (!template && [...body].length > MAX_TEXT_LENGTH) {
      return refused('too_long', `The limit is ${MAX_TEXT_LENGTH} characters.`);
    }
    const { content, failure } = await prepareContent(credentials, { body, template, file });
    if (failure) return failure;
    const answer = await call(credentials, `${credentials.phoneNumberId}/messages`, {
      messaging_product: 'whatsapp',
      recipient_type: 'individual',
      ...(to ? { to } : { recipient: userId }),
      ...content,
      biz_opaque_callback_data: reference,
    });
    const externalId = answer.json?.messages?.[0]?.id;
    if (!answer.ok || !externalId) return failureOf(answer);
    const contact = answer.json.contacts?.[0];
    return accepted({ externalId, address: phoneOf(contact?.wa_id), userId: contact?.user_id });
  }

  return {
    check,
    send,
    downloadFile,
    readWebhook,
    webhookAnswer: { type: 'text/plain', body: 'OK' },
    ...createTemplates(call),
  };
}
