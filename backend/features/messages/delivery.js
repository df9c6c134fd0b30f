import { messages } from '#domain/records/messages.js';
import { attemptsThisRound, channelsLeft } from '#domain/rules/message-status.js';
import { isCancelled } from '#domain/rules/stays.js';
import { systemOf } from '../../core/db/transaction.js';
import { advanceAttempt, newAttempt, saveProgress, wakeDelivery } from './attempts.js';
import { nextChannel } from './outgoing.js';
import { loadThread } from './threads.js';

const RETRY_DELAYS_MS = [1000, 4000, 16_000, 60_000];
// A send that got no answer may still be working its way into the service's list.
const LOOK_UP_AFTER_MS = 5000;
const GIVE_UP_LOOKING_MS = 2 * 60_000;

const after = (tx, ms) => new Date(+tx.now + ms);

const EARLIER_RETRY = `
  select max(retry_at) as at from messages
  where conversation_id = $1 and channel = $2 and posted_at < $3 and status = 'queued'`;

/** Ends an automatic message whose stay was cancelled between two tries. Nobody needs to act on that. */
function callOff(tx, message) {
  const givenUp = channelsLeft(message).map((channel) =>
    newAttempt(tx, message, { channel, status: 'failed', reason: 'stay_cancelled' }),
  );
  return saveProgress(tx, message, { attempts: [...message.attempts, ...givenUp], dismissed: true });
}

/** Commits the next attempt as `sending` before anything is sent. Gives null when there is nothing to do now. */
async function claim(tx, senders, id) {
  const message = await tx.find(messages, id);
  if (message?.status !== 'queued' || !message.postedAt) return null;
  const thread = await loadThread(tx, message.conversationId);

  const unsettled = message.attempts.find(({ status }) => status === 'sending');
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

  // A message waits behind an earlier one that is being retried, so that the guest reads them in order.
  const [earlier] = await tx.query(EARLIER_RETRY, [
    message.conversationId,
    message.channel,
    message.postedAt,
  ]);
  if (earlier.at) {
    wakeDelivery(tx, message, new Date(Math.max(earlier.at, tx.now) + 1));
    return null;
  }

  const { channel, attempts } = nextChannel(tx, message, thread);
  if (!channel) {
    await saveProgress(tx, message, { attempts });
    return null;
  }
  const route = await senders[channel](tx, message, thread);
  const attempt = newAttempt(tx, message, { channel, status: 'sending' });
  tx.query(
    'insert into deliveries (id, message_id, channel, address, by_server_mail) values ($1, $2, $3, $4, $5)',
    [attempt.id, id, channel, route.address, Boolean(route.byServerMail)],
  );
  await saveProgress(tx, message, { attempts: [...attempts, attempt], address: route.address });
  return { attempt, route };
}

/** Fails an attempt that certainly did not go. Its channel is tried again a few times before the next one is. */
function failForNow(tx, message, attempt, { reason, detail }) {
  const earlier = attemptsThisRound(message).filter(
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

/** An attempt that may or may not have gone is never repeated blindly. */
async function settleUnknown(tx, message, { attempt, route }, { detail }) {
  if (!route.findSent || tx.now - Date.parse(attempt.at) > GIVE_UP_LOOKING_MS) {
    return advanceAttempt(tx, attempt.id, { status: 'unconfirmed', reason: 'no_answer', detail });
  }
  const at = after(tx, LOOK_UP_AFTER_MS);
  if (message.status === 'queued') await tx.update(messages, message.id, { retryAt: at });
  wakeDelivery(tx, message, at);
}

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

const SETTLE = {
  accepted: (tx, _, { attempt }, result) => advanceAttempt(tx, attempt.id, { ...result, status: 'sent' }),
  refused: (tx, _, { attempt }, result) => advanceAttempt(tx, attempt.id, { ...result, status: 'failed' }),
  retry: (tx, message, { attempt }, result) => failForNow(tx, message, attempt, result),
  unknown: settleUnknown,
  lookedUp: settleLookUp,
};

/** The job that takes a queued message one attempt further. The service is called outside any transaction. */
export const createDelivery =
  ({ store }, senders) =>
  async ({ workspaceId, id }) => {
    const system = systemOf(workspaceId);
    const claimed = await store.write(system, (tx) => claim(tx, senders, id));
    if (!claimed) return;

    const { attempt, route, unsettled } = claimed;
    const result = unsettled
      ? { outcome: 'lookedUp', found: await route.findSent?.(new Date(attempt.at)) }
      : await route.send(attempt.id);

    await store.write(system, async (tx) => {
      const message = await tx.find(messages, id);
      if (message) await SETTLE[result.outcome](tx, message, claimed, result);
    });
  };
