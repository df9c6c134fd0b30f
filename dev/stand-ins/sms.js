import { createHmac, randomUUID } from 'node:crypto';
import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { createAccounts, hexFor, isoTime, phoneFor } from './accounts.js';
import { startHttpService, withoutFragment } from './http-service.js';
import { getMediaFields, serveMedia } from './sms-media.js';

const STOP = /^(stop|stopall|unsubscribe|cancel|end|quit|revoke|optout)$/i;
const START = /^(start|unstop|yes)$/i;

const error = (status, code, message) => ({ status, json: { code, message, status } });

// An account's messages, one message's media list, or one of its files.
const RESOURCE_PATH =
  /^\/2010-04-01\/Accounts\/([\w-]+)\/Messages(?:\.json|\/([\w-]+)\/Media(?:\.json|\/(\w+)))$/;

const NOT_FOUND = error(404, 20404, 'The requested resource was not found');

const FAULT_ANSWERS = {
  refuse: error(400, 21211, "Invalid 'To' Phone Number"),
  'rate-limit': error(429, 20429, 'Too Many Requests'),
  'server-error': error(500, 20500, 'Internal Server Error'),
  nonsense: { fault: 'nonsense' },
  hang: { fault: 'hang' },
};

const wireStatus = (status) => (status === 'failed' ? 'undelivered' : status);

const resourceOf = ({ id, to, from, body, files = [], at, status }) => ({
  sid: id,
  to,
  from,
  body,
  num_media: String(files.length),
  status: wireStatus(status),
  direction: status === 'received' ? 'inbound' : 'outbound-api',
  error_code: status === 'failed' ? 30003 : null,
  date_created: new Date(at).toUTCString().replace('GMT', '+0000'),
});

function refusalOf(account, { To = '', From, Body }) {
  if (From !== account.credentials.from && !/[a-z]/i.test(From ?? '')) {
    return error(400, 21606, "The 'From' number is not a message-capable number of this account");
  }
  if (!isPossiblePhoneNumber(To)) return FAULT_ANSWERS.refuse;
  if (account.optedOut.has(To)) return error(400, 21610, 'Attempt to send to unsubscribed recipient');
  if (!Body) return error(400, 21602, 'Message body is required');
  return Body.length > 1600 ? error(400, 21617, 'The message body exceeds the 1600 character limit') : null;
}

function listMessages(account, { pathname, searchParams }) {
  const { To, From, PageSize = 50, Page = 0 } = Object.fromEntries(searchParams);
  const matches = [...account.sent, ...account.received]
    .filter(({ to, from }) => (!To || to === To) && (!From || from === From))
    .sort((one, other) => one.at.localeCompare(other.at))
    .reverse();
  const nextPage = Number(Page) + 1;
  searchParams.set('Page', nextPage);
  return {
    json: {
      messages: matches.slice(Page * PageSize, nextPage * PageSize).map(resourceOf),
      next_page_uri: matches.length > nextPage * PageSize ? `${pathname}?${searchParams}` : null,
    },
  };
}

/** A gateway that speaks the Twilio-compatible Messages protocol. */
export async function startSms({ port, announce }) {
  const accounts = createAccounts((account) => ({
    credentials: {
      url: `${service.origin}/2010-04-01`,
      accountId: `AC${hexFor('sms account', account.name)}`,
      authToken: hexFor('sms token', account.name),
      from: phoneFor('sms', account.name),
    },
    received: [],
    failsDownloads: false,
    optedOut: new Set(),
    guestWrites: (message) => guestWrites(account, message),
    report: (id, status) => report(account, id, status),
  }));
  const service = await startHttpService(port, answer);

  const tell = (account, direction, { to, from, body, files, at }) =>
    announce({ channel: 'sms', account: account.name, direction, to, from, body, files, at });

  async function postSigned({ credentials }, url, { id, to, from }, extraFields) {
    if (!url) return null;
    const form = new URLSearchParams({
      AccountSid: credentials.accountId,
      MessageSid: id,
      From: from,
      To: to,
      ...extraFields,
    });
    form.sort();
    const signed = withoutFragment(url) + [...form].flat().join('');
    const headers = {
      'content-type': 'application/x-www-form-urlencoded',
      'x-twilio-signature': createHmac('sha1', credentials.authToken).update(signed).digest('base64'),
    };
    return (await service.callBack(url, { method: 'POST', headers, body: String(form) })).status;
  }

  function report(account, id, status) {
    const message = account.sent.find((sent) => sent.id === id);
    message.status = status;
    return postSigned(account, message.callbackUrl, message, {
      MessageStatus: wireStatus(status),
      SmsStatus: wireStatus(status),
      ...(status === 'failed' && { ErrorCode: 30003 }),
    });
  }

  function guestWrites(account, { from, body, files = [], id = `SM${hexFor(randomUUID())}`, at, missed }) {
    const message = {
      id,
      from,
      to: account.credentials.from,
      body,
      files,
      at: isoTime(at),
      status: 'received',
    };
    if (!account.received.some((earlier) => earlier.id === id)) {
      account.received.push(message);
      if (STOP.test(body.trim())) account.optedOut.add(from);
      if (START.test(body.trim())) account.optedOut.delete(from);
      tell(account, 'in', message);
    }
    const fields = { Body: body, SmsStatus: 'received', FromCity: '', ...getMediaFields(account, message) };
    return postSigned(account, missed ? null : account.webhookUrl, message, fields);
  }

  function takeMessage(account, form) {
    const fault = account.faults.shift();
    const refusal = FAULT_ANSWERS[fault] ?? refusalOf(account, form);
    if (refusal) return refusal;

    const { To: to, From: from, Body: body, StatusCallback: callbackUrl } = form;
    const message = {
      id: `SM${hexFor(randomUUID())}`,
      to,
      from,
      body,
      at: isoTime(),
      status: 'queued',
      callbackUrl,
    };
    account.sent.push(message);
    tell(account, 'out', message);

    async function afterwards() {
      if (account.holdReceipts) return;
      await report(account, message.id, 'sent');
      await report(account, message.id, fault === 'late' ? 'failed' : 'delivered');
    }
    return { status: 201, json: resourceOf(message), fault, afterwards };
  }

  function answer({ method, url, headers, body }) {
    const [, id, messageSid, mediaSid] = RESOURCE_PATH.exec(url.pathname) ?? [];
    if (!id) return NOT_FOUND;
    const account = accounts.signIn(
      ({ accountId, authToken }) =>
        accountId === id && headers.authorization === `Basic ${btoa(`${id}:${authToken}`)}`,
    );
    if (!account) return error(401, 20003, 'Authenticate');
    if (messageSid) return serveMedia(account, messageSid, mediaSid) ?? NOT_FOUND;
    if (method === 'GET') return listMessages(account, url);
    return takeMessage(account, Object.fromEntries(new URLSearchParams(body)));
  }

  return { openAccount: accounts.open, close: service.close };
}
