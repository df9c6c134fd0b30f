import StayAside from '@/components/bookings/StayAside';
import Composer from '@/components/messages/Composer';
import ThreadHeader from '@/components/messages/ThreadHeader';
import Timeline from '@/components/messages/Timeline';
import Missing from '@/components/navigation/Missing';
import { Screen, SplitView } from '@/components/ui';
import { useEarlierStays } from '@/hooks/useEarlierStays';
import { useMarkRead } from '@/hooks/useMarkRead';
import { useRecord } from '@/hooks/useRecords';
import { useStay } from '@/hooks/useStay';
import { t } from '@/locales';

/** `at` is the `postedAt` of a search result, on which the thread opens. */
export default function ThreadScreen({ route }) {
  const { id, at } = route.params;
  const conversation = useRecord('conversations', id);
  const unmatched = conversation?.bookingId === null;
  const { booking, apartment, loading } = useStay(unmatched ? null : id);
  const earlierStays = useEarlierStays(booking);
  useMarkRead(conversation);
  if (!booking && !unmatched) return <Missing title={t('Conversation')} loading={loading} />;

  const thread = { id, conversation, booking, apartment };
  return (
    <SplitView aside={booking && <StayAside {...{ booking, apartment, earlierStays }} />}>
      <Screen
        fill
        scroll={false}
        header={<ThreadHeader thread={thread} earlierStays={earlierStays} />}
        footer={<Composer thread={thread} />}
      >
        <Timeline key={at} thread={thread} foundAt={at} />
      </Screen>
    </SplitView>
  );
}
