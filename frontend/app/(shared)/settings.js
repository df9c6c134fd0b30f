import SectionHeader from '@/components/navigation/SectionHeader';
import AccountSettings from '@/components/settings/AccountSettings';
import HostSettings from '@/components/settings/HostSettings';
import OwnerSettings from '@/components/settings/OwnerSettings';
import MemberCard from '@/components/team/MemberCard';
import { Deferred, Screen, Text } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useMe, useRights, useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { expo } from '../../../app.json';

export default function SettingsScreen() {
  const me = useMe();
  const workspace = useWorkspace();
  const { host } = useRights();
  const open = useOpen();

  return (
    <Screen header={<SectionHeader page title={t('Settings')} subtitle={workspace.name} />}>
      <MemberCard member={me} label={t('Edit profile')} onPress={() => open('profile')} />
      {host ? <HostSettings /> : <AccountSettings />}
      <Deferred>
        {host && <AccountSettings />}
        {me.role === 'owner' && <OwnerSettings />}
        <Text variant="caption" align="center">
          {`Innlet ${expo.version}`}
        </Text>
      </Deferred>
    </Screen>
  );
}
