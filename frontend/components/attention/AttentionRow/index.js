import { Row, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatSpan } from '@/locales/format';
import { useContactName } from '../useContactName';

// The app's clock ticks slowly, so what has just happened can seem to lie ahead.
const JUST_NOW_MS = 60_000;

const distance = (ms) => (ms > JUST_NOW_MS ? t('in {{span}}', { span: formatSpan(ms) }) : formatSpan(-ms));

export default function AttentionRow({ source: { icon, tone, at, describe }, record }) {
  const { title, conversationId, detail, about, to } = describe(record);
  const [screen, params] = to;
  const guest = useContactName(conversationId);
  const apartment = useRecord('apartments', record.apartmentId);
  const selected = useSelectedId() === (params?.id ?? screen);
  const open = useOpen();
  const now = useNow();
  const context = dotted(about, apartment?.name);

  return (
    <Row icon={icon} tone={tone} selected={selected} chevron={false} onPress={() => open(screen, params)}>
      <Stack row gap="sm">
        <Text variant="strong" align="left" lines={1} grow>
          {title ?? guest}
        </Text>
        {at && (
          <Text variant="tag" tone={tone}>
            {distance(Date.parse(record[at]) - now)}
          </Text>
        )}
      </Stack>
      <Text variant="detail" tone="soft" align="left" lines={2}>
        {detail}
      </Text>
      {!!context && (
        <Text variant="caption" lines={1}>
          {context}
        </Text>
      )}
    </Row>
  );
}
