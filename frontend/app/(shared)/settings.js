import { useSelector } from 'react-redux';
import LanguageRow from '@/components/language/LanguageRow';
import SectionHeader from '@/components/navigation/SectionHeader';
import HostSettings from '@/components/settings/HostSettings';
import OwnerSettings from '@/components/settings/OwnerSettings';
import SettingsRow from '@/components/settings/SettingsRow';
import MemberCard from '@/components/team/MemberCard';
import { Row, RowGroup, Screen, Section, Text } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useMe, useRights, useWorkspace } from '@/hooks/useRecords';
import { useSignOut } from '@/hooks/useSignOut';
import { t } from '@/locales';
import { selectOtherMemberships } from '@/store/selectors/team';
import { expo } from '../../../app.json';

export default function SettingsScreen() {
  const me = useMe();
  const workspace = useWorkspace();
  const { host } = useRights();
  const otherWorkspaceNames = useSelector(selectOtherMemberships).map(({ workspaceName }) => workspaceName);
  const open = useOpen();
  const signOut = useSignOut();

  return (
    <Screen header={<SectionHeader page title={t('Settings')} subtitle={workspace.name} />}>
      <MemberCard member={me} label={t('Edit profile')} onPress={() => open('profile')} />
      {host && <HostSettings />}
      <Section title={t('Account')}>
        <RowGroup>
          <LanguageRow />
          <SettingsRow
            screen="devices"
            icon="phone-portrait-outline"
            tone="cyan"
            title={t('Linked devices')}
            detail={t('Where you are signed in')}
          />
          <SettingsRow
            screen="workspaces"
            icon="swap-horizontal"
            tone="violet"
            title={t('Switch workspace')}
            detail={otherWorkspaceNames.join(', ')}
          />
          <Row icon="log-out-outline" tone="grey" title={t('Sign out')} chevron={false} onPress={signOut} />
        </RowGroup>
      </Section>
      {me.role === 'owner' && <OwnerSettings />}
      <Text variant="caption" align="center">
        {`Innlet ${expo.version}`}
      </Text>
    </Screen>
  );
}
