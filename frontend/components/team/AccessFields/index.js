import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { isHost } from '#domain/records/members.js';
import FormField from '@/components/forms/FormField';
import { Card, Checkbox, Notice, RowGroup, Section, SelectField, SwitchRow } from '@/components/ui';
import { t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';
import { describeAccess, PERMISSIONS, ROLES } from '../labels';
import { useApartmentsByIds } from '../useApartmentsByIds';

const ASSIGNABLE_ROLES = ['provider', 'manager'];

function ApartmentsField({ value, onChange, ...rest }) {
  const options = useSelector(selectApartmentsByName)
    .filter(({ id, archived }) => !archived || value.includes(id))
    .map(({ id, name, address }) => ({ value: id, label: name, detail: address }));
  const allIds = options.map((option) => option.value);
  return (
    <>
      <SelectField
        multiple
        icon="home-outline"
        options={options}
        value={value}
        onChange={onChange}
        {...rest}
      />
      {options.length > 1 && (
        <Checkbox
          label={t('Select all {{count}} apartments', { count: options.length })}
          value={allIds.every((id) => value.includes(id))}
          onChange={(isChecked) => onChange(isChecked ? allIds : [])}
        />
      )}
    </>
  );
}

/** Role, apartments and permissions, with a sentence that follows them as they change. */
export default function AccessFields({ form }) {
  const access = useWatch({ control: form.control });
  const apartments = useApartmentsByIds(access.apartmentIds);
  const roleOptions = ASSIGNABLE_ROLES.map((role) => ({
    ...ROLES[role],
    value: role,
    label: t(ROLES[role].label),
    detail: t(ROLES[role].detail),
  }));

  return (
    <Section title={t('Access')}>
      <Card>
        <FormField
          form={form}
          name="role"
          as={SelectField}
          label={t('Role')}
          icon={ROLES[access.role].icon}
          options={roleOptions}
        />
        {!isHost(access) && (
          <FormField form={form} name="apartmentIds" as={ApartmentsField} label={t('Apartments')} />
        )}
      </Card>
      {!isHost(access) && (
        <RowGroup>
          {PERMISSIONS.map(({ field, label, detail, icon, tone }) => (
            <FormField
              key={field}
              form={form}
              name={field}
              as={SwitchRow}
              label={t(label)}
              hint={t(detail)}
              icon={icon}
              tone={tone}
            />
          ))}
        </RowGroup>
      )}
      <Notice icon="eye-outline" title={t('What they will see')}>
        {describeAccess(access, apartments)}
      </Notice>
    </Section>
  );
}
