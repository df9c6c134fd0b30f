import { ActivityIndicator } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { defineText, t } from '@/locales';
import { dotted, formatFileSize } from '@/locales/format';
import { COLORS } from '@/styles/theme';
import { getContentStyle } from '../labels';
import FileCard from './FileCard';

const REJECTION_MESSAGES = {
  too_large: defineText('This file is larger than 20 MB.'),
  wrong_type: defineText('Innlet only opens photos and PDFs.'),
  damaged: defineText('This file is damaged.'),
  too_many_pixels: defineText('This picture has more than 120 megapixels.'),
};

/** The declared `mimeType` as a message content type. */
const getMediaType = (mimeType) => /^(image|audio|video)\//.exec(mimeType)?.[1] ?? 'document';

/** A PDF that opens, or any file that is not stored, with the reason. */
export default function AttachmentRow({ attachment, channel, onOpen }) {
  const { id, status, reason, fileName, mimeType, sizeBytes } = attachment;
  const writes = useWrites();
  const attempt = useAttempt();
  const { icon, label } = getContentStyle(getMediaType(mimeType));
  const title = fileName ?? t(label);

  switch (status) {
    case 'stored':
      return (
        <FileCard
          icon="document-text-outline"
          tone="pink"
          title={title}
          detail={dotted('PDF', formatFileSize(sizeBytes))}
          onPress={() => onOpen(id)}
        />
      );
    case 'downloading':
      return (
        <FileCard
          icon={icon}
          tone="blue"
          title={title}
          detail={t('Downloading…')}
          action={<ActivityIndicator aria-hidden color={COLORS.muted} />}
        />
      );
    case 'failed':
      return (
        <FileCard
          icon={icon}
          tone="amber"
          title={title}
          detail={t('This file could not be downloaded.')}
          detailTone="amber"
          action={
            <IconButton
              icon="refresh"
              tone="emerald"
              label={t('Try {{name}} again', { name: title })}
              onPress={() => attempt(writes.act('attachments', id, 'retry'))}
            />
          }
        />
      );
    default:
      return (
        <FileCard icon={icon} tone="grey" title={title} detail={t(REJECTION_MESSAGES[reason])}>
          <Text variant="caption">
            {channel === 'email'
              ? t('You can find it in your mailbox.')
              : t('Ask the guest to send it another way.')}
          </Text>
        </FileCard>
      );
  }
}
