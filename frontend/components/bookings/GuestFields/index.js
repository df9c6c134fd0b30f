import EmailField from '@/components/forms/EmailField';
import FormField from '@/components/forms/FormField';
import { languageOptions } from '@/components/forms/languages';
import PhoneField from '@/components/forms/PhoneField';
import { Card, Section, SelectField } from '@/components/ui';
import { t } from '@/locales';

export default function GuestFields({ form, canEditName = true }) {
  return (
    <Section title={t('Guest')}>
      <Card gap="lg">
        {canEditName && (
          <FormField
            form={form}
            name="guestName"
            label={t('Name')}
            icon="person-outline"
            autoCapitalize="words"
          />
        )}
        <FormField
          form={form}
          name="guestLanguage"
          as={SelectField}
          label={t('Language')}
          icon="language"
          options={languageOptions()}
        />
        <FormField
          form={form}
          name="guestPhone"
          as={PhoneField}
          label={t('Phone')}
          hint={t('For WhatsApp and SMS')}
        />
        <FormField form={form} name="guestEmail" as={EmailField} label={t('Email')} />
      </Card>
    </Section>
  );
}
