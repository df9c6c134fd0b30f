import { ChannelManagerError, isEchoOf } from '#domain/rules/channel-manager.js';
import { listOf } from '../http-client.js';
import { accepted, refused, retry, unknown } from '../outcomes.js';
import { parseResponse } from './client.js';
import { parseMessage, parseThread } from './parsing.js';

const THREAD_PAGE_SIZE = 25;

const REFUSAL_BY_STATUS = { 401: 'bad_credentials', 403: 'account_problem', 404: 'unreachable' };

function getSendOutcome({ failure, ok, status, json }) {
  if (failure) return failure;
  // A proxy's maintenance page can come with status 200.
  if (status === 201 || (ok && json)) return accepted();
  const detail = `HTTP ${status}: ${json?.detail ?? json?.title ?? 'no details'}`;
  if (status === 429) return retry(detail);
  if (ok || status >= 500) return unknown(detail);
  return refused(REFUSAL_BY_STATUS[status] ?? 'content_refused', detail);
}

export function createMessaging({ sendRequest, listAllPages }) {
  async function listMessages(credentials, externalBookingId) {
    const path = `/api/reservations/${externalBookingId}/messages`;
    const rows = await listAllPages(credentials, path, 'messages', { onlyRelatedToGuest: false });
    return rows.map(parseMessage);
  }

  return {
    listMessages,

    async listThreads(credentials, page) {
      const query = { page_number: page, page_size: THREAD_PAGE_SIZE };
      const response = await sendRequest(credentials, '/api/threads', { query });
      const json = parseResponse(response, ({ threads }) => Array.isArray(threads));
      return { threads: listOf(json.threads).map(parseThread), hasNextPage: page < json.page_count };
    },

    async send(credentials, { externalBookingId, body }) {
      const path = `/api/reservations/${externalBookingId}/messages/send-message-to-guest`;
      // Smoobu parses "<" as the start of a tag and truncates the text there. The full-width form is safe.
      const json = { messageBody: body.replaceAll('<', '＜') };
      return getSendOutcome(await sendRequest(credentials, path, { method: 'POST', json }));
    },

    async findSent(credentials, { externalBookingId, body, since }) {
      try {
        const messages = await listMessages(credentials, externalBookingId);
        return messages
          .filter((message) => isEchoOf(message, { body, attemptedAt: since }))
          .map(({ externalId }) => ({ externalId, status: 'sent' }));
      } catch (error) {
        if (error instanceof ChannelManagerError) return null;
        throw error;
      }
    },
  };
}
