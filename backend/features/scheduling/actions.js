import { defineText } from '#domain/locales/texts.js';
import { conversations } from '#domain/records/conversations.js';
import { messages } from '#domain/records/messages.js';
import { isPlanned } from '#domain/rules/schedule.js';
import { detailsIn } from '#domain/rules/stay-details.js';
import { isCancelled } from '#domain/rules/stays.js';
import { conflict } from '../../core/refusals.js';
import { loadThread } from '../messages/index.js';
import { planBookings } from './plan.js';
import { post } from './release.js';
import { queuedFor } from './timing.js';

/** Plans a message's stay again, and gives the message as that leaves it. */
async function refresh(tx, { id, bookingId }) {
  await planBookings(tx, [bookingId]);
  const message = await tx.find(messages, id);
  if (!message) throw conflict(defineText('This message no longer applies to this booking.'));
  return message;
}

/** What a host may do to a message that has not gone yet. */
const onPlanned = (work) => async (tx, id, body) => {
  await tx.require('host');
  const message = await tx.get(messages, id);
  if (!isPlanned(message)) throw conflict(defineText('This message had already gone.'));
  return tx.asSystem(() => work(tx, message, body));
};

export const sendNow = onPlanned(async (tx, planned) => {
  const message = await refresh(tx, planned);
  const thread = await loadThread(tx, message.conversationId);
  if (isCancelled(thread.booking)) throw conflict(defineText('This booking is cancelled.'));
  if (!message.body.trim()) throw conflict(defineText('This message is empty. Edit it first.'));
  return post(tx, message, thread, { authorId: tx.memberId });
});

export const skip = onPlanned((tx, { id }) =>
  tx.update(messages, id, { status: 'skipped', skipReason: 'host' }),
);

export const putBack = onPlanned(async (tx, { id, scheduledAt }) =>
  refresh(tx, await tx.update(messages, id, queuedFor(new Date(scheduledAt)))),
);

/** Gives a message the host's own words, which no later change touches. With no `body` it follows its template again. */
export const reword = onPlanned(async (tx, { id, conversationId, language }, { body }) => {
  if (!body) return refresh(tx, await tx.update(messages, id, { edited: false }));
  const carried = detailsIn(body, await loadThread(tx, conversationId), language);
  return tx.update(messages, id, { body, edited: true, emptyPlaceholders: [], carried });
});

/** A host says that the guest need not be told of these details. */
export async function waiveDetails(tx, id, { details }) {
  await tx.require('host');
  return tx.update(conversations, id, { waived: details });
}
