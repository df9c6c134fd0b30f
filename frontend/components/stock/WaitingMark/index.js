import { Icon } from '@/components/ui';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';

/** Marks a row whose change waits for a connection. Online it would only flash by. */
export default function WaitingMark() {
  if (!useIsOffline()) return null;
  return <Icon name="cloud-upload-outline" tone="amber" size={17} label={t('Waiting for connection')} />;
}
