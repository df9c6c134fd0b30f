import { bookings } from '#domain/records/bookings.js';
import { getPhoneToComplete } from '#domain/rules/external-bookings.js';
import FormScreen from '@/components/forms/FormScreen';
import { Notice } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';
import GuestFields from '../GuestFields';
import { getGuestName } from '../labels';

const schema = bookings.editSchema.pick({ guestPhone: true, guestEmail: true, guestLanguage: true });

/** Edits the fields that a host may override on a booking from the channel manager. */
export default function ExternalBookingForm({ booking }) {
  const { id, guestPhone, guestEmail, guestLanguage } = booking;
  const phoneToComplete = getPhoneToComplete(booking);
  const writes = useWrites();
  const form = useServerForm({
    schema,
    initial: { guestPhone: guestPhone ?? '', guestEmail: guestEmail ?? '', guestLanguage },
    onSubmit: (_, changedValues) => writes.edit('bookings', id, changedValues),
  });

  return (
    <FormScreen form={form} title={t('Guest details')} subtitle={getGuestName(booking)}>
      {phoneToComplete && (
        <Notice tone="amber">
          {t('Your channel manager has {{number}}. Enter it with its country code.', {
            number: phoneToComplete,
          })}
        </Notice>
      )}
      <GuestFields form={form} canEditName={false} />
      <Notice>
        {t(
          'What you enter here is used for messages and calls, and is kept through every sync. The name, dates and price come from your channel manager: change them there.',
        )}
      </Notice>
    </FormScreen>
  );
}
