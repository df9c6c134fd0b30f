import { View } from 'react-native';
import { wasMissed } from '#domain/rules/schedule.js';
import { localizeStayLink } from '@/components/messages/labels';
import StuckWrite from '@/components/sync/StuckWrite';
import { Button, Icon, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useIsOffline, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { formatPlannedStatus } from '../labels';
import { useExpectedDelivery } from '../useExpectedDelivery';
import { usePlannedActions } from '../usePlannedActions';
import WarningLine from '../WarningLine';
import styles from './styles';

/** An automatic message that waits for its time, or was skipped. */
export default function PlannedBubble({ message, thread }) {
  const { host } = useRights();
  const open = useOpen();
  const now = useNow();
  const offline = useIsOffline();
  const { channelLabel, isPaused, warnings } = useExpectedDelivery(message, thread);
  const { sendNow, secondaryAction } = usePlannedActions(message);
  const skipped = message.status === 'skipped';
  const tone = isPaused ? 'amber' : 'soft';
  const icon = isPaused ? 'pause-circle-outline' : 'time-outline';

  return (
    <View
      role="article"
      style={[styles.bubble, skipped && styles.skipped, wasMissed(message) && styles.missed]}
    >
      <Text userText lines={4} tone={skipped ? 'muted' : 'text'}>
        {localizeStayLink(message.body).replace(/\n+/g, '\n')}
      </Text>
      <Stack row wrap gap="sm" rowGap="xxs">
        <Text variant="caption" tone="soft" style={styles.facts}>
          {dotted(message.templateName, message.edited && t('Edited'), channelLabel)}
        </Text>
        <Stack row gap="xs" style={styles.facts}>
          <Icon name={skipped ? 'play-skip-forward-outline' : icon} size={14} tone={tone} />
          <Text variant="caption" tone={tone} style={styles.facts}>
            {formatPlannedStatus(message, thread.apartment, { now, isPaused })}
          </Text>
        </Stack>
      </Stack>
      {message.waiting && offline && (
        <Text variant="caption" tone="amber">
          {t('Your change takes effect once you’re connected.')}
        </Text>
      )}
      {host && warnings.map((warning) => <WarningLine key={warning.text} {...warning} />)}
      {host && !message.refusal && (
        <Stack row wrap gap="sm" rowGap="none" style={styles.actions}>
          <Button variant="text" small label={t('Send now')} onPress={sendNow} />
          <Button
            variant="text"
            small
            label={t('Edit')}
            onPress={() => open('scheduled-message', { id: message.id })}
          />
          {secondaryAction && <Button variant="text" small {...secondaryAction} />}
        </Stack>
      )}
      <StuckWrite record={message} />
    </View>
  );
}
