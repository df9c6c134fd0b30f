import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { PausableClock, useServer } from '@/contexts/WorkspaceContext';
import styles from './styles';

/** A view of `store` whose state advances only while the screen of `navigation` is focused. */
function createScreenStore(store, navigation) {
  let state = store.getState();
  return {
    ...store,
    getState: () => state,
    subscribe(listener) {
      function updateState() {
        if (state === store.getState() || !navigation.isFocused()) return;
        state = store.getState();
        listener();
      }
      const unsubscribers = [store.subscribe(updateState), navigation.addListener('focus', updateState)];
      updateState();
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/**
 * Keeps a covered screen from running selectors and rendering on every write and clock tick. It catches up when it
 * is focused again. Code that needs the current state on a covered screen reads `useServer().store`.
 */
export default function PauseOnBlur({ children }) {
  const { store } = useServer();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const screenStore = useMemo(() => createScreenStore(store, navigation), [store, navigation]);
  return (
    <View style={[styles.screen, !isFocused && styles.coveredScreen]}>
      <Provider store={screenStore}>
        <PausableClock isPaused={!isFocused}>{children}</PausableClock>
      </Provider>
    </View>
  );
}
