import Button from '../Button';
import IconTile from '../IconTile';
import Stack from '../Stack';
import Text from '../Text';
import styles from './styles';

/** Says what a place is for, or what went wrong, and offers the `action` ({ label, onPress, icon }) to take. */
export default function EmptyState({ icon, tone, title, body, action, secondaryAction }) {
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Stack gap="sm" style={styles.words}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {!!body && (
          <Text tone="muted" align="center">
            {body}
          </Text>
        )}
      </Stack>
      {action && (
        <Stack gap="xs" align="center">
          <Button {...action} />
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}
