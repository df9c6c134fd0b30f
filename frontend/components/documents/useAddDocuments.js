import { useState } from 'react';
import { DOCUMENT_MIME_TYPES } from '#domain/records/documents.js';
import { MAX_FILE_BYTES } from '#domain/rules/files.js';
import { useFilePicker } from '@/components/uploads/useFilePicker';
import { useDevice } from '@/contexts/DeviceContext';
import { useServer } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import DocumentKindSheet from './DocumentKindSheet';

const isTooLarge = (file) => file.size > MAX_FILE_BYTES;

/**
 * Adds documents to a booking. `pickFiles()` opens the picker, and `addFiles(files)` asks for the kind and queues
 * the uploads. Mount `sheets` for both.
 */
export function useAddDocuments(bookingId) {
  const { uploads } = useServer();
  const { deletePickedFile } = useDevice();
  const [pickedFiles, setPickedFiles] = useState([]);
  const queueUploads = (files, kind) => uploads.add('documents', { bookingId, kind }, files);

  function addFiles(files) {
    // The queue refuses these with the size message, so their kind does not matter.
    queueUploads(files.filter(isTooLarge), 'other');
    setPickedFiles(files.filter((file) => !isTooLarge(file)));
  }

  const picker = useFilePicker({
    title: t('Add a document'),
    types: DOCUMENT_MIME_TYPES,
    onFiles: addFiles,
    recoveryTarget: { type: 'documents', fields: { bookingId, kind: 'other' } },
  });
  const sheets = (
    <>
      {picker.pickerSheet}
      <DocumentKindSheet
        open={pickedFiles.length > 0}
        subtitle={pickedFiles.map(({ name }) => name).join(', ')}
        onChange={(kind) => queueUploads(pickedFiles, kind)}
        onDismiss={() => pickedFiles.forEach((file) => deletePickedFile(file))}
        onClose={() => setPickedFiles([])}
      />
    </>
  );
  return { pickFiles: picker.openPicker, addFiles, sheets };
}
