import { getFirstName } from '#domain/rules/first-name.js';
import SettingsRow from '@/components/settings/SettingsRow';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatSpan } from '@/locales/format';
import { useRecipients } from '../useRecipients';

function summaryOf({ alertsOn, alertAfterMinutes }, recipients) {
  const told = recipients.filter(({ channels }) => channels.length > 0);
  if (!alertsOn) return t('Off');
  if (told.length === 0) return t('Nobody is alerted');
  return t('After {{span}}, to {{names}}', {
    span: formatSpan(alertAfterMinutes * 60_000),
    names: told.map(({ member }) => getFirstName(member.displayName)).join(', '),
  });
}

export default function AlertsRow() {
  const workspace = useWorkspace();
  const recipients = useRecipients(workspace);
  return (
    <SettingsRow
      icon="notifications-outline"
      tone="blue"
      title={t('Alerts')}
      detail={summaryOf(workspace, recipients)}
      screen="alerts"
    />
  );
}
