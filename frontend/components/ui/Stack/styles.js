import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

// Registered styles are compiled once, and inline ones on every render.
const createSpacingStyles = (property) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(SPACE).map(([key, size]) => [key, { [property]: size }])),
  );

export const COLUMN_GAPS = createSpacingStyles('columnGap');
export const ROW_GAPS = createSpacingStyles('rowGap');

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
