import BlockedDates from '@/components/bookings/BlockedDates';
import BookingActions from '@/components/bookings/BookingActions';
import BookingMenu from '@/components/bookings/BookingMenu';
import BookingTasks from '@/components/bookings/BookingTasks';
import CheckInButton from '@/components/bookings/CheckInButton';
import DoubleBookingNotice from '@/components/bookings/DoubleBookingNotice';
import GuestContact from '@/components/bookings/GuestContact';
import StayCard from '@/components/bookings/StayCard';
import { getGuestName } from '@/components/bookings/labels';
import CallLogSection from '@/components/calls/CallLogSection';
import DocumentsSection from '@/components/documents/DocumentsSection';
import GuestPageRow from '@/components/guest-pages/GuestPageRow';
import LatestMessage from '@/components/messages/LatestMessage';
import Missing from '@/components/navigation/Missing';
import NotesSection from '@/components/notes/NotesSection';
import SyncNotice from '@/components/sync/SyncNotice';
import { Deferred, Header, Screen } from '@/components/ui';
import { useBack } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { useStay } from '@/hooks/useStay';
import { t } from '@/locales';

export default function BookingScreen({ navigation, route }) {
  const { booking, apartment, loading } = useStay(route.params.id);
  const rights = useRights();
  const back = useBack();
  if (!booking) return <Missing title={t('Booking')} loading={loading} />;

  const stay = { booking, apartment };
  const header = (
    <Header
      title={getGuestName(booking)}
      subtitle={apartment.name}
      onBack={back}
      actions={rights.host && !booking.blocked && <BookingMenu {...stay} />}
    >
      <SyncNotice />
    </Header>
  );

  if (booking.blocked) {
    return (
      <Screen header={header}>
        <BlockedDates booking={booking} />
        <NotesSection booking={booking} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {rights.host && (
        <DoubleBookingNotice stay={booking} onOpen={({ id }) => navigation.push('booking', { id })} />
      )}
      <StayCard {...stay}>{rights.host && <CheckInButton {...stay} />}</StayCard>
      <BookingActions booking={booking} />
      {rights.messages && <LatestMessage conversationId={booking.id} />}
      <NotesSection booking={booking} />
      <Deferred>
        {rights.documents && <DocumentsSection booking={booking} />}
        <BookingTasks booking={booking} />
        <GuestContact booking={booking} />
        {rights.host && <GuestPageRow {...stay} />}
        <CallLogSection booking={booking} />
      </Deferred>
    </Screen>
  );
}
