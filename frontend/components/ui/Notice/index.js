import { TONES } from '@/styles/theme';
import Button from '../Button';
import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';
import styles from './styles';

const ICONS = { red: 'alert-circle-outline', amber: 'warning-outline', emerald: 'checkmark-circle-outline' };

/** An inline alert. Its children are its words, and `action` is { label, onPress }. */
export default function Notice({ tone = 'blue', icon, title, action, children }) {
  return (
    <Stack
      row
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: TONES[tone].fill }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} tone={tone} />
      <Stack grow gap="xxs" style={styles.words}>
        {!!title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {!!children && (
          <Text variant="detail" tone={title ? 'soft' : tone}>
            {children}
          </Text>
        )}
      </Stack>
      {action && <Button variant="text" small tone={tone} style={styles.action} {...action} />}
    </Stack>
  );
}
