import { Notice } from '@/components/ui';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { t } from '@/locales';

export default function OfflineNotice() {
  // The space above an open keyboard is reserved for the messages.
  if (useKeyboardInset() > 0) return null;
  return (
    <Notice tone="amber" icon="cloud-offline-outline">
      {t('Offline · showing what is on this device')}
    </Notice>
  );
}
