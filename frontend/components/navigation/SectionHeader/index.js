import { useNavigation } from '@react-navigation/native';
import Bell from '@/components/attention/Bell';
import SyncNotice from '@/components/sync/SyncNotice';
import { Header } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import AccountMenu from '../AccountMenu';

/** The header of a tab, or with `page` of a section behind the avatar. */
export default function SectionHeader({ page, actions, children, ...rest }) {
  const navigation = useNavigation();
  const wide = useWide();
  const pushed = page && !wide;
  return (
    <Header
      large={!pushed}
      onBack={pushed ? navigation.goBack : undefined}
      actions={
        <>
          {actions}
          {!page && !wide && <Bell />}
          {!page && !wide && <AccountMenu />}
        </>
      }
      {...rest}
    >
      <SyncNotice />
      {children}
    </Header>
  );
}
