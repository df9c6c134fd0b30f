import { Platform, StyleSheet } from 'react-native';
import { COLORS, FONTS, SPACE, TONES } from '@/styles/theme';

// A browser lays both layers out alike, so the marks can carry the ink. A phone's input keeps its own.
const markInk = (colour) => (Platform.OS === 'web' ? colour : COLORS.clear);
const mark = ({ ink, fill, rim }) => ({
  color: markInk(ink),
  backgroundColor: Platform.OS === 'web' ? fill : rim,
  borderRadius: 5,
});

// The input must never scroll, as the marks would stay behind.
const UNBOUNDED = 1_000_000;

export default StyleSheet.create({
  layers: { flex: 1, flexDirection: 'row' },
  words: {
    paddingTop: 13,
    paddingBottom: 13,
    paddingRight: SPACE.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 23,
  },
  fromLeft: { writingDirection: 'ltr', textAlign: 'left' },
  fromRight: { writingDirection: 'rtl', textAlign: 'right' },
  marks: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    color: markInk(COLORS.text),
    pointerEvents: 'none',
  },
  placeholder: mark(TONES.emerald),
  unknown: mark(TONES.amber),
  input: {
    maxHeight: UNBOUNDED,
    ...(Platform.OS === 'web' && {
      position: 'relative',
      overflow: 'hidden',
      color: COLORS.clear,
      caretColor: COLORS.accentBright,
    }),
  },
  paragraph: { minHeight: 96 },
});
