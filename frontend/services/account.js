import { STANDINGS } from '#domain/records/access.js';
import { defineText } from '@/locales';
import { STORE_VERSION } from '@/store/migrations';
import { createHttp } from './http';
import { getPreferredLanguage, restoreLanguage } from './language';
import { createSession } from './session';
import { openWorkspace } from './workspace';

const ACCOUNT_KEY = 'innlet.account';
const PENDING_SIGN_OUT_KEY = 'innlet.signOutOwed';

function throwStorageFull(cause) {
  throw new Error(defineText('This device’s storage is full. Free some space, then sign in again.'), {
    cause,
  });
}

/**
 * Who is signed in on this device. Its state's `phase` is 'starting', 'elsewhere' (open in another tab),
 * 'signedOut' (with `isSessionRefused` and any `standing`, when the server ended the session)
 * or 'signedIn' (with their `workspace`).
 */
export function createAccount(device) {
  const { settings, keychain } = device;
  const send = createHttp(device);
  const post = (url, data) => send({ method: 'post', url, data });
  const listeners = new Set();
  let state = { phase: 'starting' };

  /** Moves to another phase, closing the workspace that was open. */
  function changePhase(nextState, closeOptions) {
    const { workspace } = state;
    state = nextState;
    listeners.forEach((listener) => listener());
    return workspace?.close(closeOptions);
  }

  async function closeSession(code) {
    const standing = STANDINGS.includes(code) ? code : undefined;
    await Promise.all([
      changePhase({ phase: 'signedOut', standing, isSessionRefused: Boolean(code) }, { erase: true }),
      settings.removeItem(ACCOUNT_KEY),
    ]);
  }

  async function openSession(account, accessToken, closeOptions) {
    const onEnded = (code) => state.session === session && closeSession(code);
    // The previous cache is erased, because this device would not learn of a revocation there.
    const onSwitched = (grant) => state.session === session && openSessionWithGrant(grant, { erase: true });
    const session = createSession({
      send,
      keychain,
      memberId: account.memberId,
      accessToken,
      onEnded,
      onSwitched,
    });
    await changePhase(
      {
        phase: 'signedIn',
        session,
        workspace: await openWorkspace({ device, session, account }),
      },
      closeOptions,
    );
  }

  async function openSessionWithGrant({ memberId, workspaceId, accessToken }, closeOptions) {
    const account = { memberId, workspaceId };
    await settings
      .setItem(ACCOUNT_KEY, JSON.stringify({ ...account, version: STORE_VERSION }))
      .catch(throwStorageFull);
    await openSession(account, accessToken, closeOptions);
  }

  /** Ends the session on the server too. With no connection, that is tried again at the next start. */
  async function sendPendingSignOut() {
    if (!(await settings.getItem(PENDING_SIGN_OUT_KEY))) return;
    await post('/auth/logout', { refreshToken: (await keychain?.read()) ?? undefined });
    await Promise.all([keychain?.clear(), settings.removeItem(PENDING_SIGN_OUT_KEY)]);
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** With `takeOver`, the storage lock is taken from another tab that has Innlet open. */
    async start({ takeOver = false } = {}) {
      await restoreLanguage(device);
      const yieldToOtherTab = () => changePhase({ phase: 'elsewhere' });
      if (!(await device.claimStorage({ takeOver, onLost: yieldToOtherTab }))) return yieldToOtherTab();
      const account = JSON.parse(await settings.getItem(ACCOUNT_KEY));
      if (account) return openSession(account);
      changePhase({ phase: 'signedOut' });
      await sendPendingSignOut().catch(() => {});
    },

    stop: () => changePhase({ phase: 'starting' }),

    requestAccess: (request) => post('/access-requests', request),

    askForCode: (email) => post('/auth/code', { email }),

    async signIn(email, code) {
      await sendPendingSignOut();
      const { name: deviceName, timeZone } = device;
      const language = await getPreferredLanguage(device);
      const grant = await post('/auth/login', {
        email,
        code,
        deviceName,
        timeZone,
        language,
        cookie: !keychain,
      });
      await keychain?.write(grant.refreshToken).catch(throwStorageFull);
      await openSessionWithGrant(grant);
    },

    /** Moves this device's session to `memberId`. The previous member's outbox and uploads stay stored. */
    async switchWorkspace(memberId) {
      const { session } = state;
      await session.request({ method: 'post', url: `/memberships/${memberId}/switch`, data: {} });
      // The refresh opens the new workspace through onSwitched, and then rejects for the replaced session.
      await session.renewToken().catch((error) => {
        if (state.session === session) throw error;
      });
    },

    async signOut() {
      const recordSignOut = () => settings.setItem(PENDING_SIGN_OUT_KEY, 'yes').catch(() => {});
      await recordSignOut();
      await closeSession();
      // On a full device, the write only succeeds once the cache has been erased.
      await recordSignOut();
      await sendPendingSignOut().catch(() => {});
    },
  };
}
