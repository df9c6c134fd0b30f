// Separate from names.js, because the first screen does not need these tables.
import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { findDisplayName } from './names';

export const getCountryName = (code) => findDisplayName('region', code) ?? countries[code]?.name;

export const getCurrencyName = (code) => findDisplayName('currency', code) ?? currencies[code].name;
