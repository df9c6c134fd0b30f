import { useWatch } from 'react-hook-form';
import { canBeAssigned } from '#domain/rules/tasks.js';
import FormField from '@/components/forms/FormField';
import { zoneCity } from '@/components/forms/TimeZoneField';
import { Card, Chip, ChipRow, DateField, Notice, Section, SelectField, TimeField } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/locales';
import ChecklistField from '../ChecklistField';
import { STANDARD_CLEANING_STEPS, getTaskTypeLabel, TASK_TYPE_STYLES } from '../labels';
import { useAssigneeOptions } from '../useAssigneeOptions';
import { getSuggestedValues } from './values';

function TypeChips({ value, onChange }) {
  return (
    <ChipRow>
      {Object.entries(TASK_TYPE_STYLES).map(([type, { label, icon, tone }]) => (
        <Chip
          key={type}
          label={t(label)}
          icon={icon}
          tone={tone}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}

export default function TaskFields({ form, task, apartments, defaultTime }) {
  const [type, apartmentId] = useWatch({ control: form.control, name: ['type', 'apartmentId'] });
  const members = useRecords('members');
  const assigneeOptions = useAssigneeOptions(apartmentId ? [apartmentId] : []);
  const findApartment = (id) => apartments.find((candidate) => candidate.id === id);
  const apartment = findApartment(apartmentId);
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });

  /** On a new task, values that are still the suggested ones follow its type and apartment. */
  function updateSuggestions(nextType, nextApartment) {
    if (task) return;
    const previous = getSuggestedValues(type, apartment, defaultTime);
    for (const [name, value] of Object.entries(getSuggestedValues(nextType, nextApartment, defaultTime))) {
      if (JSON.stringify(form.getValues(name)) === JSON.stringify(previous[name])) setField(name, value);
    }
  }

  function handleApartmentChange(nextId) {
    updateSuggestions(type, findApartment(nextId));
    const assignee = members.find(({ id }) => id === form.getValues('assigneeId'));
    if (assignee && !canBeAssigned(assignee, nextId)) setField('assigneeId', null);
  }

  return (
    <>
      {task?.automatic ? (
        <Notice icon="link-outline">
          {t('This clean follows its booking. A time that you set holds until the check-out changes.')}
        </Notice>
      ) : (
        <FormField
          form={form}
          name="type"
          as={TypeChips}
          onChange={(nextType) => updateSuggestions(nextType, apartment)}
        />
      )}
      <Card gap="lg">
        {!task?.automatic && (
          <FormField
            form={form}
            name="apartmentId"
            as={SelectField}
            label={t('Apartment')}
            icon="home-outline"
            options={apartments.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={handleApartmentChange}
          />
        )}
        <FormField
          form={form}
          name="title"
          label={t('Title (optional)')}
          placeholder={getTaskTypeLabel(type)}
        />
        <FormField form={form} name="date" as={DateField} label={t('Date')} />
        <FormField
          form={form}
          name="time"
          as={TimeField}
          label={t('Time')}
          hint={apartment && t('Local time in {{city}}', { city: zoneCity(apartment.timeZone) })}
        />
        <FormField
          form={form}
          name="assigneeId"
          as={SelectField}
          label={t('Assigned to')}
          icon="person-outline"
          options={assigneeOptions}
        />
        <FormField form={form} name="instructions" label={t('Instructions (optional)')} multiline />
      </Card>
      <Section title={t('Checklist')}>
        <FormField
          form={form}
          name="checklistItems"
          as={ChecklistField}
          suggestions={type === 'cleaning' ? STANDARD_CLEANING_STEPS : undefined}
        />
      </Section>
    </>
  );
}
