import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import BookingPicker from '@/components/bookings/BookingPicker';
import { Button, Notice } from '@/components/ui';
import { useServer } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/locales';

/** Lets a host say which stay a stranger's messages are about, or add a booking for them. */
export default function UnmatchedNotice({ conversation }) {
  const navigation = useNavigation();
  const { request } = useServer();
  const attempt = useAttempt();
  const [picking, setPicking] = useState(false);

  async function linkTo(bookingId) {
    const linking = request({
      method: 'post',
      url: `/conversations/${conversation.id}/link`,
      data: { bookingId },
    });
    if (await attempt(linking, t('Linked to the booking'))) navigation.replace('thread', { id: bookingId });
  }

  function addBooking() {
    setPicking(false);
    navigation.navigate('booking-form', { conversationId: conversation.id });
  }

  return (
    <>
      <Notice icon="link-outline" action={{ label: t('Link'), onPress: () => setPicking(true) }}>
        {t('This sender could not be matched to one booking.')}
      </Notice>
      <BookingPicker
        open={picking}
        onClose={() => setPicking(false)}
        title={t('Whose stay is this about?')}
        subtitle={t('Messages for that guest may then go to this sender.')}
        onChange={linkTo}
        footer={<Button variant="secondary" icon="add" label={t('Add booking')} onPress={addBooking} />}
      />
    </>
  );
}
