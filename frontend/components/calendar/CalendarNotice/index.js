import ChannelManagerBanner from '@/components/channel-manager/ChannelManagerBanner';
import { getConnectionProblem } from '@/components/channel-manager/status';
import { useConnection } from '@/components/channel-manager/useConnection';
import SetupChecklist from '@/components/onboarding/SetupChecklist';
import { useIsOffline } from '@/hooks/useRecords';

/** At most one call to action, so that a small phone keeps room for the grid. Neither can be followed offline. */
export default function CalendarNotice() {
  const problem = getConnectionProblem(useConnection());
  if (useIsOffline()) return null;
  return problem ? <ChannelManagerBanner problem={problem} /> : <SetupChecklist />;
}
