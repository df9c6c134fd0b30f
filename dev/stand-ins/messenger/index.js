import { createHmac } from 'node:crypto';
import { createAccounts, isoTime } from '../accounts.js';
import { startHttpService } from '../http-service.js';
import { furnishAccount, newMessageId } from './account.js';
import { graphError } from './errors.js';
import { receiveUpload, serveMedia } from './media.js';
import { textForGuest, listTemplates, takeTemplate } from './templates.js';

const VERSION = 'v26.0';
const WINDOW_SHUT = 131047;

const FAULT_ANSWERS = {
  refuse: graphError(131026),
  'rate-limit': graphError(130429),
  'server-error': graphError(131000),
  nonsense: { fault: 'nonsense' },
  hang: { fault: 'hang' },
};

function describeNumber({ credentials, phone, name }, url) {
  const proof = url.searchParams.get('appsecret_proof');
  if (
    proof &&
    proof !== createHmac('sha256', credentials.appSecret).update(credentials.accessToken).digest('hex')
  ) {
    return graphError(100, { message: 'Invalid appsecret_proof provided in the API argument' });
  }
  return { json: { id: credentials.phoneNumberId, display_phone_number: phone, verified_name: name } };
}

function readMedia(account, { id, caption = '', filename }) {
  const file = account.media.get(id);
  if (!file) return { code: 131053 };
  if ([...caption].length > 1024) return { code: 100 };
  return { body: caption, files: [{ ...file, fileName: filename ?? file.fileName }] };
}

function readContent(account, { to, recipient, text, template, image, document }) {
  if (to ? !/^\+\d{7,15}$/.test(to) : !recipient) return { code: 131009 };
  if (template) return textForGuest(account, template);
  if (image || document) return readMedia(account, image ?? document);
  return text?.body && [...text.body].length <= 4096 ? { body: text.body } : { code: 100 };
}

/** A service that speaks the WhatsApp Cloud protocol. */
export async function startMessenger({ port, announce }) {
  const accounts = createAccounts((account) => furnishAccount(account, { service, announce }));
  const service = await startHttpService(port, answer);

  function takeMessage(account, request) {
    const fault = account.faults.shift();
    if (FAULT_ANSWERS[fault]) return FAULT_ANSWERS[fault];
    const { body, files, code } = readContent(account, request);
    if (code) return graphError(code);
    const to = request.to ?? request.recipient;
    const isShutOut = !request.template && !account.isWindowOpen(to);
    if (isShutOut && account.refusesInReply) return graphError(WINDOW_SHUT);

    const [id, at] = [newMessageId(), isoTime()];
    const reference = request.biz_opaque_callback_data;
    account.sent.push({
      id,
      to,
      body,
      files,
      at,
      status: 'accepted',
      template: request.template?.name,
      reference,
    });
    announce({
      channel: 'messenger',
      account: account.name,
      direction: 'out',
      to,
      from: account.phone,
      body,
      files,
      at,
    });

    async function afterwards() {
      if (account.holdReceipts) return;
      if (isShutOut) await account.report(id, 'failed', WINDOW_SHUT);
      else if (fault === 'late') await account.report(id, 'failed');
      else for (const status of ['sent', 'delivered']) await account.report(id, status);
    }
    const contacts = [{ input: to, ...(request.to ? { wa_id: to.slice(1) } : { user_id: to }) }];
    return { json: { messaging_product: 'whatsapp', contacts, messages: [{ id }] }, fault, afterwards };
  }

  function answer({ method, url, headers, body, bytes }) {
    const account = accounts.signIn(({ accessToken }) => headers.authorization === `Bearer ${accessToken}`);
    if (!account) return graphError(190);
    const number = `/${VERSION}/${account.credentials.phoneNumberId}`;
    const business = `/${VERSION}/${account.credentials.businessAccountId}`;
    const mediaId = url.pathname.split('/').at(-1);
    if (account.media.has(mediaId))
      return serveMedia(account, mediaId, new URL(url.pathname, service.origin));

    switch (`${method} ${url.pathname}`) {
      case `GET ${number}`:
        return describeNumber(account, url);
      case `POST ${number}/messages`:
        return takeMessage(account, JSON.parse(body));
      case `POST ${number}/media`:
        return receiveUpload(account, { headers, bytes });
      case `POST ${business}/subscribed_apps`:
        account.subscribed = true;
        return { json: { success: true } };
      case `GET ${business}/message_templates`:
        return listTemplates(account, url);
      case `POST ${business}/message_templates`:
        return takeTemplate(account, JSON.parse(body));
      default:
        return graphError(100, {
          message: 'Unsupported request. The object does not exist.',
          error_subcode: 33,
        });
    }
  }

  return { apiUrl: `${service.origin}/${VERSION}`, openAccount: accounts.open, close: service.close };
}
