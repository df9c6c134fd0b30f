import moment from 'moment';
import { memo } from 'react';
import { View } from 'react-native';
import { formatMoment } from '@/locales/format';
import { measureDay } from '../geometry';
import GridText from '../GridText';
import styles from './styles';

const SATURDAY = 6;

export const DayHeading = memo(function DayHeading({ date, isToday, axis }) {
  const day = moment.utc(date);
  const startsMonth = day.date() === 1;
  const tone = isToday ? 'emerald' : undefined;
  return (
    <View style={[styles.dayHeading, isToday && styles.todayHeading, measureDay(date, axis)]}>
      <GridText variant={startsMonth ? 'tag' : 'caption'} tone={tone}>
        {formatMoment(day, startsMonth ? 'MMM' : 'ddd')}
      </GridText>
      <GridText variant="strong" tone={tone}>
        {day.date()}
      </GridText>
    </View>
  );
});

export const DayColumn = memo(function DayColumn({ date, isToday, axis }) {
  const isWeekend = moment.utc(date).isoWeekday() >= SATURDAY;
  return (
    <View
      style={[styles.dayColumn, isWeekend && styles.weekend, isToday && styles.today, measureDay(date, axis)]}
    />
  );
});
