import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

const FLEX_POSITIONS = { start: 'flex-start', center: 'center', end: 'flex-end' };

// Registered styles are compiled once, and inline ones on every render.
const createStyles = (property, values) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, { [property]: value }])),
  );

export const COLUMN_GAPS = createStyles('columnGap', SPACE);
export const ROW_GAPS = createStyles('rowGap', SPACE);
export const PADDINGS = createStyles('padding', SPACE);
export const ALIGNMENTS = createStyles('alignItems', {
  ...FLEX_POSITIONS,
  stretch: 'stretch',
  baseline: 'baseline',
});
export const JUSTIFICATIONS = createStyles('justifyContent', { ...FLEX_POSITIONS, between: 'space-between' });

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
