import { isApproved } from '#domain/rules/approvals.js';
import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { chooseChannel } from '#domain/rules/fallback.js';
import { canHostFillIn } from '#domain/rules/placeholders.js';
import { SKIP_REASONS, wasMissed } from '#domain/rules/schedule.js';
import { outdatedIn } from '#domain/rules/stay-details.js';
import { formatPlaceholderNames, getChannelName } from '@/components/messages/labels';
import { useRemedy } from '@/components/messages/useRemedy';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useReach } from '@/hooks/useReach';
import { useRecord, useRecords, useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatDetailNames } from './labels';

/** The `channel` that a planned message is expected to use, whether it `isPaused`, and `warnings` with their remedies. */
export function useExpectedDelivery(message, { booking, apartment }) {
  const now = useNow();
  const open = useOpen();
  const { automaticPaused } = useWorkspace();
  const reach = useReach({ booking, conversation: useRecord('conversations', booking.id) });
  const approvals = useRecords('approvals');
  // An approval covers only the template's own text.
  const template = useRecord('templates', message.edited ? null : message.templateId);
  const getRemedy = useRemedy(
    booking,
    template && { label: t('Get approval'), onPress: () => open('template', { id: template.id }) },
  );

  const { body, language, emptyPlaceholders } = message;
  const approved = Boolean(template) && isApproved(approvals, template, language);
  const sendTime = Math.max(now, Date.parse(message.scheduledAt));
  const { channel, passedOver } = chooseChannel(message.channels, reach, sendTime, { body, approved });
  const outdatedNames =
    message.edited && formatDetailNames(outdatedIn(message.carried, { booking, apartment }));

  function describeObstacle() {
    const obstacles = passedOver.map(({ channel: blockedChannel, reason }) => ({
      text: t('This can’t go yet. {{reason}}', { reason: t(FAILURE_REASONS[reason]) }),
      action: getRemedy(blockedChannel, reason),
    }));
    return obstacles.findLast(({ action }) => action) ?? obstacles.at(-1);
  }

  const warnings = [
    wasMissed(message) && { text: t(SKIP_REASONS[message.skipReason]) },
    !channel && describeObstacle(),
    emptyPlaceholders.length > 0 && {
      text: t('Left empty for this stay: {{names}}', { names: formatPlaceholderNames(emptyPlaceholders) }),
      action: emptyPlaceholders.some(canHostFillIn) && {
        label: t('Fill in'),
        onPress: () => open('apartment-form', { id: apartment.id }),
      },
    },
    outdatedNames && { text: t('Changed since this was edited: {{names}}', { names: outdatedNames }) },
  ];
  return {
    channel: channel ?? message.channel,
    channelLabel: getChannelName(channel ?? message.channel, booking),
    isPaused: automaticPaused && message.status === 'queued',
    warnings: warnings.filter(Boolean),
  };
}
