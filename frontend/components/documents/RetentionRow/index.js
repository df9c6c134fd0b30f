import { Row } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatMonths } from '../labels';

export default function RetentionRow() {
  const { documentRetentionMonths } = useWorkspace();
  const isSelected = useSelectedId() === 'retention';
  const open = useOpen();
  return (
    <Row
      icon="shield-checkmark"
      tone="violet"
      lines={1}
      title={t('Document retention')}
      detail={t('{{period}} after check-out', { period: formatMonths(documentRetentionMonths) })}
      selected={isSelected}
      onPress={() => open('retention')}
    />
  );
}
