import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { getRecentPurchases } from '#domain/rules/supplies/grouping.js';
import SectionHeader from '@/components/navigation/SectionHeader';
import AddItem from '@/components/shopping/AddItem';
import ShoppingList from '@/components/shopping/ShoppingList';
import { useSections } from '@/components/shopping/ShoppingList/useSections';
import ViewChips from '@/components/shopping/ViewChips';
import { formatTally } from '@/components/shopping/labels';
import LowStock from '@/components/stock/LowStock';
import { IconButton, Screen, SplitView } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useRecords } from '@/hooks/useRecords';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { selectLowCount } from '@/store/selectors/supplies';
import { LAYOUT } from '@/styles/theme';

function LowStockButton() {
  const open = useOpen();
  const count = useSelector(selectLowCount);
  if (useWide(LAYOUT.threePanesFrom)) return null;
  return (
    <IconButton icon="cube-outline" label={t('Low stock')} count={count} onPress={() => open('low-stock')} />
  );
}

/** The items for `apartmentIds`, or all when that is empty. Items for the whole team always match. */
const filterByApartments = (items, apartmentIds) =>
  apartmentIds.length > 0
    ? items.filter(({ apartmentId }) => !apartmentId || apartmentIds.includes(apartmentId))
    : items;

export default function ShoppingScreen() {
  const allItems = useRecords('shoppingItems');
  const now = useNow();
  const [byApartment, setByApartment] = useState(false);
  const [filterIds, setFilterIds] = useState([]);
  const [targetApartmentId, setTargetApartmentId] = useState('');

  // The tally and a tapped chip or checkbox are painted first, and the list is regrouped after it.
  const deferred = useDeferredValue({ allItems, byApartment, filterIds });
  // React Compiler does not memoise a value that is passed to a hook.
  const items = useMemo(() => filterByApartments(deferred.allItems, deferred.filterIds), [deferred]);
  const sections = useSections(items, deferred.byApartment);

  function changeFilter(apartmentIds) {
    setFilterIds(apartmentIds);
    setTargetApartmentId(apartmentIds.length === 1 ? apartmentIds[0] : '');
  }

  /** The filter is widened to the target, or it would hide the new item. */
  function changeTarget(apartmentId) {
    setTargetApartmentId(apartmentId);
    if (apartmentId && filterIds.length > 0 && !filterIds.includes(apartmentId))
      setFilterIds([...filterIds, apartmentId]);
  }

  const header = (
    <SectionHeader
      title={t('Shopping')}
      subtitle={formatTally(filterByApartments(allItems, filterIds), byApartment, now)}
      actions={<LowStockButton />}
    >
      <AddItem apartmentId={targetApartmentId} onApartmentChange={changeTarget}>
        <ViewChips
          byApartment={byApartment}
          onGroupingChange={setByApartment}
          filterIds={filterIds}
          onFilterChange={changeFilter}
          sections={sections}
        />
      </AddItem>
    </SectionHeader>
  );
  return (
    <SplitView aside={<LowStock />}>
      <Screen scroll={false} header={header}>
        <ShoppingList
          sections={sections}
          purchases={getRecentPurchases(items, now)}
          byApartment={deferred.byApartment}
          isFiltered={deferred.filterIds.length > 0}
        />
      </Screen>
    </SplitView>
  );
}
