import FormField from '@/components/forms/FormField';
import { Card, Section, SelectField } from '@/components/ui';
import { t } from '@/locales';
import ChecklistField from '../ChecklistField';
import { STANDARD_CLEANING_STEPS } from '../labels';
import { useAssigneeOptions } from '../useAssigneeOptions';

/** The apartment form's fields for its default cleaner and checklist. */
export default function CleaningFields({ form, apartment }) {
  const options = useAssigneeOptions([apartment.id]);
  return (
    <>
      <Card>
        <FormField
          form={form}
          name="defaultCleanerId"
          as={SelectField}
          icon="person-outline"
          label={t('Default cleaner')}
          hint={t('Gets the clean after every check-out, except those you gave to someone else.')}
          options={options}
        />
      </Card>
      <Section title={t('Checklist')}>
        <FormField
          form={form}
          name="cleaningChecklist"
          as={ChecklistField}
          hint={t('Changes apply to every clean that has not started.')}
          suggestions={STANDARD_CLEANING_STEPS}
        />
      </Section>
    </>
  );
}
