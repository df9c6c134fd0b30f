import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { isScheduled, SKIP_REASONS } from '#domain/rules/schedule.js';
import { changedDetails, isAwaitingDoorCode } from '#domain/rules/stay-details.js';
import { getGuestName } from '@/components/bookings/labels';
import { CHANNEL_MANAGER_SOURCES } from '@/components/channel-manager/attention-sources';
import {
  CHANNEL_STYLES,
  formatPlaceholderNames,
  formatPreview,
  getChannelName,
} from '@/components/messages/labels';
import { SCHEDULE_ATTENTION_SOURCES } from '@/components/schedule/attention-sources';
import { describeProblem, formatSender, hasProblem } from '@/components/senders/labels';
import { getSupplyName } from '@/components/stock/labels';
import { TASK_ATTENTION_SOURCES } from '@/components/tasks/attention-sources';
import { defineText, t } from '@/locales';
import { formatStayDates } from '@/locales/format';
import { selectOpenClashes } from '@/store/selectors/calendar';
import { selectWaitingConversations } from '@/store/selectors/inbox';
import { selectMissedMessages } from '@/store/selectors/scheduling';
import { filterByTime, recordsWhere, whoseStay } from '@/store/selectors/where';
import { selectLowStock } from '@/store/selectors/supplies';
import { selectReceivedInvites } from '@/store/selectors/team';

const DUE_SOON_MS = 48 * 60 * 60_000;

const createUndismissedSelector = (status) =>
  recordsWhere('messages', (each) => each.status === status && !each.dismissed);

const isScheduledWithGaps = (message) => isScheduled(message) && message.emptyPlaceholders?.length > 0;

const isDueSoon = (message, now) => Date.parse(message.scheduledAt) - now <= DUE_SOON_MS;

const hasOldDetails = (conversation, stay, now) => changedDetails({ conversation, ...stay }, now).length > 0;

const describeMessage = (message, detail) => ({
  conversationId: message.conversationId,
  detail,
  about: message.templateName,
  to: ['thread', { id: message.conversationId }],
});

const describeFailure = (message) => describeMessage(message, t(FAILURE_REASONS[message.reason]));

const describeMiss = (message) => ({
  ...describeMessage(message, t(SKIP_REASONS[message.skipReason])),
  to: ['scheduled-message', { id: message.id }],
});

function describeGaps(message) {
  const { id, emptyPlaceholders } = message;
  const names = formatPlaceholderNames(emptyPlaceholders);
  return {
    ...describeMessage(message, t('Not filled in: {{names}}', { names })),
    to: ['scheduled-message', { id }],
  };
}

const describeWait = ({ id, lastMessage }) => ({
  conversationId: id,
  detail: lastMessage.direction === 'in' ? formatPreview(lastMessage) : t('Their message has no answer yet.'),
  to: ['thread', { id }],
});

const describeOldDetails = ({ id }) =>
  describeMessage({ conversationId: id }, t('The dates, apartment or door code changed after you wrote.'));

const describeMissingDoorCode = ({ id, apartmentId }) => ({
  conversationId: id,
  detail: t('Their message went with no door code. Fill it in, then send the update.'),
  to: ['apartment-form', { id: apartmentId, part: 'codes' }],
});

const describeClash = (clash) => ({
  title: t('{{first}} and {{second}}', {
    first: getGuestName(clash.first),
    second: getGuestName(clash.second),
  }),
  detail: t('Both have the apartment {{dates}}.', { dates: formatStayDates(clash) }),
  to: ['booking', { id: clash.second.id }],
});

const describePause = () => ({
  title: t('Automatic sending is paused'),
  detail: t('No scheduled message goes until you resume.'),
  to: ['scheduled'],
});

const describeSender = (connection) => ({
  title: getChannelName(connection.kind),
  detail: describeProblem(connection).title,
  about: formatSender(connection),
  to: ['sender', { id: connection.kind }],
});

const describeLowStock = ({ id, apartment, items }) => ({
  title: apartment.name,
  detail: items.map(getSupplyName).sort().join(', '),
  to: ['stock', { id }],
});

const describeInvite = ({ workspaceName }) => ({
  title: workspaceName,
  detail: t('You are invited to join this team'),
  to: ['workspaces'],
});

/**
 * What the bell lists, most urgent first. `select(state, now)` gives the records that need someone, `at` names
 * their instant, and `describe(record)` gives `{ title, detail, about, to: [screen, params] }`. With a
 * `conversationId` in place of the title, the row names the guest. A record's apartment is named for it.
 */
export const SOURCES = [
  ...SCHEDULE_ATTENTION_SOURCES,
  ...CHANNEL_MANAGER_SOURCES,
  {
    heading: defineText('Channels to mend'),
    icon: 'unlink-outline',
    tone: 'red',
    select: recordsWhere('connections', (each) => each.kind in CHANNEL_STYLES && hasProblem(each)),
    describe: describeSender,
  },
  {
    heading: defineText('Double bookings'),
    icon: 'warning-outline',
    tone: 'red',
    hostsOnly: true,
    select: selectOpenClashes,
    describe: describeClash,
  },
  {
    heading: defineText('Failed to send'),
    icon: 'alert-circle-outline',
    tone: 'red',
    select: createUndismissedSelector('failed'),
    at: 'postedAt',
    describe: describeFailure,
  },
  {
    heading: defineText('Guests without a door code'),
    icon: 'keypad-outline',
    tone: 'red',
    hostsOnly: true,
    select: whoseStay(
      recordsWhere('conversations', ({ told }) => told?.doorCode === ''),
      isAwaitingDoorCode,
    ),
    describe: describeMissingDoorCode,
  },
  ...TASK_ATTENTION_SOURCES,
  {
    heading: defineText('Waiting for a reply'),
    icon: 'time-outline',
    tone: 'amber',
    select: selectWaitingConversations,
    at: 'waitingSince',
    describe: describeWait,
  },
  {
    heading: defineText('Skipped|plural'),
    icon: 'play-skip-forward-outline',
    tone: 'amber',
    hostsOnly: true,
    select: selectMissedMessages,
    at: 'scheduledAt',
    describe: describeMiss,
  },
  {
    heading: defineText('Never confirmed'),
    icon: 'help-circle-outline',
    tone: 'amber',
    select: createUndismissedSelector('unconfirmed'),
    at: 'postedAt',
    describe: describeFailure,
  },
  {
    heading: defineText('Guests with old details'),
    icon: 'swap-horizontal',
    tone: 'amber',
    hostsOnly: true,
    select: whoseStay(
      recordsWhere(
        'conversations',
        ({ lastMessageAt, told }) => lastMessageAt && Object.keys(told ?? {}).length > 0,
      ),
      hasOldDetails,
    ),
    describe: describeOldDetails,
  },
  {
    heading: defineText('Paused'),
    icon: 'pause',
    tone: 'amber',
    hostsOnly: true,
    select: recordsWhere('workspaces', ({ automaticPaused }) => automaticPaused),
    describe: describePause,
  },
  {
    heading: defineText('Scheduled with missing details'),
    icon: 'create-outline',
    tone: 'blue',
    hostsOnly: true,
    select: filterByTime(recordsWhere('messages', isScheduledWithGaps), isDueSoon),
    at: 'scheduledAt',
    describe: describeGaps,
  },
  {
    heading: defineText('Low stock'),
    icon: 'cube-outline',
    tone: 'amber',
    select: (state) => selectLowStock(state),
    describe: describeLowStock,
  },
  {
    heading: defineText('Invites'),
    icon: 'mail-unread-outline',
    tone: 'violet',
    select: (state) => selectReceivedInvites(state),
    describe: describeInvite,
  },
];
