import { workspaces } from '#domain/records/workspaces.js';
import { getDateInZone } from '#domain/rules/stays.js';
import { systemOf } from '../../core/db/transaction.js';

// Bounds how long one transaction holds the workspace's write lock.
const BATCH_SIZE = 100;

// $1 is the retention period in months, and $2 is today's date in the workspace's time zone.
const SELECT_EXPIRED_IDS = {
  documents: `
    select documents.id from documents join bookings on bookings.id = booking_id
    where not pinned and check_out + make_interval(months => $1) <= $2::date`,
  // One that has no booking, or arrived after check-out, counts from its arrival.
  attachments: `
    select attachments.id from attachments left join bookings on bookings.id = booking_id
    where greatest(check_out, attachments.created_at::date) + make_interval(months => $1) <= $2::date`,
};

/** Returns the number of deleted rows. The `follow_file` trigger enqueues the removal of their files. */
async function deleteExpiredBatch(tx, table) {
  const workspace = await tx.find(workspaces, tx.workspaceId);
  if (!workspace) return 0;
  const rows = await tx.query(
    `delete from ${table} where id in (${SELECT_EXPIRED_IDS[table]} limit ${BATCH_SIZE}) returning id`,
    [workspace.documentRetentionMonths, getDateInZone(workspace.timeZone, tx.now)],
  );
  return rows.length;
}

async function deleteExpiredRows(store, workspaceId, table) {
  let deletedCount;
  do {
    deletedCount = await store.write(systemOf(workspaceId), (tx) => deleteExpiredBatch(tx, table));
  } while (deletedCount === BATCH_SIZE);
}

/** Deletes each workspace's unpinned documents and message attachments whose retention period has passed. */
export async function deleteExpiredFiles({ db, store }) {
  const { rows } = await db.owner.query('select id from workspaces');
  for (const workspace of rows) {
    for (const table of Object.keys(SELECT_EXPIRED_IDS)) await deleteExpiredRows(store, workspace.id, table);
  }
}
