import { useDeferredValue, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { matcherFor } from '#domain/rules/text.js';
import ApartmentCard from '@/components/apartments/ApartmentCard';
import ArchivedRow from '@/components/apartments/ArchivedRow';
import SectionHeader from '@/components/navigation/SectionHeader';
import { Chip, ChipRow, EmptyState, IconButton, List, Screen, SearchField, Stack } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { useRefresh } from '@/hooks/useRefresh';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { selectApartmentsByName, selectOccupancies } from '@/store/selectors/apartments';

const TWO_COLUMNS_FROM = 600;

/** Those found by name come before those found by address or licence. */
function searchApartments(apartments, search) {
  const matches = matcherFor(search);
  const found = apartments.filter(({ name, address, licenceNumber }) =>
    matches(name, address, licenceNumber),
  );
  return [...new Set([...found.filter(({ name }) => matches(name)), ...found])];
}

function formatSummary(apartments, occupancies) {
  const activeApartments = apartments.filter(({ archived }) => !archived);
  if (activeApartments.length === 0) return undefined;
  return dotted(
    t('{{count}} homes', { count: activeApartments.length, defaultValue_one: '1 home' }),
    occupancies &&
      t('{{count}} booked tonight', {
        count: activeApartments.filter(({ id }) => occupancies[id].bookedTonight).length,
      }),
  );
}

function NoApartments({ isSearching, hasArchive, addAction }) {
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        tone="grey"
        title={t('No apartment matches')}
        body={t('Try another name or street.')}
      />
    );
  }
  const body = addAction
    ? t('Its name is enough to start. Photos, door code and wifi can follow.')
    : t('The apartments that your host assigns to you will show here.');
  return (
    <EmptyState
      icon="home-outline"
      title={hasArchive ? t('No active apartments') : t('No apartments yet')}
      body={body}
      action={addAction}
    />
  );
}

export default function ApartmentsScreen() {
  const open = useOpen();
  const selectedId = useSelectedId();
  const refresh = useRefresh();
  const rights = useRights();
  const now = useNow();
  const [fitsTwoColumns, isListPane] = [useWide(TWO_COLUMNS_FROM), useWide()];
  const apartments = useSelector(selectApartmentsByName);
  // The header answers the tap on the tab, and the cards follow.
  const showsList = useDeferredValue(true, false);
  const occupancies = useSelector((state) =>
    showsList && rights.stays ? selectOccupancies(state, now) : undefined,
  );
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [showsArchive, setShowsArchive] = useState(false);

  const search = useDeferredValue(query);
  const found = searchApartments(apartments, search);
  const active = found.filter((apartment) => !apartment.archived);
  const archived = found.filter((apartment) => apartment.archived);
  const hasArchive = apartments.some((apartment) => apartment.archived);
  if (showsArchive && !hasArchive) setShowsArchive(false);

  function changeQuery(text) {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  const addAction = rights.host
    ? { label: t('Add apartment'), icon: 'add', onPress: () => open('apartment-form', { next: 'listing' }) }
    : undefined;
  const header = (
    <SectionHeader title={t('Apartments')} subtitle={formatSummary(apartments, occupancies)}>
      {apartments.length > 0 && (
        <Stack row gap="sm">
          <SearchField grow label={t('Search apartments')} value={query} onChange={changeQuery} />
          {addAction && <IconButton {...addAction} />}
        </Stack>
      )}
      {hasArchive && (
        <ChipRow>
          <Chip
            label={t('Active')}
            count={active.length}
            selected={!showsArchive}
            onPress={() => setShowsArchive(false)}
          />
          <Chip
            label={t('Archived')}
            count={archived.length}
            selected={showsArchive}
            onPress={() => setShowsArchive(true)}
          />
        </ChipRow>
      )}
    </SectionHeader>
  );
  const Item = showsArchive ? ArchivedRow : ApartmentCard;

  return (
    <Screen scroll={false} header={header}>
      {showsList && (
        <List
          key={showsArchive}
          ref={listRef}
          inCard={showsArchive}
          numColumns={fitsTwoColumns && !isListPane && !showsArchive ? 2 : 1}
          data={showsArchive ? archived : active}
          empty={<NoApartments isSearching={Boolean(search)} hasArchive={hasArchive} addAction={addAction} />}
          renderItem={({ item }) => (
            <Item apartment={item} occupancy={occupancies?.[item.id]} selected={item.id === selectedId} />
          )}
          {...refresh}
        />
      )}
    </Screen>
  );
}
