import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { apartments } from '#domain/records/apartments.js';
import { copyListingFields } from '#domain/rules/listing.js';
import FormField from '@/components/forms/FormField';
import FormScreen from '@/components/forms/FormScreen';
import { Card, SelectField } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useWorkspace } from '@/hooks/useRecords';
import { useServerForm } from '@/hooks/useServerForm';
import { currentLanguage, t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';
import { ArrivalFields } from '../ArrivalFields';

const EMPTY_VALUES = {
  name: '',
  address: '',
  addressNotes: '',
  doorCode: '',
  wifiName: '',
  wifiPassword: '',
  accessInstructions: '',
};

const getInheritedValues = ({ timeZone, checkInTime, checkOutTime, accessLanguage = currentLanguage() }) => ({
  timeZone,
  checkInTime,
  checkOutTime,
  accessLanguage,
});

/** Leads back to whoever needed the apartment, unless it `opensListing`. */
export default function NewApartmentForm({ original: firstOriginal, opensListing }) {
  const navigation = useNavigation();
  const writes = useWrites();
  const workspace = useWorkspace();
  const existingApartments = useSelector(selectApartmentsByName);
  // One id for every try, so that saving again after a lost answer makes no second apartment.
  const [id] = useState(useDevice().newId);
  const [original, setOriginal] = useState(firstOriginal);

  const form = useServerForm({
    schema: apartments.createSchema,
    initial: { ...EMPTY_VALUES, ...getInheritedValues(firstOriginal ?? workspace) },
    onSubmit: (values) =>
      writes.create('apartments', { ...(original && copyListingFields(original)), ...values, id }),
  });

  function selectOriginal(originalId) {
    const selected = existingApartments.find((other) => other.id === originalId);
    setOriginal(selected);
    for (const [field, value] of Object.entries(getInheritedValues(selected ?? workspace)))
      form.setValue(field, value);
  }
  function openListing() {
    const [tabs] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabs, { name: 'apartment', params: { id } }] });
  }

  return (
    <FormScreen form={form} title={t('New apartment')} onSaved={opensListing ? openListing : undefined}>
      <Card gap="lg">
        <FormField
          form={form}
          name="name"
          label={t('Name')}
          icon="home-outline"
          hint={t('The name is enough. The rest can wait.')}
          autoCapitalize="words"
          autoFocus
        />
        {existingApartments.length > 0 && (
          <SelectField
            label={t('Start from|listing')}
            icon="duplicate-outline"
            hint={
              original &&
              t(
                'Copies its description, house rules, rooms, amenities and times. Photos, address and access details are each apartment’s own.',
              )
            }
            value={original?.id ?? ''}
            options={[
              { value: '', label: t('An empty listing') },
              ...existingApartments.map((other) => ({ value: other.id, label: other.name })),
            ]}
            onChange={selectOriginal}
          />
        )}
      </Card>
      <ArrivalFields form={form} />
    </FormScreen>
  );
}
