import { useState } from 'react';
import { useSelector } from 'react-redux';
import { matcherFor } from '#domain/rules/text.js';
import { Sheet } from '@/components/modals';
import {
  formatMarkedAmount,
  getDestinationName,
  getSupplyStyle,
  getSupplyName,
} from '@/components/stock/labels';
import { EmptyState, IconButton, List, Pill, Row, SearchField } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useShopping } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { dotted, formatDay } from '@/locales/format';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { selectPastPurchases } from '@/store/selectors/supplies';

function Purchases() {
  const shopping = useShopping();
  const now = useNow();
  const purchases = useSelector(selectPastPurchases);
  const apartmentNames = useSelector(selectApartmentNames);
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);

  if (purchases.length === 0) {
    return (
      <EmptyState
        icon="repeat-outline"
        title={t('Nothing bought yet')}
        body={t('What the team ticks off is kept here, to add again in one tap.')}
      />
    );
  }
  return (
    <List
      inCard
      data={purchases.filter((item) => matches(getSupplyName(item), apartmentNames[item.apartmentId]))}
      header={<SearchField label={t('Search purchases')} value={search} onChange={setSearch} />}
      empty={<EmptyState icon="search-outline" tone="grey" title={t('No purchase matches')} />}
      renderItem={({ item }) => (
        <Row
          {...getSupplyStyle(item)}
          title={getSupplyName(item)}
          detail={dotted(
            formatMarkedAmount(item),
            getDestinationName(apartmentNames, item.apartmentId),
            formatDay(item.doneAt, now),
          )}
          action={
            item.isListed ? (
              <Pill tone="emerald" icon="checkmark" label={t('Listed')} />
            ) : (
              <IconButton
                icon="add"
                label={t('Buy again: {{name}}', { name: getSupplyName(item) })}
                onPress={() => shopping.add(item)}
              />
            )
          }
        />
      )}
    />
  );
}

export default function BuyAgainSheet(props) {
  return (
    <Sheet scroll={false} title={t('Buy again')} icon="repeat-outline" {...props}>
      <Purchases />
    </Sheet>
  );
}
