import { Icon, Stack, Text } from '@/components/ui';
import styles from './styles';

export default function Hint({ icon, tone = 'muted', children }) {
  return (
    <Stack row gap="xs" style={styles.hint}>
      <Icon name={icon} tone={tone} size={13} />
      <Text variant="caption" tone={tone} grow>
        {children}
      </Text>
    </Stack>
  );
}
