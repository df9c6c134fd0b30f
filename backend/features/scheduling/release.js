import { messages } from '#domain/records/messages.js';
import { templates } from '#domain/records/templates.js';
import { workspaces } from '#domain/records/workspaces.js';
import { mayStillGo } from '#domain/rules/schedule.js';
import { dispatch, loadThread, nextPostedAt } from '../messages/index.js';
import { planBookings, setAlarm, WAITING } from './plan.js';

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

async function reasonToSkip(tx, message, thread) {
  const template = await tx.get(templates, message.templateId);
  if (!mayStillGo(template, thread, new Date(message.scheduledAt), tx.now))
    return message.scheduledAt < thread.workspace.automaticResumedAt ? 'paused' : 'late';
  return message.body.trim() ? null : 'empty';
}

/** Sends the messages whose time has come. While sending is paused they wait, and are judged once it resumes. */
export async function releaseDue(tx) {
  const { automaticPaused, status } = await tx.get(workspaces, tx.workspaceId);
  if (automaticPaused || status !== 'active') return;

  // Planning once more renders each text afresh, and catches a stay that a batch has yet to reach.
  const stayIds = (await tx.select(messages, DUE, [tx.now])).map(({ bookingId }) => bookingId);
  await planBookings(tx, stayIds);

  for (const message of await tx.select(messages, `booking_id = any ($2) and ${DUE}`, [tx.now, stayIds])) {
    const thread = await loadThread(tx, message.conversationId);
    const skipReason = await reasonToSkip(tx, message, thread);
    if (skipReason) await tx.update(messages, message.id, { status: 'skipped', skipReason });
    else await post(tx, message, thread);
  }
  await setAlarm(tx);
}

/** Rings for workspaces whose alarm went off while they were suspended. */
export const wakeOverdue = (db, now) =>
  db.owner.query(
    `select graphile_worker.add_job('release_due', json_build_object('workspaceId', id), job_key => 'release ' || id)
     from workspaces where status = 'active' and not automatic_paused
       and exists (select from messages where workspace_id = workspaces.id and ${WAITING} and scheduled_at <= $1)`,
    [now],
  );
