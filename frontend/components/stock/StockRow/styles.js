import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE, TYPE } from '@/styles/theme';

export default StyleSheet.create({
  row: { paddingRight: SPACE.md },
  about: {
    flex: 1,
    paddingLeft: LAYOUT.gutter,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: 14,
  },
  name: { flexShrink: 1 },
  detail: { marginTop: SPACE.xxs, marginBottom: 6 },
  figure: {
    minWidth: LAYOUT.touch,
    minHeight: LAYOUT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  longFigure: { fontSize: TYPE.strong.fontSize },
});
