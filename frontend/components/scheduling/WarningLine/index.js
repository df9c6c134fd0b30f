import { Button, Icon, Stack, Text } from '@/components/ui';
import styles from './styles';

/** A warning for narrow spaces, with its `action` below the text. */
export default function WarningLine({ text, action, lines }) {
  return (
    <Stack row gap="xs" align="start">
      <Icon name="warning-outline" tone="amber" size={14} />
      <Stack gap="none" style={styles.content}>
        <Text variant="caption" tone="amber" lines={lines}>
          {text}
        </Text>
        {action && <Button variant="text" small tone="amber" style={styles.action} {...action} />}
      </Stack>
    </Stack>
  );
}
