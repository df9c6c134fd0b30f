// Receipts repeat and come in any order. A late "sent" never clears a failure, and proof of delivery is final.
const ATTEMPT_ORDER = ['sending', 'unconfirmed', 'sent', 'failed', 'delivered'];

export const movesForward = (from, to) => ATTEMPT_ORDER.indexOf(to) > ATTEMPT_ORDER.indexOf(from);

/** The attempts since a host last pressed Retry. */
export const listRoundAttempts = ({ attempts, round }) =>
  attempts.filter((attempt) => attempt.round === round);

/** The message's channels that are still to be tried. A `temporary` failure does not use one up. */
export function listRemainingChannels(message) {
  const used = listRoundAttempts(message).filter((attempt) => !attempt.temporary);
  return message.channels.filter((channel) => !used.some((attempt) => attempt.channel === channel));
}

// These only say that a channel was unavailable, and explain less than a failure on one that was.
const UNAVAILABLE_REASONS = ['no_platform', 'not_connected', 'no_phone', 'no_email', 'window_shut'];

function findMostRelevantFailure(attempts) {
  const failures = attempts.filter(({ status }) => status === 'failed');
  return (
    failures.findLast(({ reason }) => !UNAVAILABLE_REASONS.includes(reason)) ??
    failures.findLast(({ reason }) => reason !== 'no_platform') ??
    failures.at(-1)
  );
}

/** What a message's attempts add up to: `{ status, channel, reason }`. */
export function getOutcome(message) {
  const attempts = listRoundAttempts(message);
  const latest = message.attempts.find(({ status }) => status === 'delivered') ?? attempts.at(-1);
  const [nextChannel] = listRemainingChannels(message);
  if (!latest || (latest.status === 'failed' && nextChannel))
    return { status: 'queued', channel: nextChannel, reason: null };
  const { status, channel, reason } = latest.status === 'failed' ? findMostRelevantFailure(attempts) : latest;
  return { status: status === 'sending' ? 'queued' : status, channel, reason: reason ?? null };
}

export const canRetry = (message) => ['failed', 'unconfirmed'].includes(message.status);

/** Whether a member may retry or dismiss `message`. A provider must not hide a host's failure from the hosts. */
export const canResolveFailure = (message, { memberId, isHost }) => isHost || message.authorId === memberId;
