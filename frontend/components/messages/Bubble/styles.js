import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, SPACE, TONES } from '@/styles/theme';

export default StyleSheet.create({
  bubble: { maxWidth: '86%', gap: SPACE.xs, borderRadius: 20, paddingHorizontal: 14, paddingVertical: 10 },
  incoming: { alignSelf: 'flex-start', backgroundColor: COLORS.surface, borderBottomLeftRadius: 6 },
  outgoing: { alignSelf: 'flex-end', backgroundColor: COLORS.accentDeep, borderBottomRightRadius: 6 },
  failed: { backgroundColor: COLORS.card, borderWidth: 1, borderColor: TONES.red.rim, paddingBottom: 0 },
  found: { boxShadow: `0 0 0 2px ${TONES.amber.ink}` },
  link: { textDecorationLine: 'underline' },
  ruled: { marginTop: SPACE.xxs, paddingTop: 6, borderTopWidth: 1, borderTopColor: COLORS.lineStrong },
  actions: { marginTop: -SPACE.xs, marginLeft: -SPACE.xs },
  inlineActions: { marginVertical: -SPACE.sm, marginLeft: -SPACE.xs },
  shrinks: { flexShrink: 1 },
  kind: { paddingVertical: SPACE.xs },
  withFiles: { width: 300 },
  filesFirst: { paddingTop: 6 },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: LAYOUT.touch,
    marginVertical: -SPACE.sm,
  },
  unfolded: {
    marginBottom: SPACE.xs,
    paddingLeft: SPACE.sm,
    borderLeftWidth: 2,
    borderLeftColor: COLORS.lineStrong,
  },
});
