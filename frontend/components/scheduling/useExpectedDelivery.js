import { isApproved } from '#domain/rules/approvals.js';
import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { chooseChannel } from '#domain/rules/fallback.js';
import { PLACEHOLDERS } from '#domain/rules/placeholders.js';
import { SKIP_REASONS, wasMissed } from '#domain/rules/schedule.js';
import { outdatedIn } from '#domain/rules/stay-details.js';
import { useRemedy } from '@/components/messages/Composer/useRemedy';
import { getChannelName } from '@/components/messages/labels';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useReach } from '@/hooks/useReach';
import { useRecord, useRecords, useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatDetailNames, formatPlannedStatus } from './labels';

/** How a planned message will fare as things stand: its `channel`, its `standing`, and `warnings` with their remedies. */
export function useExpectedDelivery(message, { booking, apartment }) {
  const now = useNow();
  const open = useOpen();
  const remedyFor = useRemedy(booking);
  const paused = useWorkspace().automaticPaused;
  const reach = useReach({ booking, conversation: useRecord('conversations', booking.id) });
  const template = useRecord('templates', message.templateId);
  const approvals = useRecords('approvals');

  const approved = Boolean(template) && !message.edited && isApproved(approvals, template, message.language);
  const goesAt = Math.max(now, Date.parse(message.scheduledAt));
  const { channel, passedOver } = chooseChannel(message.channels, reach, goesAt, {
    body: message.body,
    approved,
  });
  const last = passedOver.at(-1);
  const empty = message.emptyPlaceholders.map((name) => t(PLACEHOLDERS[name].label)).join(', ');
  const outdated = message.edited && formatDetailNames(outdatedIn(message.carried, { booking, apartment }));

  const warnings = [
    wasMissed(message) && { text: t(SKIP_REASONS[message.skipReason]) },
    !channel && {
      text: t('This can’t go yet. {{reason}}', { reason: t(FAILURE_REASONS[last.reason]) }),
      action: remedyFor(last.channel, last.reason),
    },
    empty && {
      text: t('Left empty for this stay: {{names}}', { names: empty }),
      action: { label: t('Fill in'), onPress: () => open('apartment-form', { id: apartment.id }) },
    },
    outdated && { text: t('Changed since this was edited: {{names}}', { names: outdated }) },
  ];
  return {
    channel: channel ?? message.channel,
    channelLabel: getChannelName(channel ?? message.channel, booking),
    standing: formatPlannedStatus(message, apartment, { now, paused }),
    held: paused && message.status === 'queued',
    warnings: warnings.filter(Boolean),
  };
}
