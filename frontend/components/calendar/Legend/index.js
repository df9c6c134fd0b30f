import { SOURCES } from '@/components/bookings/words';
import { Pill, Stack } from '@/components/ui';
import { t } from '@/locales';

export default function Legend(stackProps) {
  return (
    <Stack row wrap gap="sm" role="group" aria-label={t('Legend')} {...stackProps}>
      {Object.values(SOURCES).map(({ label, tone }) => (
        <Pill key={label} label={t(label)} tone={tone} />
      ))}
    </Stack>
  );
}
