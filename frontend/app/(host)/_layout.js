import { useSelector } from 'react-redux';
import WorkspaceNavigator from '@/components/navigation/WorkspaceNavigator';
import { selectNeedsOnboarding } from '@/components/onboarding/selectors';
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
import CalendarScreen from './calendar';

const TABS = [
  // In the bar's order.
  { name: 'calendar', label: defineText('Calendar'), icon: 'calendar', List: CalendarScreen },
  INBOX,
  {
    name: 'tasks',
    label: defineText('Tasks'),
    icon: 'checkbox',
    List: deferScreen('TasksScreen'),
    prompt: defineText('Choose a task'),
  },
  APARTMENTS,
  SHOPPING,
];

const PAGES = [
  {
    name: 'bookings',
    label: defineText('Bookings'),
    icon: 'list',
    List: deferScreen('BookingsScreen'),
    prompt: defineText('Choose a booking'),
    hasOwnButton: true,
  },
  ATTENTION,
  // In the menu's order.
  {
    name: 'templates',
    label: defineText('Templates'),
    icon: 'flash',
    tone: 'amber',
    List: deferScreen('TemplatesScreen'),
    prompt: defineText('Choose a template'),
  },
  {
    name: 'team',
    label: defineText('Team'),
    icon: 'people',
    tone: 'violet',
    List: deferScreen('TeamScreen'),
    prompt: defineText('Choose a member'),
  },
  SETTINGS,
  HELP,
];

const SCREENS = [
  { name: 'alerts', path: 'settings/alerts', section: 'settings', component: deferScreen('AlertsScreen') },
  {
    name: 'retention',
    path: 'settings/retention',
    section: 'settings',
    component: deferScreen('RetentionScreen'),
  },
  { name: 'onboarding', path: 'welcome', fullScreen: true, component: deferScreen('OnboardingScreen') },
  {
    name: 'channel-manager',
    path: 'settings/channel-manager',
    section: 'settings',
    component: deferScreen('ChannelManagerScreen'),
  },
  {
    name: 'channel-manager-import',
    path: 'settings/channel-manager/import',
    section: 'settings',
    component: deferScreen('ChannelManagerImportScreen'),
  },
  {
    name: 'sender',
    path: 'settings/senders/:id',
    section: 'settings',
    component: deferScreen('SenderScreen'),
  },
  {
    name: 'workspace-form',
    path: 'settings/defaults',
    section: 'settings',
    component: deferScreen('WorkspaceFormScreen'),
  },
  ...ACCOUNT_SCREENS,
  { name: 'invite', path: 'team/invite/:id?', section: 'team', component: deferScreen('InviteScreen') },
  { name: 'member', path: 'team/:id', section: 'team', component: deferScreen('MemberScreen') },
  { name: 'member-form', path: 'team/:id/edit', section: 'team', component: deferScreen('MemberFormScreen') },
  ...INBOX_SCREENS,
  { name: 'scheduled', path: 'scheduled', section: 'inbox', component: deferScreen('ScheduledScreen') },
  {
    name: 'scheduled-message',
    path: 'scheduled/:id',
    section: 'inbox',
    component: deferScreen('ScheduledMessageScreen'),
  },
  ...STAY_SCREENS,
  {
    name: 'booking-form',
    path: 'bookings/edit/:id?',
    section: 'calendar',
    component: deferScreen('BookingFormScreen'),
  },
  ...STOCK_SCREENS,
  ...APARTMENT_SCREENS,
  { name: 'task', path: 'tasks/:id', section: 'tasks', component: deferScreen('TaskScreen') },
  { name: 'task-form', path: 'tasks/edit/:id?', section: 'tasks', component: deferScreen('TaskFormScreen') },
  {
    name: 'photos',
    path: 'apartments/:id/photos',
    section: 'apartments',
    component: deferScreen('PhotosScreen'),
  },
  {
    name: 'apartment-form',
    path: 'apartments/edit/:id?',
    section: 'apartments',
    component: deferScreen('ApartmentFormScreen'),
  },
  {
    name: 'template',
    path: 'templates/edit/:id?',
    section: 'templates',
    component: deferScreen('TemplateScreen'),
  },
  {
    name: 'template-library',
    path: 'templates/library',
    section: 'templates',
    component: deferScreen('TemplateLibraryScreen'),
  },
];

export default function HostLayout() {
  const initialScreen = useSelector(selectNeedsOnboarding) ? 'onboarding' : 'tabs';
  return <WorkspaceNavigator tabs={TABS} pages={PAGES} screens={SCREENS} initialScreen={initialScreen} />;
}
