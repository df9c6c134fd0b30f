import { Stack, Text } from '@/components/ui';
import { formatDate } from '@/locales/format';
import styles from './styles';

function DateColumn({ label, date, time, struck, align }) {
  return (
    <Stack gap="xxs" align={align} style={styles.column}>
      <Text variant="caption">{label}</Text>
      <Text variant="subheading" struck={struck} style={align === 'end' && styles.endDate}>
        {formatDate(date)}
      </Text>
      {Boolean(time) && <Text variant="detail">{time}</Text>}
    </Stack>
  );
}

/** `start` and `end`, each `{ label, date, time }`, with children between them. */
export default function StayDates({ start, end, struck, children }) {
  return (
    <Stack row align="start" justify="between" gap="xs">
      <DateColumn {...start} struck={struck} />
      <Stack style={styles.between}>{children}</Stack>
      <DateColumn {...end} struck={struck} align="end" />
    </Stack>
  );
}
