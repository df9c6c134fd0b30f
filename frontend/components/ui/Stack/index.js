import { View } from 'react-native';
import { SPACE } from '@/styles/theme';
import styles, { COLUMN_GAPS, ROW_GAPS } from './styles';

const PLACES = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
  stretch: 'stretch',
  baseline: 'baseline',
};

/** A column, or a centred `row`. `gap`, `rowGap` and `pad` are keys of SPACE; `grow` takes the room that is left. */
export default function Stack({
  row,
  gap = 'md',
  rowGap = gap,
  pad,
  align,
  justify,
  wrap,
  grow,
  style,
  ...rest
}) {
  return (
    <View
      style={[
        COLUMN_GAPS[gap],
        ROW_GAPS[rowGap],
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        pad && { padding: SPACE[pad] },
        align && { alignItems: PLACES[align] },
        justify && { justifyContent: PLACES[justify] },
        style,
      ]}
      {...rest}
    />
  );
}
