import { useState } from 'react';
import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import ConnectionDetails from '@/components/channel-manager/ConnectionDetails';
import KeyForm from '@/components/channel-manager/KeyForm';
import { getStatusPillProps } from '@/components/channel-manager/status';
import { useConnection } from '@/components/channel-manager/useConnection';
import { useSender } from '@/components/senders/useSender';
import SyncNotice from '@/components/sync/SyncNotice';
import { EmptyState, Header, Pill, Screen, Skeleton } from '@/components/ui';
import { useBack, useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';

export default function ChannelManagerScreen() {
  const sender = useSender(CHANNEL_MANAGER);
  const connection = useConnection();
  const back = useBack();
  const open = useOpen();
  const [isChangingKey, setChangingKey] = useState(false);

  async function connectAndImport(credentials) {
    await sender.connect(credentials);
    open('channel-manager-import');
  }

  async function replaceKey(credentials) {
    await sender.connect(credentials);
    setChangingKey(false);
  }

  function renderContent() {
    if (sender.setup?.offered === false) {
      return (
        <EmptyState
          tone="grey"
          icon="sync"
          title={t('Not offered on this server')}
          body={t(
            'Ask whoever runs your Innlet server to turn Smoobu on. You can add bookings by hand meanwhile.',
          )}
        />
      );
    }
    if (!connection) return <Skeleton rows={4} />;
    return (
      <ConnectionDetails connection={connection} sender={sender} onChangeKey={() => setChangingKey(true)} />
    );
  }

  if (isChangingKey) {
    return (
      <KeyForm subtitle={t('Change the key')} onSubmit={replaceKey} onCancel={() => setChangingKey(false)} />
    );
  }
  if (!connection && (sender.setup?.offered || sender.unavailable)) {
    return <KeyForm subtitle={t('Channel manager')} onSubmit={connectAndImport} />;
  }
  const header = (
    <Header
      title="Smoobu"
      subtitle={t('Channel manager')}
      onBack={back}
      actions={connection && <Pill {...getStatusPillProps(connection)} />}
    >
      <SyncNotice />
    </Header>
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}
