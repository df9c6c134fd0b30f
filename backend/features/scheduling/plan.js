import { isDeepStrictEqual } from 'node:util';
import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { messages } from '#domain/records/messages.js';
import { templates } from '#domain/records/templates.js';
import { chooseChannel } from '#domain/rules/fallback.js';
import { appliesTo, isPlanned, sendTimeOf, usesUpTemplate } from '#domain/rules/schedule.js';
import { renderWording } from '../messages/index.js';
import { loadStays } from './stays.js';
import { decideTiming } from './timing.js';

function getContent(template, stay, planned, at) {
  const wording = planned?.edited ? { body: planned.body } : renderWording(template, stay);
  // The likely channel. The real one is chosen when the message goes.
  const { channel } = chooseChannel(template.channels, stay.reach, new Date(at), wording);
  return {
    ...wording,
    templateName: template.name,
    channels: template.channels,
    channel: channel ?? template.channels[0],
  };
}

const getSendTimeMs = (template, stay) =>
  stay && appliesTo(template, stay) ? +sendTimeOf(template, stay) : null;

/** The unsent messages that a stay should have: `{ templateId, planned, fields }` for each. */
function listExpectedMessages(stay, triggered, { now, since = now, was = stay }) {
  return triggered.flatMap((template) => {
    const own = stay.messages.filter(({ templateId }) => templateId === template.id);
    if (own.some(usesUpTemplate)) return [];
    const planned = own.find(isPlanned);
    const moved = was !== stay && getSendTimeMs(template, was) !== getSendTimeMs(template, stay);
    const timing = decideTiming(template, stay, planned, { now, since, moved });
    if (!timing) return [];
    const content = getContent(template, stay, planned, timing.scheduledAt ?? planned.scheduledAt);
    return { templateId: template.id, planned, fields: { ...timing, ...content } };
  });
}

/** Makes a stay's unsent messages the `expected` ones, and writes only what differs. */
async function saveMessages(tx, stay, expected) {
  const { id: bookingId } = stay.booking;
  if (expected.length > 0 && !stay.conversation) await tx.create(conversations, { id: bookingId, bookingId });
  const inThread = { conversationId: bookingId, bookingId, direction: 'out', automatic: true };
  const obsolete = stay.messages.filter(
    (message) => isPlanned(message) && !expected.some(({ planned }) => planned === message),
  );
  await Promise.all([
    ...obsolete.map(({ id }) => tx.remove(messages, id)),
    ...expected.map(({ templateId, planned, fields }) => {
      if (!planned) return tx.create(messages, { ...inThread, templateId, ...fields });
      return isDeepStrictEqual(planned, { ...planned, ...fields }) || tx.update(messages, planned.id, fields);
    }),
  ]);
}

export const WAITING = `status = 'queued' and posted_at is null`;

/** A workspace has one `release_due` job, due with its next message, so a change of plan leaves no job behind. */
export async function enqueueRelease(tx) {
  const [next] = await tx.query(`select scheduled_at from messages where ${WAITING} order by 1 limit 1`);
  if (next) tx.enqueue('release_due', {}, { at: next.scheduled_at, key: `release ${tx.workspaceId}` });
}

/**
 * Brings the bookings' unsent messages in line with the templates. `since` is when the change was made, for
 * work that was put off. For a booking's own change, `was` is its stay before that, or null if it is new.
 * With `templateId`, the messages of other templates are left as they are.
 */
export async function planStays(tx, someBookings, { since, was, templateId } = {}) {
  const [triggered, templateMessages] = await Promise.all([
    tx.select(templates, `trigger <> 'manual' and id = coalesce($1, id)`, [templateId]),
    tx.select(messages, 'booking_id = any ($1) and template_id = coalesce($2, template_id)', [
      someBookings.map(({ id }) => id),
      templateId,
    ]),
  ]);
  if (triggered.length === 0 && !templateMessages.some(isPlanned)) return;

  const stays = (await loadStays(tx, someBookings)).map((stay) => ({
    ...stay,
    messages: templateMessages.filter(({ bookingId }) => bookingId === stay.booking.id),
  }));
  await Promise.all(
    stays.map((stay) =>
      saveMessages(tx, stay, listExpectedMessages(stay, triggered, { now: tx.now, since, was })),
    ),
  );
  if (triggered.length > 0) await enqueueRelease(tx);
}

export const planBookings = async (tx, ids) =>
  planStays(tx, await tx.select(bookings, 'id = any ($1)', [ids]));
