import { currencies } from 'countries-list/currencies';
import { SelectField } from '@/components/ui';

const OPTIONS = Object.entries(currencies)
  .map(([code, { name, native, symbol }]) => ({
    value: code,
    label: name,
    detail: code,
    keywords: `${native} ${symbol}`,
  }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));

export default function CurrencyField(props) {
  return <SelectField icon="cash-outline" options={OPTIONS} placeholder={props.value} {...props} />;
}
