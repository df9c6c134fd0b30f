import { bookings } from '#domain/records/bookings.js';
import { MAX_OFFSET_HOURS } from '#domain/rules/schedule.js';
import { addDays } from '#domain/rules/stays.js';
import { planStays } from './plan.js';

// About as much as fits in the moment for which a write may hold the workspace's lock.
export const STAYS_PER_BATCH = 40;

// No message is due for a stay that ended longer ago, in any time zone.
const LOOK_BACK_DAYS = MAX_OFFSET_HOURS / 24 + 2;

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const NEXT_STAYS = `(check_out, id) > ($1, $2) order by check_out, id limit ${STAYS_PER_BATCH}`;

/**
 * Plans every stay again, limited to `apartmentId` and `templateId` where they are given. The nearest stays are
 * planned now, and jobs take the rest in batches.
 */
export async function planInBatches(
  tx,
  { apartmentId, templateId, since = tx.now.toISOString(), after } = {},
) {
  const from = after ?? [addDays(tx.now, -LOOK_BACK_DAYS), LOWEST_ID];
  const batch = await (apartmentId
    ? tx.select(bookings, `apartment_id = $3 and ${NEXT_STAYS}`, [...from, apartmentId])
    : tx.select(bookings, NEXT_STAYS, from));
  if (batch.length === 0) return;
  await planStays(tx, batch, { since: new Date(since), templateId });
  if (batch.length < STAYS_PER_BATCH) return;
  const { checkOut, id } = batch.at(-1);
  tx.enqueue(
    'plan_stays',
    { apartmentId, templateId, since, after: [checkOut, id] },
    { queue: `plan ${tx.workspaceId}` },
  );
}
