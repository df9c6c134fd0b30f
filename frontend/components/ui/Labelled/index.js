import Stack from '../Stack';
import Text from '../Text';
import styles from './styles';

/** A `label` over any control, and its `error` or `hint` under it. `grow` shares a row evenly. */
export default function Labelled({ label, error, hint, grow, children }) {
  return (
    <Stack grow={grow} style={[styles.group, grow && styles.inRow]}>
      {!!label && (
        <Text variant="label" tone="muted" style={styles.words}>
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text variant="detail" tone="red" role="alert" style={styles.words}>
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" style={styles.words}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}
