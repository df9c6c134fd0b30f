import { View } from 'react-native';
import { AMENITIES } from '#domain/rules/amenities.js';
import { APARTMENT_COLOURS } from '#domain/rules/listing.js';
import FormField from '@/components/forms/FormField';
import { Card, Chip, ChipRow, Icon, Labelled, Section, Stack, Stepper, Tappable } from '@/components/ui';
import { t } from '@/locales';
import styles from './styles';

function Swatches({ label, value, onChange, error }) {
  return (
    <Labelled label={label} error={error}>
      <Stack row wrap gap="none" role="radiogroup" aria-label={label} style={styles.swatches}>
        {APARTMENT_COLOURS.map((colour) => {
          const chosen = colour.hex === value.toUpperCase();
          return (
            <Tappable
              key={colour.hex}
              role="radio"
              label={t(colour.label)}
              aria-checked={chosen}
              style={styles.target}
              onPress={() => onChange(colour.hex)}
            >
              <View style={[styles.swatch, { backgroundColor: colour.hex }]}>
                {chosen && <Icon name="checkmark" tone="onAccent" />}
              </View>
            </Tappable>
          );
        })}
      </Stack>
    </Labelled>
  );
}

function AmenityChips({ value, onChange }) {
  const toggle = (key) =>
    onChange(value.includes(key) ? value.filter((other) => other !== key) : [...value, key]);
  return (
    <ChipRow wrap>
      {Object.entries(AMENITIES).map(([key, { label, icon }]) => (
        <Chip
          key={key}
          label={t(label)}
          icon={value.includes(key) ? 'checkmark' : `${icon}-outline`}
          selected={value.includes(key)}
          onPress={() => toggle(key)}
        />
      ))}
    </ChipRow>
  );
}

export function IdentityFields({ form }) {
  return (
    <Card gap="lg">
      <FormField form={form} name="name" label={t('Name')} icon="home-outline" autoCapitalize="words" />
      <FormField form={form} name="color" as={Swatches} label={t('Colour')} />
      <FormField
        form={form}
        name="licenceNumber"
        label={t('Licence number')}
        icon="ribbon-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Card>
  );
}

export function RoomFields({ form }) {
  return (
    <>
      <Card gap="lg">
        <FormField form={form} name="capacity" as={Stepper} label={t('Sleeps')} min={1} max={100} />
        <FormField form={form} name="bedrooms" as={Stepper} label={t('Bedrooms')} max={50} />
        <FormField form={form} name="beds" as={Stepper} label={t('Beds')} min={1} max={100} />
        <FormField form={form} name="baths" as={Stepper} label={t('Baths')} max={50} />
      </Card>
      <Section title={t('Amenities')}>
        <FormField form={form} name="amenities" as={AmenityChips} />
      </Section>
    </>
  );
}

export function NoteFields({ form }) {
  return (
    <Card>
      <FormField
        form={form}
        name="teamNotes"
        label={t('Team notes')}
        hint={t('For everyone who works at this apartment. Guests never see them.')}
        multiline
        autoFocus
      />
    </Card>
  );
}
