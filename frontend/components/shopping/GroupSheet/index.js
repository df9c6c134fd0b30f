import { useSelector } from 'react-redux';
import { Sheet } from '@/components/modals';
import { formatAmount, getDestinationName, getSupplyStyle, getSupplyName } from '@/components/stock/labels';
import { Checkbox, Row, RowGroup } from '@/components/ui';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { selectMemberNames } from '@/store/selectors/supplies';

/** The items of one `line`, to tick or change one apartment's share. */
export default function GroupSheet({ line, onTick, onOpen, onClose }) {
  const apartmentNames = useSelector(selectApartmentNames);
  const memberNames = useSelector(selectMemberNames);
  const formatOrigin = ({ suggested, createdBy }) =>
    suggested ? t('Low stock') : t('Added by {{name}}', { name: memberNames[createdBy] });
  return (
    <Sheet
      open
      onClose={onClose}
      title={getSupplyName(line)}
      subtitle={t('{{amount}} in all', { amount: formatAmount(line) })}
      {...getSupplyStyle(line)}
    >
      <RowGroup>
        {line.items.map((item) => {
          const destination = getDestinationName(apartmentNames, item.apartmentId);
          return (
            <Row
              key={item.id}
              control={<Checkbox compact label={destination} value={false} onChange={() => onTick([item])} />}
              title={destination}
              detail={dotted(item.urgent && t('Urgent'), formatOrigin(item), item.note)}
              trailing={formatAmount(item)}
              onPress={() => onOpen(item)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
