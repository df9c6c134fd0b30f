import { Icon, Stack, Text } from '@/components/ui';
import styles from './styles';

export default function WarningLine({ text, lines }) {
  return (
    <Stack row gap="xs" align="start">
      <Icon name="warning-outline" tone="amber" size={14} />
      <Text variant="caption" tone="amber" lines={lines} style={styles.text}>
        {text}
      </Text>
    </Stack>
  );
}
