import { countries, getEmojiFlag } from 'countries-list';
import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { useState } from 'react';
import { formatPhone, hasCountryCode, readPhone } from '#domain/rules/phone.js';
import { ChoiceSheet } from '@/components/modals';
import { Field, Icon, Tappable, Text } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { t } from '@/locales';
import { getCountryName } from '@/locales/country-names';
import { sortByLabel } from '../sortByLabel';
import styles from './styles';

const ABBREVIATIONS = { AE: 'UAE', GB: 'UK', US: 'USA' };

function getCountryOptions() {
  const codes = getCountries().filter((code) => countries[code]);
  return sortByLabel(codes.map((code) => ({ code, label: getCountryName(code) }))).map(({ code, label }) => ({
    value: code,
    label: `${getEmojiFlag(code)}  ${label}`,
    detail: `+${getCountryCallingCode(code)}`,
    keywords: [code, ABBREVIATIONS[code], countries[code].native, countries[code].name],
  }));
}

// An incomplete national number gets its code too, so that the error says what is really wrong with it.
const addCountryCode = (typed, country) =>
  readPhone(typed, country) ??
  (typed.trim() && country && !hasCountryCode(typed) ? `+${getCountryCallingCode(country)} ${typed}` : typed);

/** Takes a number as people type it: international, or national beside a country. */
export default function PhoneField({ value, onChange, hint, ...rest }) {
  const { region } = useDevice();
  const [typed, setTyped] = useState(value ? formatPhone(value) : '');
  const [country, setCountry] = useState(isSupportedCountry(region) ? region : undefined);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const number = readPhone(typed, country);
  const isInternational = hasCountryCode(typed);

  function change(nextTyped, nextCountry) {
    setTyped(nextTyped);
    setCountry(nextCountry);
    onChange(addCountryCode(nextTyped, nextCountry));
  }

  return (
    <>
      <Field
        icon="call-outline"
        inputMode="tel"
        value={typed}
        onChange={(text) => change(text, country)}
        hint={number && !isInternational ? t('Saved as {{number}}', { number: formatPhone(number) }) : hint}
        trailing={
          !isInternational && (
            <Tappable label={t('Country code')} onPress={() => setPickerOpen(true)} style={styles.country}>
              <Text variant="strong" tone="soft">
                {country ? `${getEmojiFlag(country)} +${getCountryCallingCode(country)}` : t('Country')}
              </Text>
              <Icon name="chevron-down" tone="muted" size={18} />
            </Tappable>
          )
        }
        {...rest}
      />
      <ChoiceSheet
        open={isPickerOpen}
        onClose={() => setPickerOpen(false)}
        title={t('Country')}
        icon="globe-outline"
        options={isPickerOpen ? getCountryOptions() : []}
        value={country ?? null}
        onChange={(next) => change(typed, next)}
      />
    </>
  );
}
