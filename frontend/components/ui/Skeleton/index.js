import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { t } from '@/locales';
import Row from '../Row';
import RowGroup from '../RowGroup';
import styles from './styles';

const LINE_WIDTHS = ['48%', '62%', '38%'];

/** What stands in while data loads: a card of `rows`, or one block of a given `height`. */
export default function Skeleton({ rows = 4, height, width }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('Loading')} style={pulse}>
      {height ? (
        <View style={[styles.bone, { height, width }]} />
      ) : (
        <RowGroup>
          {Array.from({ length: rows }, (_, index) => (
            <Row key={index} leading={<View style={[styles.bone, styles.tile]} />}>
              <View style={[styles.bone, styles.line, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]} />
              <View style={[styles.bone, styles.line]} />
            </Row>
          ))}
        </RowGroup>
      )}
    </Animated.View>
  );
}
