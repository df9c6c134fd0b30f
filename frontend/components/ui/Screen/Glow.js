import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { COLORS } from '@/styles/theme';
import styles from './styles';

export default function Glow() {
  const id = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={COLORS.accent} stopOpacity={0.2} />
            <Stop offset={0.5} stopColor={COLORS.accent} stopOpacity={0.07} />
            <Stop offset={1} stopColor={COLORS.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
