import { useSelector } from 'react-redux';
import { ascending } from '#domain/rules/order.js';
import { isOnItsWay } from '#domain/rules/supplies/levels.js';
import { Pill, Row, RowGroup, Section } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useFocusSnapshot } from '@/hooks/useFocusSnapshot';
import { useRecordsBy } from '@/hooks/useRecords';
import { useShopping } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { dotted, formatWhen } from '@/locales/format';
import { selectMemberNames } from '@/store/selectors/supplies';
import PutInStock from '../PutInStock';
import { formatMarkedAmount, getSupplyStyle, getSupplyName } from '../labels';

/** An apartment's purchases that are not yet stocked. A stocked one keeps its row until the screen loses focus. */
export function useDeliveries(apartmentId) {
  const items = useRecordsBy('shoppingItems', 'apartmentId', apartmentId);
  const snapshot = useFocusSnapshot(items.filter(isOnItsWay));
  return items
    .filter((item) => item.id in snapshot && (item.stocked || isOnItsWay(item)))
    .sort(ascending('doneAt'));
}

export default function OnItsWay({ items }) {
  const { putInStock } = useShopping();
  const now = useNow();
  const memberNames = useSelector(selectMemberNames);
  const pendingItems = items.filter(isOnItsWay);
  if (items.length === 0) return null;
  return (
    <Section
      title={t('On its way')}
      action={
        pendingItems.length > 1 && { label: t('Put all in stock'), onPress: () => putInStock(pendingItems) }
      }
    >
      <RowGroup>
        {items.map((item) => (
          <Row
            key={item.id}
            {...getSupplyStyle(item)}
            lines={1}
            title={getSupplyName(item)}
            detail={dotted(formatMarkedAmount(item), memberNames[item.doneBy], formatWhen(item.doneAt, now))}
            action={
              item.stocked ? (
                <Pill tone="emerald" icon="checkmark" label={t('In stock')} />
              ) : (
                <PutInStock item={item} />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
