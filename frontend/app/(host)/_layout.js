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
import TaskScreen from '../(shared)/task';
import AlertsScreen from './alerts';
import ApartmentFormScreen from './apartment-form';
import BookingFormScreen from './booking-form';
import BookingsScreen from './bookings';
import RetentionScreen from './retention';
import CalendarScreen from './calendar';
import InviteScreen from './invite';
import MemberScreen from './member';
import MemberFormScreen from './member-form';
import ChannelManagerScreen from './channel-manager';
import ChannelManagerImportScreen from './channel-manager-import';
import OnboardingScreen from './onboarding';
import ScheduledScreen from './scheduled';
import ScheduledMessageScreen from './scheduled-message';
import SenderScreen from './sender';
import PhotosScreen from './photos';
import TaskFormScreen from './task-form';
import TasksScreen from './tasks';
import TeamScreen from './team';
import TemplateScreen from './template';
import TemplateLibraryScreen from './template-library';
import TemplatesScreen from './templates';
import WorkspaceFormScreen from './workspace-form';

const TABS = [
  // In the bar's order.
  { name: 'calendar', label: defineText('Calendar'), icon: 'calendar', List: CalendarScreen },
  INBOX,
  {
    name: 'tasks',
    label: defineText('Tasks'),
    icon: 'checkbox',
    List: TasksScreen,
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
    List: BookingsScreen,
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
    List: TemplatesScreen,
    prompt: defineText('Choose a template'),
  },
  {
    name: 'team',
    label: defineText('Team'),
    icon: 'people',
    tone: 'violet',
    List: TeamScreen,
    prompt: defineText('Choose a member'),
  },
  SETTINGS,
  HELP,
];

const SCREENS = [
  { name: 'alerts', path: 'settings/alerts', section: 'settings', component: AlertsScreen },
  { name: 'retention', path: 'settings/retention', section: 'settings', component: RetentionScreen },
  { name: 'onboarding', path: 'welcome', fullScreen: true, component: OnboardingScreen },
  {
    name: 'channel-manager',
    path: 'settings/channel-manager',
    section: 'settings',
    component: ChannelManagerScreen,
  },
  {
    name: 'channel-manager-import',
    path: 'settings/channel-manager/import',
    section: 'settings',
    component: ChannelManagerImportScreen,
  },
  { name: 'sender', path: 'settings/senders/:id', section: 'settings', component: SenderScreen },
  { name: 'workspace-form', path: 'settings/defaults', section: 'settings', component: WorkspaceFormScreen },
  ...ACCOUNT_SCREENS,
  { name: 'invite', path: 'team/invite/:id?', section: 'team', component: InviteScreen },
  { name: 'member', path: 'team/:id', section: 'team', component: MemberScreen },
  { name: 'member-form', path: 'team/:id/edit', section: 'team', component: MemberFormScreen },
  ...INBOX_SCREENS,
  { name: 'scheduled', path: 'scheduled', section: 'inbox', component: ScheduledScreen },
  { name: 'scheduled-message', path: 'scheduled/:id', section: 'inbox', component: ScheduledMessageScreen },
  ...STAY_SCREENS,
  { name: 'booking-form', path: 'bookings/edit/:id?', section: 'calendar', component: BookingFormScreen },
  ...STOCK_SCREENS,
  ...APARTMENT_SCREENS,
  { name: 'task', path: 'tasks/:id', section: 'tasks', component: TaskScreen },
  { name: 'task-form', path: 'tasks/edit/:id?', section: 'tasks', component: TaskFormScreen },
  { name: 'photos', path: 'apartments/:id/photos', section: 'apartments', component: PhotosScreen },
  {
    name: 'apartment-form',
    path: 'apartments/edit/:id?',
    section: 'apartments',
    component: ApartmentFormScreen,
  },
  { name: 'template', path: 'templates/edit/:id?', section: 'templates', component: TemplateScreen },
  {
    name: 'template-library',
    path: 'templates/library',
    section: 'templates',
    component: TemplateLibraryScreen,
  },
];

export default function HostLayout() {
  const initialScreen = useSelector(selectNeedsOnboarding) ? 'onboarding' : 'tabs';
  return <WorkspaceNavigator tabs={TABS} pages={PAGES} screens={SCREENS} initialScreen={initialScreen} />;
}
