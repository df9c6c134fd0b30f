import pRetry from 'p-retry';
import { messages } from '#domain/records/messages.js';
import { listRoundAttempts, listRemainingChannels } from '#domain/rules/message-status.js';
import { isCancelled } from '#domain/rules/stays.js';
import {
  advanceAttempt,
  findUnsettledAttempt,
  getProgressEdit,
  newAttempt,
  saveProgress,
} from './attempts.js';
import { enqueueDelivery } from './delivery-queue.js';
import { chooseNextChannel } from './outgoing.js';
import { loadThread } from './threads.js';

const RETRY_DELAYS_MS = [1000, 4000, 16_000, 60_000];
// A send that got no answer may still be working its way into the service's list.
const LOOK_UP_AFTER_MS = 5000;
const GIVE_UP_LOOKING_MS = 2 * 60_000;
// Retries of the write that stores a service's answer: about 15 seconds in all.
const SAVE_RETRY_OPTIONS = { retries: 6, minTimeout: 250 };

const after = (tx, ms) => new Date(+tx.now + ms);

/** The message `id`, unless it has left the queue of `channel` since its batch was read. */
async function findQueuedMessage(tx, { id, channel }) {
  const message = await tx.find(messages, id);
  return message?.status === 'queued' && message.channel === channel ? message : null;
}

/** Adds a `sending` attempt after `earlierAttempts`. `message` is the stored record, from `findQueuedMessage`. */
async function startAttempt(tx, message, earlierAttempts, { address, byServerMail = false } = {}) {
  const attempt = newAttempt(tx, message, { channel: message.channel, status: 'sending' });
  tx.query(
    'insert into deliveries (id, message_id, channel, address, by_server_mail) values ($1, $2, $3, $4, $5)',
    [attempt.id, message.id, message.channel, address, byServerMail],
  );
  const edit = getProgressEdit(tx, message, { attempts: [...earlierAttempts, attempt], address });
  await tx.updateLoaded(messages, message, edit);
  return attempt;
}

/** Ends an automatic message whose stay was cancelled between two tries. Nobody needs to act on that. */
function callOff(tx, message) {
  const givenUp = listRemainingChannels(message).map((channel) =>
    newAttempt(tx, message, { channel, status: 'failed', reason: 'stay_cancelled' }),
  );
  return saveProgress(tx, message, { attempts: [...message.attempts, ...givenUp], dismissed: true });
}

/** Commits the next attempt as `sending` before anything is sent. Gives null when there is nothing to do now. */
async function claim(tx, senders, target) {
  const message = await findQueuedMessage(tx, target);
  if (!message) return null;
  const thread = await loadThread(tx, message.conversationId);

  const unsettled = findUnsettledAttempt(message);
  if (unsettled) {
    const canAsk = thread.reach.connected.includes(unsettled.channel);
    const route = canAsk ? await senders[unsettled.channel](tx, message, thread) : {};
    // A look-up under a number that has since changed would prove nothing.
    return { attempt: unsettled, route: route.address === message.address ? route : {}, unsettled: true };
  }

  if (message.automatic && message.round === 0 && isCancelled(thread.booking)) {
    await callOff(tx, message);
    return null;
  }

  const { channel, attempts } = chooseNextChannel(tx, message, thread);
  if (channel !== message.channel) {
    // Only a channel's own job sends on it, so no two jobs ever work on one attempt.
    await saveProgress(tx, message, { attempts });
    if (channel) enqueueDelivery(tx, channel);
    return null;
  }
  const route = await senders[channel](tx, message, thread);
  return { attempt: await startAttempt(tx, message, attempts, route), route };
}

/** Fails an attempt that certainly did not go. Its channel is tried again a few times before the next one is. */
function failForNow(tx, message, attempt, { reason, detail }) {
  const earlier = listRoundAttempts(message).filter(
    ({ channel, temporary }) => temporary && channel === attempt.channel,
  );
  const delay = RETRY_DELAYS_MS[earlier.length];
  return advanceAttempt(tx, attempt.id, {
    status: 'failed',
    reason,
    detail,
    retryAt: delay && after(tx, delay),
  });
}

const markUnconfirmed = (tx, attempt, detail) =>
  advanceAttempt(tx, attempt.id, { status: 'unconfirmed', reason: 'no_answer', detail });

async function scheduleLookUp(tx, message, attempt, detail) {
  if (tx.now - Date.parse(attempt.at) > GIVE_UP_LOOKING_MS) return markUnconfirmed(tx, attempt, detail);
  // A receipt may have settled the attempt in the meantime.
  if (findUnsettledAttempt(message)?.id !== attempt.id) return;
  await tx.update(messages, message.id, { retryAt: after(tx, LOOK_UP_AFTER_MS) });
}

/** An attempt that may or may not have gone is never repeated blindly. */
const settleUnknown = (tx, message, { attempt, route }, { detail }) =>
  route.findSent ? scheduleLookUp(tx, message, attempt, detail) : markUnconfirmed(tx, attempt, detail);

async function settleLookUp(tx, message, claimed, { found }) {
  if (!found) return settleUnknown(tx, message, claimed, {});
  // The same words may have gone to this guest as another message.
  const others = await tx.query(
    'select external_id from deliveries where external_id = any ($1) and id <> $2',
    [found.map(({ externalId }) => externalId), claimed.attempt.id],
  );
  const ours = found.find(({ externalId }) => !others.some((other) => other.external_id === externalId));
  if (!ours) return failForNow(tx, message, claimed.attempt, { reason: 'service_down' });
  return advanceAttempt(tx, claimed.attempt.id, {
    ...ours,
    reason: ours.status === 'failed' ? 'unreachable' : null,
  });
}

const STATUS_BY_OUTCOME = { accepted: 'sent', refused: 'failed' };

// The other outcomes, whose effect depends on the message's earlier attempts.
const SETTLE = {
  retry: (tx, message, { attempt }, result) => failForNow(tx, message, attempt, result),
  unknown: settleUnknown,
  lookedUp: settleLookUp,
};

async function saveResult(tx, messageId, claimed, result) {
  const status = STATUS_BY_OUTCOME[result.outcome];
  if (status) return advanceAttempt(tx, claimed.attempt.id, { ...result, status });
  const message = await tx.find(messages, messageId);
  if (message) await SETTLE[result.outcome](tx, message, claimed, result);
}

/** Treats an exception like a service failure, so that a message which always throws leaves the queue in the end. */
async function settleException(tx, target) {
  const message = await findQueuedMessage(tx, target);
  if (!message) return;
  const unsettled = findUnsettledAttempt(message);
  if (unsettled) return scheduleLookUp(tx, message, unsettled);
  const attempt = await startAttempt(tx, message, message.attempts);
  return failForNow(tx, message, attempt, { reason: 'service_down' });
}

/**
 * Returns `deliverMessage(system, { id, channel })`, which takes a queued message one attempt further.
 * The service is called outside any transaction.
 */
export function createDelivery({ store, log }, senders) {
  async function runAttempt(system, target) {
    const claimed = await store.write(system, (tx) => claim(tx, senders, target));
    if (!claimed) return;

    const { attempt, route, unsettled } = claimed;
    const result = unsettled
      ? { outcome: 'lookedUp', found: await route.findSent?.(new Date(attempt.at)) }
      : await route.send(attempt.id);

    const writeResult = () => store.write(system, (tx) => saveResult(tx, target.id, claimed, result));
    // Only this process knows `result`, so the write outlasts a short database outage.
    await pRetry(writeResult, SAVE_RETRY_OPTIONS);
  }

  return async function deliverMessage(system, target) {
    try {
      await runAttempt(system, target);
    } catch (err) {
      log.error({ err, messageId: target.id }, 'A delivery attempt threw');
      await store.write(system, (tx) => settleException(tx, target));
    }
  };
}
