import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import { TONE_STYLES } from '../Text/styles';
import styles from './styles';

/**
 * An Ionicon. Screen readers skip it unless it has a `label`. It draws the glyph itself, because the app loads the
 * font at startup and `<Ionicons>` adds two class components to each of a screen's dozens of icons.
 */
export default function Icon({ name, size = 20, tone = 'text', label, style }) {
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  const codePoint = Ionicons.glyphMap[name] ?? Ionicons.glyphMap.help;
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontSize: size }, styles.glyph, TONE_STYLES[tone], style]}
      {...accessibilityProps}
    >
      {String.fromCodePoint(codePoint)}
    </Text>
  );
}
