import { useSelector } from 'react-redux';
import { ChoiceSheet } from '@/components/modals';
import { Avatar, EmptyState } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';
import { selectApartmentNames, selectBookingsByPhase } from '@/store/selectors/bookings';
import { getGuestName } from '../labels';

/** A ChoiceSheet option. Its getters run only for the rows that are rendered or searched, out of thousands. */
class BookingOption {
  constructor(booking, apartmentName) {
    this.value = booking.id;
    this.label = getGuestName(booking);
    this.booking = booking;
    this.apartmentName = apartmentName;
  }

  get detail() {
    return dotted(this.apartmentName, formatStayDates(this.booking));
  }

  get leading() {
    return <Avatar name={this.label} size={38} />;
  }
}

function OpenPicker(props) {
  const today = useToday();
  const { current, upcoming, past } = useSelector((state) => selectBookingsByPhase(state, today));
  const apartmentNames = useSelector(selectApartmentNames);
  const options = [...current, ...upcoming, ...past].map(
    (booking) => new BookingOption(booking, apartmentNames[booking.apartmentId]),
  );
  const empty = <EmptyState icon="calendar-outline" tone="grey" title={t('No bookings yet')} />;
  return <ChoiceSheet icon="people-outline" options={options} empty={empty} {...props} />;
}

/** A sheet of guests: those staying first, then those to come. `onChange` gets the booking's id. */
export default function BookingPicker(props) {
  return props.open ? <OpenPicker {...props} /> : null;
}
