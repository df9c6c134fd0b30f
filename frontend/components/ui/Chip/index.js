import { View } from 'react-native';
import { TONES } from '@/styles/theme';
import { labelWithCount } from '../Count';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';
import { chosenProps } from '../Tappable/chosen';
import styles from './styles';

/** A filter or a small action. `menu` adds the caret of a chip that opens a sheet. */
export default function Chip({ label, icon, count, selected, menu, tone = 'emerald', ...rest }) {
  const ink = selected ? tone : 'soft';
  return (
    <Tappable
      label={labelWithCount(label, count)}
      style={styles.target}
      {...chosenProps('aria-pressed', selected)}
      {...rest}
    >
      <View
        style={[
          styles.chip,
          icon && styles.withIcon,
          menu && styles.withCaret,
          selected && { backgroundColor: TONES[tone].fill, borderColor: TONES[tone].ink },
        ]}
      >
        {icon && <Icon name={icon} tone={ink} size={15} />}
        <Text variant="label" tone={ink} lines={1} style={styles.label}>
          {label}
        </Text>
        {count > 0 && (
          <Text variant="label" tone={selected ? tone : 'muted'}>
            {count}
          </Text>
        )}
        {menu && <Icon name="chevron-down" tone={ink} size={13} style={styles.caret} />}
      </View>
    </Tappable>
  );
}
