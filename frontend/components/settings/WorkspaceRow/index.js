import { zoneCity } from '@/components/forms/TimeZoneField';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import SettingsRow from '../SettingsRow';

export default function WorkspaceRow() {
  const { name, timeZone, currency } = useWorkspace();
  return (
    <SettingsRow
      screen="workspace-form"
      icon="business-outline"
      tone="emerald"
      title={t('Name and defaults')}
      detail={dotted(name, zoneCity(timeZone), currency)}
    />
  );
}
