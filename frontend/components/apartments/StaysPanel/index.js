import { useState } from 'react';
import { ascending, descending } from '#domain/rules/order.js';
import { countNights, getStayPhase } from '#domain/rules/stays.js';
import BookingRow from '@/components/bookings/BookingRow';
import { formatNights } from '@/components/bookings/labels';
import { Button, EmptyState, RowGroup, Section } from '@/components/ui';
import { useOccupancy } from '@/hooks/useOccupancy';
import { useOpen } from '@/hooks/useOpen';
import { useRecordsBy, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';

const AT_A_TIME = 8;

function Stays({ stays, ...section }) {
  const open = useOpen();
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <Section {...section}>
      <RowGroup>
        {stays.slice(0, shown).map((stay) => (
          <BookingRow
            key={stay.id}
            booking={stay}
            detail={dotted(formatStayDates(stay), formatNights(countNights(stay)))}
            onPress={() => open('booking', { id: stay.id })}
          />
        ))}
      </RowGroup>
      {stays.length > shown && (
        <Button variant="text" label={t('Show more')} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Section>
  );
}

export default function StaysPanel({ apartment }) {
  const open = useOpen();
  const { host } = useRights();
  const { today } = useOccupancy(apartment);
  const bookings = useRecordsBy('bookings', 'apartmentId', apartment.id).filter((stay) => !stay.blocked);
  const coming = bookings.filter((stay) => getStayPhase(stay, today) !== 'past').sort(ascending('checkIn'));
  const past = bookings.filter((stay) => getStayPhase(stay, today) === 'past').sort(descending('checkOut'));
  const add =
    host && !apartment.archived
      ? { label: t('Add booking'), onPress: () => open('booking-form', { apartmentId: apartment.id }) }
      : undefined;

  return (
    <>
      {coming.length > 0 ? (
        <Stays title={t('Now and next')} action={add} stays={coming} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('Nothing booked')}
          body={t('This apartment’s coming stays will show here.')}
          action={add}
        />
      )}
      {past.length > 0 && <Stays title={t('Recent')} stays={past} />}
    </>
  );
}
