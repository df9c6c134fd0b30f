import { FlashList } from '@shopify/flash-list';
import { use } from 'react';
import { View } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';
import Divider from '../Divider';
import ListCell from '../ListCell';
import { ClearanceContext } from '../Screen/clearance';
import { pullToRefresh } from '../Screen/pullToRefresh';
import styles from './styles';
import { useProgressiveItems } from './useProgressiveItems';
import { VIRTUALIZATION_PROPS } from './virtualization';

// FlashList updates its indices while it renders. After React discards a deferred render, it can therefore pass an
// undefined `item` to `keyExtractor`, `getItemType` and `renderItem`, until that render is repeated.
const getItemKey = (item, index) => item?.id ?? String(index);
const isNeverHeading = () => false;
// FlashList would otherwise hold the old first row in place and hide a new one above it.
const SHOW_NEW_FIRST_ROWS = { disabled: true };

/**
 * A virtualised list for `<Screen scroll={false}>`; other props go to FlashList. Items stand apart, or
 * join into one card with `inCard`, where an item for which `isHeading` holds starts a new card.
 */
export default function List({
  data,
  renderItem,
  inCard,
  isHeading = isNeverHeading,
  header,
  footer,
  empty,
  onRefresh,
  refreshing,
  ...rest
}) {
  const clearance = use(ClearanceContext);
  const items = useProgressiveItems(data);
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
  const renderSlot = (content) => (content ? <View style={styles.apart}>{content}</View> : null);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...VIRTUALIZATION_PROPS}
      data={items}
      renderItem={renderCell}
      keyExtractor={getItemKey}
      getItemType={(item) => (item && isHeading(item) ? 'heading' : 'row')}
      ListHeaderComponent={renderSlot(header)}
      ListFooterComponent={renderSlot(footer)}
      ListEmptyComponent={renderSlot(empty)}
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
