import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: SURFACES.selected,
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: LAYOUT.gutter,
    paddingVertical: SPACE.md,
  },
  afterControl: { paddingLeft: SPACE.xs },
  beforeAction: { paddingRight: SPACE.md },
  value: { maxWidth: '50%' },
  control: { paddingLeft: 7 },
  action: { paddingRight: SPACE.md },
});
