import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. It drops a layout event that arrives after the cell has left
 * its `index`, because FlashList throws on one once the list has shrunk, as it does during a search.
 * https://github.com/Shopify/flash-list/issues/2291
 */
export default function ListCell({ index, onLayout, ...rest }) {
  const mountedIndex = useRef(null);
  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);
  return <View {...rest} onLayout={(event) => mountedIndex.current === index && onLayout(event)} />;
}
