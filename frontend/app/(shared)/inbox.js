import { useDeferredValue, useState } from 'react';
import { useSelector } from 'react-redux';
import { MAX_SEARCH_LENGTH } from '#domain/rules/search.js';
import BookingPicker from '@/components/bookings/BookingPicker';
import ConversationList from '@/components/inbox/ConversationList';
import InboxFilters from '@/components/inbox/InboxFilters';
import SectionHeader from '@/components/navigation/SectionHeader';
import { IconButton, Screen, SearchField, Stack } from '@/components/ui';
import { useInbox } from '@/hooks/useInbox';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { selectWaitingConversations } from '@/store/selectors/inbox';

const NO_FILTER = { view: 'all', apartmentId: null };

export default function InboxScreen() {
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [picking, setPicking] = useState(false);
  // The field and the chips update at once, and the list in a later render.
  const search = useDeferredValue(typed);
  const { view, apartmentId } = useDeferredValue(filter);
  const { views, words, history } = useInbox({ search, apartmentId });
  const count = useSelector((state) => selectWaitingConversations(state).length);
  const open = useOpen();

  const write = { label: t('Write to a guest'), icon: 'create-outline', onPress: () => setPicking(true) };
  const showAll = { label: t('Show all'), onPress: () => setFilter(NO_FILTER) };

  const header = (
    <SectionHeader
      title={t('Inbox')}
      subtitle={count > 0 ? t('{{count}} waiting for a reply', { count }) : t('Nobody is waiting')}
    >
      <Stack>
        <Stack row gap="sm">
          <SearchField
            grow
            label={t('Search guests and messages')}
            maxLength={MAX_SEARCH_LENGTH}
            value={typed}
            onChange={setTyped}
          />
          <IconButton {...write} />
        </Stack>
        <InboxFilters views={views} value={filter} onChange={setFilter} />
      </Stack>
    </SectionHeader>
  );
  return (
    <Screen scroll={false} header={header}>
      <ConversationList
        conversations={views[view]}
        {...{ view, apartmentId, words, history }}
        actions={{ write, showAll }}
      />
      <BookingPicker
        open={picking}
        onClose={() => setPicking(false)}
        title={write.label}
        onChange={(id) => open('thread', { id })}
      />
    </Screen>
  );
}
