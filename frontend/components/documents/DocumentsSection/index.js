import { useState } from 'react';
import { ascending } from '#domain/rules/order.js';
import { getDeletionDate } from '#domain/rules/retention.js';
import { Row, RowGroup, Section } from '@/components/ui';
import DropZone from '@/components/uploads/DropZone';
import RefusedUpload from '@/components/uploads/RefusedUpload';
import { useRecordsBy, useWorkspace } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useUploads } from '@/hooks/useUploads';
import { t } from '@/locales';
import DocumentRow from '../DocumentRow';
import DocumentUploadRow from '../DocumentUploadRow';
import DocumentViewer from '../DocumentViewer';
import { formatDocumentDetail } from '../labels';
import { useAddDocuments } from '../useAddDocuments';

/** A booking's documents and their uploads, for members with the documents right. */
export default function DocumentsSection({ booking }) {
  const documents = useRecordsBy('documents', 'bookingId', booking.id);
  const { waiting, refused } = useUploads('documents', { bookingId: booking.id });
  const { pickFiles, addFiles, sheets } = useAddDocuments(booking.id);
  const deletionDate = getDeletionDate(booking.checkOut, useWorkspace().documentRetentionMonths);
  const today = useToday();
  const [viewedId, setViewedId] = useState(null);

  const findDocument = (documentId) => documents.find(({ id }) => id === documentId);
  const getDetail = (document) => formatDocumentDetail(document, deletionDate, today);
  // A finished upload stays in the queue until its record has been saved to the cache.
  const uploads = waiting.filter(({ id }) => !findDocument(id));
  const viewedDocument = findDocument(viewedId);
  const isEmpty = documents.length + uploads.length === 0;
  const addAction = { label: t('Add'), 'aria-label': t('Add a document'), onPress: pickFiles };

  return (
    <DropZone label={t('Drop to add to this booking')} onFiles={addFiles}>
      <Section title={t('Documents')} action={isEmpty ? undefined : addAction}>
        {refused.map((upload) => (
          <RefusedUpload key={upload.id} upload={upload} />
        ))}
        <RowGroup>
          {[...documents].sort(ascending('createdAt')).map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              detail={getDetail(document)}
              onPress={() => setViewedId(document.id)}
            />
          ))}
          {uploads.map((upload) => (
            <DocumentUploadRow key={upload.id} upload={upload} />
          ))}
          {isEmpty && (
            <Row
              icon="camera-outline"
              tone="grey"
              title={t('Add a document')}
              detail={t('Passport, ID card, contract or deposit')}
              onPress={pickFiles}
            />
          )}
        </RowGroup>
      </Section>
      {sheets}
      {viewedDocument && (
        <DocumentViewer
          document={viewedDocument}
          detail={getDetail(viewedDocument)}
          onClose={() => setViewedId(null)}
        />
      )}
    </DropZone>
  );
}
