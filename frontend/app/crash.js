import Welcome from '@/components/access/Welcome';
import { Button } from '@/components/ui';
import { t } from '@/locales';

/** The error boundary's fallback. The store and the outbox live above it, and keep syncing. */
export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <Welcome
      title={t('This screen stopped working')}
      body={t('What you saved is safe, and waiting changes are still being sent.')}
    >
      <Button label={t('Back to the start')} onPress={() => resetErrorBoundary()} />
    </Welcome>
  );
}
