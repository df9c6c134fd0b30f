import { Button, Icon, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useConversationActions } from '@/hooks/useConversationActions';
import { t } from '@/locales';
import { formatSpan } from '@/locales/format';
import styles from './styles';

/** Under a guest's unanswered message: how long they have waited, and the way out when it needs no answer. */
export default function Waiting({ conversation }) {
  const { markHandled } = useConversationActions(conversation);
  const time = formatSpan(useNow() - Date.parse(conversation.waitingSince));
  return (
    <Stack row wrap gap="xs" rowGap="none" style={styles.waiting}>
      <Icon name="time-outline" tone="muted" size={14} />
      <Text variant="detail">{t('Waiting {{time}}', { time })}</Text>
      <Button variant="text" small label={t('No reply needed')} onPress={markHandled} />
    </Stack>
  );
}
