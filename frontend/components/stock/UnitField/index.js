import FormField from '@/components/forms/FormField';
import { t } from '@/locales';

export default function UnitField({ form }) {
  return (
    <FormField
      form={form}
      name="unit"
      label={t('Unit')}
      placeholder={t('rolls, bottles…')}
      autoCapitalize="none"
      grow
    />
  );
}
