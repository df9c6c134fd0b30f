import { View } from 'react-native';
import AccentFill from '../AccentFill';
import Count, { labelWithCount } from '../Count';
import Icon from '../Icon';
import Tappable from '../Tappable';
import styles from './styles';

/** A round button whose `label` is only spoken. `variant` is glass, primary, plain or onPhoto. */
export default function IconButton({ icon, label, variant = 'glass', tone, count, style, ...rest }) {
  const primary = variant === 'primary';
  return (
    <Tappable label={labelWithCount(label, count)} highlight style={[styles.button, style]} {...rest}>
      <View style={[styles.disc, styles[variant]]}>
        {primary && <AccentFill />}
        <Icon name={icon} size={21} tone={primary ? 'onAccent' : tone} />
      </View>
      <Count value={count} style={styles.count} />
    </Tappable>
  );
}
