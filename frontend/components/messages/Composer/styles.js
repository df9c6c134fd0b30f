import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SPACE, SURFACES, TONES } from '@/styles/theme';

export default StyleSheet.create({
  composer: { marginTop: -SPACE.xs },
  box: {
    ...SURFACES.inset,
    minHeight: LAYOUT.touch,
    maxHeight: 160,
    borderRadius: LAYOUT.touch / 2,
    backgroundColor: COLORS.page,
    paddingLeft: SPACE.lg,
    paddingTop: 10,
    paddingBottom: 10,
  },
  fromRight: { writingDirection: 'rtl', textAlign: 'right' },
  hint: { marginVertical: -SPACE.xxs, paddingHorizontal: SPACE.xs },
  offer: { paddingLeft: SPACE.md, borderRadius: RADII.row, backgroundColor: TONES.blue.fill },
  replySearch: { paddingHorizontal: LAYOUT.gutter, paddingBottom: SPACE.sm },
  group: { paddingTop: SPACE.xs, paddingLeft: SPACE.xs },
  reply: { gap: SPACE.xxs, minHeight: LAYOUT.touch, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
