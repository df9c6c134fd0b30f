import { useWatch } from 'react-hook-form';
import { addDays } from '#domain/rules/stays.js';
import FormField from '@/components/forms/FormField';
import { Card, DateField, Deferred, Notice, Section, SelectField, Stack, Stepper } from '@/components/ui';
import { t } from '@/locales';
import DoubleBookingNotice from '../DoubleBookingNotice';

/** Warns of a double booking while the stay is being entered. */
export function StayOverlapNotice({ form, bookingId }) {
  const [apartmentId, checkIn, checkOut] = useWatch({
    control: form.control,
    name: ['apartmentId', 'checkIn', 'checkOut'],
  });
  return <DoubleBookingNotice stay={{ id: bookingId, apartmentId, checkIn, checkOut }} />;
}

export default function StayFields({ form, apartments }) {
  const [checkIn, checkOut] = useWatch({ control: form.control, name: ['checkIn', 'checkOut'] });
  const options = apartments.map(({ id, name }) => ({ value: id, label: name }));

  function keepCheckOutAfter(date) {
    if (date && date >= checkOut) form.setValue('checkOut', addDays(date, 1), { shouldDirty: true });
  }

  return (
    <Section title={t('Stay')}>
      <Card gap="lg">
        <FormField
          form={form}
          name="apartmentId"
          as={SelectField}
          label={t('Apartment')}
          icon="home-outline"
          options={options}
        />
        <FormField
          form={form}
          name="checkIn"
          as={DateField}
          label={t('Check-in')}
          onChange={keepCheckOutAfter}
        />
        <FormField
          form={form}
          name="checkOut"
          as={DateField}
          label={t('Check-out')}
          min={checkIn && addDays(checkIn, 1)}
        />
        <Deferred>
          <FormField form={form} name="adults" as={Stepper} label={t('Adults')} min={1} max={100} />
          <FormField form={form} name="children" as={Stepper} label={t('Children')} min={0} max={100} />
          <Stack row align="start">
            <FormField form={form} name="price" label={t('Total price')} inputMode="decimal" grow />
            <FormField
              form={form}
              name="currency"
              label={t('Currency')}
              autoCapitalize="characters"
              maxLength={3}
              grow
            />
          </Stack>
        </Deferred>
      </Card>
      <Notice>{t('A booking added here does not block these dates on Airbnb or Booking.com.')}</Notice>
    </Section>
  );
}
