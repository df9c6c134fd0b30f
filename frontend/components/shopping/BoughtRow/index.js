import { useSelector } from 'react-redux';
import { isOnItsWay } from '#domain/rules/supplies/levels.js';
import { ALREADY_IN_STOCK } from '#domain/rules/supplies/shopping.js';
import PutInStock from '@/components/stock/PutInStock';
import Refusal from '@/components/stock/Refusal';
import WaitingMark from '@/components/stock/WaitingMark';
import { formatMarkedAmount, getSupplyName } from '@/components/stock/labels';
import { Checkbox, Row, Text } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useNow } from '@/contexts/WorkspaceContext';
import { useShopping } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { dotted, formatWhen } from '@/locales/format';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { selectMemberNames } from '@/store/selectors/supplies';

export default function BoughtRow({ item }) {
  const shopping = useShopping();
  const toast = useToast();
  const now = useNow();
  const buyer = useSelector(selectMemberNames)[item.doneBy];
  const apartmentName = useSelector(selectApartmentNames)[item.apartmentId];
  const name = getSupplyName(item);
  const untick = () =>
    item.stocked ? toast(t(ALREADY_IN_STOCK), { tone: 'amber' }) : shopping.untick([item]);
  return (
    <>
      <Row
        struck
        control={<Checkbox compact value label={name} onChange={untick} />}
        title={name}
        detail={dotted(formatMarkedAmount(item), apartmentName, item.stocked && t('in stock'))}
        trailing={item.waiting && <WaitingMark />}
        action={isOnItsWay(item) && <PutInStock item={item} />}
      >
        <Text variant="caption">{dotted(buyer, formatWhen(item.doneAt, now))}</Text>
      </Row>
      <Refusal record={item} />
    </>
  );
}
