import { CHANNEL_STYLES, getChannelName } from '@/components/messages/labels';
import { Notice, Row, RowGroup } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useAttempt } from '@/hooks/useAttempt';
import { defineText, t } from '@/locales';
import Replies from '../Replies';
import TestSend from '../TestSend';
import { formatSender, describeProblem } from '../labels';

const WITHOUT_MAIL = defineText(
  'Email will go from Innlet’s shared address, and replies will no longer show here. Your conversations are kept.',
);
const WITHOUT_CHANNEL = defineText(
  'Nothing more is sent or received this way, and templates use their next channel. Your conversations are kept.',
);

/** A channel that has credentials: how it stands, how replies get in, a test, and the ways out. */
export default function Connected({ sender, onChange }) {
  const { kind, connection } = sender;
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { icon, tone } = CHANNEL_STYLES[kind];
  const trouble = describeProblem(connection);

  async function disconnect() {
    const agreed = await confirm({
      title: t('Disconnect {{channel}}?', { channel: getChannelName(kind) }),
      body: t(kind === 'email' ? WITHOUT_MAIL : WITHOUT_CHANNEL),
      confirmLabel: t('Disconnect'),
      tone: 'red',
      icon: 'unlink-outline',
    });
    if (agreed) await attempt(sender.disconnect(), t('Disconnected'));
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={icon}
          tone={tone}
          title={formatSender(connection)}
          detail={t('What guests see as the sender')}
        />
      </RowGroup>
      {trouble && (
        <Notice
          tone={trouble.tone}
          title={trouble.title}
          action={connection.fault && { label: t('Update'), onPress: onChange }}
        >
          {trouble.body}
        </Notice>
      )}
      <Replies sender={sender} />
      <TestSend connection={connection} />
      <RowGroup>
        <Row icon="create-outline" tone="blue" title={t('Change details')} onPress={onChange} />
        <Row icon="unlink-outline" tone="red" title={t('Disconnect')} chevron={false} onPress={disconnect} />
      </RowGroup>
    </>
  );
}
