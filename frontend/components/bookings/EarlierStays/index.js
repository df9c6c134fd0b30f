import { useSelector } from 'react-redux';
import { Row, RowGroup } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { formatStayDates } from '@/locales/format';
import { selectApartmentNames } from '@/store/selectors/bookings';

/** A returning guest's stays, each leading to what was said then. */
export default function EarlierStays({ stays, onOpen }) {
  const apartmentNames = useSelector(selectApartmentNames);
  const open = useOpen();

  function openThread(id) {
    onOpen?.();
    open('thread', { id });
  }

  return (
    <RowGroup>
      {stays.map((stay) => (
        <Row
          key={stay.id}
          icon="repeat"
          tone="violet"
          title={apartmentNames[stay.apartmentId]}
          detail={formatStayDates(stay)}
          onPress={() => openThread(stay.id)}
        />
      ))}
    </RowGroup>
  );
}
