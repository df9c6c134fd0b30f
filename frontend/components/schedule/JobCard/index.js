import { getDateInZone } from '#domain/rules/stays.js';
import { getReadyByInstant } from '#domain/rules/tasks.js';
import StuckWrite from '@/components/sync/StuckWrite';
import TaskActions from '@/components/task-detail/TaskActions';
import TaskChecklist from '@/components/task-detail/TaskChecklist';
import TaskCover from '@/components/task-detail/TaskCover';
import { formatApartmentTime } from '@/components/tasks/labels';
import TaskStatusPill from '@/components/tasks/TaskStatusPill';
import { Card, Icon, Stack, Tappable, Text } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatDate } from '@/locales/format';
import { formatJobSummary, formatPartySize } from '../labels';
import AccessChips from './AccessChips';
import Briefing from './Briefing';
import styles from './styles';

/** "Ready by 15:00 · 3 guests". An arrival on another day than `date` also shows its date. */
function ReadyBy({ task, apartment, date }) {
  if (!task.nextArrivalAt) return null;
  if (task.type === 'check_in') return <Text variant="detail">{formatPartySize(task)}</Text>;
  const readyBy = getReadyByInstant(task, apartment);
  if (!readyBy) return null;
  const time = formatApartmentTime(readyBy, apartment);
  const arrivalDate = getDateInZone(apartment.timeZone, readyBy);
  const deadline =
    arrivalDate === date
      ? t('Ready by {{time}}', { time })
      : t('Ready by {{date}}, {{time}}', { date: formatDate(arrivalDate), time });
  return (
    <Text variant="label" tone={arrivalDate === date ? 'amber' : 'soft'}>
      {dotted(deadline, formatPartySize(task))}
    </Text>
  );
}

/** The most urgent job of `date`. Today's can be worked on from the card. */
export default function JobCard({ task, date, today }) {
  const apartment = useRecord('apartments', task.apartmentId);
  const selectedId = useSelectedId();
  const open = useOpen();
  if (!apartment) return null;

  const isToday = date === today;
  // A wide layout shows the selected job's controls in the pane beside the list.
  const showsControls = isToday && selectedId !== task.id;
  return (
    <Card flush tone={isToday ? 'emerald' : undefined}>
      <Tappable onPress={() => open('task', { id: task.id })}>
        <TaskCover task={task} apartment={apartment} />
        <Stack gap="xxs" style={styles.heading}>
          <Stack row gap="xs">
            <Text variant="subheading" lines={2} grow>
              {apartment.name}
            </Text>
            <TaskStatusPill task={task} apartment={apartment} />
            <Icon name="chevron-forward" tone="muted" size={18} />
          </Stack>
          <Text variant="detail">{formatJobSummary(task, apartment, { date, today })}</Text>
          <ReadyBy task={task} apartment={apartment} date={date} />
        </Stack>
      </Tappable>
      <Stack gap="sm" style={styles.body}>
        <StuckWrite record={task} />
        <AccessChips apartment={apartment} />
        <Briefing task={task} />
        {showsControls && task.checklistItems.length > 0 && <TaskChecklist task={task} startsCollapsed />}
        {showsControls && <TaskActions task={task} />}
      </Stack>
    </Card>
  );
}
