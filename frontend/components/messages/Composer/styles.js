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
    paddingLeft: LAYOUT.touch - SPACE.xs,
    paddingTop: 10,
    paddingBottom: 10,
  },
  inputArea: { flex: 1, flexDirection: 'row' },
  attachButton: { position: 'absolute', left: 0, bottom: 0 },
  fileTray: { flexGrow: 0, marginHorizontal: -LAYOUT.gutter, marginTop: SPACE.xs },
  fileTrayContent: { gap: SPACE.sm, paddingHorizontal: LAYOUT.gutter },
  fileTile: {
    width: 88,
    height: 80,
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: COLORS.surface,
  },
  fileImage: { position: 'absolute', inset: 0 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: LAYOUT.touch,
    height: LAYOUT.touch,
    alignItems: 'flex-end',
    padding: SPACE.xs,
  },
  removeBadge: { padding: SPACE.xs, borderRadius: RADII.pill, backgroundColor: COLORS.onPhoto },
  fromRight: { writingDirection: 'rtl', textAlign: 'right' },
  hint: { marginVertical: -SPACE.xxs, paddingHorizontal: SPACE.xs },
  offer: { paddingLeft: SPACE.md, borderRadius: RADII.row, backgroundColor: TONES.blue.fill },
  replySearch: { paddingHorizontal: LAYOUT.gutter, paddingBottom: SPACE.sm },
  group: { paddingTop: SPACE.xs, paddingLeft: SPACE.xs },
  reply: { gap: SPACE.xxs, minHeight: LAYOUT.touch, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
