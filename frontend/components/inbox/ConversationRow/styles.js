import { StyleSheet } from 'react-native';
import { SPACE, TONES } from '@/styles/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  selected: { backgroundColor: TONES.emerald.fill, borderRadius: 0 },
  name: { flexShrink: 1 },
  language: { flexGrow: 1, flexShrink: 0 },
  middle: { minHeight: 20 },
  foot: { minHeight: SPACE.xl },
});
