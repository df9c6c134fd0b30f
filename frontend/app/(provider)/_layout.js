import WorkspaceNavigator from '@/components/navigation/WorkspaceNavigator';
import { useRights } from '@/hooks/useRecords';
import {
  APARTMENT_SCREENS,
  APARTMENTS,
  ATTENTION,
  INBOX,
  INBOX_SCREENS,
  SETTINGS,
  SHOPPING,
  STAY_SCREENS,
  STOCK_SCREENS,
} from '../(shared)/_layout';

const PAGES = [ATTENTION, SETTINGS];

export default function ProviderLayout() {
  const { messages, stays } = useRights();
  const tabs = [APARTMENTS, SHOPPING, ...(messages ? [INBOX] : [])];
  const screens = [
    ...APARTMENT_SCREENS,
    ...STOCK_SCREENS,
    ...(messages ? INBOX_SCREENS : []),
    ...(stays ? STAY_SCREENS : []),
  ];
  return <WorkspaceNavigator tabs={tabs} pages={PAGES} screens={screens} />;
}
