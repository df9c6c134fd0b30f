import { formatMonths } from '@/components/documents/labels';
import SyncNotice from '@/components/sync/SyncNotice';
import { Chip, ChipRow, Header, Row, RowGroup, Screen, Section, Text } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useBack } from '@/hooks/useOpen';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';

const PRESET_MONTHS = [1, 3, 6, 12, 24, 36, 60, 120];

export default function RetentionScreen() {
  const { id, documentRetentionMonths: currentMonths } = useWorkspace();
  const writes = useWrites();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const back = useBack();
  const choices = [...new Set([...PRESET_MONTHS, currentMonths])].sort((a, b) => a - b);

  const confirmShortening = (months) =>
    confirm({
      title: t('Keep documents for {{period}} only?', { period: formatMonths(months) }),
      body: t(
        'Unpinned documents and message attachments of stays that ended longer ago are deleted within a day, and can’t be brought back.',
      ),
      confirmLabel: t('Shorten'),
      tone: 'red',
      icon: 'trash-outline',
    });

  async function saveRetention(months) {
    if (months === currentMonths) return;
    if (months < currentMonths && !(await confirmShortening(months))) return;
    await attempt(writes.edit('workspaces', id, { documentRetentionMonths: months }), t('Saved'));
  }

  const header = (
    <Header title={t('Document retention')} subtitle={t('How long guests’ files are kept')} onBack={back}>
      <SyncNotice />
    </Header>
  );
  return (
    <Screen header={header}>
      <Section title={t('After check-out, keep for')}>
        <ChipRow columnCount={3}>
          {choices.map((months) => (
            <Chip
              key={months}
              label={formatMonths(months)}
              selected={months === currentMonths}
              onPress={() => saveRetention(months)}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t('What happens then')}>
        <RowGroup>
          <Row
            icon="id-card-outline"
            tone="violet"
            lines={4}
            title={t('Documents are deleted')}
            detail={t('Passports, ID cards, contracts and the rest, with their files.')}
          />
          <Row
            icon="attach"
            tone="blue"
            lines={4}
            title={t('Attachments are deleted')}
            detail={t(
              'Photos and PDFs in conversations. With no booking, time counts from when they arrived.',
            )}
          />
          <Row
            icon="bookmark"
            tone="amber"
            lines={4}
            title={t('Pinned documents stay')}
            detail={t('So do bookings, notes and the text of messages.')}
          />
        </RowGroup>
      </Section>
      <Text variant="caption" align="center">
        {t('Check how long your local rules require or allow you to keep guests’ documents.')}
      </Text>
    </Screen>
  );
}
