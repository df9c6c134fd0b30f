import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '@/contexts/DeviceContext';
import { changeLanguage, loadLanguage } from '@/services/language';
import { waitUntilNoUnsavedInput } from '@/services/unsaved-input';
import { selectIsOffline, selectMe } from '@/store/selectors/account';

/**
 * Keeps the interface in the language of the signed-in member's record. A change remounts the screens, so it is
 * deferred while any of them has unsaved input.
 */
export function useMemberLanguage() {
  const device = useDevice();
  const language = useSelector((state) => selectMe(state)?.language);
  const isOffline = useSelector(selectIsOffline);
  useEffect(() => {
    if (!language) return;
    let isCancelled = false;

    async function applyMemberLanguage() {
      // Loaded first, because typing may start during the download.
      await loadLanguage(language);
      await waitUntilNoUnsavedInput();
      if (!isCancelled) await changeLanguage(device, language);
    }

    // A failed download keeps the current language, and is retried when `isOffline` changes.
    applyMemberLanguage().catch(() => {});
    return () => {
      isCancelled = true;
    };
  }, [device, language, isOffline]);
}
