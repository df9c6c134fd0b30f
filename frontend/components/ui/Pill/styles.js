import { StyleSheet } from 'react-native';
import { RADII } from '@/styles/theme';

export default StyleSheet.create({
  // Keeps the pill as wide as its words, in a column as in a row.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    minHeight: 23,
    paddingHorizontal: 9,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
