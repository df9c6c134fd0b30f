import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { SPACE } from '@/styles/theme';
import Scroller from '../Scroller';
import { ClearanceContext } from './clearance';
import Glow from './Glow';
import { pullToRefresh } from './pullToRefresh';
import styles from './styles';

/**
 * Every screen's frame: a pinned `header`, children that scroll between gutters, and a pinned `footer`,
 * all clear of the notch, the tab bar and the keyboard. With `scroll={false}` the body is bare, for a List.
 * `fill` lifts the readable width. `welcome` centres a narrow column on an emerald glow.
 * `textOnly` makes a body without controls a tab stop, so that a keyboard can scroll it.
 */
export default function Screen({
  header,
  footer,
  scroll = true,
  fill,
  welcome,
  textOnly,
  onRefresh,
  refreshing,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const keyboard = useKeyboardInset();
  const covered = keyboard > 0 ? 0 : tabBarHeight || insets.bottom;
  const clearance = footer ? 0 : covered;
  const column = !fill && [styles.column, welcome && styles.narrow];

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: keyboard }]}>
      {welcome && <Glow />}
      {header && <View style={column}>{header}</View>}
      <ClearanceContext value={clearance}>
        {scroll ? (
          <Scroller
            ref={scrollRef}
            tabIndex={textOnly ? 0 : undefined}
            refreshControl={pullToRefresh(onRefresh, refreshing)}
            contentContainerStyle={[
              styles.content,
              column,
              welcome && styles.centred,
              { paddingBottom: clearance + SPACE.xl },
            ]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={[styles.bare, column]}>{children}</View>
        )}
      </ClearanceContext>
      {footer && (
        <View style={[styles.footer, { paddingBottom: covered }]}>
          <View style={[styles.footerContent, column]}>{footer}</View>
        </View>
      )}
    </View>
  );
}
