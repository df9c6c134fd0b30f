import { listMailAttachments } from './attachments.js';
import { imapFault, MAX_MAIL_BYTES } from './imap.js';
import { readHeading, readMail, unreadableMail } from './reading/index.js';

const MAILS_PER_CALL = 50;
const RESCAN_MS = 7 * 24 * 3600_000;
const MAX_TRIES = 3;

async function newestUid(client) {
  const { uidNext, exists } = client.mailbox;
  if (uidNext) return uidNext - 1;
  return exists ? (await client.fetchOne('*', { uid: true })).uid : 0;
}

/** Where reading starts, the UIDs that wait there, and the newest UID in the inbox. */
async function findWaiting(client, cursor) {
  const uidValidity = String(client.mailbox.uidValidity);
  const newest = await newestUid(client);
  if (!cursor) return { start: { uidValidity, lastUid: newest }, uids: [], newest };

  const rescan = { uidValidity, lastUid: 0, since: new Date(Date.now() - RESCAN_MS).toJSON() };
  const start = cursor.uidValidity === uidValidity ? cursor : rescan;
  if (newest <= start.lastUid || !client.mailbox.exists) return { start, uids: [], newest };

  const range = {
    uid: `${start.lastUid + 1}:${newest}`,
    ...(start.since && { since: new Date(start.since) }),
  };
  const uids = await client.search(range, { uid: true });
  if (!uids) throw new Error('The mail server would not list the inbox.');
  return { start, uids: uids.sort((one, other) => one - other), newest };
}

/** With `failed`, the server would not hand the mail over, and `events` is the best that can be said of it. */
async function readOne(client, uid, wants) {
  const fetchPart = (query) => client.fetchOne(String(uid), query, { uid: true }).catch(() => null);

  const head = await fetchPart({ headers: true, internalDate: true });
  if (!head?.headers) return { failed: true, events: [] };
  const heading = await readHeading(head.headers, head.internalDate);
  if (!heading) return { events: [] };
  const { address, references, isReport } = heading;
  if (!isReport && !(await wants({ address, references }))) return { events: [] };

  const whole = await fetchPart({ source: { start: 0, maxLength: MAX_MAIL_BYTES } });
  if (!whole?.source) return { failed: true, events: unreadableMail(heading) };
  const structure = await fetchPart({ bodyStructure: true, envelope: true });
  if (!structure?.bodyStructure) return { failed: true, events: await readMail(heading, whole.source) };
  const mailId = {
    uidValidity: String(client.mailbox.uidValidity),
    uid,
    messageId: structure.envelope?.messageId,
  };
  return {
    events: await readMail(heading, whole.source, listMailAttachments(structure.bodyStructure, mailId)),
  };
}

/**
 * Reads on from `cursor`: `{ uidValidity, lastUid }`, with `since` during a rescan. A mail that the server won't
 * hand over is asked for again on the next calls, counted in `tries`, and then stepped past.
 */
export async function readInbox(client, cursor, wants) {
  const waiting = await findWaiting(client, cursor).catch((error) => ({ fault: imapFault(error) }));
  if (waiting.fault) return waiting;

  const { uidValidity, since } = waiting.start;
  let { lastUid, tries = 0 } = waiting.start;
  const events = [];
  for (const uid of waiting.uids.slice(0, MAILS_PER_CALL)) {
    const mail = await readOne(client, uid, wants);
    if (mail.failed && tries + 1 < MAX_TRIES) {
      return { cursor: { uidValidity, lastUid, since, tries: tries + 1 }, events, more: false };
    }
    events.push(...mail.events);
    lastUid = uid;
    tries = 0;
  }

  const more = waiting.uids.length > MAILS_PER_CALL;
  const end = { uidValidity, lastUid: Math.max(lastUid, waiting.newest) };
  return { cursor: more ? { uidValidity, lastUid, since } : end, events, more };
}
