import { withNumbersIntact } from '#domain/rules/direction.js';
import { getFirstName } from '#domain/rules/first-name.js';
import { STAY_LINK_MARK } from '#domain/rules/guest-page.js';
import { formatPhone } from '#domain/rules/phone.js';
import { PLACEHOLDERS } from '#domain/rules/placeholders.js';
import { getGuestName, SOURCES } from '@/components/bookings/labels';
import { defineText, t } from '@/locales';
import { dotted } from '@/locales/format';

export const CHANNEL_STYLES = {
  platform: { label: defineText('Platform'), icon: 'globe-outline', tone: 'blue' },
  messenger: { label: 'WhatsApp', icon: 'logo-whatsapp', tone: 'emerald' },
  sms: { label: 'SMS', icon: 'chatbox', tone: 'amber' },
  email: { label: defineText('Email'), icon: 'mail', tone: 'violet' },
};

/** On a platform's booking, that channel goes by the platform's name. */
export const getChannelName = (channel, booking) =>
  t(
    channel === 'platform' && booking?.source.startsWith('platform')
      ? SOURCES[booking.source].label
      : CHANNEL_STYLES[channel].label,
  );

const CONTENT_STYLES = {
  location: { label: defineText('Location'), icon: 'location', tone: 'cyan' },
  image: { label: defineText('Photo'), icon: 'image-outline', tone: 'blue' },
  document: { label: defineText('Document'), icon: 'document-outline', tone: 'blue' },
  attachments: { label: defineText('Attachments'), icon: 'attach' },
  audio: {
    label: defineText('Voice message'),
    icon: 'mic-outline',
    tone: 'violet',
    hint: defineText('It can’t be played here. Ask the guest to type it.'),
  },
  video: {
    label: defineText('Video'),
    icon: 'videocam-outline',
    tone: 'violet',
    hint: defineText('It can’t be played here.'),
  },
  sticker: { label: defineText('Sticker'), icon: 'happy-outline', tone: 'amber' },
  reaction: { label: defineText('Reaction'), icon: 'heart-outline' },
  contacts: { label: defineText('Contact card'), icon: 'person-circle-outline', tone: 'blue' },
  order: { label: defineText('Order from your catalogue'), icon: 'bag-outline' },
  poll: {
    label: defineText('Poll'),
    icon: 'stats-chart-outline',
    hint: defineText('WhatsApp does not pass on what it asks.'),
  },
  new_number: {
    label: defineText('Changed their number'),
    icon: 'swap-horizontal',
    tone: 'amber',
    hint: defineText('Put it on the booking, so that messages reach them.'),
  },
  opt_out: {
    label: defineText('Turned SMS off'),
    icon: 'hand-left-outline',
    tone: 'amber',
    hint: defineText('No SMS can reach them until they text START.'),
  },
  opt_in: { label: defineText('Turned SMS back on'), icon: 'checkmark-circle-outline', tone: 'emerald' },
  platform_file: {
    label: defineText('Photo or file'),
    icon: 'image-outline',
    tone: 'blue',
    hint: defineText('Open it in the platform’s own app.'),
  },
  unsupported: {
    label: defineText('Something that Innlet can’t show'),
    icon: 'help-circle-outline',
    hint: defineText('Ask the guest to send it as text.'),
  },
};

export const getContentStyle = (type) => CONTENT_STYLES[type] ?? CONTENT_STYLES.unsupported;

export const getMemberFirstName = (member) => member && getFirstName(member.displayName);

/** An unmatched sender's number or email address. A username has neither. */
export const getSenderAddress = ({ senderKind, senderHandle }) =>
  ({ phone: senderHandle && formatPhone(senderHandle), email: senderHandle })[senderKind];

/** Who a conversation is with: the guest, or whatever is known of an unmatched sender. */
export const getContactName = (conversation, booking) =>
  booking ? getGuestName(booking) : conversation.senderName || getSenderAddress(conversation) || t('Guest');

export const formatPlaceholderNames = (names) => names.map((name) => t(PLACEHOLDERS[name].label)).join(', ');

/** A stored `text` for display, with STAY_LINK_MARK in the member's language. */
export const localizeStayLink = (text) => text.replaceAll(STAY_LINK_MARK, () => t('[guest page link]'));

/** The inverse of `localizeStayLink`, for edited text. Only STAY_LINK_MARK becomes the guest's link. */
export const restoreStayLink = (text) => text.replaceAll(t('[guest page link]'), STAY_LINK_MARK);

// Their text is a keyword, which says less than their label.
const KEYWORD_CONTENT_TYPES = ['opt_out', 'opt_in'];

/** A message in one line. An everyday reply is shown in the language that the team picked it in. */
export function formatPreview({ body, hostBody, contentType }) {
  const line = withNumbersIntact(localizeStayLink(hostBody || body).replace(/\s+/g, ' '));
  if (!contentType) return line;
  const label = t(getContentStyle(contentType).label);
  return KEYWORD_CONTENT_TYPES.includes(contentType) ? dotted(line, label) : line || label;
}
