import { isLow } from '#domain/rules/supplies/levels.js';
import { Pill } from '@/components/ui';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';

/** "2 low", or nothing while an apartment has enough of everything. */
export default function LowPill({ apartmentId, ...rest }) {
  const count = useRecordsBy('stockItems', 'apartmentId', apartmentId).filter(isLow).length;
  return count > 0 ? (
    <Pill tone="amber" icon="cube-outline" label={t('{{count}} low', { count })} {...rest} />
  ) : null;
}
