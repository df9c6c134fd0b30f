import { useState } from 'react';
import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import ImportFlow from '@/components/channel-manager/ImportFlow';
import KeyForm from '@/components/channel-manager/KeyForm';
import Introduction from '@/components/onboarding/Introduction';
import { useSender } from '@/components/senders/useSender';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';

const formatStep = (number) => t('Step {{number}} of 3', { number });

export default function OnboardingScreen({ navigation }) {
  const { connection, setup, connect } = useSender(CHANNEL_MANAGER);
  const workspace = useWorkspace();
  const writes = useWrites();
  const [hasStarted, setStarted] = useState(Boolean(connection));
  const showIntroduction = () => setStarted(false);
  // KeyForm handles the button itself, because it may have to ask first.
  useAndroidBack(hasStarted && connection ? showIntroduction : undefined);

  function finishOnboarding() {
    // If this fails, the only effect is that an empty workspace offers onboarding again.
    writes.edit('workspaces', workspace.id, { onboardingCompleted: true }).catch(() => {});
    navigation.reset({ routes: [{ name: 'tabs' }] });
  }

  if (!hasStarted || setup?.offered === false) {
    const onConnect = setup?.offered === false ? undefined : () => setStarted(true);
    return <Introduction onConnect={onConnect} onSkip={finishOnboarding} />;
  }
  if (!connection) return <KeyForm subtitle={formatStep(1)} onSubmit={connect} onCancel={showIntroduction} />;
  const subtitles = { mapping: formatStep(2), progress: formatStep(3) };
  return <ImportFlow subtitles={subtitles} onBack={showIntroduction} onFinish={finishOnboarding} />;
}
