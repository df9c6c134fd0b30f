import { createSigner, createVerifier } from 'fast-jwt';
import { signedOut } from '../refusals.js';

const LIFETIME_SECONDS = 15 * 60;

/** Access tokens only name a session. Its member's rights are read afresh in every transaction. */
export function createTokens({ secrets, clock }) {
  const key = secrets.keyFor('access tokens');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, on the server's clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true, cache: true });
  const nowInSeconds = () => Math.floor(clock.now() / 1000);

  return {
    issue: ({ memberId, workspaceId, sessionId }) =>
      sign({ sub: memberId, workspaceId, sid: sessionId, exp: nowInSeconds() + LIFETIME_SECONDS }),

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
