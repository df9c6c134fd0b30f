import { Notice } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { getConnectionProblem } from '../status';
import { useConnection } from '../useConnection';

/** Tells hosts that bookings are not syncing, and leads to the fix. Renders nothing while they are. */
export default function ChannelManagerBanner() {
  const problem = getConnectionProblem(useConnection());
  const open = useOpen();
  if (!problem) return null;
  const label = problem.needsNewKey ? t('Reconnect') : t('Details');
  return (
    <Notice tone={problem.tone} action={{ label, onPress: () => open('channel-manager') }}>
      {problem.title}
    </Notice>
  );
}
