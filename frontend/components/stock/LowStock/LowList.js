import { useSelector } from 'react-redux';
import { createNameComparator } from '#domain/rules/supplies/grouping.js';
import { EmptyState, List, Row, Section } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecordsBy } from '@/hooks/useRecords';
import { currentLanguage, t } from '@/locales';
import { selectActiveApartments } from '@/store/selectors/apartments';
import { selectLowStock } from '@/store/selectors/supplies';
import LowRow from '../LowRow';
import { isHeading, buildSection } from '../rows';

function ApartmentRow({ apartment, onPress }) {
  const count = useRecordsBy('stockItems', 'apartmentId', apartment.id).length;
  const rowProps =
    count > 0
      ? { icon: 'checkmark-outline', detail: t('{{count}} items', { count, defaultValue_one: '1 item' }) }
      : { icon: 'cube-outline', tone: 'grey', detail: t('No stock kept yet') };
  return <Row title={apartment.name} onPress={onPress} {...rowProps} />;
}

/** The low items of each apartment, then a link to every other apartment's stock. */
export default function LowList() {
  const open = useOpen();
  const groups = useSelector(selectLowStock);
  const apartments = useSelector(selectActiveApartments);
  const openStock = (id) => open('stock', { id });
  const lowApartments = new Set(groups.map(({ apartment }) => apartment));

  const rows = [
    ...groups.flatMap(({ apartment: { id, name }, items }) =>
      buildSection(id, { title: name }, [...items].sort(createNameComparator(currentLanguage()))),
    ),
    ...buildSection(
      'fine',
      { title: t('Nothing low') },
      apartments.filter((apartment) => !lowApartments.has(apartment)),
    ),
  ];
  function renderRow({ item: row }) {
    if (row.heading) return <Section {...row.heading} />;
    if (row.apartmentId) return <LowRow item={row} onPress={() => openStock(row.apartmentId)} />;
    return <ApartmentRow apartment={row} onPress={() => openStock(row.id)} />;
  }
  return (
    <List
      inCard
      data={rows}
      isHeading={isHeading}
      renderItem={renderRow}
      empty={
        <EmptyState
          icon="cube-outline"
          tone="grey"
          title={t('No apartments yet')}
          body={t('Each apartment keeps its own stock, and what runs low shows here.')}
        />
      }
    />
  );
}
