import { View } from 'react-native';
import Icon from '../Icon';
import IconTile from '../IconTile';
import Stack from '../Stack';
import Tappable from '../Tappable';
import { chosenProps } from '../Tappable/chosen';
import Text from '../Text';
import styles from './styles';

/**
 * A tile (or any `leading`), a title over a `detail` and any children, then `trailing` and a chevron.
 * What has a press of its own goes beside the row's button: `control` before it, `action` after.
 */
export default function Row({
  icon,
  tone,
  leading,
  title,
  detail,
  detailTone,
  lines = 2,
  struck,
  trailing,
  control,
  action,
  selected,
  chevron,
  onPress,
  children,
  ...rest
}) {
  const body = [styles.body, control && styles.afterControl, action && styles.beforeAction];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack grow gap="xxs">
        {!!title && (
          <Text variant="strong" lines={lines} struck={struck}>
            {title}
          </Text>
        )}
        {!!detail && (
          <Text variant="detail" tone={detailTone} lines={lines}>
            {detail}
          </Text>
        )}
        {children}
      </Stack>
      {['string', 'number'].includes(typeof trailing) ? (
        <Text tone="soft" lines={1} style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {(chevron ?? (onPress && !action)) && <Icon name="chevron-forward" tone="muted" size={18} />}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {control && <View style={styles.control}>{control}</View>}
      {onPress ? (
        <Tappable
          highlight={!control && !action}
          onPress={onPress}
          style={body}
          {...chosenProps('aria-current', selected)}
          {...rest}
        >
          {content}
        </Tappable>
      ) : (
        <View style={body} {...rest}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}
