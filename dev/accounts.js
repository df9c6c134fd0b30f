import { apiClient } from './api-client.js';

const TOKEN_FRESH_MS = 10 * 60_000;

/** The newest sign-in code that the mail stand-in took for an address. */
export const lastCodeFor = ({ standIns }, email) =>
  standIns.mail.serverMail
    .findLast((mail) => mail.to === email && /\d{6}/.test(mail.subject))
    ?.subject.match(/\d{6}/)[0];

/** Scripted sign-ins all come from one client address, which the rate limits would block. */
export const resetRateLimits = ({ db }) => db.owner.query('delete from throttles');

export async function askForCode(stack, email) {
  await apiClient(stack.url).post('/auth/code', { email });
  return lastCodeFor(stack, email);
}

/** Signs in by the real routes. Gives an API client that keeps its token fresh, with the ids and `token()`. */
export async function signIn(stack, email) {
  const anonymous = apiClient(stack.url);
  let grant = await anonymous.post('/auth/login', { email, code: await askForCode(stack, email) });
  let grantedAt = stack.clock.now();
  async function token() {
    if (stack.clock.now() - grantedAt > TOKEN_FRESH_MS) {
      grant = await anonymous.post('/auth/refresh', grant);
      grantedAt = stack.clock.now();
    }
    return grant.accessToken;
  }
  return {
    ...apiClient(stack.url, token),
    token,
    getRefreshToken: () => grant.refreshToken,
    email,
    memberId: grant.memberId,
    workspaceId: grant.workspaceId,
  };
}

/** Asks for access, has the operator approve, and signs the owner in. */
export async function openWorkspace(stack, request) {
  await apiClient(stack.url).post('/access-requests', request);
  await stack.operator.approve(request.email);
  return signIn(stack, request.email);
}

const STAND_IN_OF = { messenger: 'messenger', sms: 'sms', email: 'mail' };

/** Connects a host's channels to stand-in accounts of their own, and gives those accounts by channel. */
export async function connectChannels({ standIns }, host, channels = Object.keys(STAND_IN_OF)) {
  const accounts = {};
  for (const channel of channels) {
    const account = standIns[STAND_IN_OF[channel]].openAccount(host.email.split('@')[0]);
    await account.pointAt(await host.put(`/connections/${channel}`, account.credentials));
    accounts[channel] = account;
  }
  return accounts;
}
