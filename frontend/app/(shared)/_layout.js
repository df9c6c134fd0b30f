import { selectAttentionCount } from '@/components/attention/selectors';
import { defineText } from '@/locales';
import { selectUnreadCount } from '@/store/selectors/inbox';
import { deferScreen } from '../defer-screen';

// Sections and screens that the hosts' and the providers' layouts both draw on.

export const INBOX = {
  name: 'inbox',
  label: defineText('Inbox'),
  icon: 'chatbubbles',
  List: deferScreen('InboxScreen'),
  prompt: defineText('Choose a conversation'),
  selectCount: selectUnreadCount,
};

export const INBOX_SCREENS = [
  { name: 'thread', path: 'inbox/:id', section: 'inbox', component: deferScreen('ThreadScreen') },
];

export const STAY_SCREENS = [
  { name: 'booking', path: 'bookings/:id', section: 'calendar', component: deferScreen('BookingScreen') },
];

export const APARTMENTS = {
  name: 'apartments',
  label: defineText('Apartments'),
  icon: 'home',
  List: deferScreen('ApartmentsScreen'),
  prompt: defineText('Choose an apartment'),
};

export const APARTMENT_SCREENS = [
  {
    name: 'apartment',
    path: 'apartments/:id',
    section: 'apartments',
    component: deferScreen('ApartmentScreen'),
  },
];

export const SHOPPING = {
  name: 'shopping',
  label: defineText('Shopping'),
  icon: 'cart',
  List: deferScreen('ShoppingScreen'),
};

export const STOCK_SCREENS = [
  { name: 'low-stock', path: 'stock', section: 'shopping', component: deferScreen('LowStockScreen') },
  { name: 'stock', path: 'stock/:id', section: 'shopping', component: deferScreen('StockScreen') },
];

export const ATTENTION = {
  name: 'attention',
  label: defineText('Attention'),
  icon: 'notifications',
  List: deferScreen('AttentionScreen'),
  prompt: defineText('What you choose opens here'),
  selectCount: selectAttentionCount,
  hasOwnButton: true,
};

export const SETTINGS = {
  name: 'settings',
  label: defineText('Settings'),
  icon: 'settings',
  tone: 'grey',
  List: deferScreen('SettingsScreen'),
  prompt: defineText('Choose a setting'),
};

export const ACCOUNT_SCREENS = [
  { name: 'profile', path: 'settings/profile', section: 'settings', component: deferScreen('ProfileScreen') },
  { name: 'devices', path: 'settings/devices', section: 'settings', component: deferScreen('DevicesScreen') },
  {
    name: 'workspaces',
    path: 'settings/workspaces',
    section: 'settings',
    component: deferScreen('WorkspacesScreen'),
  },
];

export const HELP = {
  name: 'help',
  label: defineText('Help'),
  icon: 'help-circle',
  tone: 'blue',
  List: deferScreen('HelpScreen'),
};
