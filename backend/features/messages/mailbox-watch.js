import { systemOf } from '../../core/db/transaction.js';
import { openConnection } from '../connections/index.js';
import { queueForConnections } from './collecting.js';

const RECHECK_MS = 60_000;

// One that refuses its password is left alone: trying on could lock the host out of their own mail.
const MAILBOXES = `
  select workspace_id, workspace_id || ' ' || connected_at as key from connections
  where kind = 'email' and reads_replies and fault ->> 'use' is distinct from 'reading'`;

/**
 * Keeps an IMAP connection to each connected mailbox, so that a reply shows within seconds. It only wakes the job
 * that reads, which also runs every minute. Gives the function that stops it.
 */
export function watchMailboxes(context) {
  const { db, store, adapters, changes, log } = context;
  const watchers = new Map();
  const warn = (err) => log.warn({ err }, 'Watching mailboxes failed');

  async function startWatcher({ key, workspace_id: workspaceId }) {
    const connection = await store.read(systemOf(workspaceId), (tx) => openConnection(context, tx, 'email'));
    if (!connection?.readsReplies) return;
    const onMail = () => queueForConnections(db, 'read_mailbox', 'email', { workspaceId }).catch(warn);
    watchers.set(
      key,
      adapters.email.watchMailbox(connection.credentials, { onMail, onEnd: () => watchers.delete(key) }),
    );
  }

  async function syncWatchers(mailboxes) {
    for (const [key, watcher] of watchers) {
      if (mailboxes.some((mailbox) => mailbox.key === key)) continue;
      watchers.delete(key);
      await watcher.close();
    }
    for (const mailbox of mailboxes) if (!watchers.has(mailbox.key)) await startWatcher(mailbox);
  }

  let lastSync = Promise.resolve();
  const recheck = () =>
    (lastSync = lastSync.then(async () => syncWatchers((await db.owner.query(MAILBOXES)).rows)).catch(warn));
  const onChange = (_, table) => table === 'connections' && recheck();
  const timer = setInterval(recheck, RECHECK_MS);
  changes.on('change', onChange);
  recheck();

  return async () => {
    clearInterval(timer);
    changes.off('change', onChange);
    await lastSync;
    await syncWatchers([]);
  };
}
