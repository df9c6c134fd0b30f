import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Sheet } from '@/components/modals';
import { IconButton, ProgressBar, Row, RowGroup } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useOpen } from '@/hooks/useOpen';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { selectSetupSteps } from '../selectors';

function StepRow({ step: { title, detail, icon, done }, onPress }) {
  if (done) return <Row icon="checkmark" tone="emerald" title={t(title)} detail={t('Done')} />;
  return <Row icon={icon} tone="blue" title={t(title)} detail={t(detail)} onPress={onPress} />;
}

/** One row that names the next setup step and opens the checklist. Gone once finished or dismissed. */
export default function SetupChecklist() {
  const workspace = useWorkspace();
  const steps = useSelector(selectSetupSteps);
  const writes = useWrites();
  const attempt = useAttempt();
  const open = useOpen();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const nextStep = steps.find(({ done }) => !done);
  if (workspace.checklistDismissed || !nextStep) return null;

  const counts = { done: steps.filter(({ done }) => done).length, total: steps.length };
  const title = t('Get set up: {{done}} of {{total}} done', counts);
  const dismissChecklist = () =>
    attempt(writes.edit('workspaces', workspace.id, { checklistDismissed: true }));

  function openStep({ route }) {
    setSheetOpen(false);
    open(...route);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="rocket-outline"
          tone="violet"
          lines={1}
          title={title}
          detail={dotted(t(nextStep.title), nextStep.subject)}
          detailTone="emerald"
          onPress={() => setSheetOpen(true)}
          action={
            <IconButton
              variant="plain"
              tone="muted"
              icon="close"
              label={t('Hide the checklist')}
              onPress={dismissChecklist}
            />
          }
        />
      </RowGroup>
      <Sheet
        open={isSheetOpen}
        onClose={() => setSheetOpen(false)}
        icon="rocket-outline"
        tone="violet"
        title={title}
        subtitle={t('To your first automatic message')}
      >
        <ProgressBar value={counts.done / counts.total} label={title} />
        <RowGroup>
          {steps.map((step) => (
            <StepRow key={step.title} step={step} onPress={() => openStep(step)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
