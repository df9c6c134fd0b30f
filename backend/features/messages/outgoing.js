import { defineText } from '#domain/locales/texts.js';
import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { getMemberLanguage, members } from '#domain/records/members.js';
import { messages } from '#domain/records/messages.js';
import { templates } from '#domain/records/templates.js';
import { approvedFormOf } from '#domain/rules/approvals.js';
import { chooseChannel } from '#domain/rules/fallback.js';
import { canResolveFailure, canRetry, listRemainingChannels } from '#domain/rules/message-status.js';
import { renderTemplate } from '#domain/rules/placeholders.js';
import { detailsIn } from '#domain/rules/stay-details.js';
import { conflict, forbidden, invalid } from '../../core/refusals.js';
import { createTranslator } from '../../core/translation.js';
import { newAttempt, saveProgress } from './attempts.js';
import { enqueueDelivery } from './delivery-queue.js';
import { handleOf } from './handles.js';
import {
  conversationOfStay,
  loadThread,
  nextPostedAt,
  publishReach,
  requireGuest,
  unmatchedConversation,
} from './threads.js';
import { refreshWording } from './wording.js';

/** The channel to try next (or null), and the message's attempts with those that had to be passed over. */
export function chooseNextChannel(tx, message, thread) {
  const content = { ...message, approved: Boolean(approvedFormOf(message, thread)) };
  const { channel, passedOver } = chooseChannel(
    listRemainingChannels(message),
    thread.reach,
    tx.now,
    content,
  );
  const failed = passedOver.map((obstacle) => newAttempt(tx, message, { ...obstacle, status: 'failed' }));
  return { channel, attempts: [...message.attempts, ...failed] };
}

/** Hands a queued message to its job, or fails it at once when no channel can carry it. */
export async function dispatch(tx, message, thread) {
  const { channel, attempts } = chooseNextChannel(tx, message, thread);
  if (channel) enqueueDelivery(tx, channel);
  return saveProgress(tx, message, { attempts });
}

/** Checks as the member that they see the booking or the conversation, then loads its thread as the system. */
async function resolveThread(tx, { bookingId, conversationId }) {
  if (!bookingId && !conversationId)
    throw invalid({ bookingId: defineText('Choose the guest to write to.') });
  if (!bookingId) {
    await tx.get(conversations, conversationId);
    return tx.asSystem(() => loadThread(tx, conversationId));
  }
  requireGuest(await tx.find(bookings, bookingId));
  return tx.asSystem(async () => {
    const conversation = await conversationOfStay(tx, bookingId);
    return loadThread(tx, conversation.id);
  });
}

function getFreeTextFields({ channel, body, subject, hostBody, language, content }, { booking }) {
  if (!body && !content) throw invalid({ body: defineText('Write the message first.') });
  if (!channel) throw invalid({ channel: defineText('Choose a channel.') });
  return {
    channels: [channel],
    body,
    subject,
    hostBody,
    content,
    language: language ?? booking?.guestLanguage ?? 'en',
  };
}

/** A `channel` is tried ahead of the template's own, and a `body` is the host's edit of its text. */
async function getTemplateFields(tx, { templateId, channel, body, language }, thread) {
  await tx.require('host');
  const template = await tx.find(templates, templateId);
  if (!template) throw invalid({ templateId: defineText('This template no longer exists.') });
  if (!thread.booking)
    throw invalid({ templateId: defineText('Link this conversation to a booking to use a template.') });
  const rendered = renderTemplate(template, thread, language);
  if (!body && !rendered.body.trim())
    throw invalid({ templateId: defineText('This template comes out empty for this booking.') });
  return {
    templateId,
    templateName: template.name,
    channels: [...new Set([channel, ...template.channels].filter(Boolean))],
    body: body ?? rendered.body,
    edited: Boolean(body),
    emptyPlaceholders: body ? [] : rendered.empty,
    subject: rendered.subject,
    language: rendered.language,
  };
}

/** A member writes to a guest. */
export async function queueMessage(tx, request) {
  await tx.require('messages');
  const thread = await resolveThread(tx, request);
  const { conversation } = thread;
  const content = request.templateId
    ? await getTemplateFields(tx, request, thread)
    : getFreeTextFields(request, thread);
  const message = await tx.create(messages, {
    ...content,
    id: request.id,
    carried: thread.booking
      ? detailsIn(content.body, thread, content.language, content.emptyPlaceholders)
      : {},
    conversationId: conversation.id,
    bookingId: conversation.bookingId,
    direction: 'out',
    status: 'queued',
    channel: content.channels[0],
    authorId: tx.memberId,
    postedAt: nextPostedAt(tx, conversation),
  });
  await tx.asSystem(() => dispatch(tx, message, thread));
  // Read again as the member, who may not see all that the system does.
  return tx.get(messages, message.id);
}

async function getResolvableMessage(tx, id) {
  const [message, { rights }] = await Promise.all([tx.get(messages, id), tx.standing()]);
  if (!canResolveFailure(message, { memberId: tx.memberId, isHost: rights.includes('host') }))
    throw forbidden();
  return message;
}

/** Tries a failed message again, on its own channels or on `channel`. */
export async function retryMessage(tx, id, { channel }) {
  const message = await getResolvableMessage(tx, id);
  if (!canRetry(message)) throw conflict(defineText('This message is already on its way.'));
  await tx.asSystem(async () => {
    const thread = await loadThread(tx, message.conversationId);
    const again = await saveProgress(tx, message, {
      ...(await refreshWording(tx, message, thread)),
      round: message.round + 1,
      channels: channel ? [channel] : message.channels,
      dismissed: false,
      errorDetail: null,
    });
    await dispatch(tx, again, thread);
  });
  return tx.get(messages, id);
}

/** Stops counting a failed or skipped message among those that need a host. */
export async function dismissMessage(tx, id) {
  const message = await getResolvableMessage(tx, id);
  if (canRetry(message) || message.status === 'skipped')
    await tx.asSystem(() => tx.update(messages, id, { dismissed: true }));
  return tx.get(messages, id);
}

/** A test takes the same path as any message, so it also shows whether receipts and replies come back. */
export async function queueTest(tx, { id, channel, to }) {
  await tx.require('host');
  const conversation = await tx.asSystem(async () => {
    const begun = await unmatchedConversation(tx, handleOf(to));
    await publishReach(tx, begun.id);
    return begun;
  });
  const t = createTranslator(getMemberLanguage(await tx.get(members, tx.memberId)));
  const body = t('This is a test from Innlet. Reply to it, and your answer will show in the inbox.');
  return queueMessage(tx, {
    id,
    conversationId: conversation.id,
    channel,
    body,
    subject: t('A test from Innlet'),
  });
}
