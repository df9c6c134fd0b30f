import { SENDER_KINDS } from '#domain/records/connections.js';
import AlertsRow from '@/components/alerts/AlertsRow';
import ChannelManagerRow from '@/components/channel-manager/ChannelManagerRow';
import RetentionRow from '@/components/documents/RetentionRow';
import SenderRow from '@/components/senders/SenderRow';
import { RowGroup, Section } from '@/components/ui';
import { t } from '@/locales';
import WorkspaceRow from '../WorkspaceRow';

/** The parts of Settings that only owners and managers have. */
export default function HostSettings() {
  return (
    <>
      <Section title={t('Channel manager')}>
        <RowGroup>
          <ChannelManagerRow />
        </RowGroup>
      </Section>
      <Section title={t('Sender identities')}>
        <RowGroup>
          {SENDER_KINDS.map((kind) => (
            <SenderRow key={kind} kind={kind} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('Workspace')}>
        <RowGroup>
          <WorkspaceRow />
          <AlertsRow />
          <RetentionRow />
        </RowGroup>
      </Section>
    </>
  );
}
