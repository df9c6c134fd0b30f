import { ScrollView, View } from 'react-native';
import { useWide } from '@/hooks/useWide';
import styles from './styles';

/** Chips that scroll sideways from edge to edge, or `wrap`. Wide layouts wrap, since a mouse cannot swipe. */
export default function ChipRow({ wrap, children }) {
  const wide = useWide();
  if (wrap || wide) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}
