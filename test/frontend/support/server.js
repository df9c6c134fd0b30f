import { overNodeHttp } from './phone';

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

/** An empty workspace's owner, and the key of a channel manager account with one property and one stay. */
export const createChannelManagerAccount = () => call('POST', '/test/channel-manager-accounts', {});

/** Starts a second server on the database that release `version` wrote. Returns `{ url }`. */
export const startReleaseServer = (version) => call('POST', '/test/releases', { version });

export const stopReleaseServer = () => call('DELETE', '/test/releases');

/** A new workspace with one booking. `asOwner(method, path, body)` is another of its owner's devices. */
export async function newStay(fields = { channels: [] }) {
  const { token, ...stay } = await call('POST', '/test/stays', fields);
  const { id, guestPhone, guestEmail } = stay.booking;
  return {
    ...stay,
    asOwner: (method, path, body) => call(method, path, body, token),
    guestWrites: (channel, body, more) =>
      call('POST', `/test/stays/${id}/guest-writes`, {
        channel,
        body,
        from: channel === 'email' ? guestEmail : guestPhone,
        ...more,
      }),
  };
}
