import { useDevice } from '@/contexts/DeviceContext';
import { t } from '@/locales';
import { useAttempt } from './useAttempt';

export function useCopy() {
  const { copy } = useDevice();
  const attempt = useAttempt();
  return (text) => attempt(copy(text), t('Copied'));
}
