import { useSelector } from 'react-redux';
import { useToday } from '@/hooks/useToday';
import { selectStandingStays } from '@/store/selectors/standing-stays';

/** The stays in a template's apartments, those to come first. No `apartmentIds` means all. */
export function useStays(apartmentIds = []) {
  const today = useToday();
  const stays = useSelector((state) => selectStandingStays(state, today));
  const chosen = new Set(apartmentIds);
  return chosen.size === 0 ? stays : stays.filter(({ apartment }) => chosen.has(apartment.id));
}
