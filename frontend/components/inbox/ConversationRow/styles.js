import { StyleSheet } from 'react-native';
import { SPACE, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  selected: { ...SURFACES.selected, borderRadius: 0 },
  name: { flexShrink: 1 },
  language: { flexGrow: 1, flexShrink: 0 },
  timing: { flexShrink: 0, maxWidth: '80%' },
  middle: { minHeight: 20 },
  foot: { minHeight: SPACE.xl },
});
