import { Button, Stack, Text } from '@/components/ui';
import { useServer } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';

/** Why a message's file was refused or held back, with the actions that remain. */
export default function UploadRefusal({ upload: { id, refusal } }) {
  const { retry, discard } = useServer().uploads;
  return (
    <Stack gap="none">
      <Text variant="detail" tone={refusal.isStale ? 'amber' : 'red'} role="alert">
        {t(refusal.message)}
      </Text>
      <Stack row gap="lg">
        {!refusal.final && (
          <Button
            variant="text"
            small
            label={refusal.isStale ? t('Send now') : t('Try again')}
            onPress={() => retry(id)}
          />
        )}
        <Button variant="text" small tone="grey" label={t('Discard')} onPress={() => discard(id)} />
      </Stack>
    </Stack>
  );
}
