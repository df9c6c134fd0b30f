import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { COLORS, LAYOUT } from '@/styles/theme';
import Icon from '../Icon';
import styles from './styles';

/** Shows a chevron while it overflows, because a row that is cut between two chips looks complete. */
export default function ScrollingRow({ background, children }) {
  const metrics = useRef({ viewportWidth: Infinity, contentWidth: 0, offset: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);
  const color = COLORS[background];

  function updateMetrics(changes) {
    metrics.current = { ...metrics.current, ...changes };
    const { viewportWidth, contentWidth, offset } = metrics.current;
    setHasOverflow(contentWidth - viewportWidth - offset > LAYOUT.gutter);
  }

  return (
    <View style={styles.scroller}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.line}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportWidth: nativeEvent.layout.width })}
        onContentSizeChange={(contentWidth) => updateMetrics({ contentWidth })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.x })}
      >
        {children}
      </ScrollView>
      {hasOverflow && (
        <LinearGradient
          colors={[`${color}00`, color, color]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.overflowCue}
        >
          <Icon name="chevron-forward" tone="soft" size={16} />
        </LinearGradient>
      )}
    </View>
  );
}
