import { useSelector } from 'react-redux';
import { Pill, Stack } from '@/components/ui';
import { defineText, t } from '@/locales';
import { selectArrivalStatuses } from '@/store/selectors/calendar';
import styles from './styles';

const READINESS_PILLS = {
  ready: { label: defineText('Clean'), tone: 'emerald', icon: 'checkmark' },
  cleaning: { label: defineText('Being cleaned'), tone: 'cyan', icon: 'sparkles-outline' },
  dirty: { label: defineText('Not clean yet'), tone: 'amber', icon: 'sparkles-outline' },
};

const MESSAGE_PILLS = {
  sent: { label: defineText('Messages sent'), tone: 'emerald', icon: 'checkmark-done' },
  queued: { label: defineText('Message queued'), tone: 'blue', icon: 'time-outline' },
  failed: { label: defineText('Check messages'), tone: 'red', icon: 'alert-circle-outline' },
  // A device holds only the last two weeks of a thread.
  none: { label: defineText('No recent message'), tone: 'grey', icon: 'chatbubble-outline' },
};

/** Whether the apartment is clean for an arrival, and whether its messages went. */
export default function ArrivalStatus({ booking }) {
  const status = useSelector((state) => selectArrivalStatuses(state, booking.checkIn).get(booking.id));
  if (!status) return null;
  return (
    <Stack row wrap gap="xs" style={styles.pills}>
      {[READINESS_PILLS[status.readiness], MESSAGE_PILLS[status.messageState]].map((pill) => (
        <Pill key={pill.label} {...pill} label={t(pill.label)} />
      ))}
    </Stack>
  );
}
