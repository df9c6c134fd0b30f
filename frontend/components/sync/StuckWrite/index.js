import { Button, Stack, Text } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { defineText, t } from '@/locales';
import styles from './styles';

const HOLD_MESSAGES = {
  stale: defineText('You wrote this over an hour ago. Should it still go?'),
  twin: defineText('The guest got this template while you were offline. Should it go again?'),
};

/** Why a record's write was refused or held, with buttons to send or discard it. Renders nothing for any other record. */
export default function StuckWrite({ record: { refusal, held } }) {
  const { release, discard } = useWrites();
  const key = refusal?.key ?? held?.key;
  if (!key) return null;
  return (
    <Stack gap="none">
      <Text variant="detail" tone={refusal ? 'red' : 'amber'} role="alert">
        {t(refusal?.message ?? HOLD_MESSAGES[held.reason])}
      </Text>
      <Stack row wrap gap="lg" rowGap="none" style={styles.actions}>
        <Button
          variant="text"
          small
          label={refusal ? t('Try again') : t('Send now')}
          onPress={() => release(key)}
        />
        <Button variant="text" small tone="grey" label={t('Discard')} onPress={() => discard(key)} />
      </Stack>
    </Stack>
  );
}
