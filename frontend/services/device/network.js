import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls `listener(false)` when the network goes, and `listener(true)` whenever it is worth trying again. */
export function watchNetwork(listener) {
  // Only our own socket can say whether our server is there, so NetInfo probes nothing.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopWatching = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener(true));
  return () => {
    stopWatching();
    foreground.remove();
  };
}
