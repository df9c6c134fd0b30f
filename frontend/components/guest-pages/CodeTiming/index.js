import { useState } from 'react';
import { ChoiceSheet } from '@/components/modals';
import { Row } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/locales';

const HOURS = [0, 1, 2, 3, 6, 12, 24, 48, 72];

const formatLeadTime = (count) =>
  count === 0
    ? t('From check-in time')
    : t('From {{count}} hours before check-in', { count, defaultValue_one: 'From 1 hour before check-in' });

/** A row that sets how long before check-in a guest's page shows the codes. */
export default function CodeTiming({ apartment }) {
  const [isOpen, setIsOpen] = useState(false);
  const writes = useWrites();
  const attempt = useAttempt();
  return (
    <>
      <Row
        icon="timer-outline"
        tone="violet"
        title={t('Codes on the guest page')}
        detail={formatLeadTime(apartment.codeLeadHours)}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        icon="timer-outline"
        tone="violet"
        title={t('When guests see codes')}
        subtitle={t('Until check-out, and never during an earlier guest’s stay')}
        options={HOURS.map((value) => ({ value, label: formatLeadTime(value) }))}
        value={apartment.codeLeadHours}
        onChange={(codeLeadHours) => attempt(writes.edit('apartments', apartment.id, { codeLeadHours }))}
      />
    </>
  );
}
