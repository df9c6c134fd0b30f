import { useState } from 'react';
import { descending } from '#domain/rules/order.js';
import { Sheet } from '@/components/modals';
import AddItem from '@/components/shopping/AddItem';
import LowPill from '@/components/stock/LowPill';
import { useLastCount } from '@/components/stock/useLastCount';
import { formatAmount, getSupplyName } from '@/components/stock/labels';
import { Row, RowGroup, Section } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';

function ShoppingSheet({ apartment, openItems, onClose }) {
  const [targetApartmentId, setTargetApartmentId] = useState(apartment.id);
  return (
    <Sheet open icon="cart-outline" title={t('Shopping list')} subtitle={apartment.name} onClose={onClose}>
      <AddItem apartmentId={targetApartmentId} onApartmentChange={setTargetApartmentId} />
      <RowGroup>
        {openItems.map((item) => (
          <Row key={item.id} title={getSupplyName(item)} trailing={formatAmount(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Links a task to its apartment's stock count and to the shopping list. */
export default function TaskSupplies({ apartment }) {
  const open = useOpen();
  const lastCount = useLastCount(useRecordsBy('stockItems', 'apartmentId', apartment.id));
  const openItems = useRecordsBy('shoppingItems', 'apartmentId', apartment.id)
    .filter((item) => !item.done)
    .sort(descending('createdAt'));
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title={t('Supplies')}>
      <RowGroup>
        <Row
          icon="cube-outline"
          tone="violet"
          title={t('Count the stock')}
          detail={lastCount}
          trailing={<LowPill apartmentId={apartment.id} />}
          onPress={() => open('stock', { id: apartment.id })}
        />
        <Row
          icon="cart-outline"
          title={t('Add to the shopping list')}
          detail={openItems.map((item) => getSupplyName(item)).join(', ')}
          lines={1}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && (
        <ShoppingSheet apartment={apartment} openItems={openItems} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
