import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { createPhone, overNodeHttp, SERVER_URL } from './phone';

async function call(method, url, body, token) {
  const headers = { 'content-type': body && 'application/json', authorization: token && `Bearer ${token}` };
  return (await overNodeHttp({ method, url, headers, data: JSON.stringify(body) })).data;
}

export const codeFor = async (email) => (await call('POST', '/test/code', { email })).code;

/** Signs a phone in by the real routes, and returns the grant. */
export async function logIn(email, { name: deviceName, timeZone, language }) {
  await call('POST', '/auth/code', { email });
  return call('POST', '/auth/login', { email, code: await codeFor(email), deviceName, timeZone, language });
}

/** Signs `email` in on another device. Returns its `(method, path, body)` request function. */
export async function createClient(email) {
  const { accessToken } = await logIn(email, createPhone());
  return (method, path, body) => call(method, path, body, accessToken);
}

/** Waits until every job that is due has run. */
export const settleJobs = () => call('POST', '/test/settle', {});

/** The owner of a new, empty workspace. Returns `{ email }`. */
export const createOwner = () => call('POST', '/test/owners', {});

/** The HTTP status with which a file is served to the holder of `accessToken`. */
export async function getMediaStatus({ id }, accessToken) {
  const request = get(`${SERVER_URL}/media/${id}`, { headers: { authorization: `Bearer ${accessToken}` } });
  const [response] = await once(request, 'response');
  return response.resume().statusCode;
}

/** The account of `ownerEmail` at a stand-in `service`: 'messenger', 'sms', 'mail' or 'channelManager'. */
export function openStandIn(service, ownerEmail) {
  const path = `/test/stand-ins/${service}/${ownerEmail.split('@')[0]}`;
  const bindMethod = (method) => (argument) => call('POST', `${path}/${method}`, { argument });
  return {
    getSentBodies: async () => (await call('GET', `${path}/sent`)).map(({ body }) => body),
    getCredentials: () => call('GET', `${path}/credentials`),
    setCredentials: (credentials) => call('PUT', `${path}/credentials`, credentials),
    failNext: bindMethod('failNext'),
    revoke: bindMethod('revoke'),
    addProperty: bindMethod('addProperty'),
    storeBooking: bindMethod('storeBooking'),
    createBooking: bindMethod('createBooking'),
  };
}

/**
 * A new workspace's owner, and a channel manager `account` with one property, which is imported if `isConnected`.
 * `stayFields` describe Lucía's stay there from tomorrow.
 */
export async function createChannelManagerAccount({ isConnected = false } = {}) {
  const fixture = await call('POST', '/test/channel-manager-accounts', { isConnected });
  return { ...fixture, account: openStandIn('channelManager', fixture.email) };
}

/** Starts a second server on the database that release `version` wrote. Returns `{ url }`. */
export const startReleaseServer = (version) => call('POST', '/test/releases', { version });

/** Starts a second server with other `settings`. Returns its `url` and the `grant` of an owner. */
export const startSecondServer = (settings) => call('POST', '/test/second-server', settings);

export const stopSecondServer = () => call('DELETE', '/test/second-server');

/** A new workspace with one booking. `asOwner(method, path, body)` is another of its owner's devices. */
export async function newStay(fields = { channels: [] }) {
  const { token, ...stay } = await call('POST', '/test/stays', fields);
  const { id, guestPhone, guestEmail } = stay.booking;
  return {
    ...stay,
    asOwner: (method, path, body) => call(method, path, body, token),
    sms: openStandIn('sms', stay.email),
    /** Invites a provider of the stay's apartment, unless `memberFields` say otherwise. */
    inviteMember: (memberFields) =>
      call(
        'POST',
        '/members',
        { email: `${randomUUID()}@example.com`, apartmentIds: [stay.apartment.id], ...memberFields },
        token,
      ),
    addApartmentPhoto: (photoFields) => call('POST', `/test/stays/${id}/apartment-photos`, photoFields),
    sendPhotoAsGuest: (body) => call('POST', `/test/stays/${id}/guest-photos`, { body }),
    guestWrites: (channel, body, more) =>
      call('POST', `/test/stays/${id}/guest-writes`, {
        channel,
        body,
        from: channel === 'email' ? guestEmail : guestPhone,
        ...more,
      }),
  };
}
