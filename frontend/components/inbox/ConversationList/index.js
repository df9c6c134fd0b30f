import { useEffect, useRef, useState } from 'react';
import { List } from '@/components/ui';
import { useSelectedId } from '@/hooks/useOpen';
import { useRefresh } from '@/hooks/useRefresh';
import ConversationMenu from '../ConversationMenu';
import ConversationRow from '../ConversationRow';
import HistoryStatus from './HistoryStatus';
import NoConversations from './NoConversations';

export default function ConversationList({ conversations, view, apartmentId, words, history, actions }) {
  const selectedId = useSelectedId();
  const refresh = useRefresh();
  const list = useRef(null);
  const [heldId, setHeldId] = useState(null);
  const searched = words.length > 0;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view, apartmentId, words]);

  return (
    <>
      <List
        inCard
        ref={list}
        data={conversations}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            words={item.found && words}
            timed={view === 'waiting'}
            selected={item.id === selectedId}
            onHold={setHeldId}
          />
        )}
        empty={!history.searching && <NoConversations {...{ view, apartmentId, searched, actions }} />}
        footer={searched && <HistoryStatus history={history} />}
        {...refresh}
      />
      <ConversationMenu conversationId={heldId} onClose={() => setHeldId(null)} />
    </>
  );
}
