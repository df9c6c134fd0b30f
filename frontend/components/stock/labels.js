import {
  getCategory,
  translateSupplyName,
  findSupply,
  translateUnit,
} from '#domain/rules/supplies/catalogue.js';
import { currentLanguage, defineText, t } from '@/locales';

export const CATEGORY_STYLES = {
  bathroom: { label: defineText('Bathroom'), icon: 'water-outline', tone: 'cyan' },
  kitchen: { label: defineText('Kitchen'), icon: 'restaurant-outline', tone: 'amber' },
  pantry: { label: defineText('Food and drink'), icon: 'cafe-outline', tone: 'pink' },
  cleaning: { label: defineText('Cleaning'), icon: 'sparkles-outline', tone: 'emerald' },
  laundry: { label: defineText('Laundry'), icon: 'shirt-outline', tone: 'blue' },
  linen: { label: defineText('Linen'), icon: 'bed-outline', tone: 'violet' },
  household: { label: defineText('Household'), icon: 'bulb-outline', tone: 'blue' },
  other: { label: defineText('Other|category'), icon: 'basket-outline', tone: 'grey' },
};

export const getSupplyName = ({ name }) => translateSupplyName(currentLanguage(), name);

/** A supply's `icon` and `tone`. */
export function getSupplyStyle(item) {
  const { icon, tone } = CATEGORY_STYLES[getCategory(item)];
  const supply = findSupply(item.name);
  return { icon: supply ? `${supply.icon}-outline` : icon, tone };
}

export const getUnitName = ({ unit, quantity }) => translateUnit(currentLanguage(), unit, quantity);

/** "12 rolls", or just "12". */
export const formatAmount = ({ quantity, unit }) =>
  unit ? `${quantity} ${getUnitName({ unit, quantity })}` : String(quantity);

/** "12 rolls" or "×12", for a line of details in which a bare number would say nothing. */
export const formatMarkedAmount = (item) => (item.unit ? formatAmount(item) : `×${item.quantity}`);

export const getDestinationName = (apartmentNames, id) => (id ? apartmentNames[id] : t('For the team'));

/** The status of a stock item's `refill`, from `selectRefills`. */
export function formatRefill(refill) {
  if (refill?.bought) return t('{{count}} on the way', { count: refill.bought });
  return refill && t('on the list');
}
