import { isDeepStrictEqual } from 'node:util';
import { apartments } from '#domain/records/apartments.js';
import { conversations } from '#domain/records/conversations.js';
import { workspaces } from '#domain/records/workspaces.js';
import { usesUpTemplate } from '#domain/rules/schedule.js';
import { changesFields } from '../../core/db/changed-fields.js';
import { planInBatches } from './batches.js';
import { planBookings, planStays, enqueueRelease } from './plan.js';

// What a message's time or text can depend on.
const APARTMENT_FIELDS = [
  ...['timeZone', 'checkInTime', 'checkOutTime', 'name', 'address', 'doorCode', 'wifiName', 'wifiPassword'],
  ...['accessInstructions', 'accessLanguage', 'accessTranslations'],
];

export async function planOnBooking(tx, { before, after }) {
  if (!after) return;
  if (!before) return planStays(tx, [after], after.imported ? {} : { was: null });
  const was = { booking: before, apartment: await tx.get(apartments, before.apartmentId) };
  await planStays(tx, [after], { was });
}

export async function planOnApartment(tx, change) {
  if (changesFields(change, ...APARTMENT_FIELDS)) await planInBatches(tx, { apartmentId: change.after.id });
}

export async function planOnTemplate(tx, { before, after }) {
  if ([before, after].some((template) => template && template.trigger !== 'manual'))
    await planInBatches(tx, { templateId: (after ?? before).id });
}

export async function planOnHostName(tx, change) {
  if (change.after?.role === 'owner' && changesFields(change, 'displayName', 'role')) await planInBatches(tx);
}

export async function planOnWorkspace(tx, change) {
  if (changesFields(change, 'connectedChannels')) await planInBatches(tx);
  if (changesFields(change, 'automaticPaused') && !change.after.automaticPaused) {
    await tx.update(workspaces, tx.workspaceId, { automaticResumedAt: tx.now.toISOString() });
    await enqueueRelease(tx);
  }
}

/** A template sent by hand replaces its queued twin. Should it fail, the twin comes back. */
export async function replaceTwin(tx, { before, after }) {
  if (!after || after.automatic) return;
  if (usesUpTemplate(after) !== usesUpTemplate(before ?? {})) await planBookings(tx, [after.bookingId]);
}

// Where a key repeats, the last value stays.
const TOLD = `
  select coalesce(jsonb_object_agg(key, value order by posted_at), '{}') as told
  from messages, jsonb_each(carried)
  where conversation_id = $1 and posted_at is not null and status <> 'failed'`;

const detailsGivenBy = (message) => (message?.postedAt && message.status !== 'failed' ? message.carried : {});

/** Keeps the details that the guest was last given on their conversation, which every device holds. */
export async function noteDetailsTold(tx, { before, after }) {
  if (!after || isDeepStrictEqual(detailsGivenBy(before), detailsGivenBy(after))) return;
  const [{ told }] = await tx.query(TOLD, [after.conversationId]);
  await tx.update(conversations, after.conversationId, { told });
}
