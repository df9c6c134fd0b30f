import { Sheet } from '@/components/modals';
import { Button, Card, Text } from '@/components/ui';
import RefusedUpload from '@/components/uploads/RefusedUpload';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useNow, useServer } from '@/contexts/WorkspaceContext';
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
        {values?.issueText || body || text || name || comment || caption || t('A change that you made')}
      </Text>
      <StuckWrite record={{ refusal: refusal && { ...refusal, key }, held: held && { key, reason: held } }} />
    </Card>
  );
}

function DiscardAllButton({ entries }) {
  const { writes, uploads } = useServer();
  const confirm = useConfirm();

  async function discardAll() {
    const isConfirmed = await confirm({
      title: t('Discard {{count}} changes?', { count: entries.length }),
      body: t('They exist only on this device, and can’t be brought back.'),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep them'),
      tone: 'red',
      icon: 'trash-outline',
    });
    if (isConfirmed)
      entries.forEach((entry) => (entry.verb ? writes.discard(entry.key) : uploads.discard(entry.id)));
  }

  return <Button variant="danger" label={t('Discard all')} onPress={discardAll} />;
}

/** Every refused or held write, so that none is lost with a record that has gone from the screen. */
export default function StuckWrites({ entries, ...rest }) {
  return (
    <Sheet
      title={t('Changes that need you')}
      icon="alert-circle-outline"
      tone="red"
      footer={entries.length > 1 && <DiscardAllButton entries={entries} />}
      {...rest}
    >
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
