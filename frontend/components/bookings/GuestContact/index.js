import { formatPhone } from '#domain/rules/phone.js';
import CopyRow from '@/components/forms/CopyRow';
import { Row, RowGroup, Section } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';

/** The guest's number and address, for those who may see them. A host is led to add what is missing. */
export default function GuestContact({ booking: { id, guestPhone, guestEmail, externalReference } }) {
  const { host } = useRights();
  const open = useOpen();
  if (!host && !guestPhone && !guestEmail) return null;

  const toAdd = (icon, title) =>
    host && <Row icon={icon} tone="grey" title={title} onPress={() => open('booking-form', { id })} />;
  return (
    <Section title={t('Guest')}>
      <RowGroup>
        {guestPhone ? (
          <CopyRow icon="call-outline" tone="emerald" label={t('Phone')} value={formatPhone(guestPhone)} />
        ) : (
          toAdd('call-outline', t('Add a phone number'))
        )}
        {guestEmail ? (
          <CopyRow icon="mail-outline" tone="violet" label={t('Email')} value={guestEmail} />
        ) : (
          toAdd('mail-outline', t('Add an email address'))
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
