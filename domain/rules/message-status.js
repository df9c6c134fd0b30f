// Receipts repeat and come in any order. A late "sent" never clears a failure, and proof of delivery is final.
const ATTEMPT_ORDER = ['sending', 'unconfirmed', 'sent', 'failed', 'delivered'];

export const movesForward = (from, to) => ATTEMPT_ORDER.indexOf(to) > ATTEMPT_ORDER.indexOf(from);

/** The listed channels that no attempt has used yet. */
export const channelsLeft = (channels, attempts) =>
  channels.filter((channel) => !attempts.some((attempt) => attempt.channel === channel));

/** What a message's attempts, oldest first, add up to: `{ status, channel, reason }`. */
export function outcomeOf(channels, attempts) {
  const decisive = attempts.find(({ status }) => status === 'delivered') ?? attempts[attempts.length - 1];
  if (!decisive) return { status: 'queued', channel: channels[0], reason: null };
  const { status, channel, reason } = decisive;
  const underWay =
    status === 'sending' || (status === 'failed' && channelsLeft(channels, attempts).length > 0);
  return underWay ? { status: 'queued', channel, reason: null } : { status, channel, reason: reason ?? null };
}

export const canRetry = (message) => ['failed', 'unconfirmed'].includes(message.status);
