import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. It drops a layout event whose `index` the list no longer has,
 * as happens when a search shrinks it, because FlashList throws on one.
 * https://github.com/Shopify/flash-list/issues/2291
 */
export default function ListCell({ index, onLayout, ...rest }) {
  const list = useFlashListContext();
  return <View {...rest} onLayout={(event) => list.getRef()?.getLayout(index) && onLayout(event)} />;
}
