import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { PLACEHOLDERS } from '#domain/rules/placeholders.js';
import { isScheduled, SKIP_REASONS, wasMissed } from '#domain/rules/schedule.js';
import { channelName, CHANNEL_LOOKS, previewOf } from '@/components/messages/words';
import { shownSender, troubleWith } from '@/components/senders/words';
import { t } from '@/locales';
import { recordsWhere } from '@/store/selectors/where';

const DUE_SOON_MS = 48 * 60 * 60_000;

const undismissed = (status) => recordsWhere('messages', (each) => each.status === status && !each.dismissed);

const goesSoonWithGaps = (message, now) =>
  isScheduled(message) &&
  message.emptyPlaceholders?.length > 0 &&
  Date.parse(message.scheduledAt) - now <= DUE_SOON_MS;

const inThread = (message, detail) => ({
  conversationId: message.conversationId,
  detail,
  about: message.templateName,
  to: ['thread', { id: message.conversationId }],
});

const describeFailure = (message) => inThread(message, t(FAILURE_REASONS[message.reason]));

const describeMiss = (message) => inThread(message, t(SKIP_REASONS[message.skipReason]));

function describeGaps(message) {
  const names = message.emptyPlaceholders.map((name) => t(PLACEHOLDERS[name].label)).join(', ');
  // Only an apartment's details can be empty.
  return {
    ...inThread(message, t('Not filled in: {{names}}', { names })),
    to: ['apartment-form', { id: message.apartmentId }],
  };
}

const describeWait = ({ id, lastMessage }) => ({
  conversationId: id,
  detail: lastMessage.direction === 'in' ? previewOf(lastMessage) : t('Their message has no answer yet.'),
  to: ['thread', { id }],
});

const describeSender = (connection) => ({
  title: channelName(connection.kind),
  detail: troubleWith(connection).title,
  about: shownSender(connection),
  to: ['sender', { id: connection.kind }],
});

/**
 * What the bell lists, most urgent first. `select(state, now)` gives the records that need someone, `at` names
 * their instant, and `describe(record)` gives `{ title, detail, about, to: [screen, params] }`. With a
 * `conversationId` in place of the title, the row names the guest. A record's apartment is named for it.
 */
export const SOURCES = [
  {
    heading: 'Channels to mend',
    icon: 'unlink-outline',
    tone: 'red',
    select: recordsWhere('connections', (each) => each.kind in CHANNEL_LOOKS && troubleWith(each)),
    describe: describeSender,
  },
  {
    heading: 'Failed to send',
    icon: 'alert-circle-outline',
    tone: 'red',
    select: undismissed('failed'),
    at: 'postedAt',
    describe: describeFailure,
  },
  {
    heading: 'Waiting for a reply',
    icon: 'time-outline',
    tone: 'amber',
    select: recordsWhere('conversations', ({ waitingSince }) => waitingSince),
    at: 'waitingSince',
    describe: describeWait,
  },
  {
    heading: 'Skipped',
    icon: 'play-skip-forward-outline',
    tone: 'amber',
    hostsOnly: true,
    select: recordsWhere('messages', wasMissed),
    at: 'scheduledAt',
    describe: describeMiss,
  },
  {
    heading: 'Never confirmed',
    icon: 'help-circle-outline',
    tone: 'amber',
    select: undismissed('unconfirmed'),
    at: 'postedAt',
    describe: describeFailure,
  },
  {
    heading: 'Going out with a gap',
    icon: 'create-outline',
    tone: 'blue',
    hostsOnly: true,
    select: recordsWhere('messages', goesSoonWithGaps),
    at: 'scheduledAt',
    describe: describeGaps,
  },
];
