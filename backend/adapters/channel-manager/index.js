import { defineText } from '#domain/locales/texts.js';
import { OUTAGE_MESSAGE } from '#domain/rules/channel-manager.js';
import { addDays, getDateInZone } from '#domain/rules/stays.js';
import { listOf } from '../http-client.js';
import { failedCheck } from '../outcomes.js';
import { createClient, parseResponse } from './client.js';
import { createMessaging } from './messages.js';
import {
  parseBooking,
  parseProperty,
  parsePropertyDetails,
  parseWebhook,
  SERVICE_TIME_ZONE,
} from './parsing.js';

const BOOKING_PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 1000;
const WEBHOOKS_PATH = '/api/users/webhooks';

const CHECK_MESSAGE_BY_STATUS = {
  401: defineText('Smoobu does not accept this key and secret. Copy both again, or create a new key.'),
  403: defineText('Smoobu refuses API access for this account. Check your plan and the key’s permissions.'),
};

/** A proxy's 404 page has no JSON body, and says nothing about the resource. */
const isNotFound = ({ status, json }) => status === 404 && Boolean(json);

/**
 * The channel manager's interface, over Smoobu's API. Reads throw ChannelManagerError, and their results omit
 * empty and invalid fields. `check`, `send` and `findSent` give the same results as the other channels' adapters.
 */
export function createChannelManager({ apiUrl, http }) {
  const sendRequest = createClient({ apiUrl, http });

  /** The rows under `key` on every page. A list whose booking or property was deleted is empty. */
  async function listAllPages(credentials, path, key, query) {
    const rows = [];
    for (let page = 1; page <= MAX_PAGE_COUNT; page += 1) {
      const response = await sendRequest(credentials, path, { query: { ...query, page } });
      if (isNotFound(response)) break;
      const json = parseResponse(response, (body) => Array.isArray(body[key]));
      rows.push(...listOf(json[key]));
      const hasNextPage = json[key].length > 0 && page < json.page_count;
      if (!hasNextPage) break;
    }
    return rows.filter((row) => row.id);
  }

  async function listBookings(credentials, filter) {
    const query = { ...filter, pageSize: BOOKING_PAGE_SIZE, showCancellation: true };
    return (await listAllPages(credentials, '/api/reservations', 'bookings', query)).map(parseBooking);
  }

  async function listProperties(credentials) {
    const response = await sendRequest(credentials, '/api/apartments');
    const json = parseResponse(response, ({ apartments }) => Array.isArray(apartments));
    return listOf(json.apartments).map(parseProperty);
  }

  async function findWebhook(credentials, webhookUrl) {
    const { json } = await sendRequest(credentials, WEBHOOKS_PATH);
    return listOf(json?.webhooks).find((webhook) => webhook.webhookUrl === webhookUrl);
  }

  return {
    async check(credentials) {
      const { ok, status, json: user } = await sendRequest(credentials, '/api/me');
      if (!ok || !user?.id) return failedCheck('apiKey', CHECK_MESSAGE_BY_STATUS[status] ?? OUTAGE_MESSAGE);
      // Without this permission every other call succeeds, with empty guest fields and message bodies.
      if ((await sendRequest(credentials, '/api/guests')).status === 403) {
        return failedCheck(
          'apiKey',
          defineText(
            'This key can’t read guests or their messages. Give it the Guest Data permission in Smoobu.',
          ),
        );
      }
      return listProperties(credentials).then(
        (properties) => ({ ok: true, sender: String(user.email ?? user.id), properties }),
        () => failedCheck('apiKey', OUTAGE_MESSAGE),
      );
    },

    listProperties,

    async getPropertyDetails(credentials, externalPropertyId) {
      const response = await sendRequest(credentials, `/api/apartments/${externalPropertyId}`);
      return parsePropertyDetails(isNotFound(response) ? {} : parseResponse(response, Boolean));
    },

    /** One property's bookings that overlap the dates `from` to `to`. */
    listPropertyBookings: (credentials, externalPropertyId, { from, to }) =>
      listBookings(credentials, { apartmentId: externalPropertyId, from, to }),

    // The filter works by day in an undocumented time zone, so it starts one day early.
    listChangedBookings: (credentials, since) =>
      listBookings(credentials, { modifiedFrom: addDays(getDateInZone(SERVICE_TIME_ZONE, since), -1) }),

    /** Null when the booking was deleted. */
    async getBooking(credentials, externalBookingId) {
      const response = await sendRequest(credentials, `/api/reservations/${externalBookingId}`);
      return isNotFound(response) ? null : parseBooking(parseResponse(response, ({ id }) => id));
    },

    /** Resolves to whether `webhookUrl` is registered afterwards. */
    async registerWebhook(credentials, webhookUrl) {
      if (await findWebhook(credentials, webhookUrl)) return true;
      await sendRequest(credentials, WEBHOOKS_PATH, { method: 'POST', json: { webhookUrl } });
      return Boolean(await findWebhook(credentials, webhookUrl));
    },

    async removeWebhook(credentials, webhookUrl) {
      const webhook = await findWebhook(credentials, webhookUrl);
      if (webhook) await sendRequest(credentials, `${WEBHOOKS_PATH}/${webhook.id}`, { method: 'DELETE' });
    },

    parseWebhook,
    ...createMessaging({ sendRequest, listAllPages }),
  };
}
