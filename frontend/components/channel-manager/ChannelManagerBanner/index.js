import { Notice } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';

/** Tells hosts that bookings are not syncing, and leads to the fix. `problem` is from `getConnectionProblem`. */
export default function ChannelManagerBanner({ problem }) {
  const open = useOpen();
  const label = problem.needsNewKey ? t('Reconnect') : t('Details');
  return (
    <Notice tone={problem.tone} action={{ label, onPress: () => open('channel-manager') }}>
      {problem.title}
    </Notice>
  );
}
