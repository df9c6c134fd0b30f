import { useDeferredValue, useState } from 'react';
import { MAX_SEARCH_LENGTH } from '#domain/rules/search.js';
import BookingFilters, { NO_FILTERS } from '@/components/bookings/BookingFilters';
import BookingList from '@/components/bookings/BookingList';
import SectionHeader from '@/components/navigation/SectionHeader';
import { IconButton, Screen, SearchField } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';

export default function BookingsScreen() {
  const open = useOpen();
  const [filters, setFilters] = useState(NO_FILTERS);
  // The header answers a tap or a key first, and thousands of rows are filtered afterwards.
  const deferredFilters = useDeferredValue(filters, null);

  const header = (
    <SectionHeader
      page
      title={t('Bookings')}
      actions={<IconButton icon="add" label={t('Add booking')} onPress={() => open('booking-form')} />}
    >
      <SearchField
        label={t('Search guests and apartments')}
        maxLength={MAX_SEARCH_LENGTH}
        value={filters.q}
        onChange={(q) => setFilters({ ...filters, q })}
      />
      <BookingFilters value={filters} onChange={setFilters} />
    </SectionHeader>
  );
  return (
    <Screen scroll={false} header={header}>
      {deferredFilters && (
        <BookingList filters={deferredFilters} onClearFilters={() => setFilters(NO_FILTERS)} />
      )}
    </Screen>
  );
}
