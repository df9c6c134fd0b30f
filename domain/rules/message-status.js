// Receipts repeat and come in any order. A late "sent" never clears a failure, and proof of delivery is final.
const ATTEMPT_ORDER = ['sending', 'unconfirmed', 'sent', 'failed', 'delivered'];

export const movesForward = (from, to) => ATTEMPT_ORDER.indexOf(to) > ATTEMPT_ORDER.indexOf(from);

/** The attempts since a host last pressed Retry. */
export const attemptsThisRound = ({ attempts, round }) =>
  attempts.filter((attempt) => attempt.round === round);

/** The message's channels that are still to be tried. A `temporary` failure does not use one up. */
export function channelsLeft(message) {
  const used = attemptsThisRound(message).filter((attempt) => !attempt.temporary);
  return message.channels.filter((channel) => !used.some((attempt) => attempt.channel === channel));
}

/** What a message's attempts add up to: `{ status, channel, reason }`. */
export function outcomeOf(message) {
  const delivered = message.attempts.find((attempt) => attempt.status === 'delivered');
  const decisive = delivered ?? attemptsThisRound(message).pop();
  const [next] = channelsLeft(message);
  if (!decisive || (decisive.status === 'failed' && next))
    return { status: 'queued', channel: next, reason: null };
  const status = decisive.status === 'sending' ? 'queued' : decisive.status;
  return { status, channel: decisive.channel, reason: decisive.reason ?? null };
}

export const canRetry = (message) => ['failed', 'unconfirmed'].includes(message.status);

/** Whether a member may retry or dismiss `message`. A provider must not hide a host's failure from the hosts. */
export const canResolveFailure = (message, { memberId, isHost }) => isHost || message.authorId === memberId;
