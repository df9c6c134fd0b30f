import { getFileFailureReason } from './attachments.js';

export const CHANNELS = ['platform', 'messenger', 'sms', 'email'];

export const MESSENGER_WINDOW_MS = 24 * 60 * 60 * 1000;

const MAX_BODY_LENGTH = { platform: 10_000, messenger: 4096, sms: 1600, email: 10_000 };

export const isWindowOpen = (reach, now) =>
  Boolean(reach.messengerOpenUntil) && new Date(reach.messengerOpenUntil) > now;

/** All that decides which channels reach a guest. A stay may have no conversation, and the reverse. */
export const reachOf = ({ workspace, booking, conversation }) => ({
  // Email always goes: by the server's own mail until the workspace connects one.
  connected: workspace.status === 'active' ? [...workspace.connectedChannels, 'email'] : [],
  onPlatform: Boolean(booking?.externalBookingId),
  hasPhone: booking ? booking.hasPhone : conversation.senderKind === 'phone',
  hasEmail: booking ? booking.hasEmail : conversation.senderKind === 'email',
  messengerOpenUntil: conversation?.messengerOpenUntil ?? null,
  smsOptedOut: conversation?.smsOptedOut ?? false,
});

const CONTACT_OBSTACLES = {
  platform: (reach) => !reach.onPlatform && 'no_platform',
  // A guest who writes under a username can be answered without a number.
  messenger: (reach, now) => !reach.hasPhone && !isWindowOpen(reach, now) && 'no_phone',
  sms: (reach) => !reach.hasPhone && 'no_phone',
  email: (reach) => !reach.hasEmail && 'no_email',
};

/**
 * Why a channel can't carry a message now (a key of FAILURE_REASONS), or null when it can.
 * `approved` says that the messenger has approved this text for use outside its window.
 */
export function obstacleOn(channel, reach, now, { body = '', approved = false, content } = {}) {
  const missingContact = CONTACT_OBSTACLES[channel](reach, now);
  if (missingContact) return missingContact;
  const fileFailureReason = getFileFailureReason(channel, { content });
  if (fileFailureReason) return fileFailureReason;
  if (!reach.connected.includes(channel)) return 'not_connected';
  if (channel === 'sms' && reach.smsOptedOut) return 'opted_out';
  if (channel === 'messenger' && !approved && !isWindowOpen(reach, now)) return 'window_shut';
  return body.length > MAX_BODY_LENGTH[channel] ? 'too_long' : null;
}

/** The first of `channels` that can be used (or null), and why each one before it was passed over. */
export function chooseChannel(channels, reach, now, message) {
  const passedOver = [];
  for (const channel of channels) {
    const reason = obstacleOn(channel, reach, now, message);
    if (!reason) return { channel, passedOver };
    passedOver.push({ channel, reason });
  }
  return { channel: null, passedOver };
}
