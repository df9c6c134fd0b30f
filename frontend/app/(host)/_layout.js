import WorkspaceNavigator from '@/components/navigation/WorkspaceNavigator';
import {
  APARTMENT_SCREENS,
  APARTMENTS,
  INBOX,
  INBOX_SCREENS,
  SETTINGS,
  STAY_SCREENS,
} from '../(shared)/_layout';
import ApartmentFormScreen from './apartment-form';
import BookingFormScreen from './booking-form';
import BookingsScreen from './bookings';

const TABS = [
  // In the bar's order.
  { name: 'bookings', label: 'Bookings', icon: 'calendar', List: BookingsScreen, prompt: 'Choose a booking' },
  INBOX,
  APARTMENTS,
];

const PAGES = [
  // In the menu's order.
  SETTINGS,
];

const SCREENS = [
  ...INBOX_SCREENS,
  ...STAY_SCREENS,
  { name: 'booking-form', path: 'bookings/edit/:id?', section: 'bookings', component: BookingFormScreen },
  ...APARTMENT_SCREENS,
  {
    name: 'apartment-form',
    path: 'apartments/edit/:id?',
    section: 'apartments',
    component: ApartmentFormScreen,
  },
];

export default function HostLayout() {
  return <WorkspaceNavigator tabs={TABS} pages={PAGES} screens={SCREENS} />;
}
