import { useState } from 'react';
import FileViewer from '@/components/files/FileViewer';
import { ChoiceSheet } from '@/components/modals';
import StuckWrite from '@/components/sync/StuckWrite';
import { IconButton, Text } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useRecord, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatDay } from '@/locales/format';
import DocumentKindSheet from '../DocumentKindSheet';
import { DOCUMENT_KIND_OPTIONS } from '../labels';

const getMenuOptions = ({ pinned }) => [
  {
    value: 'togglePin',
    label: pinned ? t('Unpin') : t('Pin'),
    detail: pinned ? t('Let it be deleted automatically') : t('Keep it until someone deletes it'),
    icon: pinned ? 'bookmark' : 'bookmark-outline',
    tone: 'amber',
  },
  { value: 'changeKind', label: t('Change kind'), icon: 'pricetag-outline', tone: 'blue' },
  { value: 'deleteDocument', label: t('Delete document'), icon: 'trash-outline', tone: 'red' },
];

/** Shows `document` full screen. Hosts can pin it, change its kind or delete it. */
export default function DocumentViewer({ document, detail, onClose }) {
  const { host } = useRights();
  const writes = useWrites();
  const confirm = useConfirm();
  const now = useNow();
  const uploader = useRecord('members', document.uploadedBy);
  const [openSheet, setOpenSheet] = useState(null);
  const title = t(DOCUMENT_KIND_OPTIONS[document.kind].label);
  const closeSheet = () => setOpenSheet(null);
  const editDocument = (values) => writes.edit('documents', document.id, values);

  const actions = {
    togglePin: () => editDocument({ pinned: !document.pinned }),
    changeKind: () => setOpenSheet('kind'),
    async deleteDocument() {
      const isConfirmed = await confirm({
        title: t('Delete this document?'),
        body: t('Its file is removed for the whole team, and can’t be brought back.'),
        confirmLabel: t('Delete'),
        tone: 'red',
        icon: 'trash-outline',
      });
      if (!isConfirmed) return;
      onClose();
      await writes.remove('documents', document.id);
    },
  };

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('Document options')}
      onPress={() => setOpenSheet('menu')}
    />
  );
  return (
    <>
      {/* A filed attachment has no file until the server has copied it; the key then reloads the viewer. */}
      <FileViewer
        key={document.storagePath}
        file={document}
        title={title}
        detail={detail}
        actions={host && menuButton}
        onClose={onClose}
      >
        <Text variant="caption" align="center" lines={1}>
          {dotted(uploader?.displayName, formatDay(document.createdAt, now), document.fileName)}
        </Text>
        <StuckWrite record={document} />
      </FileViewer>
      <ChoiceSheet
        open={openSheet === 'menu'}
        onClose={closeSheet}
        title={title}
        subtitle={document.fileName}
        options={getMenuOptions(document)}
        onChange={(name) => actions[name]()}
      />
      <DocumentKindSheet
        open={openSheet === 'kind'}
        onClose={closeSheet}
        value={document.kind}
        onChange={(kind) => editDocument({ kind })}
      />
    </>
  );
}
