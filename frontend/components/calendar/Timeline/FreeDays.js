import { memo } from 'react';
import { isInDateRange, isNightFree } from '#domain/rules/calendar.js';
import { Icon, Tappable } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';
import { measureDay } from '../geometry';
import styles from './styles';

const FreeDay = memo(function FreeDay({ apartment, date, top, height, axis }) {
  const open = useOpen();
  return (
    <Tappable
      highlight
      // Hundreds of tab stops would bury the bookings. A keyboard uses "Add booking".
      tabIndex={-1}
      label={t('Book {{date}} at {{apartment}}', { apartment: apartment.name, date: formatDate(date) })}
      onPress={() => open('booking-form', { apartmentId: apartment.id, checkIn: date })}
      style={[styles.freeDay, { top, height }, measureDay(date, axis)]}
    >
      {({ hovered, pressed }) => (hovered || pressed) && <Icon name="add" tone="emerald" />}
    </Tappable>
  );
});

/** A target for each of `dates` whose night is free in the row's apartment. */
export default memo(function FreeDays({ row: { apartment, bars }, dates, ...position }) {
  const range = { firstDate: dates[0], lastDate: dates.at(-1) };
  const bookings = bars.map((bar) => bar.booking).filter((booking) => isInDateRange(booking, range));
  return dates
    .filter((date) => isNightFree(bookings, date))
    .map((date) => <FreeDay key={date} apartment={apartment} date={date} {...position} />);
});
