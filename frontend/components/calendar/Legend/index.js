import { SOURCES } from '@/components/bookings/labels';
import { Pill, Stack } from '@/components/ui';
import { t } from '@/locales';
import { CLEAN_MARKERS } from '../cleanMarkers';
import styles from './styles';

/** Two groups, booking sources and cleans, so that a narrow screen wraps between them. */
export default function Legend(stackProps) {
  return (
    <Stack row wrap gap="sm" role="group" aria-label={t('Legend')} {...stackProps}>
      <Stack row wrap gap="sm" style={styles.sources}>
        {Object.values(SOURCES).map(({ label, tone }) => (
          <Pill key={label} label={t(label)} tone={tone} />
        ))}
      </Stack>
      <Stack row gap="sm">
        <Pill dot label={t('To clean')} tone={CLEAN_MARKERS.todo.tone} />
        <Pill icon={CLEAN_MARKERS.done.icon} label={t('Cleaned')} tone={CLEAN_MARKERS.done.tone} />
      </Stack>
    </Stack>
  );
}
