import { FlashList } from '@shopify/flash-list';
import { use, useDeferredValue } from 'react';
import { View } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';
import Divider from '../Divider';
import ListCell from '../ListCell';
import { ClearanceContext } from '../Screen/clearance';
import { pullToRefresh } from '../Screen/pullToRefresh';
import styles from './styles';
import { VIRTUALIZATION_PROPS } from './virtualization';

// FlashList updates its indices while it renders. After React discards a deferred render, it can therefore pass an
// undefined `item` to `keyExtractor`, `getItemType` and `renderItem`, until that render is repeated.
const getItemKey = (item, index) => item?.id ?? String(index);
const never = () => false;
// FlashList would otherwise hold the old first row in place and hide a new one above it.
const SHOW_NEW_FIRST_ROWS = { disabled: true };
// FlashList computes a layout for each item before it draws any, so the rest of a long list follows its first frame.
const INITIAL_ITEM_COUNT = 100;

/**
 * A virtualised list for `<Screen scroll={false}>`; other props go to FlashList. Items stand apart, or
 * join into one card with `inCard`, where an item for which `isHeading` holds starts a new card.
 */
export default function List({
  data,
  renderItem,
  inCard,
  isHeading = never,
  header,
  footer,
  empty,
  onRefresh,
  refreshing,
  ...rest
}) {
  const clearance = use(ClearanceContext);
  const hasMounted = useDeferredValue(true, false);
  const items = hasMounted || data.length <= INITIAL_ITEM_COUNT ? data : data.slice(0, INITIAL_ITEM_COUNT);
  const isRow = (index) => index >= 0 && index < data.length && !isHeading(data[index]);

  const renderCell = (cell) => {
    if (!cell.item) return null;
    if (!inCard || isHeading(cell.item)) return <View style={styles.apart}>{renderItem(cell)}</View>;
    const isLast = !isRow(cell.index + 1);
    return (
      <View style={[styles.joined, !isRow(cell.index - 1) && styles.first, isLast && styles.last]}>
        {renderItem(cell)}
        {!isLast && <Divider inset />}
      </View>
    );
  };
  const slot = (content) => (content ? <View style={styles.apart}>{content}</View> : null);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...VIRTUALIZATION_PROPS}
      data={items}
      renderItem={renderCell}
      keyExtractor={getItemKey}
      getItemType={(item) => (item && isHeading(item) ? 'heading' : 'row')}
      ListHeaderComponent={slot(header)}
      ListFooterComponent={slot(footer)}
      ListEmptyComponent={slot(empty)}
      refreshControl={pullToRefresh(onRefresh, refreshing)}
      maintainVisibleContentPosition={SHOW_NEW_FIRST_ROWS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: LAYOUT.gutter - SPACE.md / 2,
        paddingTop: SPACE.xs,
        paddingBottom: clearance + SPACE.md,
      }}
      {...rest}
    />
  );
}
