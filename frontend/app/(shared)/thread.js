import StayAside from '@/components/bookings/StayAside';
import Composer from '@/components/messages/Composer';
import Timeline from '@/components/messages/Timeline';
import UnmatchedNotice from '@/components/messages/UnmatchedNotice';
import { partnerName } from '@/components/messages/words';
import Missing from '@/components/navigation/Missing';
import { Avatar, Header, IconButton, Screen, SplitView } from '@/components/ui';
import { useMarkRead } from '@/hooks/useMarkRead';
import { useBack, useOpen } from '@/hooks/useOpen';
import { useRecord } from '@/hooks/useRecords';
import { useStay } from '@/hooks/useStay';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';

export default function ThreadScreen({ route }) {
  const { id } = route.params;
  const conversation = useRecord('conversations', id);
  const unmatched = conversation?.bookingId === null;
  const { booking, apartment, loading } = useStay(unmatched ? null : id);
  const open = useOpen();
  const back = useBack();
  useMarkRead(conversation);
  if (!booking && !unmatched) return <Missing title={t('Conversation')} loading={loading} />;

  const thread = { id, conversation, booking, apartment };
  const name = partnerName(conversation, booking);
  const header = (
    <Header
      title={name}
      subtitle={
        booking
          ? dotted(apartment.name, formatStayDates(booking))
          : partnerName({ ...conversation, senderName: '' })
      }
      onBack={back}
      leading={!back && <Avatar name={name} />}
      actions={
        booking && (
          <IconButton icon="information" label={t('Booking')} onPress={() => open('booking', { id })} />
        )
      }
    >
      {unmatched && <UnmatchedNotice conversation={conversation} />}
    </Header>
  );

  return (
    <SplitView aside={booking && <StayAside booking={booking} apartment={apartment} />}>
      <Screen fill scroll={false} header={header} footer={<Composer thread={thread} />}>
        <Timeline thread={thread} />
      </Screen>
    </SplitView>
  );
}
