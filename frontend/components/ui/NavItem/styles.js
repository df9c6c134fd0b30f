import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE, TONES } from '@/styles/theme';

export default StyleSheet.create({
  stacked: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    borderRadius: RADII.card,
  },
  stackedLabel: { fontSize: 11 },
  count: { position: 'absolute', top: 5, left: '50%', marginLeft: SPACE.xs },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: LAYOUT.touch,
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.control,
  },
  inlineLabel: { flex: 1, fontSize: 14 },
  lit: { backgroundColor: TONES.emerald.fill },
});
