import { StyleSheet } from 'react-native';
import { COLORS, SPACE, TONES } from '@/styles/theme';

export default StyleSheet.create({
  bubble: { maxWidth: '86%', gap: SPACE.xs, borderRadius: 20, paddingHorizontal: 14, paddingVertical: 10 },
  incoming: { alignSelf: 'flex-start', backgroundColor: COLORS.surface, borderBottomLeftRadius: 6 },
  outgoing: { alignSelf: 'flex-end', backgroundColor: COLORS.accentDeep, borderBottomRightRadius: 6 },
  troubled: { backgroundColor: COLORS.card, borderWidth: 1, borderColor: TONES.red.rim, paddingBottom: 0 },
  attempts: { marginTop: SPACE.xxs, paddingTop: 6, borderTopWidth: 1, borderTopColor: COLORS.lineStrong },
  actions: { marginTop: -SPACE.xs },
});
