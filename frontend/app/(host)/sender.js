import { useState } from 'react';
import { SENDER_KINDS } from '#domain/records/connections.js';
import { CHANNEL_STYLES, getChannelName } from '@/components/messages/labels';
import Missing from '@/components/navigation/Missing';
import Connected from '@/components/senders/Connected';
import ConnectForm from '@/components/senders/ConnectForm';
import { useSender } from '@/components/senders/useSender';
import { getStatusPillProps } from '@/components/senders/labels';
import SyncNotice from '@/components/sync/SyncNotice';
import { EmptyState, Header, Pill, Screen, Skeleton } from '@/components/ui';
import { useBack } from '@/hooks/useOpen';
import { t } from '@/locales';

function Standing({ sender, onChange }) {
  if (sender.setup?.offered === false) {
    return (
      <EmptyState
        tone="grey"
        icon={CHANNEL_STYLES[sender.kind].icon}
        title={t('Not offered on this server')}
        body={t('Ask whoever runs your Innlet server to turn this channel on. The others work without it.')}
      />
    );
  }
  return sender.connection ? <Connected sender={sender} onChange={onChange} /> : <Skeleton rows={4} />;
}

function Sender({ kind }) {
  const sender = useSender(kind);
  const back = useBack();
  const [changing, setChanging] = useState(false);
  const { connection, setup, unavailable } = sender;

  if (changing || (!connection && (setup?.offered || unavailable))) {
    return <ConnectForm sender={sender} onDone={() => setChanging(false)} />;
  }
  const header = (
    <Header
      title={getChannelName(kind)}
      subtitle={t('Sender identity')}
      onBack={back}
      actions={connection && <Pill {...getStatusPillProps(connection)} />}
    >
      <SyncNotice />
    </Header>
  );
  return (
    <Screen header={header}>
      <Standing sender={sender} onChange={() => setChanging(true)} />
    </Screen>
  );
}

export default function SenderScreen({ route }) {
  const { id } = route.params;
  return SENDER_KINDS.includes(id) ? <Sender key={id} kind={id} /> : <Missing title={t('Sender identity')} />;
}
