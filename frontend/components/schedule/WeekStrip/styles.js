import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '@/styles/theme';

const DOT_SIZE = 6;
// The gap between days is inside their touch targets, which keeps them 44 points wide on a small phone.
const HALF_GAP = 3;

export default StyleSheet.create({
  pager: { marginTop: -SPACE.md, marginRight: -SPACE.sm },
  week: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
  target: { flex: 1, paddingHorizontal: HALF_GAP, borderRadius: RADII.row },
  day: {
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADII.row,
    backgroundColor: COLORS.inset,
  },
  selectedDay: { backgroundColor: COLORS.accent },
  dots: { flexDirection: 'row', gap: SPACE.xxs, height: DOT_SIZE, marginTop: SPACE.xxs },
  dot: {
    width: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: DOT_SIZE / 2,
    borderColor: COLORS.accentBright,
  },
  hollowDot: { borderWidth: 1 },
  selectedDot: { borderColor: COLORS.onAccent },
});
