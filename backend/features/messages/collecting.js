import { systemOf } from '../../core/db/transaction.js';
import { noteHealth, openConnection, savePosition } from '../connections/index.js';
import { isGuestMail, enqueueEvents } from './incoming.js';

// The gateway's list may lag behind its clock, so each look reaches back over the last.
const SMS_OVERLAP_MS = 10 * 60_000;

/**
 * Enqueues `task` for every connection of `kind` that reads replies, or only for that of `workspaceId`.
 * `hasReadFault` selects the connections whose last read was refused, instead of the others.
 */
export const queueForConnections = (db, task, kind, { workspaceId = null, hasReadFault = false } = {}) =>
  db.owner.query(
    `select graphile_worker.add_job($1, json_build_object('workspaceId', workspace_id),
       job_key => $1 || ' ' || workspace_id, queue_name => $1 || ' ' || workspace_id)
     from connections where kind = $2 and reads_replies and workspace_id = coalesce($3, workspace_id)
       and (fault ->> 'use' is not distinct from 'reading') = $4`,
    [task, kind, workspaceId, hasReadFault],
  );

/** Jobs that fetch what no webhook brings: replies by mail, and texts whose webhook never arrived. */
export function collectingJobs(context) {
  const { store, adapters, clock } = context;
  const open = (system, kind) => store.read(system, (tx) => openConnection(context, tx, kind));

  return {
    async read_mailbox({ workspaceId }) {
      const system = systemOf(workspaceId);
      const connection = await open(system, 'email');
      if (!connection?.readsReplies) return;
      const { credentials, position } = connection;
      const wants = (mail) => store.read(system, (tx) => isGuestMail(tx, mail));
      const { cursor, events, more, fault } = await adapters.email.readMailbox(credentials, position.cursor, {
        wants,
      });

      await store.write(system, async (tx) => {
        const reconnected =
          (await openConnection(context, tx, 'email'))?.connectedAt !== connection.connectedAt;
        if (reconnected) return;
        await noteHealth(tx, 'email', 'reading', fault?.reason);
        if (fault) return;
        await enqueueEvents(tx, 'email', events);
        savePosition(tx, connection, { ...position, cursor });
      });
      if (more) await queueForConnections(context.db, 'read_mailbox', 'email', { workspaceId });
    },

    async read_sms_list({ workspaceId }) {
      const system = systemOf(workspaceId);
      const connection = await open(system, 'sms');
      if (!connection) return;
      const since = new Date(connection.position?.since ?? connection.connectedAt);
      const nextSince = new Date(Math.max(since, clock.now() - SMS_OVERLAP_MS));
      const events = await adapters.sms.listReceived(connection.credentials, { since });
      if (!events) return;
      await store.write(system, async (tx) => {
        await enqueueEvents(tx, 'sms', events);
        savePosition(tx, connection, { since: nextSince });
      });
    },
  };
}
