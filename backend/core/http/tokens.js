import { createSigner, createVerifier } from 'fast-jwt';
import { signedOut } from '../refusals.js';

export const ACCESS_TOKENS = { purpose: 'access tokens', lifetimeSeconds: 15 * 60 };

/** Image tags and links can't send a header, so a browser has a cookie that is good for `GET /media` alone. */
export const MEDIA_TOKENS = {
  purpose: 'media cookies',
  lifetimeSeconds: 24 * 60 * 60,
  cookie: 'innlet_media',
};

/** Tokens only name a session. Its member's rights are read afresh in every transaction. */
export function createTokens({ secrets, clock }, { purpose, lifetimeSeconds }) {
  const key = secrets.keyFor(purpose);
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, on the server's clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true, cache: true });
  const nowInSeconds = () => Math.floor(clock.now() / 1000);

  return {
    issue: ({ memberId, workspaceId, sessionId }) =>
      sign({ sub: memberId, workspaceId, sid: sessionId, exp: nowInSeconds() + lifetimeSeconds }),

    /** The actor that a token names. */
    read(token) {
      let claims;
      try {
        claims = verify(token);
      } catch {
        throw signedOut();
      }
      if (claims.exp <= nowInSeconds()) throw signedOut();
      return { memberId: claims.sub, workspaceId: claims.workspaceId, sessionId: claims.sid };
    },
  };
}
