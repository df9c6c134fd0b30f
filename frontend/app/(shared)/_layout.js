import { selectAttentionCount } from '@/components/attention/selectors';
import { defineText } from '@/locales';
import { selectUnreadThreads } from '@/store/selectors/inbox';
import ApartmentScreen from './apartment';
import ApartmentsScreen from './apartments';
import AttentionScreen from './attention';
import BookingScreen from './booking';
import DevicesScreen from './devices';
import HelpScreen from './help';
import InboxScreen from './inbox';
import LowStockScreen from './low-stock';
import ProfileScreen from './profile';
import SettingsScreen from './settings';
import ShoppingScreen from './shopping';
import StockScreen from './stock';
import ThreadScreen from './thread';
import WorkspacesScreen from './workspaces';

// Sections and screens that the hosts' and the providers' layouts both draw on.

export const INBOX = {
  name: 'inbox',
  label: defineText('Inbox'),
  icon: 'chatbubbles',
  List: InboxScreen,
  prompt: defineText('Choose a conversation'),
  selectCount: selectUnreadThreads,
};

export const INBOX_SCREENS = [
  { name: 'thread', path: 'inbox/:id', section: 'inbox', component: ThreadScreen },
];

export const STAY_SCREENS = [
  { name: 'booking', path: 'bookings/:id', section: 'calendar', component: BookingScreen },
];

export const APARTMENTS = {
  name: 'apartments',
  label: defineText('Apartments'),
  icon: 'home',
  List: ApartmentsScreen,
  prompt: defineText('Choose an apartment'),
};

export const APARTMENT_SCREENS = [
  { name: 'apartment', path: 'apartments/:id', section: 'apartments', component: ApartmentScreen },
];

export const SHOPPING = {
  name: 'shopping',
  label: defineText('Shopping'),
  icon: 'cart',
  List: ShoppingScreen,
};

export const STOCK_SCREENS = [
  { name: 'low-stock', path: 'stock', section: 'shopping', component: LowStockScreen },
  { name: 'stock', path: 'stock/:id', section: 'shopping', component: StockScreen },
];

export const ATTENTION = {
  name: 'attention',
  label: defineText('Attention'),
  icon: 'notifications',
  List: AttentionScreen,
  prompt: defineText('What you choose opens here'),
  selectCount: selectAttentionCount,
  hasOwnButton: true,
};

export const SETTINGS = {
  name: 'settings',
  label: defineText('Settings'),
  icon: 'settings',
  tone: 'grey',
  List: SettingsScreen,
  prompt: defineText('Choose a setting'),
};

export const ACCOUNT_SCREENS = [
  { name: 'profile', path: 'settings/profile', section: 'settings', component: ProfileScreen },
  { name: 'devices', path: 'settings/devices', section: 'settings', component: DevicesScreen },
  { name: 'workspaces', path: 'settings/workspaces', section: 'settings', component: WorkspacesScreen },
];

export const HELP = {
  name: 'help',
  label: defineText('Help'),
  icon: 'help-circle',
  tone: 'blue',
  List: HelpScreen,
};
