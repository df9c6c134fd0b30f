import { IconButton, Row, RowGroup, Stack } from '@/components/ui';
import { useServer } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';

/** Why a file was not taken. It can be dismissed, or tried again where that could help. */
export default function RefusedUpload({ upload: { id, name, refusal } }) {
  const { retry, discard } = useServer().uploads;
  const actions = (
    <Stack row gap="none">
      {!refusal.final && (
        <IconButton
          icon="refresh"
          tone="emerald"
          label={t('Try {{name}} again', { name })}
          onPress={() => retry(id)}
        />
      )}
      <IconButton
        variant="plain"
        icon="close"
        tone="muted"
        label={t('Discard {{name}}', { name })}
        onPress={() => discard(id)}
      />
    </Stack>
  );
  return (
    <RowGroup>
      <Row
        role="alert"
        icon="alert-circle-outline"
        tone="red"
        title={name}
        detail={t(refusal.message)}
        detailTone="red"
        lines={5}
        action={actions}
      />
    </RowGroup>
  );
}
