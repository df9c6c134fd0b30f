import { Icon, Stack, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useRecords';
import { defineText, t } from '@/locales';

const LOOKS = {
  offline: { label: defineText('Waiting for connection'), icon: 'cloud-offline-outline', tone: 'amber' },
  stuck: { label: defineText('Not sent'), icon: 'alert-circle', tone: 'red' },
  queued: { label: defineText('Queued'), icon: 'time-outline' },
  sent: { label: defineText('Sent'), icon: 'checkmark' },
  delivered: { label: defineText('Delivered'), icon: 'checkmark-done', iconTone: 'emerald' },
  received: { label: defineText('Received') },
  failed: { label: defineText('Failed'), icon: 'alert-circle', tone: 'red' },
  unconfirmed: { label: defineText('Unconfirmed'), icon: 'help-circle', tone: 'amber' },
  skipped: { label: defineText('Skipped'), icon: 'play-skip-forward-outline' },
};

function lookOf({ status, waiting, refusal, held }, offline) {
  if (status !== 'queued') return LOOKS[status];
  if (refusal || held) return LOOKS.stuck;
  return waiting && offline ? LOOKS.offline : LOOKS.queued;
}

export default function MessageStatus({ message }) {
  const { label, icon, tone = 'soft', iconTone } = lookOf(message, useIsOffline());
  return (
    <Stack row gap="xs">
      {icon && <Icon name={icon} size={14} tone={iconTone ?? tone} />}
      <Text variant="caption" tone={tone}>
        {t(label)}
      </Text>
    </Stack>
  );
}
