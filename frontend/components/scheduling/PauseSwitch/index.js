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
  const [wanted, setWanted] = useState(null);
  const paused = wanted ?? automaticPaused;

  async function change(next) {
    setWanted(next);
    await attempt(writes.edit('workspaces', id, { automaticPaused: next }));
    setWanted(null);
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
        onChange={change}
      />
    </RowGroup>
  );
}
