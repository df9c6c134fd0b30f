import { CHANNEL_LOOKS, channelName } from '@/components/messages/words';
import { Pill, Row, Stack, Text } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { t } from '@/locales';
import { useSender } from '../useSender';
import { pillOf, shownSender } from '../words';

function detailOf({ kind, connection, setup }) {
  if (setup?.offered === false) return t('Not offered on this server');
  if (connection) return shownSender(connection);
  return kind === 'email' ? t('Using Innlet’s shared address') : t('Not connected');
}

export default function SenderRow({ kind }) {
  const sender = useSender(kind);
  const selected = useSelectedId() === kind;
  const open = useOpen();
  const { icon, tone } = CHANNEL_LOOKS[kind];
  return (
    <Row icon={icon} tone={tone} selected={selected} onPress={() => open('sender', { id: kind })}>
      <Stack row gap="sm" justify="between">
        <Text variant="strong">{channelName(kind)}</Text>
        {sender.connection && <Pill {...pillOf(sender.connection)} />}
      </Stack>
      <Text variant="detail" lines={1}>
        {detailOf(sender)}
      </Text>
    </Row>
  );
}
