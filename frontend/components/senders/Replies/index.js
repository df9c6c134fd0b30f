import CopyRow from '@/components/forms/CopyRow';
import { Notice, RowGroup, Section, Skeleton, Stack, Text } from '@/components/ui';
import { t } from '@/locales';

const WEBHOOK_HOW = {
  messenger:
    'In your Meta app, open WhatsApp → Configuration. Paste these two under Webhook and choose Verify and save. Then subscribe to “messages” and “message_template_status_update”.',
  sms: 'In your gateway, open the number’s messaging settings. Paste this as the webhook for “A message comes in”, by POST. Without it, replies take up to five minutes.',
};

const ONE_WAY = {
  sms: 'Guests can’t answer a sender that is a name. Use a number to get replies.',
  email:
    'Replies stay in your mailbox. To see them in Innlet, change the details and add the receiving server.',
};

function Webhook({ sender: { kind, setup, unavailable, reload } }) {
  if (unavailable) {
    return (
      <Notice tone="amber" icon="cloud-offline-outline" action={{ label: t('Try again'), onPress: reload }}>
        {t('The webhook address shows once Innlet can be reached.')}
      </Notice>
    );
  }
  if (!setup?.webhookUrl) return <Skeleton rows={2} />;
  return (
    <RowGroup>
      <Stack pad="lg">
        <Text variant="detail" tone="soft">
          {t(WEBHOOK_HOW[kind])}
        </Text>
      </Stack>
      <CopyRow icon="link-outline" tone="blue" label={t('Webhook address')} value={setup.webhookUrl} />
      {setup.verifyToken && (
        <CopyRow icon="key-outline" tone="amber" label={t('Verify token')} value={setup.verifyToken} />
      )}
    </RowGroup>
  );
}

/** How guests' answers get back to Innlet on a connected channel, where a host has something to do or know. */
export default function Replies({ sender }) {
  const { kind, connection } = sender;
  if (!connection.readsReplies) return <Notice tone="amber">{t(ONE_WAY[kind])}</Notice>;
  if (!WEBHOOK_HOW[kind]) return null;
  return (
    <Section title={connection.awaitsWebhook ? t('Last step: let replies in') : t('Let replies in')}>
      <Webhook sender={sender} />
    </Section>
  );
}
