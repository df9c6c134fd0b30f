import { bookings } from '#domain/records/bookings.js';
import { messages } from '#domain/records/messages.js';
import { templates } from '#domain/records/templates.js';
import { workspaces } from '#domain/records/workspaces.js';
import { mayStillGo } from '#domain/rules/schedule.js';
import { dispatch, enqueueDelivery, nextPostedAt } from '../messages/index.js';
import { planStays, enqueueRelease, WAITING } from './plan.js';
import { loadStays } from './stays.js';

const MESSAGES_PER_BATCH = 8;

// Of several that go late together, the confirmation comes first, and the rest as they would have come.
const DUE = `${WAITING} and scheduled_at <= $1
  order by scheduled_at, timing ->> 'trigger' <> 'booking_confirmed', timing ->> 'at' limit ${MESSAGES_PER_BATCH}`;

/** Moves a planned message into its thread, and hands it over for delivery. */
export async function post(tx, { id }, thread, fields) {
  const postedAt = nextPostedAt(tx, thread.conversation);
  const joining = { ...fields, postedAt, status: 'queued', skipReason: null, dismissed: false };
  return dispatch(tx, await tx.update(messages, id, joining), thread);
}

function getSkipReason(message, template, stay, now) {
  if (!mayStillGo(template, stay, new Date(message.scheduledAt), now))
    return message.scheduledAt < stay.workspace.automaticResumedAt ? 'paused' : 'late';
  return message.body.trim() ? null : 'empty';
}

/** Posts or skips those of `dueMessages` that belong to `stay`, in order. The delivery job picks their channel. */
async function releaseForStay(tx, stay, dueMessages, allTemplates) {
  let lastMessageAt = stay.conversation?.lastMessageAt;
  for (const message of dueMessages.filter(({ bookingId }) => bookingId === stay.booking.id)) {
    const template = allTemplates.find(({ id }) => id === message.templateId);
    const skipReason = getSkipReason(message, template, stay, tx.now);
    if (skipReason) {
      await tx.updateLoaded(messages, message, { status: 'skipped', skipReason });
    } else {
      lastMessageAt = nextPostedAt(tx, { lastMessageAt });
      await tx.updateLoaded(messages, message, { postedAt: lastMessageAt });
      enqueueDelivery(tx, message.channel);
    }
  }
}

/** Sends the messages whose time has come. While sending is paused they wait, and are judged once it resumes. */
export async function releaseDue(tx) {
  const { automaticPaused, status } = await tx.get(workspaces, tx.workspaceId);
  if (automaticPaused || status !== 'active') return;

  const stayIds = (await tx.select(messages, DUE, [tx.now])).map(({ bookingId }) => bookingId);
  if (stayIds.length === 0) return enqueueRelease(tx);

  // Planning once more renders each text afresh, and catches a stay that a batch has yet to reach.
  const dueBookings = await tx.select(bookings, 'id = any ($1)', [stayIds]);
  await planStays(tx, dueBookings);

  const [stays, dueMessages, allTemplates] = await Promise.all([
    loadStays(tx, dueBookings),
    tx.select(messages, `booking_id = any ($2) and ${DUE}`, [tx.now, stayIds]),
    tx.select(templates),
  ]);
  // The stays are independent, so their statements share round trips.
  await Promise.all(stays.map((stay) => releaseForStay(tx, stay, dueMessages, allTemplates)));
  await enqueueRelease(tx);
}

/** Enqueues `release_due` for workspaces whose job ran while they were suspended. */
export const enqueueOverdueReleases = (db, now) =>
  db.owner.query(
    `select graphile_worker.add_job('release_due', json_build_object('workspaceId', id), job_key => 'release ' || id)
     from workspaces where status = 'active' and not automatic_paused
       and exists (select from messages where workspace_id = workspaces.id and ${WAITING} and scheduled_at <= $1)`,
    [now],
  );
