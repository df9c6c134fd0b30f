import { STANDINGS } from '#domain/records/access.js';
import { defineText } from '@/locales';
import { STORE_VERSION } from '@/store/migrations';
import { createHttp } from './http';
import { getPreferredLanguage, restoreLanguage } from './language';
import { createSession } from './session';
import { openWorkspace } from './workspace';

const ACCOUNT_KEY = 'innlet.account';
const SIGN_OUT_OWED_KEY = 'innlet.signOutOwed';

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
  function become(next, closing) {
    const { workspace } = state;
    state = next;
    listeners.forEach((listener) => listener());
    return workspace?.close(closing);
  }

  async function leave(code) {
    const standing = STANDINGS.includes(code) ? code : undefined;
    await Promise.all([
      become({ phase: 'signedOut', standing, isSessionRefused: Boolean(code) }, { erase: true }),
      settings.removeItem(ACCOUNT_KEY),
    ]);
  }

  async function enter(account, accessToken, closeOptions) {
    const onEnded = (code) => state.session === session && leave(code);
    // The previous cache is erased, because this device would not learn of a revocation there.
    const onSwitched = (grant) => state.session === session && enterWithGrant(grant, { erase: true });
    const session = createSession({
      send,
      keychain,
      memberId: account.memberId,
      accessToken,
      onEnded,
      onSwitched,
    });
    await become(
      {
        phase: 'signedIn',
        session,
        workspace: await openWorkspace({ device, session, account }),
      },
      closeOptions,
    );
  }

  async function enterWithGrant({ memberId, workspaceId, accessToken }, closeOptions) {
    const account = { memberId, workspaceId };
    await settings
      .setItem(ACCOUNT_KEY, JSON.stringify({ ...account, version: STORE_VERSION }))
      .catch(throwStorageFull);
    await enter(account, accessToken, closeOptions);
  }

  /** Ends the session on the server too. With no connection, that is tried again at the next start. */
  async function settleSignOut() {
    if (!(await settings.getItem(SIGN_OUT_OWED_KEY))) return;
    await post('/auth/logout', { refreshToken: (await keychain?.read()) ?? undefined });
    await Promise.all([keychain?.clear(), settings.removeItem(SIGN_OUT_OWED_KEY)]);
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** With `takeOver`, another tab that has Innlet open gives way. */
    async start({ takeOver = false } = {}) {
      await restoreLanguage(device);
      const standBack = () => become({ phase: 'elsewhere' });
      if (!(await device.claimStorage({ takeOver, onLost: standBack }))) return standBack();
      const account = JSON.parse(await settings.getItem(ACCOUNT_KEY));
      if (account) return enter(account);
      become({ phase: 'signedOut' });
      await settleSignOut().catch(() => {});
    },

    stop: () => become({ phase: 'starting' }),

    requestAccess: (request) => post('/access-requests', request),

    askForCode: (email) => post('/auth/code', { email }),

    async signIn(email, code) {
      await settleSignOut();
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
      await enterWithGrant(grant);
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
      const recordSignOut = () => settings.setItem(SIGN_OUT_OWED_KEY, 'yes').catch(() => {});
      await recordSignOut();
      await leave();
      // On a full device, the write only succeeds once the cache has been erased.
      await recordSignOut();
      await settleSignOut().catch(() => {});
    },
  };
}
