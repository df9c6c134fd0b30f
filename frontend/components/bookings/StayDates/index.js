import { Stack, Text } from '@/components/ui';
import { formatDate } from '@/locales/format';

function DateColumn({ label, date, time, struck, align }) {
  return (
    <Stack gap="xxs" align={align}>
      <Text variant="caption">{label}</Text>
      <Text variant="subheading" struck={struck}>
        {formatDate(date)}
      </Text>
      {Boolean(time) && <Text variant="detail">{time}</Text>}
    </Stack>
  );
}

/** `start` and `end`, each `{ label, date, time }`, with children between them. */
export default function StayDates({ start, end, struck, children }) {
  return (
    <Stack row wrap justify="between" gap="xs">
      <DateColumn {...start} struck={struck} />
      {children}
      <DateColumn {...end} struck={struck} align="end" />
    </Stack>
  );
}
