import { StyleSheet } from 'react-native';
import { COLORS, SPACE, TONES } from '@/styles/theme';

export default StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${COLORS.accentBright}80`,
  },
  skipped: { borderColor: COLORS.faint },
  missed: { borderColor: `${TONES.amber.ink}80` },
  facts: { flexShrink: 1 },
  actions: { marginTop: -6, marginBottom: -SPACE.sm, marginLeft: -SPACE.xs },
});
