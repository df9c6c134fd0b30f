import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '@/contexts/DeviceContext';
import { changeLanguage } from '@/services/language';
import { selectIsOffline, selectMe } from '@/store/selectors/account';

/** Keeps the interface in the language of the signed-in member's record. */
export function useMemberLanguage() {
  const device = useDevice();
  const language = useSelector((state) => selectMe(state)?.language);
  const isOffline = useSelector(selectIsOffline);
  useEffect(() => {
    // A failed download keeps the current language, and is retried when `isOffline` changes.
    if (language) changeLanguage(device, language).catch(() => {});
  }, [device, language, isOffline]);
}
