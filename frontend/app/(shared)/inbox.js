import { useState } from 'react';
import { useSelector } from 'react-redux';
import BookingPicker from '@/components/bookings/BookingPicker';
import ConversationRow from '@/components/inbox/ConversationRow';
import SectionHeader from '@/components/navigation/SectionHeader';
import { EmptyState, IconButton, List, Screen } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/locales';
import { selectInbox } from '@/store/selectors/inbox';

export default function InboxScreen() {
  const conversations = useSelector(selectInbox);
  const selectedId = useSelectedId();
  const open = useOpen();
  const refresh = useRefresh();
  const [picking, setPicking] = useState(false);

  const count = conversations.filter(({ waitingSince }) => waitingSince).length;
  const openThread = (id) => open('thread', { id });
  const write = { label: t('Write to a guest'), icon: 'create-outline', onPress: () => setPicking(true) };

  const header = (
    <SectionHeader
      title={t('Inbox')}
      subtitle={count > 0 ? t('{{count}} waiting for a reply', { count }) : t('Nobody is waiting')}
      actions={<IconButton {...write} />}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <List
        inCard
        data={conversations}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            selected={item.id === selectedId}
            onPress={() => openThread(item.id)}
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('No conversations yet')}
            body={t('WhatsApp, SMS and email come together here, in one thread for each stay.')}
            action={write}
          />
        }
        {...refresh}
      />
      <BookingPicker
        open={picking}
        onClose={() => setPicking(false)}
        title={write.label}
        onChange={openThread}
      />
    </Screen>
  );
}
