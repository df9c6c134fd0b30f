import { useState } from 'react';
import { approvalOf } from '#domain/rules/approvals.js';
import { nativeLanguageName } from '#domain/rules/language.js';
import { placeholdersOf } from '#domain/rules/template-advice.js';
import { Sheet } from '@/components/modals';
import { Button, Notice, Pill, Row, RowGroup, Text } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { defineText, t } from '@/locales';

const VERDICT_STYLES = {
  submitting: { label: defineText('Submitting'), tone: 'grey', icon: 'arrow-up' },
  pending: { label: defineText('In review'), tone: 'amber', icon: 'time-outline' },
  approved: { label: defineText('Approved'), tone: 'emerald', icon: 'checkmark' },
  paused: { label: defineText('Paused'), tone: 'amber', icon: 'pause' },
  rejected: { label: defineText('Rejected'), tone: 'red', icon: 'close' },
};

const OFTEN_REJECTED = ['door_code', 'wifi'];

export default function ApprovalsSheet({ draft, approvals, onClose }) {
  const writes = useWrites();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);

  const rows = draft.languages.map((language) => {
    const { status, detail } = approvalOf(approvals, draft, language) ?? {};
    return { language, detail, look: VERDICT_STYLES[status] };
  });
  const unsubmitted = rows.filter(({ look }) => !look).map(({ language }) => language);
  const holdsCodes = Object.values(draft.bodies)
    .flatMap(placeholdersOf)
    .some((name) => OFTEN_REJECTED.includes(name));

  async function submit(languages) {
    const name = draft.name.trim() || t('Template');
    setBusy(true);
    await attempt(
      Promise.all(
        languages.map((language) =>
          writes.create('approvals', { name, language, body: draft.bodies[language] }),
        ),
      ),
    );
    setBusy(false);
  }

  const submitAll = (
    <Button
      label={t('Submit {{count}} languages', { count: unsubmitted.length })}
      busy={busy}
      onPress={() => submit(unsubmitted)}
    />
  );
  return (
    <Sheet
      open
      onClose={onClose}
      icon="logo-whatsapp"
      tone="emerald"
      title={t('WhatsApp approval')}
      subtitle={t('A review takes up to a day')}
      footer={unsubmitted.length > 1 && submitAll}
    >
      <Text variant="detail">
        {t(
          'Unless the guest wrote in the last 24 hours, WhatsApp only carries texts that it has approved. A changed text needs a new approval.',
        )}
      </Text>
      {holdsCodes && (
        <Notice tone="amber">
          {t(
            'WhatsApp often rejects door codes and passwords. Send the guest page’s link instead, or let this one go by SMS.',
          )}
        </Notice>
      )}
      <RowGroup>
        {rows.map(({ language, detail, look }) => (
          <Row
            key={language}
            title={nativeLanguageName(language)}
            detail={detail && t(detail)}
            detailTone={look ? undefined : 'red'}
            lines={5}
            trailing={look && <Pill {...look} label={t(look.label)} />}
            action={
              !look && (
                <Button
                  small
                  variant="text"
                  label={t('Submit')}
                  aria-label={t('Submit {{language}}', { language: nativeLanguageName(language) })}
                  disabled={busy}
                  onPress={() => submit([language])}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
