import { use, useState } from 'react';
import { useSelector } from 'react-redux';
import { Notice } from '@/components/ui';
import { HasListPaneContext } from '@/contexts/PaneContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';
import { useStorageWarning } from '@/hooks/useStorageWarning';
import { t } from '@/locales';
import { selectUnsent } from '@/store/selectors/account';
import StuckWrites from '../StuckWrites';

/** Says when the device is offline, can't save, or holds changes that need their author. */
export default function SyncNotice() {
  const hasListPane = use(HasListPaneContext);
  const isOffline = useIsOffline();
  const storageWarning = useStorageWarning();
  const unsent = useSelector(selectUnsent);
  const [isReviewOpen, setReviewOpen] = useState(false);
  const { discard } = useWrites();
  const finalRefusals = unsent.filter(({ refusal, noRetry }) => refusal && noRetry);
  const stuck = unsent.filter(({ refusal, held, noRetry }) => (refusal && !noRetry) || held);
  const count = unsent.length - finalRefusals.length - stuck.length;
  // Otherwise the next refusal would open the sheet by itself.
  if (isReviewOpen && stuck.length === 0) setReviewOpen(false);
  // The list beside this screen already shows the same notices.
  if (hasListPane) return null;

  return (
    <>
      {isOffline && (
        <Notice tone="amber" icon="cloud-offline-outline">
          {count === 0
            ? t('Offline · showing what is on this device')
            : t('Offline · {{count}} changes waiting for connection', {
                count,
                defaultValue_one: 'Offline · 1 change waiting for connection',
              })}
        </Notice>
      )}
      {storageWarning && <Notice tone="red">{storageWarning}</Notice>}
      {finalRefusals.map(({ key, subject, refusal }) => (
        <Notice
          key={key}
          tone="amber"
          title={subject}
          action={{ label: t('OK'), onPress: () => discard(key) }}
        >
          {t(refusal.message)}
        </Notice>
      ))}
      {stuck.length > 0 && (
        <Notice tone="red" action={{ label: t('Review'), onPress: () => setReviewOpen(true) }}>
          {t('{{count}} changes have not gone through', {
            count: stuck.length,
            defaultValue_one: '1 change has not gone through',
          })}
        </Notice>
      )}
      <StuckWrites entries={stuck} open={isReviewOpen} onClose={() => setReviewOpen(false)} />
    </>
  );
}
