import { Pill } from '@/components/ui';
import { t } from '@/locales';

/** Marks a record that has a write in the outbox. Renders nothing for any other record. */
export default function PendingPill({ record, ...rest }) {
  if (record.refusal) return <Pill tone="red" icon="alert-circle-outline" label={t('Not saved')} {...rest} />;
  return record.waiting ? (
    <Pill tone="amber" icon="cloud-upload-outline" label={t('Pending')} {...rest} />
  ) : null;
}
