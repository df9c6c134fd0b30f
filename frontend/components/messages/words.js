import { formatPhone } from '#domain/rules/phone.js';
import { SOURCES } from '@/components/bookings/words';
import { t } from '@/locales';

export const CHANNEL_LOOKS = {
  platform: { label: 'Platform', icon: 'globe-outline', tone: 'blue' },
  messenger: { label: 'WhatsApp', icon: 'logo-whatsapp', tone: 'emerald' },
  sms: { label: 'SMS', icon: 'chatbox', tone: 'amber' },
  email: { label: 'Email', icon: 'mail', tone: 'violet' },
};

/** On a platform's booking, that channel goes by the platform's name. */
export const channelName = (channel, booking) =>
  t(
    channel === 'platform' && booking?.source.startsWith('platform')
      ? SOURCES[booking.source].label
      : CHANNEL_LOOKS[channel].label,
  );

export const CONTENT_LOOKS = {
  location: { label: 'Location', icon: 'location-outline' },
  image: { label: 'Photo', icon: 'image-outline' },
  document: { label: 'Document', icon: 'document-outline' },
  audio: { label: 'Voice message', icon: 'mic-outline' },
  video: { label: 'Video', icon: 'videocam-outline' },
  sticker: { label: 'Sticker', icon: 'happy-outline' },
  reaction: { label: 'Reaction', icon: 'heart-outline' },
  contacts: { label: 'Contact card', icon: 'person-circle-outline' },
  unsupported: { label: 'Something that Innlet can’t show', icon: 'help-circle-outline' },
};

/** Who a conversation is with: the guest, or whatever is known of an unmatched sender. */
export function partnerName(conversation, booking) {
  if (booking) return booking.guestName;
  const { senderName, senderKind, senderHandle } = conversation;
  const address = { phone: senderHandle && formatPhone(senderHandle), email: senderHandle }[senderKind];
  return senderName || address || t('Guest');
}

/** A message in one line. */
export const previewOf = ({ body, contentType }) =>
  body.replace(/\s+/g, ' ') || t((CONTENT_LOOKS[contentType] ?? CONTENT_LOOKS.unsupported).label);
