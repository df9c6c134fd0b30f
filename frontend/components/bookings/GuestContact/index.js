import { getPhoneToComplete } from '#domain/rules/external-bookings.js';
import { formatPhone } from '#domain/rules/phone.js';
import CopyRow from '@/components/forms/CopyRow';
import { Row, RowGroup, Section } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';

/** The guest's number and address, for those who may see them. A host is led to add what is missing. */
export default function GuestContact({ booking }) {
  const { id, guestPhone, guestEmail, externalReference } = booking;
  const { host } = useRights();
  const open = useOpen();
  if (!host && !guestPhone && !guestEmail) return null;

  const phoneToComplete = getPhoneToComplete(booking);
  const renderAddRow = (props) =>
    host && <Row tone="grey" onPress={() => open('booking-form', { id })} {...props} />;
  return (
    <Section title={t('Guest')}>
      <RowGroup>
        {Boolean(guestPhone) && (
          <CopyRow icon="call-outline" tone="emerald" label={t('Phone')} value={formatPhone(guestPhone)} />
        )}
        {phoneToComplete &&
          renderAddRow({
            icon: 'call-outline',
            tone: 'amber',
            title: phoneToComplete,
            detail: t('Add its country code'),
          })}
        {!guestPhone &&
          !phoneToComplete &&
          renderAddRow({ icon: 'call-outline', title: t('Add a phone number') })}
        {guestEmail ? (
          <CopyRow icon="mail-outline" tone="violet" label={t('Email')} value={guestEmail} />
        ) : (
          renderAddRow({ icon: 'mail-outline', title: t('Add an email address') })
        )}
        {host && Boolean(externalReference) && (
          <CopyRow
            icon="receipt-outline"
            tone="blue"
            label={t('Booking reference')}
            value={externalReference}
          />
        )}
      </RowGroup>
    </Section>
  );
}
