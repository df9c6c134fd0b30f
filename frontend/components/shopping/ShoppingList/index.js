import { startTransition, useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { isHeading } from '@/components/stock/rows';
import { getSupplyName } from '@/components/stock/labels';
import { EmptyState, List, Section } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useRecord } from '@/hooks/useRecords';
import { useRefresh } from '@/hooks/useRefresh';
import { useShopping } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { selectApartmentNames } from '@/store/selectors/bookings';
import BoughtRow from '../BoughtRow';
import GroupSheet from '../GroupSheet';
import ItemSheet from '../ItemSheet';
import OpenRow from '../OpenRow';
import { buildPurchaseRows, buildOpenRows } from './rows';

/** The open `sections`, and under them the recent `purchases`. */
export default function ShoppingList({ sections, purchases, byApartment, isFiltered }) {
  const shopping = useShopping();
  const toast = useToast();
  const refresh = useRefresh();
  const apartmentNames = useSelector(selectApartmentNames);
  const [opened, setOpened] = useState({});
  // If someone else takes the item off the list meanwhile, what was typed in its sheet stays.
  const openedItem = useRecord('shoppingItems', opened.item?.id) ?? opened.item;
  const openedLine =
    opened.lineId && sections.flatMap(({ lines }) => lines).find(({ id }) => id === opened.lineId);
  const close = () => setOpened({});
  if (opened.lineId && !openedLine) setOpened({});

  const openLine = ({ id, items }) => setOpened(items.length > 1 ? { lineId: id } : { item: items[0] });
  function tickItems(items) {
    shopping.tick(items);
    const action = { label: t('Undo'), onPress: () => shopping.untick(items) };
    // Drawn with the deferred rows, after the checkbox.
    startTransition(() => toast(t('Bought {{name}}', { name: getSupplyName(items[0]) }), { action }));
  }
  function renderRow({ item: row }) {
    if (row.heading) return <Section {...row.heading} />;
    if (row.bought) return <BoughtRow item={row.bought} />;
    return (
      <OpenRow line={row.line} omitsApartment={row.omitsApartment} onTick={tickItems} onOpen={openLine} />
    );
  }

  const emptyState = (
    <EmptyState
      icon={purchases.length > 0 ? 'checkmark-done-outline' : 'cart-outline'}
      title={isFiltered ? t('Nothing to buy on this run') : t('Nothing to buy')}
      body={t('Type what you need above. Whatever runs low in an apartment comes here by itself.')}
    />
  );
  return (
    <>
      <List
        inCard
        data={[
          ...buildOpenRows(sections),
          ...buildPurchaseRows(purchases, { byApartment, apartmentNames, shopping }),
        ]}
        isHeading={isHeading}
        renderItem={renderRow}
        header={sections.length === 0 && emptyState}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        {...refresh}
      />
      {openedLine && (
        <GroupSheet
          line={openedLine}
          onTick={tickItems}
          onOpen={(item) => setOpened({ item })}
          onClose={close}
        />
      )}
      {openedItem && <ItemSheet item={openedItem} onClose={close} />}
    </>
  );
}
