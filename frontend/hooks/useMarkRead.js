import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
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
  const readUpTo = focused && inFront && conversation && isUnread(conversation) && conversation.lastMessageAt;

  useEffect(() => {
    if (readUpTo) writes.edit('conversations', id, { readUpTo, markedUnread: false }, { quiet: true });
  }, [id, readUpTo, writes]);
}
