import { STANDINGS } from '#domain/records/access.js';
import { ApiError } from './http';

/**
 * Makes calls as a signed-in member. Only a refused refresh ends the session, through `onEnded(code)`.
 * Without a `keychain` the refresh token is a cookie that the browser keeps.
 */
export function createSession({ send, keychain, memberId, accessToken: firstToken, onEnded }) {
  let accessToken = firstToken;
  let refreshing = null;

  function end(code) {
    onEnded(code);
    // Not a refusal of whatever call was under way, which stays in the outbox.
    return new ApiError({ code: 'signed_out', message: 'Sign in again to continue.' });
  }

  async function refresh() {
    const data = { refreshToken: (await keychain?.read()) ?? undefined };
    const grant = await send({ method: 'post', url: '/auth/refresh', data }).catch((error) => {
      throw error.isRefusal ? end(error.code) : error;
    });
    if (grant.memberId !== memberId) throw end('signed_out');
    await keychain?.write(grant.refreshToken);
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

  return { token, request };
}
