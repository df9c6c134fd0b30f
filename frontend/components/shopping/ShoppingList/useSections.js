import { useSelector } from 'react-redux';
import { groupLinesByApartment, groupLinesByCategory } from '#domain/rules/supplies/grouping.js';
import { CATEGORY_STYLES, getDestinationName } from '@/components/stock/labels';
import { currentLanguage, t } from '@/locales';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { selectStockCategories } from '@/store/selectors/supplies';

/** The open ones of `items` as `{ id, title, lines }`, under categories or apartments. */
export function useSections(items, byApartment) {
  const apartmentNames = useSelector(selectApartmentNames);
  const stockCategories = useSelector(selectStockCategories);
  const openItems = items.filter(({ done }) => !done);
  const context = { language: currentLanguage(), apartmentNames, stockCategories };
  if (byApartment) {
    return groupLinesByApartment(openItems, context).map(({ apartmentId, lines }) => ({
      id: apartmentId ?? 'team',
      title: getDestinationName(apartmentNames, apartmentId),
      omitsApartment: true,
      lines,
    }));
  }
  return groupLinesByCategory(openItems, context).map(({ category, lines }) => ({
    id: category,
    title: t(CATEGORY_STYLES[category].label),
    lines,
  }));
}
