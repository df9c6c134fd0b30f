import Count, { labelWithCount } from '../Count';
import Icon from '../Icon';
import Tappable from '../Tappable';
import styles from './styles';

/** A round button whose `label` is only spoken. `variant` is glass, primary, plain or onPhoto. */
export default function IconButton({ icon, label, variant = 'glass', tone, count, style, ...rest }) {
  return (
    <Tappable
      label={labelWithCount(label, count)}
      highlight
      style={[styles.button, styles[variant], style]}
      {...rest}
    >
      <Icon name={icon} size={21} tone={variant === 'primary' ? 'onAccent' : tone} />
      {count > 0 && <Count value={count} style={styles.count} />}
    </Tappable>
  );
}
