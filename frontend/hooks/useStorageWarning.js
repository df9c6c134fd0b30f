import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '@/contexts/FeedbackContext';
import { t } from '@/locales';

/** The warning's text while the device can't save, or else null. */
export const useStorageWarning = () =>
  useSelector((state) => state.connection.storageFull)
    ? t('This device’s storage is full. Free some space, or changes made offline may be lost.')
    : null;

/** Shows the warning as saving starts to fail, on whichever screen is open. */
export function useStorageWarningToast() {
  const warning = useStorageWarning();
  const toast = useToast();
  useEffect(() => {
    if (warning) toast(warning, { tone: 'red' });
  }, [warning, toast]);
}
