import { Platform, RefreshControl } from 'react-native';
import { COLORS } from '@/styles/theme';

/** A scroll view's `refreshControl`. Browsers have no such gesture. */
export function pullToRefresh(onRefresh, refreshing = false) {
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={COLORS.accentBright}
      colors={[COLORS.accentBright]}
      progressBackgroundColor={COLORS.surface}
    />
  );
}
