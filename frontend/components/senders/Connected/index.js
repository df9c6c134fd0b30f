import { CHANNEL_STYLES, getChannelName } from '@/components/messages/labels';
import { Notice, Row, RowGroup } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useOpen } from '@/hooks/useOpen';
import { defineText, t } from '@/locales';
import Replies from '../Replies';
import TestSend from '../TestSend';
import { describeProblem, formatSender, hasProblem } from '../labels';

const WITHOUT_MAIL = defineText(
  'Email will go from Innlet’s shared address, and replies will no longer show here. Your conversations are kept.',
);
const WITHOUT_CHANNEL = defineText(
  'Nothing more is sent or received this way, and templates use their next channel. Your conversations are kept.',
);

/** A channel that has credentials: its status, its webhook, a test, and the actions that change or remove it. */
export default function Connected({ sender, onChange }) {
  const { kind, connection } = sender;
  const confirm = useConfirm();
  const attempt = useAttempt();
  const open = useOpen();
  const { icon, tone } = CHANNEL_STYLES[kind];
  const problem = hasProblem(connection) && describeProblem(connection);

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
      {problem && (
        <Notice
          tone={problem.tone}
          title={problem.title}
          action={connection.fault && { label: t('Update'), onPress: onChange }}
        >
          {problem.body}
        </Notice>
      )}
      <Replies sender={sender} />
      {kind === 'messenger' && (
        <RowGroup>
          <Row
            icon="shield-checkmark-outline"
            tone="emerald"
            lines={5}
            title={t('Get your templates approved')}
            detail={t('Until then, WhatsApp only carries them to guests who wrote in the last 24 hours.')}
            onPress={() => open('templates')}
          />
        </RowGroup>
      )}
      <TestSend connection={connection} />
      <RowGroup>
        <Row icon="create-outline" tone="blue" title={t('Change details')} onPress={onChange} />
        <Row icon="unlink-outline" tone="red" title={t('Disconnect')} chevron={false} onPress={disconnect} />
      </RowGroup>
    </>
  );
}
