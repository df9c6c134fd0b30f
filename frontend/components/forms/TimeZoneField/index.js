import moment from 'moment-timezone';
import { SelectField } from '@/components/ui';
import { getCountryName } from '@/locales/country-names';

/** "Lisbon", for Europe/Lisbon. */
export const zoneCity = (zone) => zone.split('/').pop().replaceAll('_', ' ');

const COUNTRIES_BY_ZONE = { UTC: [] };
for (const code of moment.tz.countries()) {
  for (const zone of moment.tz.zonesForCountry(code)) (COUNTRIES_BY_ZONE[zone] ??= []).push(code);
}

const optionFor = (zone) => ({
  value: zone,
  label: zoneCity(zone),
  detail: COUNTRIES_BY_ZONE[zone]?.map(getCountryName).join(', '),
  keywords: zone,
});

const getZoneOptions = () =>
  Object.keys(COUNTRIES_BY_ZONE)
    .map(optionFor)
    .sort((a, b) => (a.label < b.label ? -1 : 1));

export default function TimeZoneField({ value, ...rest }) {
  const zoneOptions = getZoneOptions();
  // A device may report an older name for its zone, such as Asia/Calcutta.
  const options = value && !COUNTRIES_BY_ZONE[value] ? [optionFor(value), ...zoneOptions] : zoneOptions;
  return <SelectField icon="globe-outline" value={value} options={options} {...rest} />;
}
