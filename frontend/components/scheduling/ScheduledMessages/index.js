import { useState } from 'react';
import { ascending } from '#domain/rules/order.js';
import { isPlanned, isScheduled, wasMissed } from '#domain/rules/schedule.js';
import { changedDetails } from '#domain/rules/stay-details.js';
import { isCancelled } from '#domain/rules/stays.js';
import { Button, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { useRecordsBy, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import ChangedDetails from '../ChangedDetails';
import PlannedBubble from '../PlannedBubble';
import styles from './styles';

const DUE_SOON_MS = 24 * 3_600_000;

/** The `planned` messages that show before the list is expanded: missed ones, and the next if it is due by `until`. */
function listCollapsed(planned, now, until) {
  // One that was just skipped stays, or the next one's Skip would slide under the finger.
  const next = planned.find((message) => isScheduled(message) || Date.parse(message.scheduledAt) > now);
  const nextToSend = planned.find(isScheduled);
  return planned.filter(
    (message) =>
      wasMissed(message) ||
      ([next, nextToSend].includes(message) && Date.parse(message.scheduledAt) <= until),
  );
}

/** The end of a thread. It starts collapsed, and more so while the guest waits, to keep their message in view. */
export default function ScheduledMessages({ thread, onExpand }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { host } = useRights();
  const now = useNow();
  const isKeyboardOpen = useKeyboardInset() > 0;
  const planned = useRecordsBy('messages', 'conversationId', thread.id)
    .filter((message) => isPlanned(message) && !message.dismissed && !isCancelled(thread.booking))
    .sort(ascending('scheduledAt'));
  const changed = host ? changedDetails(thread, now) : [];
  if (planned.length === 0 && changed.length === 0) return null;
  // Above a phone's keyboard, one scheduled message would hide the message that is being answered.
  if (isKeyboardOpen) return null;

  const needsAction = Boolean(thread.conversation?.waitingSince) || changed.length > 0;
  const collapsed = listCollapsed(planned, now, needsAction ? now + DUE_SOON_MS : Infinity);
  const shown = isExpanded ? planned : collapsed;
  const count = planned.length - collapsed.length;
  const expandLabel =
    collapsed.length > 0 ? t('Show {{count}} more', { count }) : t('{{count}} scheduled', { count });

  function toggleExpanded() {
    if (!isExpanded) onExpand?.();
    setIsExpanded(!isExpanded);
  }

  return (
    <Stack gap="sm" style={styles.foot}>
      {changed.length > 0 && <ChangedDetails thread={thread} changed={changed} />}
      {shown.length > 0 && (
        <Text variant="tag" tone="muted" align="center" style={styles.heading}>
          {t('Scheduled')}
        </Text>
      )}
      {shown.map((message) => (
        <PlannedBubble key={message.id} message={message} thread={thread} />
      ))}
      {count > 0 && (
        <Button
          variant="text"
          small
          tone="grey"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? t('Show fewer') : expandLabel}
          style={styles.fold}
          onPress={toggleExpanded}
        />
      )}
    </Stack>
  );
}
