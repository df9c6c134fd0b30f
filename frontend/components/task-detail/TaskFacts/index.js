import moment from 'moment-timezone';
import { getDateInZone } from '#domain/rules/stays.js';
import { getReadyByInstant, isSameDayTurnover, isTaskOpen } from '#domain/rules/tasks.js';
import { zoneCity } from '@/components/forms/TimeZoneField';
import { formatApartmentTime, formatRelativeDate } from '@/components/tasks/labels';
import { Stack, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';

function Fact({ label, value, detail, tone }) {
  return (
    <Stack grow gap="none" accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="heading" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="soft">
        {detail}
      </Text>
    </Stack>
  );
}

/** When a task starts, when the apartment must be ready, and for how many guests. */
export default function TaskFacts({ task, apartment }) {
  const today = useToday();
  const isCheckIn = task.type === 'check_in';
  const readyBy = getReadyByInstant(task, apartment);
  const isInOtherZone =
    moment.tz(task.dueAt, apartment.timeZone).utcOffset() !== moment(task.dueAt).utcOffset();
  const formatInstant = (instant) => ({
    value: formatApartmentTime(instant, apartment),
    detail: formatRelativeDate(getDateInZone(apartment.timeZone, instant), today),
  });
  return (
    <>
      <Stack row align="start">
        <Fact label={isCheckIn ? t('Meet at') : t('Start from')} {...formatInstant(task.dueAt)} />
        {readyBy && (
          <Fact
            label={t('Ready by')}
            tone={isSameDayTurnover(task, apartment) ? 'amber' : undefined}
            {...formatInstant(readyBy)}
          />
        )}
        {task.type !== 'maintenance' && task.nextGuestCount > 0 && (
          <Fact label={t('Next guests')} value={task.nextGuestCount} />
        )}
      </Stack>
      {task.type === 'cleaning' && isTaskOpen(task) && !task.nextArrivalAt && (
        <Text variant="detail">{t('No next guests are booked yet.')}</Text>
      )}
      {isInOtherZone && (
        <Text variant="detail">
          {t('Times are local to {{city}}.', { city: zoneCity(apartment.timeZone) })}
        </Text>
      )}
    </>
  );
}
