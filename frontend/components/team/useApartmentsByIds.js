import { useSelector } from 'react-redux';
import { selectApartmentsByName } from '@/store/selectors/apartments';

/** The apartments with these `ids`, ordered by name. */
export const useApartmentsByIds = (ids) =>
  useSelector(selectApartmentsByName).filter(({ id }) => ids?.includes(id));
