import { ActivityIndicator, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PDF } from '#domain/rules/files.js';
import Viewer from '@/components/photos/Viewer';
import { EmptyState, IconButton, Stack, Text } from '@/components/ui';
import { useServer } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';
import { COLORS } from '@/styles/theme';
import PrivateImage from '../PrivateImage';
import styles from './styles';
import { usePdfPages } from './usePdfPages';

function LoadError({ message }) {
  if (useIsOffline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title={t('This needs a connection')}
        body={t('Guests’ files are not kept on this device. It opens as soon as you’re connected.')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('This file can’t be shown')}
      body={message ? t(message) : t('Close it and try again.')}
    />
  );
}

/**
 * Shows a document's or attachment's `file` full screen: an image, or a PDF page by page. Mount it only while it
 * is open. `actions` go in the top bar, and `title`, `detail` and children in the footer.
 */
export default function FileViewer({ file, title = file.fileName, detail, actions, onClose, children }) {
  const { privateFiles } = useServer();
  const attempt = useAttempt();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { pageCount, error } = usePdfPages(file);
  // Pages differ in shape, so panning is bounded by the window rather than by each page.
  const pages = Array.from({ length: pageCount ?? 1 }, (_, index) => ({ id: index + 1, width, height }));

  function renderPage(pageNumber) {
    const imageProps = { file, contentFit: 'contain', fallback: <LoadError /> };
    if (file.mimeType !== PDF) return <PrivateImage {...imageProps} size="full" alt={title} />;
    if (error) return <LoadError message={error.message} />;
    if (!pageCount) return <ActivityIndicator aria-label={t('Loading')} color={COLORS.muted} />;
    const alt = t('Page {{number}}', { number: pageNumber });
    return <PrivateImage {...imageProps} pageNumber={pageNumber} alt={alt} />;
  }

  function exportFile() {
    // On iOS the viewer would cover the share sheet.
    if (Platform.OS === 'ios') onClose();
    attempt(privateFiles.exportFile(file));
  }

  const exportButton = Platform.select({
    web: { icon: 'open-outline', label: t('Open in a new tab') },
    default: { icon: 'share-outline', label: t('Share or save') },
  });
  return (
    <Viewer
      label={title}
      items={pages}
      startId={1}
      onClose={onClose}
      renderImage={(page) => (
        <View style={[styles.page, { top: insets.top, bottom: insets.bottom }]}>{renderPage(page.id)}</View>
      )}
      renderActions={() => (
        <>
          <IconButton {...exportButton} onPress={exportFile} />
          {actions}
        </>
      )}
      renderFooter={() => (
        <Stack gap="xxs" pad="lg" align="center">
          <Text variant="strong" align="center" lines={1}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="detail" align="center" lines={2}>
              {detail}
            </Text>
          )}
          {children}
        </Stack>
      )}
    />
  );
}
