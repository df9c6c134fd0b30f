import WorkspaceNavigator from '@/components/navigation/WorkspaceNavigator';
import { useRights } from '@/hooks/useRecords';
import { defineText } from '@/locales';
import {
  ACCOUNT_SCREENS,
  APARTMENT_SCREENS,
  APARTMENTS,
  ATTENTION,
  HELP,
  INBOX,
  INBOX_SCREENS,
  SETTINGS,
  SHOPPING,
  STAY_SCREENS,
  STOCK_SCREENS,
} from '../(shared)/_layout';
import { deferScreen } from '../defer-screen';
import ScheduleScreen from './schedule';

const SCHEDULE = {
  name: 'schedule',
  label: defineText('Schedule'),
  icon: 'today',
  List: ScheduleScreen,
  prompt: defineText('Choose a job'),
};

const PAGES = [ATTENTION, SETTINGS, HELP];

export default function ProviderLayout() {
  const { messages, stays } = useRights();
  const tabs = [SCHEDULE, APARTMENTS, SHOPPING, ...(messages ? [INBOX] : [])];
  const screens = [
    { name: 'task', path: 'tasks/:id', section: 'schedule', component: deferScreen('TaskScreen') },
    ...ACCOUNT_SCREENS,
    ...APARTMENT_SCREENS,
    ...STOCK_SCREENS,
    ...(messages ? INBOX_SCREENS : []),
    ...(stays ? STAY_SCREENS : []),
  ];
  return <WorkspaceNavigator tabs={tabs} pages={PAGES} screens={screens} />;
}
