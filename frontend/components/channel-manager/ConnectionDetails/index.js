import { useState } from 'react';
import { findLinkedApartment } from '#domain/rules/channel-manager.js';
import { Button, Card, IconTile, Notice, Row, RowGroup, Stack, Text } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useNow, useServer } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useOpen } from '@/hooks/useOpen';
import { useRecords, useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatLastSync, getConnectionProblem } from '../status';
import WebhookSection from './WebhookSection';

function SyncCard({ connection }) {
  const workspace = useWorkspace();
  const now = useNow();
  const { request } = useServer();
  const attempt = useAttempt();
  const [isSyncing, setSyncing] = useState(false);

  async function startSync() {
    setSyncing(true);
    const response = request({ method: 'post', url: '/connections/channel-manager/sync', data: {} });
    await attempt(response, t('Syncing. Any changes show in a moment.'));
    setSyncing(false);
  }

  return (
    <Card gap="lg">
      <Stack row>
        <IconTile icon="sync" tone="cyan" />
        <Stack grow gap="xxs">
          <Text variant="strong" lines={1}>
            {connection.sender}
          </Text>
          <Text variant="detail">{formatLastSync(workspace, now)}</Text>
        </Stack>
      </Stack>
      <Button variant="secondary" icon="refresh" label={t('Sync now')} busy={isSyncing} onPress={startSync} />
    </Card>
  );
}

function ImportRow() {
  const properties = useRecords('externalProperties');
  const apartments = useRecords('apartments');
  const open = useOpen();
  const imported = properties.filter((property) => findLinkedApartment(apartments, property)).length;
  return (
    <Row
      icon="download-outline"
      tone="emerald"
      title={imported > 0 ? t('Import again') : t('Import your properties')}
      detail={t('Properties imported: {{imported}} of {{total}}', { imported, total: properties.length })}
      onPress={() => open('channel-manager-import')}
    />
  );
}

export default function ConnectionDetails({ connection, sender, onChangeKey }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const problem = getConnectionProblem(connection);

  async function confirmDisconnect() {
    const confirmed = await confirm({
      title: t('Disconnect Smoobu?'),
      body: t(
        'Bookings and platform messages stop syncing. The stays you have are kept with their automatic messages, and you change or cancel them by hand.',
      ),
      confirmLabel: t('Disconnect'),
      tone: 'red',
      icon: 'unlink-outline',
    });
    if (confirmed) await attempt(sender.disconnect(), t('Disconnected'));
  }

  return (
    <>
      {problem && (
        <Notice tone={problem.tone} title={problem.title}>
          {problem.body}
        </Notice>
      )}
      {problem?.needsNewKey && (
        <Button icon="key-outline" label={t('Enter a new key')} onPress={onChangeKey} />
      )}
      <SyncCard connection={connection} />
      <RowGroup>
        <ImportRow />
      </RowGroup>
      <WebhookSection connection={connection} sender={sender} />
      <RowGroup>
        <Row icon="key-outline" tone="blue" title={t('Change the key')} onPress={onChangeKey} />
        <Row
          icon="unlink-outline"
          tone="red"
          title={t('Disconnect')}
          chevron={false}
          onPress={confirmDisconnect}
        />
      </RowGroup>
    </>
  );
}
