import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  tabs: { marginTop: -SPACE.md, marginBottom: -SPACE.sm },
  list: { flexShrink: 1 },
  tab: {
    minHeight: LAYOUT.touch,
    minWidth: LAYOUT.touch,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  name: { paddingVertical: SPACE.xs, borderBottomWidth: 2, borderBottomColor: COLORS.clear },
  chosen: { borderBottomColor: COLORS.accentBright },
});
