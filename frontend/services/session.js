import { STANDINGS } from '#domain/records/access.js';
import { defineText } from '@/locales';
import { ApiError } from './http';

// Not a refusal of the request in flight, so that request stays in the outbox.
const createSignedOutError = () =>
  new ApiError({ code: 'signed_out', message: defineText('Sign in again to continue.') });

/**
 * Makes calls as a signed-in member. Only a refused refresh ends the session, through `onEnded(code)`.
 * A refresh that names another member, after a workspace switch, is passed to `onSwitched(grant)`.
 * Without a `keychain` the refresh token is a cookie that the browser keeps.
 */
export function createSession({ send, keychain, memberId, accessToken: firstToken, onEnded, onSwitched }) {
  let accessToken = firstToken;
  let refreshing = null;
  let isSwitched = false;

  function end(code) {
    onEnded(code);
    return createSignedOutError();
  }

  async function refresh() {
    if (isSwitched) throw createSignedOutError();
    const data = { refreshToken: (await keychain?.read()) ?? undefined };
    const grant = await send({ method: 'post', url: '/auth/refresh', data }).catch((error) => {
      throw error.isRefusal ? end(error.code) : error;
    });
    // On a full device the write fails. The stored token stays valid, because its successor is never used.
    await keychain?.write(grant.refreshToken).catch(() => {});
    if (grant.memberId !== memberId) {
      isSwitched = true;
      await onSwitched(grant);
      throw createSignedOutError();
    }
    accessToken = grant.accessToken;
    return accessToken;
  }

  /** A token other than `spent`. Calls that need one at the same time share a refresh. */
  async function token(spent) {
    if (accessToken && accessToken !== spent) return accessToken;
    accessToken = null;
    refreshing ??= refresh().finally(() => (refreshing = null));
    return refreshing;
  }

  async function request(config) {
    const sendWith = (bearer) =>
      send({ ...config, headers: { ...config.headers, Authorization: `Bearer ${bearer}` } });
    const used = await token();
    try {
      return await sendWith(used);
    } catch (error) {
      if (error.status !== 401 && !STANDINGS.includes(error.code)) throw error;
      return sendWith(await token(used));
    }
  }

  return { token, request, renewToken: () => token(accessToken) };
}
