import { useState } from 'react';
import { useSelector } from 'react-redux';
import { matcherFor } from '#domain/rules/text.js';
import BookingRow from '@/components/bookings/BookingRow';
import SectionHeader from '@/components/navigation/SectionHeader';
import { EmptyState, IconButton, List, Screen, SearchField, Section } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';
import { selectApartmentNames, selectBookingsByPhase } from '@/store/selectors/bookings';

const PHASE_TITLES = { current: 'Current', upcoming: 'Upcoming', past: 'Past' };

export default function BookingsScreen() {
  const open = useOpen();
  const selectedId = useSelectedId();
  const refresh = useRefresh();
  const today = useToday();
  const phases = useSelector((state) => selectBookingsByPhase(state, today));
  const apartmentNames = useSelector(selectApartmentNames);
  const [search, setSearch] = useState('');

  const matches = matcherFor(search);
  const rows = Object.entries(PHASE_TITLES).flatMap(([phase, heading]) => {
    const found = phases[phase].filter((booking) =>
      matches(booking.guestName, apartmentNames[booking.apartmentId]),
    );
    return found.length > 0 ? [{ id: phase, heading }, ...found] : [];
  });
  const add = { label: t('Add booking'), icon: 'add', onPress: () => open('booking-form') };

  const header = (
    <SectionHeader page title={t('Bookings')} subtitle={formatDate(today)} actions={<IconButton {...add} />}>
      <SearchField label={t('Search guests and apartments')} value={search} onChange={setSearch} />
    </SectionHeader>
  );
  const empty = search ? (
    <EmptyState icon="search" tone="grey" title={t('No booking matches')} body={t('Try another name.')} />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('No bookings yet')}
      body={t('Add a guest’s stay, and you can write to them in their own language.')}
      action={add}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <List
        inCard
        data={rows}
        isHeading={(row) => Boolean(row.heading)}
        empty={empty}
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
    </Screen>
  );
}
