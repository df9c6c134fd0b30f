import { useSelector } from 'react-redux';
import { ChoiceSheet } from '@/components/modals';
import { Avatar, EmptyState } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';
import { selectApartmentNames, selectBookingsByPhase } from '@/store/selectors/bookings';

function OpenPicker(props) {
  const today = useToday();
  const { current, upcoming, past } = useSelector((state) => selectBookingsByPhase(state, today));
  const apartmentNames = useSelector(selectApartmentNames);
  const options = [...current, ...upcoming, ...past].map((booking) => ({
    value: booking.id,
    label: booking.guestName,
    detail: dotted(apartmentNames[booking.apartmentId], formatStayDates(booking)),
    leading: <Avatar name={booking.guestName} size={38} />,
  }));
  const empty = <EmptyState icon="calendar-outline" tone="grey" title={t('No bookings yet')} />;
  return <ChoiceSheet icon="people-outline" options={options} empty={empty} {...props} />;
}

/** A sheet of guests: those staying first, then those to come. `onChange` gets the booking's id. */
export default function BookingPicker(props) {
  return props.open ? <OpenPicker {...props} /> : null;
}
