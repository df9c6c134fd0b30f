import { defineText } from '#domain/locales/texts.js';
import { listOf } from '../http-client.js';
import { accepted, failedCheck, plain, refused } from '../outcomes.js';
import { failureOf } from './errors.js';
import { messageEvent, RECEIPT_STATUSES } from './events.js';
import { downloadMedia, getAuthHeaders, listRowMedia } from './media.js';
import { readWebhook, receiptUrl } from './webhook.js';

const MAX_TEXT_LENGTH = 1600;
const PAGE_SIZE = 100;
const MAX_PAGES = 50;

// The gateway's clock is not ours, and its times are in whole seconds.
const CLOCK_MARGIN_MS = 60_000;

const sameText = (one, other) => String(one).replace(/\s/g, '') === other.replace(/\s/g, '');

function explainCheck({ failure, status }) {
  if (failure?.outcome === 'refused') return failedCheck('url', failure.detail);
  if (failure || status === 429 || status >= 500) {
    return failedCheck(
      'url',
      defineText('The gateway is not answering. Check its address, or try again in a few minutes.'),
    );
  }
  if (status === 401 || status === 403) {
    return failedCheck('authToken', defineText('The gateway does not accept this account ID and token.'));
  }
  return failedCheck(
    'url',
    defineText('No SMS account was found at this address. Check it and the account ID.'),
  );
}

/** The Twilio-compatible Messages protocol. */
export function createSms({ http, downloader }) {
  const call = ({ url, accountId, authToken }, { search = '', form }) =>
    http.call(`${url}/Accounts/${accountId}/Messages.json${search}`, {
      method: form ? 'POST' : 'GET',
      headers: {
        ...getAuthHeaders({ accountId, authToken }),
        ...(form && { 'content-type': 'application/x-www-form-urlencoded' }),
      },
      body: form?.toString(),
    });

  /** Newest first. The gateway's own date filter would hide messages that are still queued. */
  async function listSince(credentials, to, since) {
    const earliest = new Date(since) - CLOCK_MARGIN_MS;
    const isOlder = (row) => Date.parse(row.date_created) < earliest;
    const rows = [];
    let search = `?${new URLSearchParams({ To: to, PageSize: PAGE_SIZE })}`;
    for (let page = 0; search && page < MAX_PAGES; page += 1) {
      const { ok, json } = await call(credentials, { search });
      if (!ok || !Array.isArray(json?.messages)) return null;
      rows.push(...listOf(json.messages));
      if (!rows.length || isOlder(rows.at(-1))) break;
      // Only the next page's query is taken, so that an answer can't lead the token elsewhere.
      search = /\?.+/.exec(json.next_page_uri)?.[0];
    }
    return rows.filter((row) => !isOlder(row));
  }

  return {
    async check(credentials) {
      const answer = await call(credentials, { search: '?PageSize=1' });
      const isGateway = answer.ok && Array.isArray(answer.json?.messages);
      return isGateway ? { ok: true, sender: credentials.from } : explainCheck(answer);
    },

    async send(credentials, { to, body, reference, callbackUrl }) {
      if (!to) return refused('no_phone', 'There is no number to write to.');
      if (body.length > MAX_TEXT_LENGTH)
        return refused('too_long', `The limit is ${MAX_TEXT_LENGTH} characters.`);
      const form = new URLSearchParams({ To: to, From: credentials.from, Body: body });
      if (callbackUrl) form.set('StatusCallback', receiptUrl(callbackUrl, reference));
      const answer = await call(credentials, { form });
      return answer.ok && answer.json?.sid ? accepted({ externalId: answer.json.sid }) : failureOf(answer);
    },

    async findSent(credentials, { to, body, since }) {
      const rows = await listSince(credentials, to, since);
      if (!rows) return null;
      return rows
        .filter((row) => row.to === to && sameText(row.body, body))
        .map((row) => ({ externalId: row.sid, status: RECEIPT_STATUSES[row.status] ?? 'sent' }));
    },

    async listReceived(credentials, { since }) {
      // Guests can't answer a sender's name.
      if (!credentials.from.startsWith('+')) return [];
      const rows = await listSince(credentials, credentials.from, since);
      if (!rows) return null;
      const received = rows.filter((row) => row.direction === 'inbound').reverse();
      return plain(
        received.map((row) =>
          messageEvent({
            sid: row.sid,
            from: row.from,
            body: row.body,
            at: new Date(Date.parse(row.date_created) || Date.now()),
            attachments: listRowMedia(row),
          }),
        ),
      );
    },

    downloadFile: (credentials, source) => downloadMedia({ http, downloader }, credentials, source),

    readWebhook,
    // A plain-text answer would be texted to the guest.
    webhookAnswer: { type: 'text/xml', body: '<Response/>' },
  };
}
