import { CHANNEL_STYLES, getChannelName } from '@/components/messages/labels';
import { Pill, Row, Stack, Text } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { t } from '@/locales';
import { useSender } from '../useSender';
import { getStatusPillProps, formatSender } from '../labels';

function detailOf({ kind, connection, setup }) {
  if (setup?.offered === false) return t('Not offered on this server');
  if (connection) return formatSender(connection);
  return kind === 'email' ? t('Using Innlet’s shared address') : t('Not connected');
}

export default function SenderRow({ kind }) {
  const sender = useSender(kind);
  const selected = useSelectedId() === kind;
  const open = useOpen();
  const { icon, tone } = CHANNEL_STYLES[kind];
  return (
    <Row icon={icon} tone={tone} selected={selected} onPress={() => open('sender', { id: kind })}>
      <Stack row gap="sm" justify="between">
        <Text variant="strong">{getChannelName(kind)}</Text>
        {sender.connection && <Pill {...getStatusPillProps(sender.connection)} />}
      </Stack>
      <Text variant="detail" lines={1}>
        {detailOf(sender)}
      </Text>
    </Row>
  );
}
