import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE, TYPE } from '@/styles/theme';

export default StyleSheet.create({
  row: { paddingTop: SPACE.sm, paddingRight: SPACE.md },
  about: {
    flex: 1,
    paddingLeft: LAYOUT.gutter,
    paddingRight: SPACE.sm,
    minHeight: LAYOUT.touch,
    justifyContent: 'center',
  },
  name: { flexShrink: 1 },
  detailRow: { paddingHorizontal: LAYOUT.gutter, paddingTop: SPACE.xxs, paddingBottom: SPACE.md },
  level: { width: 56 },
  figure: {
    minWidth: LAYOUT.touch,
    minHeight: LAYOUT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  longFigure: { fontSize: TYPE.strong.fontSize },
});
