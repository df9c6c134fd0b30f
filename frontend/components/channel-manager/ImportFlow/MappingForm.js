import { useState } from 'react';
import { useSelector } from 'react-redux';
import { findLinkedApartment } from '#domain/rules/channel-manager.js';
import FormProblem from '@/components/forms/FormProblem';
import { ChoiceSheet } from '@/components/modals';
import SyncNotice from '@/components/sync/SyncNotice';
import { Button, EmptyState, Header, Icon, List, Row, Screen, Stack, Text } from '@/components/ui';
import { t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';
import { formatPendingBookings } from '../status';
import { useMapping } from './useMapping';

/** A property that is already linked can only move to another apartment. */
function getTargetOptions(property, apartments) {
  const linked = findLinkedApartment(apartments, property);
  const existing = apartments
    .filter((apartment) => !apartment.archived || apartment === linked)
    .map(({ id, name }) => ({ value: id, label: name, icon: 'home-outline', tone: 'blue' }));
  if (linked) return existing;
  return [
    { value: 'new', label: t('New apartment'), icon: 'add', tone: 'emerald' },
    {
      value: 'skip',
      label: t('Not now'),
      detail: t('Ask again at its next booking'),
      icon: 'time-outline',
      tone: 'grey',
    },
    {
      value: 'ignore',
      label: t('Never import'),
      detail: t('Its bookings stay out of Innlet'),
      icon: 'close',
      tone: 'grey',
    },
    ...existing,
  ];
}

function PropertyRow({ property, target, error, onPress }) {
  const hasPendingBookings = property.pendingBookingIds.length > 0;
  return (
    <Row icon={target?.icon} tone={target?.tone} title={property.name} onPress={onPress}>
      <Stack row gap="xs">
        <Icon name="arrow-forward" tone={target?.tone} size={14} />
        <Text variant="label" tone={target?.tone} lines={1} grow>
          {target?.label}
        </Text>
      </Stack>
      {hasPendingBookings && <Text variant="caption">{formatPendingBookings(property)}</Text>}
      {Boolean(error) && (
        <Text variant="detail" tone="red" role="alert">
          {t(error)}
        </Text>
      )}
    </Row>
  );
}

export default function MappingForm({ properties, subtitle = t('From Smoobu'), onBack, onSaved }) {
  const apartments = useSelector(selectApartmentsByName);
  const form = useMapping(properties, apartments, onSaved);
  const [picker, setPicker] = useState({ open: false });
  const { mapping, errors, importCount } = form;

  const renderItem = ({ item: property }) => (
    <PropertyRow
      property={property}
      target={getTargetOptions(property, apartments).find(
        ({ value }) => value === mapping[property.externalId],
      )}
      error={errors[property.externalId]}
      onPress={() => setPicker({ open: true, property })}
    />
  );
  const header = (
    <Header title={t('Match your properties')} subtitle={subtitle} onBack={onBack}>
      <SyncNotice />
      <FormProblem form={form} />
    </Header>
  );
  const submitLabel =
    importCount > 0
      ? t('Import {{count}} properties', { count: importCount, defaultValue_one: 'Import 1 property' })
      : t('Continue without importing');

  return (
    <Screen
      scroll={false}
      header={header}
      footer={<Button label={submitLabel} busy={form.isSaving} onPress={form.saveMapping} />}
    >
      <List
        inCard
        data={properties}
        renderItem={renderItem}
        header={
          properties.length > 0 && (
            <Text tone="soft">
              {t('Each property becomes a new apartment or joins one that you have. Tap one to change that.')}
            </Text>
          )
        }
        footer={
          properties.length > 0 && (
            <Text variant="caption" align="center">
              {t('Importing sends nothing to guests, and never overwrites what you wrote.')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="home-outline"
            tone="grey"
            title={t('No properties in Smoobu')}
            body={t('Add one there. Innlet asks you about it at its first booking.')}
          />
        }
      />
      <ChoiceSheet
        open={picker.open}
        onClose={() => setPicker({ ...picker, open: false })}
        title={picker.property?.name}
        subtitle={t('Where should its bookings go?')}
        options={picker.property ? getTargetOptions(picker.property, apartments) : []}
        value={mapping[picker.property?.externalId] ?? null}
        onChange={(target) => form.setTarget(picker.property, target)}
      />
    </Screen>
  );
}
