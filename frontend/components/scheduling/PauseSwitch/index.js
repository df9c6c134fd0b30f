import { useState } from 'react';
import { RowGroup, SwitchRow } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';

/** The one switch for all of a workspace's automatic sending. */
export default function PauseSwitch() {
  const { id, automaticPaused } = useWorkspace();
  const writes = useWrites();
  const attempt = useAttempt();
  const [pendingValue, setPendingValue] = useState(null);
  const paused = pendingValue ?? automaticPaused;

  async function savePaused(next) {
    setPendingValue(next);
    await attempt(writes.edit('workspaces', id, { automaticPaused: next }));
    setPendingValue(null);
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={paused ? 'pause' : 'flash-outline'}
        tone={paused ? 'amber' : 'emerald'}
        label={t('Pause automatic sending')}
        hint={
          paused
            ? t('Paused. When you resume, messages over an hour late are skipped unless “send late” is on.')
            : t('Not paused. Messages go on time.')
        }
        value={paused}
        onChange={savePaused}
      />
    </RowGroup>
  );
}
