import { useSelector } from 'react-redux';
import LanguageRow from '@/components/language/LanguageRow';
import { Row, RowGroup, Section } from '@/components/ui';
import { useSignOut } from '@/hooks/useSignOut';
import { t } from '@/locales';
import { selectOtherMemberships } from '@/store/selectors/team';
import SettingsRow from '../SettingsRow';

/** The part of Settings that every member has. */
export default function AccountSettings() {
  const otherWorkspaceNames = useSelector(selectOtherMemberships).map(({ workspaceName }) => workspaceName);
  const signOut = useSignOut();
  return (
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
  );
}
