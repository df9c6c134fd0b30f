import { useState } from 'react';
import { getCodeWindow } from '#domain/rules/guest-page.js';
import { getGuestName } from '@/components/bookings/labels';
import { Sheet } from '@/components/modals';
import { Row, RowGroup, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';
import LinkPanel from '../LinkPanel';
import { useLink } from '../useLink';

const CODE_TEXTS = {
  early: ({ date, time }) => t('Codes show from {{date}}, {{time}}', { date: formatDate(date), time }),
  occupied: () => t('Codes are hidden until the earlier guest has left'),
  open: () => t('Codes are showing until check-out'),
};

function StayLink({ booking, onClose }) {
  const link = useLink('bookings', booking.id, { alwaysOn: true });
  return (
    <LinkPanel
      link={link}
      label={t('For this guest only')}
      replaceWarning={t(
        'The old link stops working, so send {{name}} the new one. Scheduled messages will carry it by themselves.',
        { name: getGuestName(booking) },
      )}
      onClose={onClose}
    />
  );
}

/** For hosts: what a booking's guest page shows now, and its link. Gone once the stay is over. */
export default function GuestPageRow({ booking, apartment }) {
  const [isOpen, setIsOpen] = useState(false);
  const stays = useRecordsBy('bookings', 'apartmentId', apartment.id);
  const codes = getCodeWindow({ booking, apartment, stays }, useNow());
  if (codes.state === 'over') return null;

  const close = () => setIsOpen(false);
  const headingProps = { icon: 'phone-portrait-outline', tone: 'violet', title: t('Guest page') };
  const status = CODE_TEXTS[codes.state](codes);
  return (
    <>
      <RowGroup>
        <Row
          {...headingProps}
          detail={status}
          detailTone={codes.state === 'occupied' ? 'amber' : undefined}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet {...headingProps} subtitle={status} open={isOpen} onClose={close}>
        <Text tone="soft">
          {t(
            'Photos, address, house rules, door code and wifi, in the guest’s language. It follows changes to the booking and ends with the stay.',
          )}
        </Text>
        <StayLink key={booking.id} booking={booking} onClose={close} />
      </Sheet>
    </>
  );
}
