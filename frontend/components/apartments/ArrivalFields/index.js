import { useWatch } from 'react-hook-form';
import { getListingLanguages } from '#domain/rules/listing-texts.js';
import FormField from '@/components/forms/FormField';
import { languageOptions } from '@/components/forms/languages';
import TimeZoneField from '@/components/forms/TimeZoneField';
import { Card, Section, SelectField, Stack, TimeField } from '@/components/ui';
import { t } from '@/locales';
import { formatStaleTranslations } from '../labels';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

export function CodeFields({ form }) {
  return (
    <Card gap="lg">
      <FormField form={form} name="doorCode" label={t('Door code')} icon="keypad-outline" {...VERBATIM} />
      <FormField form={form} name="wifiName" label={t('Wifi name')} icon="wifi" {...VERBATIM} />
      <FormField
        form={form}
        name="wifiPassword"
        label={t('Wifi password')}
        icon="lock-closed-outline"
        {...VERBATIM}
      />
    </Card>
  );
}

export function AddressFields({ form }) {
  return (
    <Card gap="lg">
      <FormField
        form={form}
        name="address"
        label={t('Address')}
        icon="location-outline"
        autoComplete="street-address"
      />
      <FormField
        form={form}
        name="addressNotes"
        label={t('Address notes')}
        hint={t('How to find it and where to park. Guests can read this.')}
        multiline
      />
    </Card>
  );
}

export function TimeFields({ form }) {
  return (
    <Card gap="lg">
      <Stack row align="start">
        <FormField form={form} name="checkInTime" as={TimeField} label={t('Check-in from')} grow />
        <FormField form={form} name="checkOutTime" as={TimeField} label={t('Check-out by')} grow />
      </Stack>
      <FormField
        form={form}
        name="timeZone"
        as={TimeZoneField}
        label={t('Time zone')}
        hint={t('Automatic messages follow the apartment’s own clock.')}
      />
    </Card>
  );
}

function InstructionFields({ form, apartment }) {
  const instructions = useWatch({ control: form.control, name: 'accessInstructions' });
  const isChanged = apartment && instructions !== apartment.accessInstructions;
  const isFirstText = !apartment || getListingLanguages(apartment, ['accessInstructions']).length === 0;
  return (
    <Card gap="lg">
      <FormField
        form={form}
        name="accessInstructions"
        label={t('Access instructions')}
        hint={isChanged ? formatStaleTranslations(Object.keys(apartment.accessTranslations)) : undefined}
        multiline
      />
      {Boolean(instructions) && isFirstText && (
        <FormField
          form={form}
          name="accessLanguage"
          as={SelectField}
          label={t('Written in')}
          icon="language"
          options={languageOptions()}
        />
      )}
    </Card>
  );
}

/** All that a guest needs in order to arrive. There is no `apartment` yet while one is being added. */
export function ArrivalFields({ form, apartment }) {
  return (
    <>
      <Section title={t('Getting there')}>
        <AddressFields form={form} />
      </Section>
      <Section title={t('Getting in')}>
        <CodeFields form={form} />
        <InstructionFields form={form} apartment={apartment} />
      </Section>
      <Section title={t('Times')}>
        <TimeFields form={form} />
      </Section>
    </>
  );
}
