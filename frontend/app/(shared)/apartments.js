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
function searchIn(apartments, search) {
  const matches = matcherFor(search);
  const found = apartments.filter(({ name, address, licenceNumber }) =>
    matches(name, address, licenceNumber),
  );
  return [...new Set([...found.filter(({ name }) => matches(name)), ...found])];
}

function summaryOf(apartments, occupancies) {
  const homes = apartments.filter(({ archived }) => !archived);
  if (homes.length === 0) return undefined;
  return dotted(
    t('{{count}} homes', { count: homes.length, defaultValue_one: '1 home' }),
    occupancies &&
      t('{{count}} booked tonight', {
        count: homes.filter(({ id }) => occupancies[id].bookedTonight).length,
      }),
  );
}

function NoApartments({ searching, hasArchive, add }) {
  if (searching) {
    return (
      <EmptyState
        icon="search"
        tone="grey"
        title={t('No apartment matches')}
        body={t('Try another name or street.')}
      />
    );
  }
  const body = add
    ? t('Its name is enough to start. Photos, door code and wifi can follow.')
    : t('The apartments that your host assigns to you will show here.');
  return (
    <EmptyState
      icon="home-outline"
      title={hasArchive ? t('No active apartments') : t('No apartments yet')}
      body={body}
      action={add}
    />
  );
}

export default function ApartmentsScreen() {
  const open = useOpen();
  const selectedId = useSelectedId();
  const refresh = useRefresh();
  const rights = useRights();
  const now = useNow();
  const [roomy, besideDetail] = [useWide(TWO_COLUMNS_FROM), useWide()];
  const apartments = useSelector(selectApartmentsByName);
  // The header answers the tap on the tab, and the cards follow.
  const ready = useDeferredValue(true, false);
  const occupancies = useSelector((state) =>
    ready && rights.stays ? selectOccupancies(state, now) : undefined,
  );
  const list = useRef(null);
  const [typed, setTyped] = useState('');
  const [wantsArchive, setWantsArchive] = useState(false);

  const search = useDeferredValue(typed);
  const found = searchIn(apartments, search);
  const active = found.filter((apartment) => !apartment.archived);
  const archived = found.filter((apartment) => apartment.archived);
  const hasArchive = apartments.some((apartment) => apartment.archived);
  if (wantsArchive && !hasArchive) setWantsArchive(false);

  function searchFor(text) {
    setTyped(text);
    list.current?.scrollToTop();
  }

  const add = rights.host
    ? { label: t('Add apartment'), icon: 'add', onPress: () => open('apartment-form', { next: 'listing' }) }
    : undefined;
  const header = (
    <SectionHeader title={t('Apartments')} subtitle={summaryOf(apartments, occupancies)}>
      {apartments.length > 0 && (
        <Stack row gap="sm">
          <SearchField grow label={t('Search apartments')} value={typed} onChange={searchFor} />
          {add && <IconButton {...add} />}
        </Stack>
      )}
      {hasArchive && (
        <ChipRow>
          <Chip
            label={t('Active')}
            count={active.length}
            selected={!wantsArchive}
            onPress={() => setWantsArchive(false)}
          />
          <Chip
            label={t('Archived')}
            count={archived.length}
            selected={wantsArchive}
            onPress={() => setWantsArchive(true)}
          />
        </ChipRow>
      )}
    </SectionHeader>
  );
  const Item = wantsArchive ? ArchivedRow : ApartmentCard;

  return (
    <Screen scroll={false} header={header}>
      {ready && (
        <List
          key={wantsArchive}
          ref={list}
          inCard={wantsArchive}
          numColumns={roomy && !besideDetail && !wantsArchive ? 2 : 1}
          data={wantsArchive ? archived : active}
          empty={<NoApartments searching={Boolean(search)} hasArchive={hasArchive} add={add} />}
          renderItem={({ item }) => (
            <Item apartment={item} occupancy={occupancies?.[item.id]} selected={item.id === selectedId} />
          )}
          {...refresh}
        />
      )}
    </Screen>
  );
}
