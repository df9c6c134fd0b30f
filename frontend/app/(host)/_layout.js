import WorkspaceNavigator from '@/components/navigation/WorkspaceNavigator';
import { INBOX, INBOX_SCREENS, SETTINGS, STAY_SCREENS } from '../(shared)/_layout';
import BookingFormScreen from './booking-form';
import BookingsScreen from './bookings';

const TABS = [
  // In the bar's order.
  { name: 'bookings', label: 'Bookings', icon: 'calendar', List: BookingsScreen, prompt: 'Choose a booking' },
  INBOX,
];

const PAGES = [
  // In the menu's order.
  SETTINGS,
];

const SCREENS = [
  ...INBOX_SCREENS,
  ...STAY_SCREENS,
  { name: 'booking-form', path: 'bookings/edit/:id?', section: 'bookings', component: BookingFormScreen },
];

export default function HostLayout() {
  return <WorkspaceNavigator tabs={TABS} pages={PAGES} screens={SCREENS} />;
}
