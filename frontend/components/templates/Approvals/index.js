import { useState } from 'react';
import { isApproved } from '#domain/rules/approvals.js';
import { Row, RowGroup } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecords, useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { useDraft } from '../useDraft';
import ApprovalsSheet from './ApprovalsSheet';

/** How far the messenger has approved a template that uses it. */
export default function Approvals({ form }) {
  const open = useOpen();
  const draft = useDraft(form);
  const approvals = useRecords('approvals');
  const connected = useWorkspace().connectedChannels.includes('messenger');
  const [reviewing, setReviewing] = useState(false);
  if (!draft.channels.includes('messenger') || draft.languages.length === 0) return null;

  const tally = t('{{approved}} of {{count}} languages approved', {
    approved: draft.languages.filter((language) => isApproved(approvals, draft, language)).length,
    count: draft.languages.length,
    defaultValue_one: '{{approved}} of 1 language approved',
  });
  return (
    <>
      <RowGroup>
        <Row
          icon="logo-whatsapp"
          tone="emerald"
          title={t('WhatsApp approval')}
          detail={connected ? tally : t('Connect WhatsApp first')}
          onPress={() => (connected ? setReviewing(true) : open('sender', { id: 'messenger' }))}
        />
      </RowGroup>
      {reviewing && (
        <ApprovalsSheet draft={draft} approvals={approvals} onClose={() => setReviewing(false)} />
      )}
    </>
  );
}
