import SectionHeader from '@/components/navigation/SectionHeader';
import HostSettings from '@/components/settings/HostSettings';
import { Avatar, Card, Pill, Row, RowGroup, Screen, Stack, Text } from '@/components/ui';
import { useMe, useRights, useWorkspace } from '@/hooks/useRecords';
import { useSignOut } from '@/hooks/useSignOut';
import { t } from '@/locales';
import { expo } from '../../../app.json';

const ROLE_NAMES = { owner: 'Owner', manager: 'Manager', provider: 'Provider' };

export default function SettingsScreen() {
  const me = useMe();
  const workspace = useWorkspace();
  const { host } = useRights();
  const signOut = useSignOut();

  return (
    <Screen header={<SectionHeader page title={t('Settings')} subtitle={workspace.name} />}>
      <Card>
        <Stack row gap="lg">
          <Avatar name={me.displayName} tone="emerald" size={56} />
          <Stack grow gap="xxs">
            <Text variant="subheading" lines={1}>
              {me.displayName}
            </Text>
            <Text variant="detail" lines={1}>
              {me.email}
            </Text>
          </Stack>
          <Pill label={t(ROLE_NAMES[me.role])} tone="emerald" />
        </Stack>
      </Card>

      {host && <HostSettings />}

      <RowGroup>
        <Row icon="log-out-outline" tone="red" title={t('Sign out')} chevron={false} onPress={signOut} />
      </RowGroup>
      <Text variant="caption" align="center">
        {`Innlet ${expo.version}`}
      </Text>
    </Screen>
  );
}
