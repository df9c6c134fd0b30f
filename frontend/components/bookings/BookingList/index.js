import { useEffect, useRef } from 'react';
import { Button, EmptyState, List, Section, Skeleton } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/locales';
import BookingRow from '../BookingRow';
import HistoryNotice from '../HistoryNotice';
import { useBookingRows } from './useBookingRows';

const isHeading = (row) => Boolean(row.heading);

function HistoryFooter({ history }) {
  if (history.status === 'loading') return <Skeleton rows={2} />;
  if (history.status === 'partial')
    return <Button variant="text" label={t('Show older bookings')} onPress={history.loadMore} />;
  return <HistoryNotice history={history} />;
}

function NoBookings({ isFiltered, onClearFilters }) {
  const open = useOpen();
  return isFiltered ? (
    <EmptyState
      icon="search"
      tone="grey"
      title={t('No booking matches')}
      body={t('Try another name, or fewer filters.')}
      action={{ label: t('Show all bookings'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('No bookings yet')}
      body={t('Add a guest’s stay, and you can write to them in their own language.')}
      action={{ label: t('Add booking'), icon: 'add', onPress: () => open('booking-form') }}
    />
  );
}

export default function BookingList({ filters, onClearFilters }) {
  const open = useOpen();
  const selectedId = useSelectedId();
  const refresh = useRefresh();
  const { rows, history } = useBookingRows(filters);
  const isFiltered = Object.values(filters).some(Boolean);
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <List
      ref={list}
      inCard
      data={rows}
      isHeading={isHeading}
      empty={
        history.status !== 'loading' && <NoBookings isFiltered={isFiltered} onClearFilters={onClearFilters} />
      }
      footer={<HistoryFooter history={history} />}
      renderItem={({ item }) =>
        item.heading ? (
          <Section title={t(item.heading)} />
        ) : (
          <BookingRow
            booking={item}
            selected={item.id === selectedId}
            onPress={() => open('booking', { id: item.id })}
          />
        )
      }
      {...refresh}
    />
  );
}
