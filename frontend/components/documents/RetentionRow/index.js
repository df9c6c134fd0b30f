import SettingsRow from '@/components/settings/SettingsRow';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatMonths } from '../labels';

export default function RetentionRow() {
  const { documentRetentionMonths } = useWorkspace();
  return (
    <SettingsRow
      icon="shield-checkmark-outline"
      tone="violet"
      title={t('Document retention')}
      detail={t('{{period}} after check-out', { period: formatMonths(documentRetentionMonths) })}
      screen="retention"
    />
  );
}
