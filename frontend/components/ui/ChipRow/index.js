import { Children } from 'react';
import { View } from 'react-native';
import { useWide } from '@/hooks/useWide';
import ScrollingRow from './ScrollingRow';
import styles from './styles';

/**
 * Chips that scroll sideways from edge to edge, `wrap`, or fill a grid of `columnCount` equal columns.
 * Wide layouts wrap instead of scrolling, since a mouse cannot swipe.
 * `background` is the key of COLORS that an overflowing row fades into.
 */
export default function ChipRow({ wrap, columnCount, background = 'page', children }) {
  const wide = useWide();
  if (columnCount) {
    // Rounded down, because a sum slightly over 100% would wrap the last column.
    const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }];
    return (
      <View style={styles.grid}>
        {Children.map(children, (chip) => (
          <View style={cellStyle}>{chip}</View>
        ))}
      </View>
    );
  }
  if (wrap || wide) return <View style={styles.wrapped}>{children}</View>;
  return <ScrollingRow background={background}>{children}</ScrollingRow>;
}
