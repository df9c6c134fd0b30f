import { StyleSheet } from 'react-native';
import { COLORS, inkOf, TONES, TYPE } from '@/styles/theme';

// Registered styles are compiled once, and inline ones on every render.
export const VARIANT_STYLES = StyleSheet.create(TYPE);

export const TONE_STYLES = StyleSheet.create(
  Object.fromEntries(Object.keys({ ...COLORS, ...TONES }).map((tone) => [tone, { color: inkOf(tone) }])),
);

export default StyleSheet.create({
  text: { color: COLORS.text, textAlign: 'left' },
  fromRight: { writingDirection: 'rtl', textAlign: 'right' },
  grow: { flex: 1 },
  struck: { textDecorationLine: 'line-through', color: COLORS.muted },
});
