import { IconButton, ProgressBar, Row } from '@/components/ui';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';
import { useUploadProgress } from '@/hooks/useUploads';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { DOCUMENT_KIND_OPTIONS } from '../labels';

/** A document in the upload queue, with its progress and a cancel button. */
export default function DocumentUploadRow({ upload: { id, name, fields } }) {
  const { uploads } = useServer();
  const isOffline = useIsOffline();
  const progress = useUploadProgress(id);
  const { label, icon, tone } = DOCUMENT_KIND_OPTIONS[fields.kind];
  const onlineStatus = progress === null ? t('Queued') : t('Uploading');

  return (
    <Row
      icon={icon}
      tone={tone}
      lines={1}
      title={t(label)}
      detail={isOffline ? t('Waiting for connection') : dotted(onlineStatus, name)}
      detailTone={isOffline ? 'amber' : undefined}
      action={
        <IconButton
          variant="plain"
          icon="close"
          tone="muted"
          label={t('Cancel the upload of {{name}}', { name })}
          onPress={() => uploads.discard(id)}
        />
      }
    >
      {!isOffline && <ProgressBar value={progress} label={t('Uploading {{name}}', { name })} />}
    </Row>
  );
}
