import { Sheet } from '@/components/modals';
import { Card, Text } from '@/components/ui';
import RefusedUpload from '@/components/uploads/RefusedUpload';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatClock, formatDay } from '@/locales/format';
import StuckWrite from '../StuckWrite';

function Entry({ entry: { key, type, id, values, shown, subject, changedAt, refusal, held } }) {
  const now = useNow();
  const { body, text, name, comment, caption } = { ...useRecord(type, id), ...values, ...shown };
  return (
    <Card gap="sm">
      <Text variant="caption">{dotted(subject, formatDay(changedAt, now), formatClock(changedAt))}</Text>
      <Text userText selectable>
        {body || text || name || comment || caption || t('A change that you made')}
      </Text>
      <StuckWrite record={{ refusal: refusal && { ...refusal, key }, held: held && { key, reason: held } }} />
    </Card>
  );
}

/** Every refused or held write, so that none is lost with a record that has gone from the screen. */
export default function StuckWrites({ entries, ...rest }) {
  return (
    <Sheet title={t('Changes that need you')} icon="alert-circle-outline" tone="red" {...rest}>
      {entries.map((entry) =>
        entry.verb ? (
          <Entry key={entry.key} entry={entry} />
        ) : (
          <RefusedUpload key={entry.id} upload={entry} />
        ),
      )}
    </Sheet>
  );
}
