import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { COLORS, TONES } from '@/styles/theme';
import styles from './styles';

/** Innlet's mark: a house that is also a speech bubble. */
export default function Logo({ size = 88, glow }) {
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.295 }, glow && styles.glow]}
    >
      <Svg width={size} height={size} viewBox="0 0 88 88">
        <Path d="M44 19l24 19v20a6 6 0 0 1-6 6H38l-12 9v-9a6 6 0 0 1-6-6V38z" fill={COLORS.onAccent} />
        {[34, 44, 54].map((x) => (
          <Circle key={x} cx={x} cy={47} r={3.4} fill={TONES.amber.ink} />
        ))}
      </Svg>
    </View>
  );
}
