import { useSelector } from 'react-redux';
import { linesByApartment, linesByCategory } from '#domain/rules/supplies/grouping.js';
import { CATEGORY_LOOKS, placeName } from '@/components/stock/words';
import { currentLanguage, t } from '@/locales';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { selectShelfCategories } from '@/store/selectors/supplies';

/** Open items as `{ id, title, lines }`, under categories or apartments. */
export function useSections(items, byApartment) {
  const apartmentNames = useSelector(selectApartmentNames);
  const shelfCategories = useSelector(selectShelfCategories);
  const context = { language: currentLanguage(), apartmentNames, shelfCategories };
  if (byApartment) {
    return linesByApartment(items, context).map(({ apartmentId, lines }) => ({
      id: apartmentId ?? 'team',
      title: placeName(apartmentNames, apartmentId),
      placeless: true,
      lines,
    }));
  }
  return linesByCategory(items, context).map(({ category, lines }) => ({
    id: category,
    title: t(CATEGORY_LOOKS[category].label),
    lines,
  }));
}
