import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useWrites } from '@/contexts/WorkspaceContext';
import { isUnread } from '@/store/selectors/inbox';

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== 'background';

/** Marks a conversation as read while its screen is really in view, and not in a hidden tab or a pocket. */
export function useMarkRead(conversation) {
  const writes = useWrites();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, isInFront);
  const id = conversation?.id;
  const readUpTo = focused && inFront && conversation?.lastMessageAt;

  // Only coming into view or a new message counts, so that a teammate's "unread" holds while this stays open.
  const markRead = useEffectEvent(() => {
    if (isUnread(conversation))
      writes.edit('conversations', id, { readUpTo, markedUnread: false }, { quiet: true });
  });

  useEffect(() => {
    if (readUpTo) markRead();
  }, [id, readUpTo]);
}
