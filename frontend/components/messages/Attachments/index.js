import { useState } from 'react';
import { View } from 'react-native';
import { PDF } from '#domain/rules/files.js';
import { ascending } from '#domain/rules/order.js';
import FileAsDocument from '@/components/documents/FileAsDocument';
import FileViewer from '@/components/files/FileViewer';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { getContentStyle } from '../labels';
import AttachmentRow from './AttachmentRow';
import FileCard from './FileCard';
import ImageGrid from './ImageGrid';
import styles from './styles';

const isStoredImage = ({ status, mimeType }) => status === 'stored' && mimeType !== PDF;

/** A stored message's files: its photos as a grid, then every other file as a row. */
export default function Attachments({ message }) {
  const attachments = [...useRecordsBy('attachments', 'messageId', message.id)].sort(ascending('order'));
  const [openId, setOpenId] = useState(null);
  const openAttachment = attachments.find(({ id }) => id === openId);
  const images = attachments.filter(isStoredImage);
  const { icon, label } = getContentStyle(message.content.type);

  return (
    <View style={styles.list}>
      {attachments.length === 0 && (
        <FileCard icon={icon} tone="grey" title={t(label)} detail={t('This file is no longer stored.')} />
      )}
      {images.length > 0 && <ImageGrid images={images} onOpen={setOpenId} />}
      {attachments
        .filter((attachment) => !isStoredImage(attachment))
        .map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            channel={message.channel}
            onOpen={setOpenId}
          />
        ))}
      {openAttachment && (
        <FileViewer
          file={openAttachment}
          actions={<FileAsDocument attachment={openAttachment} />}
          onClose={() => setOpenId(null)}
        />
      )}
    </View>
  );
}
