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

/** The foot of a thread. Only the next message and missed ones show at first, to keep the guest's last words in view. */
export default function ScheduledMessages({ thread }) {
  const [unfolded, setUnfolded] = useState(false);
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

  // One that was just skipped keeps its place, or the next one's Skip would slide under the finger.
  const next = planned.find((message) => isScheduled(message) || Date.parse(message.scheduledAt) > now);
  const nextToGo = planned.find(isScheduled);
  const first = planned.filter((message) => message === next || message === nextToGo || wasMissed(message));
  const count = planned.length - first.length;

  return (
    <Stack gap="sm" style={styles.foot}>
      {changed.length > 0 && <ChangedDetails thread={thread} changed={changed} />}
      {planned.length > 0 && (
        <Text variant="tag" tone="muted" align="center" style={styles.heading}>
          {t('Scheduled')}
        </Text>
      )}
      {(unfolded ? planned : first).map((message) => (
        <PlannedBubble key={message.id} message={message} thread={thread} />
      ))}
      {count > 0 && (
        <Button
          variant="text"
          small
          tone="grey"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={unfolded ? t('Show fewer') : t('Show {{count}} more', { count })}
          style={styles.fold}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Stack>
  );
}
