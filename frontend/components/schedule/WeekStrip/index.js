import moment from 'moment';
import { View } from 'react-native';
import { addDays, daysBetween } from '#domain/rules/stays.js';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { Button, IconButton, Stack, Tappable, Text } from '@/components/ui';
import { chosenProps } from '@/components/ui/Tappable/chosen';
import { t } from '@/locales';
import { dotted, formatDate, formatMoment, formatStayDates } from '@/locales/format';
import styles from './styles';

const WEEK_LENGTH = 7;
const MAX_DOTS = 4;

/** A day with one dot per job: filled for the provider's own, hollow for an unassigned one. */
function DayButton({ date, tasks, isToday, isSelected, onPress }) {
  const ownTasks = tasks.filter((task) => task.assigneeId && task.status !== 'cancelled');
  const unassignedTasks = tasks.filter((task) => !task.assigneeId && isTaskOpen(task));
  const label = dotted(
    formatDate(date),
    t('{{count}} jobs', { count: ownTasks.length, defaultValue_one: '1 job' }),
    unassignedTasks.length > 0 && t('{{count}} unassigned', { count: unassignedTasks.length }),
  );
  const restingTone = isToday ? 'emerald' : 'text';
  const tone = isSelected ? 'onAccent' : restingTone;
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={styles.target}
      {...chosenProps('aria-pressed', isSelected)}
    >
      <View style={[styles.day, isSelected && styles.selectedDay]}>
        <Text variant="caption" tone={tone} lines={1}>
          {formatMoment(moment.utc(date), 'ddd')}
        </Text>
        <Text variant="subheading" tone={tone} lines={1}>
          {moment.utc(date).date()}
        </Text>
        <View style={styles.dots}>
          {[...ownTasks, ...unassignedTasks].slice(0, MAX_DOTS).map((task) => (
            <View
              key={task.id}
              style={[styles.dot, !task.assigneeId && styles.hollowDot, isSelected && styles.selectedDot]}
            />
          ))}
        </View>
      </View>
    </Tappable>
  );
}

/** The seven days that contain `date`. Weeks are counted from `today`, so the first one starts with today. */
export default function WeekStrip({ date, today, tasksByDate, onChange }) {
  const weekIndex = Math.floor(daysBetween(today, date) / WEEK_LENGTH);
  const firstDate = addDays(today, weekIndex * WEEK_LENGTH);
  const weekDates = Array.from({ length: WEEK_LENGTH }, (_, index) => addDays(firstDate, index));
  return (
    <Stack gap="none">
      <Stack row gap="none" style={styles.pager}>
        <Text variant="label" tone="soft" grow>
          {formatStayDates({ checkIn: firstDate, checkOut: weekDates.at(-1) })}
        </Text>
        {weekIndex !== 0 && (
          <Button variant="text" small label={t('Today')} onPress={() => onChange(today)} />
        )}
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('Previous week')}
          onPress={() => onChange(addDays(firstDate, -1))}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('Next week')}
          onPress={() => onChange(addDays(firstDate, WEEK_LENGTH))}
        />
      </Stack>
      <View style={styles.week}>
        {weekDates.map((weekDate) => (
          <DayButton
            key={weekDate}
            date={weekDate}
            tasks={tasksByDate.get(weekDate) ?? []}
            isToday={weekDate === today}
            isSelected={weekDate === date}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </View>
    </Stack>
  );
}
