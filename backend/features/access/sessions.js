import { randomBytes } from 'node:crypto';
import { DEVICE_NAMES } from '#domain/records/access.js';
import { shutOut, signedOut } from '../../core/refusals.js';
import { recheckSockets } from '../../core/sync/changes.js';

/** A session expires after this long without a refresh. */
export const SESSION_IDLE_MS = 90 * 24 * 60 * 60_000;

const MAX_SESSIONS_PER_MEMBER = 100;

const DELETE_EXCESS_SESSIONS = `
  delete from sessions where id in (
    select id from sessions where member_id = $1 order by last_used_at desc offset ${MAX_SESSIONS_PER_MEMBER})`;

const ROTATE_TOKEN = `
  update sessions s set token_hash = $2, previous_token_hash = $1, last_used_at = $3
  from members m join workspaces w on w.id = m.workspace_id
  where (s.token_hash = $1 or s.previous_token_hash = $1) and s.last_used_at > $4
    and m.id = s.member_id and m.status = 'active'
  returning s.id as "sessionId", m.id as "memberId", w.id as "workspaceId", w.status`;

const DELETE_SESSION = `
  delete from sessions s using members m
  where (s.token_hash = $1 or s.previous_token_hash = $1) and m.id = s.member_id
  returning m.workspace_id`;

export function createSessions({ db, clock, secrets, tokens }) {
  const hashToken = (token) => secrets.digest('stored refresh tokens', token);
  // Derived and not random, so that repeating a refresh whose response was lost returns the same token.
  const deriveNextToken = (token) => secrets.digest('next refresh token', token);

  const createGrant = (actor, refreshToken) => ({
    accessToken: tokens.issue(actor),
    refreshToken,
    memberId: actor.memberId,
    workspaceId: actor.workspaceId,
  });

  return {
    async open(member, deviceName) {
      const refreshToken = randomBytes(32).toString('base64url');
      const { rows } = await db.owner.query(
        `insert into sessions (member_id, device_name, token_hash, created_at, last_used_at)
         values ($1, $2, $3, $4, $4) returning id`,
        [member.memberId, deviceName || DEVICE_NAMES.unnamed, hashToken(refreshToken), clock.now()],
      );
      await db.owner.query(DELETE_EXCESS_SESSIONS, [member.memberId]);
      return createGrant({ ...member, sessionId: rows[0].id }, refreshToken);
    },

    async refresh(refreshToken) {
      const now = clock.now();
      const nextToken = deriveNextToken(refreshToken);
      const values = [hashToken(refreshToken), hashToken(nextToken), now, new Date(now - SESSION_IDLE_MS)];
      const [session] = (await db.owner.query(ROTATE_TOKEN, values)).rows;
      if (!session) throw signedOut();
      if (session.status !== 'active') throw shutOut(session.status);
      return createGrant(session, nextToken);
    },

    async end(refreshToken) {
      const [session] = (await db.owner.query(DELETE_SESSION, [hashToken(refreshToken)])).rows;
      if (session) await recheckSockets(db, session.workspace_id);
    },
  };
}
