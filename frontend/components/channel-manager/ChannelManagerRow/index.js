import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { useSender } from '@/components/senders/useSender';
import { Pill, Row, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatLastSync, getStatusPillProps } from '../status';
import { useConnection } from '../useConnection';

export default function ChannelManagerRow() {
  const connection = useConnection();
  const { setup } = useSender(CHANNEL_MANAGER);
  const workspace = useWorkspace();
  const now = useNow();
  const selected = ['channel-manager', 'channel-manager-import'].includes(useSelectedId());
  const open = useOpen();
  const disconnectedText = setup?.offered === false ? t('Not offered on this server') : t('Not connected');
  return (
    <Row icon="sync" tone="cyan" selected={selected} onPress={() => open('channel-manager')}>
      <Stack row gap="sm" justify="between">
        <Text variant="strong">Smoobu</Text>
        {connection && <Pill {...getStatusPillProps(connection)} />}
      </Stack>
      <Text variant="detail" lines={1}>
        {connection ? formatLastSync(workspace, now) : disconnectedText}
      </Text>
    </Row>
  );
}
