import FormField from '@/components/forms/FormField';
import PhoneField from '@/components/forms/PhoneField';
import { t } from '@/locales';

export default function ContactFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label={t('Name')}
        icon="person-outline"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="phone"
        as={PhoneField}
        label={t('Phone')}
        hint={t('Optional. For team calls and SMS notices.')}
      />
    </>
  );
}
