import { isCancelled } from '#domain/rules/stays.js';
import GuestContact from '@/components/bookings/GuestContact';
import StayCard from '@/components/bookings/StayCard';
import GuestPageRow from '@/components/guest-pages/GuestPageRow';
import LatestMessage from '@/components/messages/LatestMessage';
import Missing from '@/components/navigation/Missing';
import NotesSection from '@/components/notes/NotesSection';
import { Button, Header, IconButton, Screen } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useBack, useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { useStay } from '@/hooks/useStay';
import { t } from '@/locales';

function CancelOrReinstate({ booking }) {
  const writes = useWrites();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const setStatus = (status) => attempt(writes.edit('bookings', booking.id, { status }));

  async function cancel() {
    const agreed = await confirm({
      title: t('Cancel this booking?'),
      body: t('It stays listed, struck through, with its conversation. The guest is not told.'),
      confirmLabel: t('Cancel booking'),
      cancelLabel: t('Keep it'),
      tone: 'red',
      icon: 'close-circle-outline',
    });
    if (agreed) await setStatus('cancelled');
  }

  return isCancelled(booking) ? (
    <Button variant="secondary" label={t('Reinstate booking')} onPress={() => setStatus('confirmed')} />
  ) : (
    <Button variant="text" tone="red" label={t('Cancel booking')} onPress={cancel} />
  );
}

export default function BookingScreen({ route }) {
  const { id } = route.params;
  const { booking, apartment, loading } = useStay(id);
  const rights = useRights();
  const open = useOpen();
  const back = useBack();
  if (!booking) return <Missing title={t('Booking')} loading={loading} />;

  const edit = (
    <IconButton
      icon="create-outline"
      label={t('Edit booking')}
      onPress={() => open('booking-form', { id })}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={booking.guestName}
          subtitle={apartment.name}
          onBack={back}
          actions={rights.host && edit}
        />
      }
    >
      <StayCard booking={booking} apartment={apartment} />
      {rights.messages && (
        <Button icon="chatbubble" label={t('Message')} onPress={() => open('thread', { id })} />
      )}
      <LatestMessage conversationId={id} />
      <NotesSection booking={booking} />
      <GuestContact booking={booking} />
      {rights.host && <GuestPageRow booking={booking} apartment={apartment} />}
      {rights.host && <CancelOrReinstate booking={booking} />}
    </Screen>
  );
}
