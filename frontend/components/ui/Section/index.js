import Button from '../Button';
import Stack from '../Stack';
import Text from '../Text';
import styles from './styles';

/** Spaced capitals over its children, with an optional `action`: { label, onPress, icon }. */
export default function Section({ title, action, children }) {
  return (
    <Stack style={styles.section}>
      <Stack row style={action && styles.withAction}>
        <Text variant="overline" role="heading" aria-level={2} grow style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" small style={styles.action} {...action} />}
      </Stack>
      {children}
    </Stack>
  );
}
