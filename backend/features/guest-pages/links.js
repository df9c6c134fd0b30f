import { randomBytes } from 'node:crypto';
import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';

/** The kinds of link: the record that each leads to, the table of its tokens, and where its page is served. */
export const SHARE_LINK = { type: apartments, table: 'share_links', path: '/listing' };
export const STAY_LINK = { type: bookings, table: 'stay_links', path: '/stay' };

// Hexadecimal, because chat apps take an underscore for italics and leave a last hyphen out of a link.
export const TOKEN = '[0-9a-f]{32}';
const generateToken = () => randomBytes(16).toString('hex');

export const getLinkUrl = ({ publicUrl }, kind, token) => `${publicUrl}${kind.path}/${token}`;

export async function findToken(tx, kind, id) {
  const [link] = await tx.query(`select token from ${kind.table} where id = $1`, [id]);
  return link?.token;
}

export async function replaceToken(tx, kind, id) {
  const token = generateToken();
  await tx.query(
    `insert into ${kind.table} (id, token) values ($1, $2) on conflict (id) do update set token = $2`,
    [id, token],
  );
  return token;
}

/** The record's token, which is made the first time that it is needed. */
export async function ensureToken(tx, kind, id) {
  tx.query(`insert into ${kind.table} (id, token) values ($1, $2) on conflict (id) do nothing`, [
    id,
    generateToken(),
  ]);
  return findToken(tx, kind, id);
}

export const revokeToken = (tx, kind, id) => tx.query(`delete from ${kind.table} where id = $1`, [id]);

const LEADING_TOKEN = new RegExp(`^${TOKEN}(?!\\w)`);

/** `{ id, workspaceId, token }` for a visited link, which may have brought a sentence's full stop along. */
export async function resolveToken(db, kind, pathSegment) {
  const [token] = pathSegment.toLowerCase().match(LEADING_TOKEN) ?? [];
  if (!token) return undefined;
  const { rows } = await db.owner.query(
    `select link.id, link.workspace_id as "workspaceId", token
     from ${kind.table} link join workspaces on workspaces.id = link.workspace_id
     where token = $1 and status = 'active'`,
    [token],
  );
  return rows[0];
}
