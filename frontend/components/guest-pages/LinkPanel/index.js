import CopyRow from '@/components/forms/CopyRow';
import { Button, Notice, Row, RowGroup, Skeleton, Stack } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useCopy } from '@/hooks/useCopy';
import { t } from '@/locales';

function LinkPlaceholder({ link }) {
  if (link.isOffline) {
    return (
      <Notice tone="amber" icon="cloud-offline-outline">
        {t('You’re offline. The link shows when you reconnect.')}
      </Notice>
    );
  }
  if (!link.problem) return <Skeleton rows={3} />;
  return (
    <Notice tone="red" icon="alert-circle-outline" action={{ label: t('Try again'), onPress: link.reload }}>
      {t(link.problem)}
    </Notice>
  );
}

/** A `useLink` link inside a sheet, with all that can be done to it. Children are more rows beside Replace. */
export default function LinkPanel({ link, label, replaceWarning, onClose, children }) {
  const { openPage, shareText } = useDevice();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const copy = useCopy();
  const { url, busy } = link;
  if (!url) return <LinkPlaceholder link={link} />;

  function share() {
    // On iOS a sheet would lie above the share sheet.
    onClose();
    attempt(shareText(url));
  }

  async function replace() {
    const isConfirmed = await confirm({
      title: t('Replace this link?'),
      body: replaceWarning,
      confirmLabel: t('Replace'),
      tone: 'amber',
      icon: 'refresh',
    });
    if (isConfirmed) await link.replace();
  }

  const primaryAction = shareText
    ? { icon: 'share-outline', label: t('Share'), onPress: share }
    : { icon: 'copy-outline', label: t('Copy link'), onPress: () => copy(url) };
  return (
    <>
      <RowGroup>
        <CopyRow icon="link" label={label} value={url} disabled={busy} />
      </RowGroup>
      <Stack row gap="sm">
        <Button grow disabled={busy} {...primaryAction} />
        <Button
          grow
          variant="secondary"
          icon="open-outline"
          label={t('Open')}
          disabled={busy}
          onPress={() => attempt(openPage(url))}
        />
      </Stack>
      <RowGroup>
        <Row
          icon="refresh"
          tone="amber"
          title={t('Replace link')}
          detail={t('If it reached the wrong person')}
          chevron={false}
          disabled={busy}
          onPress={replace}
        />
        {children}
      </RowGroup>
    </>
  );
}
