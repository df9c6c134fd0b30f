import { currencies } from 'countries-list/currencies';
import { SelectField } from '@/components/ui';
import { getCurrencyName } from '@/locales/country-names';
import { sortByLabel } from '../sortByLabel';

const getCurrencyOptions = () =>
  sortByLabel(
    Object.entries(currencies).map(([code, { native, symbol }]) => ({
      value: code,
      label: getCurrencyName(code),
      detail: code,
      keywords: `${native} ${symbol}`,
    })),
  );

export default function CurrencyField(props) {
  return (
    <SelectField icon="cash-outline" options={getCurrencyOptions()} placeholder={props.value} {...props} />
  );
}
