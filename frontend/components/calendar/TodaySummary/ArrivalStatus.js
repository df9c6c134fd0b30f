import { useSelector } from 'react-redux';
import { Pill, Stack } from '@/components/ui';
import { t } from '@/locales';
import { selectArrivalStatuses } from '@/store/selectors/calendar';
import styles from './styles';

const READINESS_PILLS = {
  ready: { label: 'Clean', tone: 'emerald', icon: 'checkmark' },
  cleaning: { label: 'Being cleaned', tone: 'cyan', icon: 'sparkles-outline' },
  dirty: { label: 'Not clean yet', tone: 'amber', icon: 'sparkles-outline' },
};

const MESSAGE_PILLS = {
  sent: { label: 'Messages sent', tone: 'emerald', icon: 'checkmark-done' },
  queued: { label: 'Message queued', tone: 'blue', icon: 'time-outline' },
  failed: { label: 'Check messages', tone: 'red', icon: 'alert-circle-outline' },
  // A device holds only the last two weeks of a thread.
  none: { label: 'No recent message', tone: 'grey', icon: 'chatbubble-outline' },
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
