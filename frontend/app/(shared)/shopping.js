import { useDeferredValue, useState } from 'react';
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

export default function ShoppingScreen() {
  const all = useRecords('shoppingItems');
  const now = useNow();
  const [byApartment, setByApartment] = useState(false);
  const [run, setRun] = useState([]);
  const [addingFor, setAddingFor] = useState('');

  // What is for the whole team belongs to every run.
  const items =
    run.length > 0 ? all.filter(({ apartmentId }) => !apartmentId || run.includes(apartmentId)) : all;
  const sections = useSections(
    items.filter(({ done }) => !done),
    byApartment,
  );
  // A tapped chip or checkbox is drawn first, and the rows move in the frame after it.
  const listProps = useDeferredValue({
    sections,
    bought: getRecentPurchases(items, now),
    byApartment,
    isFiltered: run.length > 0,
  });

  function chooseRun(apartmentIds) {
    setRun(apartmentIds);
    setAddingFor(apartmentIds.length === 1 ? apartmentIds[0] : '');
  }
  function addFor(apartmentId) {
    setAddingFor(apartmentId);
    if (apartmentId && run.length > 0 && !run.includes(apartmentId)) setRun([...run, apartmentId]);
  }

  const header = (
    <SectionHeader
      title={t('Shopping')}
      subtitle={formatTally(sections, items, now)}
      actions={<LowStockButton />}
    >
      <AddItem apartmentId={addingFor} onApartment={addFor}>
        <ViewChips
          byApartment={byApartment}
          onByApartment={setByApartment}
          run={run}
          onRun={chooseRun}
          sections={sections}
        />
      </AddItem>
    </SectionHeader>
  );
  return (
    <SplitView aside={<LowStock />}>
      <Screen scroll={false} header={header}>
        <ShoppingList {...listProps} />
      </Screen>
    </SplitView>
  );
}
