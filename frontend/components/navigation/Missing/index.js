import { EmptyState, Header, Screen, Skeleton } from '@/components/ui';
import { useBack } from '@/hooks/useOpen';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';

/** Replaces a screen whose record is `loading` or unavailable. `notFound` overrides the EmptyState's props. */
export default function Missing({ title, loading, notFound }) {
  const back = useBack();
  const why = useIsOffline()
    ? {
        icon: 'cloud-offline-outline',
        title: t('Not on this device'),
        body: t('It will open once you’re connected.'),
      }
    : {
        icon: 'help-outline',
        title: t('Not found'),
        body: t('It may have been removed, or is not shared with you.'),
        ...notFound,
      };
  return (
    <Screen header={<Header title={title} onBack={back} />}>
      {loading ? <Skeleton rows={4} /> : <EmptyState tone="grey" {...why} />}
    </Screen>
  );
}
