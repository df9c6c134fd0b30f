import { View } from 'react-native';
import styles, { ALIGNMENTS, COLUMN_GAPS, JUSTIFICATIONS, PADDINGS, ROW_GAPS } from './styles';

/** A column, or a centred `row`. `gap`, `rowGap` and `pad` are keys of SPACE; `grow` takes the remaining space. */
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
        PADDINGS[pad],
        ALIGNMENTS[align],
        JUSTIFICATIONS[justify],
        style,
      ]}
      {...rest}
    />
  );
}
