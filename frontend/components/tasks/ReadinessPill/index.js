import { useSelector } from 'react-redux';
import { Pill } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRights } from '@/hooks/useRecords';
import { defineText, t } from '@/locales';
import { selectReadiness, selectUrgentCleans } from '@/store/selectors/tasks';

const READINESS_STYLES = {
  dirty: { label: defineText('Needs cleaning'), tone: 'amber', icon: 'water-outline' },
  cleaning: { label: defineText('Being cleaned'), tone: 'cyan', icon: 'sparkles-outline' },
  ready: { label: defineText('Ready'), tone: 'emerald', icon: 'checkmark' },
};

const URGENT_STYLE = { tone: 'red', icon: 'warning-outline' };

/** Whether an apartment is clean, flagged when guests are due soon. Other props go to Pill. */
export default function ReadinessPill({ apartmentId, isOccupied, ...rest }) {
  const now = useNow();
  const { host } = useRights();
  const readiness = useSelector((state) => selectReadiness(state, apartmentId, now));
  const isUrgent = useSelector((state) =>
    selectUrgentCleans(state, now).some((clean) => clean.apartmentId === apartmentId),
  );
  // A provider does not receive other people's cleans, and so cannot know that an apartment is ready.
  if (readiness === 'ready' && !isUrgent && (isOccupied || !host)) return null;

  const { label, ...style } = READINESS_STYLES[readiness];
  const text = isUrgent && readiness !== 'cleaning' ? t('Not ready') : t(label);
  return <Pill label={text} {...(isUrgent ? URGENT_STYLE : style)} {...rest} />;
}
