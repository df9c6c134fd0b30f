import { useState } from 'react';
import { IconButton, Pill } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useRecordsBy, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import DocumentKindSheet from '../DocumentKindSheet';

/** Copies a stored message `attachment` to its booking's documents. Renders nothing where that is not possible. */
export default function FileAsDocument({ attachment }) {
  const { id: attachmentId, bookingId, status, fileName, mimeType, sizeBytes } = attachment;
  const rights = useRights();
  const writes = useWrites();
  const toast = useToast();
  const copies = useRecordsBy('documents', 'attachmentId', attachmentId);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!rights.documents || !bookingId || status !== 'stored') return null;
  if (copies.some(({ refusal }) => !refusal))
    return <Pill tone="emerald" icon="checkmark" label={t('Filed')} />;

  async function fileDocument(kind) {
    await writes.create(
      'documents',
      { attachmentId, kind },
      { shown: { bookingId, fileName, mimeType, sizeBytes } },
    );
    toast(t('Added to the booking’s documents'));
  }

  return (
    <>
      <IconButton
        icon="folder-open-outline"
        label={t('File as a document')}
        onPress={() => setIsChoosing(true)}
      />
      <DocumentKindSheet
        open={isChoosing}
        subtitle={fileName}
        onChange={fileDocument}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
